import type { AlertSettings } from '../domain/alerts/alertSettings';
import type { SqlConnection } from './database';

interface AlertSettingsRow {
  localId: string;
  isAlertOn: number;
  liveCountId: string | null;
  wasLiveCountEnded: number;
}

/** Keyed by `localId`. */
export async function selectAlertSettings(
  connection: SqlConnection,
  accountSub: string,
): Promise<Map<string, AlertSettings>> {
  const rows = await connection.getAllAsync<AlertSettingsRow>(
    `SELECT local_id AS localId, is_alert_on AS isAlertOn, live_count_id AS liveCountId,
       was_live_count_ended AS wasLiveCountEnded
     FROM alert_settings JOIN forms USING (local_id) WHERE account_sub = ?`,
    [accountSub],
  );
  return new Map(
    rows.map(({ localId, isAlertOn, liveCountId, wasLiveCountEnded }) => [
      localId,
      { isAlertOn: isAlertOn === 1, liveCountId, wasLiveCountEnded: wasLiveCountEnded === 1 },
    ]),
  );
}

/** Writes nothing if the form was removed. */
export async function replaceAlertSettings(
  connection: SqlConnection,
  localId: string,
  { isAlertOn, liveCountId, wasLiveCountEnded }: AlertSettings,
): Promise<void> {
  await connection.runAsync(
    `REPLACE INTO alert_settings (local_id, is_alert_on, live_count_id, was_live_count_ended)
     SELECT local_id, ?, ?, ? FROM forms WHERE local_id = ?`,
    [Number(isAlertOn), liveCountId, Number(wasLiveCountEnded), localId],
  );
}
