import { deriveNumericId, type Account } from '../accounts';
import { GoogleApiError } from '../googleApiError';
import type { GoogleState } from '../googleState';
import type { FormResponse } from '../responses/responseSchemas';
import type { StoredWatch } from '../watches/watches';
import type { Permission } from './permissionSchemas';

/** The Drive file of a form, with everything that is not the form's content. */
export interface FormFile {
  formId: string;
  creator: Account;
  createdTime: string;
  isTrashed: boolean;
  isInSharedDrive: boolean;
  permissions: Permission[];
  responsesById: Map<string, FormResponse>;
  watches: StoredWatch[];
}

export const ANYONE_PERMISSION_ID = 'anyoneWithLink';

export function getPermissionId(emailOrDomain: string): string {
  return deriveNumericId(`permission/${emailOrDomain.toLowerCase()}`);
}

export function buildUserPermission(email: string, role: Permission['role']): Permission {
  return { id: getPermissionId(email), type: 'user', role, emailAddress: email.toLowerCase() };
}

function buildDefaultResponderPermission({ settings }: Account): Permission {
  const domain = settings.workspaceDomain;
  const access = { role: 'reader', view: 'published' } as const;
  return domain
    ? { id: getPermissionId(domain), type: 'domain', domain, ...access }
    : { id: ANYONE_PERMISSION_ID, type: 'anyone', ...access };
}

export function addFormFile(
  state: GoogleState,
  creator: Account,
  options: { formId: string; isAppAuthorized: boolean; isInSharedDrive?: boolean },
): FormFile {
  const { formId, isAppAuthorized, isInSharedDrive = false } = options;
  const file: FormFile = {
    formId,
    creator,
    createdTime: state.model.getModifiedTime(formId),
    isTrashed: false,
    isInSharedDrive,
    permissions: [
      // A file in a shared drive has no owner.
      buildUserPermission(creator.email, isInSharedDrive ? 'organizer' : 'owner'),
      buildDefaultResponderPermission(creator),
    ],
    responsesById: new Map(),
    watches: [],
  };
  state.filesById.set(formId, file);
  if (isAppAuthorized) {
    creator.authorizedFileIds.add(formId);
  }
  return file;
}

export function getFormFile(state: GoogleState, formId: string): FormFile {
  const file = state.filesById.get(formId);
  if (!file) {
    throw new GoogleApiError(404, `No form has formId ${formId}`);
  }
  return file;
}

export function getFileName(state: GoogleState, file: FormFile): string {
  return state.model.getRecord(file.formId).content.info.documentTitle ?? '';
}

/** A permission on the published view only allows responding, so it gives no role. */
export function getRole(file: FormFile, account: Account): Permission['role'] | undefined {
  return file.permissions.find(({ emailAddress, view }) => emailAddress === account.email && !view)
    ?.role;
}

export function canEditFile(file: FormFile, account: Account): boolean {
  return (getRole(file, account) ?? 'reader') !== 'reader';
}

export function listAccessibleFiles(state: GoogleState, account: Account): FormFile[] {
  return [...state.filesById.values()].filter((file) => getRole(file, account));
}

export function removePermission(state: GoogleState, file: FormFile, permissionId: string): void {
  file.permissions = file.permissions.filter(({ id }) => id !== permissionId);
  state.model.updateModifiedTime(file.formId);
}

export function setPermission(state: GoogleState, file: FormFile, permission: Permission): void {
  removePermission(state, file, permission.id);
  file.permissions.push(permission);
}
