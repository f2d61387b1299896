import type { StoredRegistration } from '../domain/alerts/registration';
import type { SqlConnection } from './database';

interface RegistrationKey {
  accountSub: string;
  formId: string;
}

interface RegistrationRow extends Omit<StoredRegistration, 'isActive'> {
  formId: string;
  isActive: number;
}

/** Keyed by `formId`. */
export async function selectRegistrations(
  connection: SqlConnection,
  accountSub: string,
): Promise<Map<string, StoredRegistration>> {
  const rows = await connection.getAllAsync<RegistrationRow>(
    `SELECT form_id AS formId, registration_id AS registrationId, reported_count AS reportedCount,
       is_active AS isActive
     FROM registrations WHERE account_sub = ?`,
    [accountSub],
  );
  return new Map(
    rows.map(({ formId, ...row }) => [formId, { ...row, isActive: row.isActive === 1 }]),
  );
}

export async function replaceRegistration(
  connection: SqlConnection,
  { accountSub, formId }: RegistrationKey,
  { registrationId, reportedCount, isActive }: StoredRegistration,
): Promise<void> {
  await connection.runAsync(
    `REPLACE INTO registrations (account_sub, form_id, registration_id, reported_count, is_active)
     VALUES (?, ?, ?, ?, ?)`,
    [accountSub, formId, registrationId, reportedCount, Number(isActive)],
  );
}

export async function deleteRegistration(
  connection: SqlConnection,
  { accountSub, formId }: RegistrationKey,
): Promise<void> {
  await connection.runAsync('DELETE FROM registrations WHERE account_sub = ? AND form_id = ?', [
    accountSub,
    formId,
  ]);
}
