import { getRole, type FormFile } from '../drive/formFiles';
import { GoogleApiError } from '../googleApiError';
import type { GoogleState } from '../googleState';
import { SCOPES } from '../oauth/scopes';
import type { Grant } from '../oauth/tokens';
import { METHOD_RULES, type ApiMethod } from './methods';

interface FileRequest {
  method: ApiMethod;
  formId: string;
  supportsAllDrives: boolean;
}

export function authenticateRequest(state: GoogleState, authorization: string | undefined): Grant {
  const token = /^Bearer (.+)$/.exec(authorization ?? '')?.[1];
  const accessToken = state.accessTokens.get(token ?? '');
  if (!accessToken || accessToken.expiresAtMs <= Date.now()) {
    throw new GoogleApiError(401);
  }
  return accessToken;
}

function coversEveryFile({ scopes }: Grant, method: ApiMethod): boolean {
  return [SCOPES.drive, ...METHOD_RULES[method].scopes].some((scope) => scopes.includes(scope));
}

export function coversFile(grant: Grant, method: ApiMethod, formId: string): boolean {
  return (
    coversEveryFile(grant, method) ||
    (grant.scopes.includes(SCOPES.driveFile) && grant.account.authorizedFileIds.has(formId))
  );
}

export function assertScopes(grant: Grant, method: ApiMethod): void {
  if (!coversEveryFile(grant, method) && !grant.scopes.includes(SCOPES.driveFile)) {
    const message = 'Request had insufficient authentication scopes.';
    throw new GoogleApiError(403, message, 'ACCESS_TOKEN_SCOPE_INSUFFICIENT');
  }
}

function hasRequiredRole({ account }: Grant, method: ApiMethod, file: FormFile): boolean {
  const role = getRole(file, account);
  return (
    role !== undefined && (role !== 'reader' || METHOD_RULES[method].requiredRole === 'reader')
  );
}

export function authorizeFormAccess(
  state: GoogleState,
  grant: Grant,
  { method, formId }: FileRequest,
): FormFile {
  const file = state.filesById.get(formId);
  if (!file || !coversFile(grant, method, formId)) {
    throw new GoogleApiError(404);
  }
  if (!hasRequiredRole(grant, method, file)) {
    throw new GoogleApiError(403);
  }
  return file;
}

export function authorizeDriveAccess(
  state: GoogleState,
  grant: Grant,
  { method, formId, supportsAllDrives }: FileRequest,
): FormFile {
  const file = state.filesById.get(formId);
  if (
    !file ||
    !getRole(file, grant.account) ||
    !coversFile(grant, 'drive.files.get', formId) ||
    (file.isInSharedDrive && !supportsAllDrives)
  ) {
    throw new GoogleApiError(404, `File not found: ${formId}.`, 'notFound');
  }
  if (!coversFile(grant, method, formId)) {
    const message = `The user has not granted the app write access to the file ${formId}.`;
    throw new GoogleApiError(403, message, 'appNotAuthorizedToFile');
  }
  if (!hasRequiredRole(grant, method, file)) {
    const message = 'The user does not have sufficient permissions for this file.';
    throw new GoogleApiError(403, message, 'insufficientFilePermissions');
  }
  return file;
}
