import type { Invitation } from '../domain/sharing/types';
import type { SqlConnection } from './database';

/** In the order in which they were first stored. */
export function listInvitations(connection: SqlConnection, localId: string): Promise<Invitation[]> {
  return connection.getAllAsync<Invitation>(
    `SELECT email, status, error_code AS errorCode FROM collaborators
     WHERE local_id = ? ORDER BY rowid`,
    [localId],
  );
}

export async function upsertInvitation(
  connection: SqlConnection,
  localId: string,
  { email, status, errorCode }: Invitation,
): Promise<void> {
  await connection.runAsync(
    `INSERT INTO collaborators (local_id, email, status, error_code) VALUES (?, ?, ?, ?)
     ON CONFLICT (local_id, email)
     DO UPDATE SET status = excluded.status, error_code = excluded.error_code`,
    [localId, email, status, errorCode],
  );
}

export async function deleteInvitation(
  connection: SqlConnection,
  localId: string,
  email: string,
): Promise<void> {
  await connection.runAsync('DELETE FROM collaborators WHERE local_id = ? AND email = ?', [
    localId,
    email,
  ]);
}
