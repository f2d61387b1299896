import { upsertInvitation } from '../../db/collaboratorsRepository';
import type { Database } from '../../db/database';
import type { AppErrorCode } from '../../domain/errorCodes';
import type { Invitation } from '../../domain/sharing/types';
import { getErrorCode } from '../../lib/getErrorCode';

interface InvitationDependencies {
  database: Database;
  localId: string;
  addEditor(email: string): Promise<unknown>;
  onInvitationsChange(): Promise<unknown>;
}

/** After one of these the remaining addresses would fail too, each after its own timeout. */
const CONNECTION_ERROR_CODES: readonly (AppErrorCode | null)[] = [
  'network_unreachable',
  'network_timeout',
  'google_timeout',
  'unauthorized',
];

/** Sends one invitation at a time, and resolves with the number that failed. */
export async function sendInvitations(
  dependencies: InvitationDependencies,
  emails: readonly string[],
): Promise<number> {
  // Stored as failed first, so that an address can be retried if the app is killed before its turn.
  await storeInvitations(
    dependencies,
    emails.map((email) => ({ email, status: 'failed', errorCode: null })),
  );

  const results: Invitation[] = [];
  for (const email of emails) {
    const connectionFailure = results.find(({ errorCode }) =>
      CONNECTION_ERROR_CODES.includes(errorCode),
    );
    const result = connectionFailure
      ? { ...connectionFailure, email }
      : await sendInvitation(dependencies, email);
    results.push(result);
    await storeInvitations(dependencies, [result]);
  }
  return results.filter(({ status }) => status === 'failed').length;
}

async function sendInvitation(
  { addEditor }: InvitationDependencies,
  email: string,
): Promise<Invitation> {
  try {
    await addEditor(email);
    return { email, status: 'invited', errorCode: null };
  } catch (error) {
    return { email, status: 'failed', errorCode: getErrorCode(error) };
  }
}

async function storeInvitations(
  { database, localId, onInvitationsChange }: InvitationDependencies,
  invitations: readonly Invitation[],
): Promise<void> {
  await database.runTransaction(async (connection) => {
    for (const invitation of invitations) {
      await upsertInvitation(connection, localId, invitation);
    }
  });
  await onInvitationsChange();
}
