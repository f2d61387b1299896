// The form JSON has its own table, so that neither an edit nor the list reads or rewrites it.
export const CREATE_FORMS = `
  CREATE TABLE forms (
    local_id TEXT PRIMARY KEY,
    account_sub TEXT NOT NULL,
    form_id TEXT,
    summary_json TEXT NOT NULL,
    metadata_json TEXT NOT NULL,
    UNIQUE (account_sub, form_id)
  ) STRICT;

  CREATE TABLE form_contents (
    local_id TEXT PRIMARY KEY REFERENCES forms ON DELETE CASCADE,
    base_form_json TEXT NOT NULL,
    remote_form_json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE pending_ops (
    local_id TEXT NOT NULL REFERENCES forms ON DELETE CASCADE,
    queue_index INTEGER NOT NULL,
    op_id TEXT NOT NULL,
    op_json TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    error_code TEXT,
    PRIMARY KEY (local_id, queue_index)
  ) STRICT;

  CREATE TABLE pending_images (
    local_uri TEXT PRIMARY KEY,
    local_id TEXT NOT NULL REFERENCES forms ON DELETE CASCADE,
    was_referenced INTEGER NOT NULL DEFAULT 0,
    base64 TEXT NOT NULL
  ) STRICT;
  CREATE INDEX pending_images_local_id ON pending_images (local_id);

  CREATE TABLE removed_forms (
    local_id TEXT PRIMARY KEY,
    account_sub TEXT NOT NULL,
    form_id TEXT
  ) STRICT
`;
