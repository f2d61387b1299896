import { compactDecrypt, CompactEncrypt } from 'jose';
import { LRUCache } from 'lru-cache';

import type { AppDependencies } from '../appDependencies';
import { deriveKey } from '../config/deriveKey';
import {
  type AccessTokenSource,
  createGoogleClients,
  type GetGoogleClients,
} from '../google/googleClients';
import { ApiError } from '../http/apiError';
import { createOAuthClient, type GoogleGrant, refreshGrant } from '../oauth/googleOAuth';
import type { SessionStore, StoredGrant } from './sessionStore';

export interface GoogleCredentials {
  /** Caches the grant's access token, and returns the fields that a session stores. */
  adoptGrant: (grant: GoogleGrant) => Promise<StoredGrant>;
  getGoogleClients: GetGoogleClients;
}

const MAX_CACHED_TOKEN_COUNT = 20_000;

export function createGoogleCredentials(
  dependencies: AppDependencies,
  sessionStore: SessionStore,
): GoogleCredentials {
  const { settings, googleEndpoints } = dependencies;
  const encryptionKey = deriveKey(settings.SERVER_SECRET, 'refresh-token-encryption');
  // Keyed by the stored refresh token, so that a replaced or deleted grant can never hit the cache.
  const accessTokens = new LRUCache<string, string>({ max: MAX_CACHED_TOKEN_COUNT });

  async function adoptGrant(grant: GoogleGrant): Promise<StoredGrant> {
    const { user, refreshToken, scopes } = grant;
    if (!user || !refreshToken) {
      throw new ApiError('sign_in_failed', 'Google returned no id_token or no refresh_token');
    }
    const encryptedRefreshToken = await new CompactEncrypt(new TextEncoder().encode(refreshToken))
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .encrypt(encryptionKey);
    accessTokens.set(encryptedRefreshToken, grant.accessToken, {
      ttl: grant.accessTokenLifetimeMs,
    });
    return { userSub: user.sub, displayName: user.name, scopes, encryptedRefreshToken };
  }

  async function getAccessToken(sessionId: string, deadline: AbortSignal): Promise<string> {
    const cachedToken = accessTokens.get(sessionStore.getEncryptedRefreshToken(sessionId));
    return cachedToken ?? refreshAccessToken(sessionId, deadline);
  }

  async function refreshAccessToken(sessionId: string, deadline: AbortSignal): Promise<string> {
    const encryptedRefreshToken = sessionStore.getEncryptedRefreshToken(sessionId);
    const { plaintext } = await compactDecrypt(encryptedRefreshToken, encryptionKey);
    const oauthClient = createOAuthClient(dependencies, deadline);
    const grant = await refreshGrant(oauthClient, new TextDecoder().decode(plaintext));
    if (!grant) {
      sessionStore.deleteSession(sessionId);
      throw new ApiError('unauthorized', 'The Google grant has expired or was revoked');
    }
    accessTokens.set(encryptedRefreshToken, grant.accessToken, {
      ttl: grant.accessTokenLifetimeMs,
    });
    return grant.accessToken;
  }

  return {
    adoptGrant,
    getGoogleClients(sessionId) {
      const deadline = AbortSignal.timeout(settings.GOOGLE_TIMEOUT_MS);
      const tokenSource: AccessTokenSource = {
        getAccessToken: () => getAccessToken(sessionId, deadline),
        refreshAccessToken: () => refreshAccessToken(sessionId, deadline),
      };
      return createGoogleClients(googleEndpoints, tokenSource, deadline);
    },
  };
}
