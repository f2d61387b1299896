import type { FormSummary } from '../domain/ops/formRecord';
import type { SqlConnection } from './database';

export type FormIds = Pick<FormSummary, 'localId' | 'formId'>;

/** The forms that the user removed from this device, which a list refresh must not add again. */
export function listRemovedForms(
  connection: SqlConnection,
  accountSub: string,
): Promise<FormIds[]> {
  return connection.getAllAsync<FormIds>(
    'SELECT local_id AS localId, form_id AS formId FROM removed_forms WHERE account_sub = ?',
    [accountSub],
  );
}

/** Call before the `forms` row is deleted. */
export async function insertRemovedForm(connection: SqlConnection, localId: string): Promise<void> {
  await connection.runAsync(
    `INSERT INTO removed_forms (local_id, account_sub, form_id)
     SELECT local_id, account_sub, form_id FROM forms WHERE local_id = ?`,
    [localId],
  );
}
