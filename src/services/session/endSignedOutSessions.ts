import { hasErrorCode, isTransientError } from '../../lib/api/ApiError';
import type { SessionApi } from '../../lib/api/sessionApi';
import type { SessionStorage } from './sessionStorage';

/** Ends each signed-out session on the server. A token stays stored until that has succeeded. */
export async function endSignedOutSessions(
  storage: SessionStorage,
  sessionApi: SessionApi,
): Promise<void> {
  for (const token of storage.getSession().signedOutTokens) {
    try {
      await sessionApi.deleteSession(token);
    } catch (error) {
      if (isTransientError(error)) {
        return;
      }
      // `unauthorized` means that the session has already ended.
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
    }
    await storage.updateSession((session) => ({
      ...session,
      signedOutTokens: session.signedOutTokens.filter((storedToken) => storedToken !== token),
    }));
  }
}
