import { LRUCache } from 'lru-cache';

import type { AppDependencies } from '../appDependencies';
import { deriveKey } from '../config/deriveKey';
import {
  type AccessTokenSource,
  createGoogleClients,
  type GetGoogleClients,
} from '../google/googleClients';
import { EDIT_SCOPES } from '../google/googleScopes';
import { ApiError } from '../http/apiError';
import { createOAuthClient, type GoogleGrant, refreshGrant } from '../oauth/googleOAuth';
import { decryptRefreshToken, encryptRefreshToken } from './refreshTokenCipher';
import type { SessionStore, StoredGrant } from './sessionStore';

export interface GoogleCredentials {
  /** Caches the grant's access token, and returns the fields that a session stores. */
  adoptGrant: (grant: GoogleGrant) => Promise<StoredGrant>;
  getGoogleClients: GetGoogleClients;
}

const MAX_CACHED_TOKEN_COUNT = 20_000;

function hasLostEditScope({ scopes }: GoogleGrant): boolean {
  return scopes.length > 0 && EDIT_SCOPES.some((scope) => !scopes.includes(scope));
}

export function createGoogleCredentials(
  dependencies: AppDependencies,
  sessionStore: SessionStore,
): GoogleCredentials {
  const { settings, googleEndpoints } = dependencies;
  const encryptionKey = deriveKey(settings.SERVER_SECRET, 'refresh-token-encryption');
  // Keyed by the stored refresh token, so that a replaced or deleted grant can never hit the cache.
  const accessTokens = new LRUCache<string, string>({ max: MAX_CACHED_TOKEN_COUNT });

  function cacheAccessToken(encryptedRefreshToken: string, grant: GoogleGrant): void {
    const ttl = grant.accessTokenLifetimeMs;
    accessTokens.set(encryptedRefreshToken, grant.accessToken, { ttl });
  }

  async function adoptGrant(grant: GoogleGrant): Promise<StoredGrant> {
    const { user, refreshToken, scopes } = grant;
    if (!user || !refreshToken) {
      throw new ApiError('sign_in_failed', 'Google returned no id_token or no refresh_token');
    }
    const encryptedRefreshToken = await encryptRefreshToken(refreshToken, encryptionKey);
    cacheAccessToken(encryptedRefreshToken, grant);
    return { userSub: user.sub, displayName: user.name, scopes, encryptedRefreshToken };
  }

  async function getAccessToken(sessionId: string, deadline: AbortSignal): Promise<string> {
    const cachedToken = accessTokens.get(sessionStore.getEncryptedRefreshToken(sessionId));
    return cachedToken ?? refreshAccessToken(sessionId, deadline);
  }

  async function refreshAccessToken(sessionId: string, deadline: AbortSignal): Promise<string> {
    const encryptedRefreshToken = sessionStore.getEncryptedRefreshToken(sessionId);
    const refreshToken = await decryptRefreshToken(encryptedRefreshToken, encryptionKey);
    const oauthClient = createOAuthClient(dependencies, deadline);
    const grant = refreshToken ? await refreshGrant(oauthClient, refreshToken) : undefined;
    // A Browse grant can have replaced the refresh token during the call.
    if (sessionStore.getEncryptedRefreshToken(sessionId) !== encryptedRefreshToken) {
      return getAccessToken(sessionId, deadline);
    }
    if (!grant || hasLostEditScope(grant)) {
      sessionStore.deleteSession(sessionId);
      throw new ApiError('unauthorized', 'The Google grant has expired or was revoked');
    }
    if (grant.scopes.length > 0) {
      sessionStore.updateGrant(sessionId, { scopes: grant.scopes });
    }
    cacheAccessToken(encryptedRefreshToken, grant);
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
