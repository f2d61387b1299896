import type { Account } from '../accounts';
import { listAccessibleFiles, type FormFile } from '../drive/formFiles';
import type { GoogleState } from '../googleState';
import type { AuthorizationRequest } from './authorizationRequest';
import { assertOAuthRule } from './oauthError';
import { DENIABLE_SCOPE_LABELS } from './scopes';
import { issueAuthorizationCode } from './tokens';

interface Consent {
  account: Account;
  deniedScopes: string[];
  pickedFileId?: string;
}

function buildCallbackUrl(
  { redirectUri, clientState }: AuthorizationRequest,
  parameters: Record<string, string | undefined>,
): string {
  const url = new URL(redirectUri);
  for (const [name, value] of Object.entries({ ...parameters, state: clientState })) {
    if (value !== undefined) {
      url.searchParams.set(name, value);
    }
  }
  return url.href;
}

export function listPickableFiles(
  state: GoogleState,
  { pickableFileIds }: AuthorizationRequest,
  account: Account,
): FormFile[] {
  return listAccessibleFiles(state, account).filter(
    (file) => !file.isTrashed && (pickableFileIds?.includes(file.formId) ?? true),
  );
}

/** Records the user's consent and returns the callback URL. */
export function approveAuthorization(
  state: GoogleState,
  request: AuthorizationRequest,
  { account, deniedScopes, pickedFileId }: Consent,
): string {
  if (request.isPicker) {
    const pickedFile = listPickableFiles(state, request, account).find(
      (file) => file.formId === pickedFileId,
    );
    assertOAuthRule(pickedFile, 'invalid_request', 'pickedFileId is not offered by the picker');
    account.authorizedFileIds.add(pickedFile.formId);
  }
  const isFirstConsent = account.grantedScopes.size === 0;
  const approvedScopes = request.scopes.filter(
    (scope) => !DENIABLE_SCOPE_LABELS.has(scope) || !deniedScopes.includes(scope),
  );
  approvedScopes.forEach((scope) => account.grantedScopes.add(scope));

  const scopes = request.includesGrantedScopes ? [...account.grantedScopes] : approvedScopes;
  const code = issueAuthorizationCode(state, {
    grant: { account, scopes },
    request,
    hasRefreshToken: request.isOffline && (isFirstConsent || request.isConsentForced),
  });
  return buildCallbackUrl(request, {
    code,
    scope: scopes.join(' '),
    picked_file_ids: pickedFileId,
  });
}

export function denyAuthorization(request: AuthorizationRequest): string {
  return buildCallbackUrl(request, { error: 'access_denied' });
}
