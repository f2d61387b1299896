export const CREATE_PREFERENCES = `
  CREATE TABLE preferences (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    appearance TEXT NOT NULL,
    is_diagnostics_enabled INTEGER NOT NULL,
    installation_id TEXT NOT NULL,
    diagnostics_id TEXT NOT NULL
  ) STRICT
`;
