export const CREATE_SHARING = `
  CREATE TABLE collaborators (
    local_id TEXT NOT NULL REFERENCES forms (local_id) ON DELETE CASCADE,
    email TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('invited', 'failed')),
    error_code TEXT,
    PRIMARY KEY (local_id, email)
  ) STRICT;

  CREATE TABLE answer_defaults (
    local_id TEXT NOT NULL REFERENCES forms (local_id) ON DELETE CASCADE,
    question_id TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (local_id, question_id)
  ) STRICT
`;
