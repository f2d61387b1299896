import type { SqlConnection } from './database';

/** Settings of this installation, shared by all accounts. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  isDiagnosticsEnabled: boolean;
  /** Identifies this installation's registrations on the server. */
  installationId: string;
  /** Sent only with diagnostics, so that a report cannot be joined to an account. */
  diagnosticsId: string;
}

type PreferencesRow = Omit<Preferences, 'isDiagnosticsEnabled'> & { isDiagnosticsEnabled: number };

export async function selectPreferences(connection: SqlConnection): Promise<Preferences | null> {
  const [row] = await connection.getAllAsync<PreferencesRow>(
    `SELECT appearance, is_diagnostics_enabled AS isDiagnosticsEnabled,
       installation_id AS installationId, diagnostics_id AS diagnosticsId
     FROM preferences`,
    [],
  );
  return row ? { ...row, isDiagnosticsEnabled: row.isDiagnosticsEnabled === 1 } : null;
}

export async function replacePreferences(
  connection: SqlConnection,
  { appearance, isDiagnosticsEnabled, installationId, diagnosticsId }: Preferences,
): Promise<void> {
  await connection.runAsync(
    `REPLACE INTO preferences (id, appearance, is_diagnostics_enabled, installation_id, diagnostics_id)
     VALUES (1, ?, ?, ?, ?)`,
    [appearance, Number(isDiagnosticsEnabled), installationId, diagnosticsId],
  );
}
