import { createHash } from 'node:crypto';

import { CLOUD_PROJECT } from '../cloudProject';
import type { GoogleState } from '../googleState';
import { assertOAuthRule } from './oauthError';
import { SCOPES } from './scopes';
import { signJwt } from './signingKey';
import {
  ACCESS_TOKEN_LIFETIME_SECONDS,
  issueAccessToken,
  issueRefreshToken,
  type Grant,
} from './tokens';

const CODE_VERIFIER_PATTERN = /^[\w.~-]{43,128}$/;

interface TokenRequest {
  grant: Grant;
  hasRefreshToken: boolean;
  nonce?: string;
}

function isValidVerifier(codeVerifier: string | null, codeChallenge: string | undefined): boolean {
  if (codeVerifier === null) {
    return codeChallenge === undefined;
  }
  const digest = createHash('sha256').update(codeVerifier).digest('base64url');
  return CODE_VERIFIER_PATTERN.test(codeVerifier) && digest === codeChallenge;
}

function redeemAuthorizationCode(state: GoogleState, parameters: URLSearchParams): TokenRequest {
  const code = parameters.get('code') ?? '';
  const authorization = state.authorizationCodes.get(code);
  state.authorizationCodes.delete(code);
  assertOAuthRule(
    authorization && authorization.expiresAtMs > Date.now(),
    'invalid_grant',
    'Malformed auth code.',
  );
  const { grant, request, hasRefreshToken } = authorization;
  assertOAuthRule(
    parameters.get('redirect_uri') === request.redirectUri,
    'redirect_uri_mismatch',
    'redirect_uri differs from that of the authorization request.',
  );
  assertOAuthRule(
    isValidVerifier(parameters.get('code_verifier'), request.codeChallenge),
    'invalid_grant',
    'Invalid code verifier.',
  );
  return { grant, hasRefreshToken, nonce: request.nonce };
}

export function verifyTokenRequest(state: GoogleState, parameters: URLSearchParams): TokenRequest {
  assertOAuthRule(
    parameters.get('client_id') === CLOUD_PROJECT.clientId &&
      parameters.get('client_secret') === CLOUD_PROJECT.clientSecret,
    'invalid_client',
    'client_id or client_secret is incorrect.',
  );
  const grantType = parameters.get('grant_type') ?? '';
  if (grantType === 'authorization_code') {
    return redeemAuthorizationCode(state, parameters);
  }
  assertOAuthRule(
    grantType === 'refresh_token',
    'unsupported_grant_type',
    `Invalid grant_type: ${grantType}`,
  );
  const grant = state.refreshTokens.get(parameters.get('refresh_token') ?? '');
  assertOAuthRule(grant, 'invalid_grant', 'Token has been expired or revoked.');
  return { grant, hasRefreshToken: false };
}

function signIdToken(state: GoogleState, { grant, nonce }: TokenRequest): Promise<string> {
  const { account, scopes } = grant;
  return signJwt(state.signingKey, {
    aud: CLOUD_PROJECT.clientId,
    azp: CLOUD_PROJECT.clientId,
    sub: account.sub,
    nonce,
    ...(scopes.includes(SCOPES.profile) && { name: account.displayName }),
    ...(scopes.includes(SCOPES.email) && { email: account.email, email_verified: true }),
  });
}

export async function issueTokenResponse(
  state: GoogleState,
  request: TokenRequest,
): Promise<object> {
  const { grant, hasRefreshToken } = request;
  return {
    access_token: issueAccessToken(state, grant),
    expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
    scope: grant.scopes.join(' '),
    token_type: 'Bearer',
    ...(hasRefreshToken && { refresh_token: issueRefreshToken(state, grant) }),
    ...(grant.scopes.includes(SCOPES.openid) && { id_token: await signIdToken(state, request) }),
  };
}
