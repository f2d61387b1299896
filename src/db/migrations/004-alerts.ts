// `registrations` has no foreign key: a row outlives its form until the server has deleted it too.
export const CREATE_ALERTS = `
  CREATE TABLE form_counts (
    local_id TEXT PRIMARY KEY REFERENCES forms ON DELETE CASCADE,
    total INTEGER NOT NULL,
    checked_at INTEGER NOT NULL,
    last_submitted_at INTEGER,
    recent_arrivals_json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE alert_settings (
    local_id TEXT PRIMARY KEY REFERENCES forms ON DELETE CASCADE,
    is_alert_on INTEGER NOT NULL,
    live_count_id TEXT,
    was_live_count_ended INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE registrations (
    account_sub TEXT NOT NULL,
    form_id TEXT NOT NULL,
    registration_id TEXT NOT NULL,
    reported_count INTEGER NOT NULL,
    is_active INTEGER NOT NULL,
    PRIMARY KEY (account_sub, form_id)
  ) STRICT
`;
