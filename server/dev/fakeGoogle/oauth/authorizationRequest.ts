import { CLOUD_PROJECT } from '../cloudProject';
import type { GoogleConfig } from '../googleState';
import { isLocalUrl } from '../localUrls';
import { assertOAuthRule } from './oauthError';
import { expandScopeAlias, SCOPES } from './scopes';

export interface AuthorizationRequest {
  redirectUri: string;
  scopes: string[];
  clientState?: string;
  codeChallenge?: string;
  nonce?: string;
  loginHint?: string;
  isOffline: boolean;
  isConsentForced: boolean;
  includesGrantedScopes: boolean;
  isPicker: boolean;
  pickableFileIds?: string[];
}

function parseScopes(scopeParameter: string | undefined): string[] {
  assertOAuthRule(scopeParameter, 'invalid_request', 'Missing required parameter: scope');
  const scopes = scopeParameter.split(' ').map(expandScopeAlias);
  const unknownScopes = scopes.filter((scope) => !Object.values(SCOPES).includes(scope));
  assertOAuthRule(
    unknownScopes.length === 0,
    'invalid_scope',
    `Some requested scopes were invalid: ${unknownScopes.join(', ')}`,
  );
  return scopes;
}

export function parseAuthorizationRequest(config: GoogleConfig, url: string): AuthorizationRequest {
  const query = Object.fromEntries(new URL(url).searchParams);
  const { redirect_uri: redirectUri = '', code_challenge: codeChallenge } = query;
  assertOAuthRule(
    query.client_id === CLOUD_PROJECT.clientId,
    'invalid_client',
    'The OAuth client was not found.',
  );
  assertOAuthRule(
    isLocalUrl(config, redirectUri),
    'redirect_uri_mismatch',
    `redirect_uri ${redirectUri} is not registered for this client.`,
  );
  assertOAuthRule(query.response_type === 'code', 'invalid_request', 'response_type must be code');
  assertOAuthRule(
    codeChallenge === undefined ||
      (query.code_challenge_method === 'S256' && /^[\w-]{43}$/.test(codeChallenge)),
    'invalid_request',
    'code_challenge must be a base64url SHA-256 digest with code_challenge_method=S256',
  );

  const scopes = parseScopes(query.scope);
  const isConsentForced = (query.prompt ?? '').split(' ').includes('consent');
  const isPicker = query.trigger_onepick === 'true';
  assertOAuthRule(
    !isPicker || (isConsentForced && query.scope === SCOPES.driveFile),
    'invalid_request',
    'trigger_onepick requires prompt=consent and drive.file as the only scope',
  );
  return {
    redirectUri,
    scopes,
    clientState: query.state,
    codeChallenge,
    nonce: query.nonce,
    loginHint: query.login_hint,
    isOffline: query.access_type === 'offline',
    isConsentForced,
    includesGrantedScopes: query.include_granted_scopes === 'true' && !isPicker,
    isPicker,
    pickableFileIds: query.file_ids?.split(','),
  };
}
