import type { FormCount } from '../domain/alerts/formCount';
import type { SqlConnection } from './database';

interface FormCountRow extends Omit<FormCount, 'recentArrivals'> {
  localId: string;
  recentArrivalsJson: string;
}

/** Keyed by `localId`. */
export async function selectFormCounts(
  connection: SqlConnection,
  accountSub: string,
): Promise<Map<string, FormCount>> {
  const rows = await connection.getAllAsync<FormCountRow>(
    `SELECT local_id AS localId, total, checked_at AS checkedAt,
       last_submitted_at AS lastSubmittedAt, recent_arrivals_json AS recentArrivalsJson
     FROM form_counts JOIN forms USING (local_id) WHERE account_sub = ?`,
    [accountSub],
  );
  return new Map(
    rows.map(({ localId, recentArrivalsJson, ...count }) => [
      localId,
      { ...count, recentArrivals: JSON.parse(recentArrivalsJson) },
    ]),
  );
}

/** Writes nothing if the form was removed while its count was being fetched. */
export async function replaceFormCount(
  connection: SqlConnection,
  localId: string,
  { total, checkedAt, lastSubmittedAt, recentArrivals }: FormCount,
): Promise<void> {
  await connection.runAsync(
    `REPLACE INTO form_counts (local_id, total, checked_at, last_submitted_at, recent_arrivals_json)
     SELECT local_id, ?, ?, ?, ? FROM forms WHERE local_id = ?`,
    [total, checkedAt, lastSubmittedAt, JSON.stringify(recentArrivals), localId],
  );
}
