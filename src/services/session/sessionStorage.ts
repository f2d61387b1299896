import { Mutex } from 'async-mutex';

import type { Credentials } from '../../lib/api/sessionApi';
import type { SecureStore } from '../../lib/device/secureStore';

export const SESSION_STORAGE_KEY = 'formfold.session';

interface StoredSession {
  credentials: Credentials | null;
  /** Tokens of signed-out sessions that the server has not ended yet. */
  signedOutTokens: string[];
  /** A signed-out account whose services have not finished clearing its data from the device. */
  unclosedAccountSub?: string;
}

export interface SessionStorage {
  getSession(): StoredSession;
  updateSession(update: (session: StoredSession) => StoredSession): Promise<void>;
}

/** The fields share one secure-store entry, so that signing out is one atomic write. */
export async function openSessionStorage(secureStore: SecureStore): Promise<SessionStorage> {
  const storedJson = await secureStore.getItem(SESSION_STORAGE_KEY);
  let session: StoredSession = storedJson
    ? JSON.parse(storedJson)
    : { credentials: null, signedOutTokens: [] };
  const mutex = new Mutex();

  return {
    getSession: () => session,
    updateSession: (update) =>
      mutex.runExclusive(async () => {
        const updatedSession = update(session);
        await secureStore.setItem(SESSION_STORAGE_KEY, JSON.stringify(updatedSession));
        session = updatedSession;
      }),
  };
}
