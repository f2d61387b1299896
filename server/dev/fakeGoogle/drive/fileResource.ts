import { findAccount, type Account } from '../accounts';
import type { GoogleState } from '../googleState';
import { canEditFile, getFileName, getPermissionId, getRole, type FormFile } from './formFiles';

const FORM_MIME_TYPE = 'application/vnd.google-apps.form';
const SHARED_DRIVE_ID = '0ASharedDrive';

export interface FileResource {
  kind: string;
  id: string;
  name: string;
  mimeType: string;
  trashed: boolean;
  createdTime: string;
  modifiedTime: string;
  webViewLink: string;
  isAppAuthorized: boolean;
  capabilities: Record<string, boolean>;
  driveId?: string;
  ownedByMe?: boolean;
  owners?: object[];
}

export function buildUserResource(user: Account, caller: Account): object {
  return {
    kind: 'drive#user',
    displayName: user.displayName,
    emailAddress: user.email,
    permissionId: getPermissionId(user.email),
    me: user === caller,
  };
}

function listOwners(state: GoogleState, file: FormFile): Account[] {
  return file.permissions
    .filter(({ role }) => role === 'owner')
    .flatMap(({ emailAddress }) => findAccount(state, emailAddress ?? '') ?? []);
}

export function buildFileResource(
  state: GoogleState,
  file: FormFile,
  caller: Account,
): FileResource {
  const { formId } = file;
  const canEdit = canEditFile(file, caller);
  return {
    kind: 'drive#file',
    id: formId,
    name: getFileName(state, file),
    mimeType: FORM_MIME_TYPE,
    trashed: file.isTrashed,
    createdTime: file.createdTime,
    modifiedTime: state.model.getModifiedTime(formId, caller.settings.modifiedTimeLagMs),
    webViewLink: `${state.url}/forms/d/${formId}/edit`,
    isAppAuthorized: caller.authorizedFileIds.has(formId),
    capabilities: { canEdit, canShare: canEdit, canCopy: canEdit, canRename: canEdit },
    ...(file.isInSharedDrive
      ? { driveId: SHARED_DRIVE_ID }
      : {
          ownedByMe: getRole(file, caller) === 'owner',
          owners: listOwners(state, file).map((owner) => buildUserResource(owner, caller)),
        }),
  };
}
