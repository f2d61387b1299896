import { z } from '@hono/zod-openapi';
import { gaxios, OAuth2Client } from 'google-auth-library';
import { decodeJwt } from 'jose';

import type { AppDependencies } from '../appDependencies';
import { getTransportOptions } from '../google/googleClients';
import { translateGoogleError } from '../google/googleErrors';
import { ApiError } from '../http/apiError';
import type { AuthorizationCode } from '../sessions/sessionSchemas';
import { callbackRoute } from './oauthRoutes';

export interface GoogleGrant {
  accessToken: string;
  accessTokenLifetimeMs: number;
  refreshToken?: string;
  /** Empty when the reply has no `scope`, which on a refresh means that it is unchanged. */
  scopes: string[];
  /** Absent when the grant has no `openid` scope. */
  user?: { sub: string; name: string };
}

const credentialsSchema = z.object({
  access_token: z.string(),
  expiry_date: z.number(),
  refresh_token: z.string().optional(),
  scope: z.string().optional(),
  id_token: z.string().optional(),
});
const idTokenClaimsSchema = z.object({ sub: z.string(), name: z.string().default('') });
const oauthErrorSchema = z.object({ error: z.string() });

/** These concern one user's grant. Any other OAuth error is a fault in the server's settings. */
const GRANT_ERROR_CODES = ['invalid_grant', 'admin_policy_enforced'];

class OAuthClientError extends Error {
  override readonly name = 'OAuthClientError';
  readonly code: string;

  constructor(code: string) {
    super(`Google refused GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET with ${code}`);
    this.code = code;
  }
}

export function createOAuthClient(
  { settings, googleEndpoints }: AppDependencies,
  deadline?: AbortSignal,
): OAuth2Client {
  return new OAuth2Client({
    clientId: settings.GOOGLE_CLIENT_ID,
    clientSecret: settings.GOOGLE_CLIENT_SECRET,
    redirectUri: settings.PUBLIC_URL + callbackRoute.path,
    endpoints: googleEndpoints.oauth,
    transporterOptions: getTransportOptions(deadline),
  });
}

function parseGrant(credentials: unknown): GoogleGrant {
  const tokens = credentialsSchema.parse(credentials);
  return {
    accessToken: tokens.access_token,
    // The library derives expiry_date from the system time.
    accessTokenLifetimeMs: tokens.expiry_date - Date.now(),
    refreshToken: tokens.refresh_token,
    scopes: tokens.scope?.split(' ') ?? [],
    // The ID token comes straight from Google over TLS, which replaces the signature check
    // (OpenID Connect Core 3.1.3.7).
    user: tokens.id_token ? idTokenClaimsSchema.parse(decodeJwt(tokens.id_token)) : undefined,
  };
}

/** Resolves to undefined if Google refuses the code or the refresh token. */
async function callTokenEndpoint<Result>(request: Promise<Result>): Promise<Result | undefined> {
  try {
    return await request;
  } catch (error) {
    const response = error instanceof gaxios.GaxiosError ? error.response : undefined;
    const oauthErrorCode = oauthErrorSchema.safeParse(response?.data).data?.error;
    const isRefusal = response?.status === 400 || response?.status === 401;
    if (!isRefusal || !oauthErrorCode) {
      throw translateGoogleError(error);
    }
    if (!GRANT_ERROR_CODES.includes(oauthErrorCode)) {
      throw new OAuthClientError(oauthErrorCode);
    }
    return undefined;
  }
}

export async function exchangeCode(
  client: OAuth2Client,
  { code, codeVerifier }: AuthorizationCode,
): Promise<GoogleGrant> {
  const result = await callTokenEndpoint(client.getToken({ code, codeVerifier }));
  if (!result) {
    throw new ApiError('sign_in_failed', 'code is expired, used, or does not match codeVerifier');
  }
  return parseGrant(result.tokens);
}

/** Resolves to undefined if the grant has expired or was revoked. */
export async function refreshGrant(
  client: OAuth2Client,
  refreshToken: string,
): Promise<GoogleGrant | undefined> {
  client.setCredentials({ refresh_token: refreshToken });
  const result = await callTokenEndpoint(client.refreshAccessToken());
  return result && parseGrant(result.credentials);
}
