// A form has a row in `response_cursors` once a download of all its responses has finished.
export const CREATE_RESPONSES = `
  CREATE TABLE responses (
    local_id TEXT NOT NULL REFERENCES forms ON DELETE CASCADE,
    response_id TEXT NOT NULL,
    response_json TEXT NOT NULL,
    PRIMARY KEY (local_id, response_id)
  ) STRICT;

  CREATE TABLE response_cursors (
    local_id TEXT PRIMARY KEY REFERENCES forms ON DELETE CASCADE,
    submitted_since INTEGER NOT NULL
  ) STRICT
`;
