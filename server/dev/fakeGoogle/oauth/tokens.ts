import { randomBytes } from 'node:crypto';

import type { Account } from '../accounts';
import type { GoogleState } from '../googleState';
import type { AuthorizationRequest } from './authorizationRequest';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 3_599;
export const MAX_REFRESH_TOKEN_COUNT = 100;
const AUTHORIZATION_CODE_LIFETIME_MS = 10 * 60_000;

export interface Grant {
  account: Account;
  scopes: string[];
}

export interface AccessToken extends Grant {
  expiresAtMs: number;
}

export interface AuthorizationCode {
  grant: Grant;
  request: AuthorizationRequest;
  hasRefreshToken: boolean;
  expiresAtMs: number;
}

function storeToken<Value>(
  valuesByToken: Map<string, Value>,
  prefix: string,
  value: Value,
): string {
  const token = `${prefix}${randomBytes(32).toString('base64url')}`;
  valuesByToken.set(token, value);
  return token;
}

export function issueAuthorizationCode(
  state: GoogleState,
  authorization: Omit<AuthorizationCode, 'expiresAtMs'>,
): string {
  const expiresAtMs = Date.now() + AUTHORIZATION_CODE_LIFETIME_MS;
  // Google's codes contain a slash, which exposes a client that fails to URL-encode them.
  return storeToken(state.authorizationCodes, '4/', { ...authorization, expiresAtMs });
}

export function issueAccessToken(state: GoogleState, grant: Grant): string {
  const expiresAtMs = Date.now() + ACCESS_TOKEN_LIFETIME_SECONDS * 1_000;
  return storeToken(state.accessTokens, 'access.', { ...grant, expiresAtMs });
}

/** At the account's limit, a new refresh token invalidates the oldest one. */
export function issueRefreshToken(state: GoogleState, grant: Grant): string {
  const entries = [...state.refreshTokens].filter(([, { account }]) => account === grant.account);
  for (const [token] of entries.slice(0, 1 - MAX_REFRESH_TOKEN_COUNT)) {
    state.refreshTokens.delete(token);
  }
  return storeToken(state.refreshTokens, 'refresh.', grant);
}

export function deleteTokens(grantsByToken: Map<string, Grant>, account: Account): void {
  for (const [token, grant] of grantsByToken) {
    if (grant.account === account) {
      grantsByToken.delete(token);
    }
  }
}

/** Removes `scopes` from the account's refresh tokens, and expires its access tokens. */
export function revokeScopes(state: GoogleState, account: Account, scopes: string[]): void {
  deleteTokens(state.accessTokens, account);
  scopes.forEach((scope) => account.grantedScopes.delete(scope));
  for (const grant of state.refreshTokens.values()) {
    if (grant.account === account) {
      grant.scopes = grant.scopes.filter((scope) => !scopes.includes(scope));
    }
  }
}

/** Ends every scope, token and per-file authorization of `account`, on every device. */
export function revokeGrant(state: GoogleState, account: Account): void {
  deleteTokens(state.accessTokens, account);
  deleteTokens(state.refreshTokens, account);
  account.grantedScopes.clear();
  account.authorizedFileIds.clear();
}
