import type { GoogleClients } from '../google/googleClients';
import { callGoogle } from '../google/googleErrors';
import { ApiError } from '../http/apiError';
import {
  getAuthorizedFileAccess,
  getFileAccess,
  type Permission,
  PERMISSION_FIELDS,
} from './fileAccess';
import type { Editor, Sharing } from './sharingSchemas';
import { findResponderPermission, parseEditor, summarizeSharing } from './summarizeSharing';

/** `view` limits the permission to the responder page. It gives no access to the form's editor. */
const ANYONE_RESPONDER_PERMISSION: Permission = {
  type: 'anyone',
  role: 'reader',
  view: 'published',
};

function createPermission(
  google: GoogleClients,
  fileId: string,
  requestBody: Permission,
): Promise<Permission> {
  const parameters = { fileId, requestBody, fields: PERMISSION_FIELDS, supportsAllDrives: true };
  return callGoogle(google.drive.permissions.create(parameters));
}

async function deletePermission(
  google: GoogleClients,
  fileId: string,
  permissionId: string,
): Promise<void> {
  await callGoogle(
    google.drive.permissions.delete({ fileId, permissionId, supportsAllDrives: true }),
  );
}

/** Adds or removes the anyone-with-the-link responder. Other responders stay as they are. */
export async function setResponderAccess(
  google: GoogleClients,
  formId: string,
  isOpenToAnyone: boolean,
): Promise<Sharing> {
  const fileAccess = await getAuthorizedFileAccess(google, formId);
  const permissionId = findResponderPermission(fileAccess.permissions, 'anyone')?.id;
  if (Boolean(permissionId) === isOpenToAnyone) {
    return summarizeSharing(fileAccess);
  }
  if (permissionId) {
    await deletePermission(google, formId, permissionId);
  } else {
    await createPermission(google, formId, ANYONE_RESPONDER_PERMISSION);
  }
  return summarizeSharing(await getFileAccess(google, formId));
}

/** Drive gives a copy the account's default responders, who can be more than the source allows. */
export async function copyResponderRestriction(
  google: GoogleClients,
  sourcePermissions: Permission[],
  copyFormId: string,
): Promise<void> {
  if (findResponderPermission(sourcePermissions, 'anyone')) {
    return;
  }
  const { permissions } = await getFileAccess(google, copyFormId);
  for (const granteeType of ['anyone', 'domain'] as const) {
    const permissionId = findResponderPermission(permissions, granteeType)?.id;
    if (permissionId && !findResponderPermission(sourcePermissions, granteeType)) {
      await deletePermission(google, copyFormId, permissionId);
    }
  }
}

/** An existing editor is returned unchanged, so a retry sends no second e-mail. */
export async function addEditor(
  google: GoogleClients,
  formId: string,
  emailAddress: string,
): Promise<Editor> {
  const { editors } = summarizeSharing(await getAuthorizedFileAccess(google, formId));
  const existingEditor = editors.find(({ email }) => email?.toLowerCase() === emailAddress);
  if (existingEditor) {
    return existingEditor;
  }
  const permission = { type: 'user', role: 'writer', emailAddress };
  return parseEditor(await createPermission(google, formId, permission));
}

/** Succeeds if `permissionId` is no longer an editor, so a retry is safe. */
export async function removeEditor(
  google: GoogleClients,
  formId: string,
  permissionId: string,
): Promise<void> {
  const { editors } = summarizeSharing(await getAuthorizedFileAccess(google, formId));
  const editor = editors.find((candidate) => candidate.permissionId === permissionId);
  if (!editor) {
    return;
  }
  if (!editor.isRemovable) {
    throw new ApiError('forbidden', "permissionId is the owner's or is inherited from a folder");
  }
  await deletePermission(google, formId, permissionId);
}
