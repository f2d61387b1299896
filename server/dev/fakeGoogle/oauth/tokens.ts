import { randomBytes } from 'node:crypto';

import type { Account } from '../accounts';
import type { GoogleState } from '../googleState';
import type { AuthorizationRequest } from './authorizationRequest';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 3_599;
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

export function issueRefreshToken(state: GoogleState, grant: Grant): string {
  return storeToken(state.refreshTokens, 'refresh.', grant);
}

export function deleteTokens(grantsByToken: Map<string, Grant>, account: Account): void {
  for (const [token, grant] of grantsByToken) {
    if (grant.account === account) {
      grantsByToken.delete(token);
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
