import { createHmac, randomBytes, randomUUID } from 'node:crypto';

import { and, eq, gt, lte } from 'drizzle-orm';

import type { AppDependencies } from '../appDependencies';
import { deriveKey } from '../config/deriveKey';
import { BROWSE_SCOPES } from '../google/googleScopes';
import { ApiError } from '../http/apiError';
import type { Session } from './sessionSchemas';
import { sessions } from './sessionTable';

type SessionRow = typeof sessions.$inferSelect;

export type StoredGrant = Omit<SessionRow, 'sessionId' | 'tokenHash' | 'expiresAt'>;

export interface SessionStore {
  createSession(grant: StoredGrant): { token: string; session: Session };
  /** Returns the unexpired session of `token`, and postpones its idle expiry. */
  resumeSession(token: string): Session | undefined;
  updateGrant(sessionId: string, grant: Partial<StoredGrant>): Session;
  getEncryptedRefreshToken(sessionId: string): string;
  listExpiredSessionIds(): string[];
  deleteSession(sessionId: string): void;
}

const TOKEN_LENGTH_BYTES = 32;
const DAY_MS = 24 * 60 * 60_000;
/** Limits a busy session to one expiry write per interval. */
const EXPIRY_WRITE_INTERVAL_MS = 60 * 60_000;

function convertToSession({ sessionId, userSub, displayName, scopes }: SessionRow): Session {
  const broadDriveGranted = BROWSE_SCOPES.every((scope) => scopes.includes(scope));
  return { sessionId, account: { sub: userSub, displayName, scopes, broadDriveGranted } };
}

function requireRow(row: SessionRow | undefined): SessionRow {
  if (!row) {
    throw new ApiError('unauthorized', 'The session has ended');
  }
  return row;
}

export function createSessionStore({ database, settings, clock }: AppDependencies): SessionStore {
  // The hash is keyed, so changing SERVER_SECRET ends the sessions that it can no longer decrypt.
  const hashKey = deriveKey(settings.SERVER_SECRET, 'session-token-hash');

  function hashToken(token: string): string {
    return createHmac('sha256', hashKey).update(token).digest('hex');
  }

  function getNextExpiry(): Date {
    return new Date(clock.now() + settings.SESSION_IDLE_DAYS * DAY_MS);
  }

  function updateRow(sessionId: string, values: Partial<SessionRow>): SessionRow {
    return requireRow(
      database
        .update(sessions)
        .set(values)
        .where(eq(sessions.sessionId, sessionId))
        .returning()
        .get(),
    );
  }

  return {
    createSession(grant) {
      const token = randomBytes(TOKEN_LENGTH_BYTES).toString('base64url');
      const row = {
        ...grant,
        sessionId: randomUUID(),
        tokenHash: hashToken(token),
        expiresAt: getNextExpiry(),
      };
      database.insert(sessions).values(row).run();
      return { token, session: convertToSession(row) };
    },

    resumeSession(token) {
      const isUnexpired = gt(sessions.expiresAt, new Date(clock.now()));
      const hasToken = eq(sessions.tokenHash, hashToken(token));
      const row = database.select().from(sessions).where(and(hasToken, isUnexpired)).get();
      if (!row) {
        return undefined;
      }
      const expiresAt = getNextExpiry();
      if (expiresAt.getTime() - row.expiresAt.getTime() >= EXPIRY_WRITE_INTERVAL_MS) {
        updateRow(row.sessionId, { expiresAt });
      }
      return convertToSession(row);
    },

    updateGrant: (sessionId, grant) => convertToSession(updateRow(sessionId, grant)),

    getEncryptedRefreshToken(sessionId) {
      const row = database.select().from(sessions).where(eq(sessions.sessionId, sessionId)).get();
      return requireRow(row).encryptedRefreshToken;
    },

    listExpiredSessionIds() {
      const isExpired = lte(sessions.expiresAt, new Date(clock.now()));
      const rows = database.select().from(sessions).where(isExpired).all();
      return rows.map((row) => row.sessionId);
    },

    deleteSession(sessionId) {
      database.delete(sessions).where(eq(sessions.sessionId, sessionId)).run();
    },
  };
}
