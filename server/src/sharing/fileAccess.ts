import type { drive_v3 } from '@googleapis/drive';

import { getForm } from '../forms/getForm';
import type { GoogleClients } from '../google/googleClients';
import { callGoogle } from '../google/googleErrors';
import { ApiError, hasErrorCode } from '../http/apiError';

export type Permission = drive_v3.Schema$Permission;

export interface FileAccess {
  permissions: Permission[];
  isAppAuthorized: boolean;
  canShare: boolean;
}

export const PERMISSION_FIELDS =
  'id,type,role,view,domain,emailAddress,displayName,permissionDetails(inherited)';

const PICKER_REQUIRED_MESSAGE = "The user has not granted this file in Google's picker";

async function listPermissions(google: GoogleClients, fileId: string): Promise<Permission[]> {
  const permissions: Permission[] = [];
  let pageToken: string | undefined;
  do {
    const page = await callGoogle(
      google.drive.permissions.list({
        fileId,
        pageToken,
        fields: `nextPageToken,permissions(${PERMISSION_FIELDS})`,
        includePermissionsForView: 'published',
        supportsAllDrives: true,
      }),
    );
    permissions.push(...(page.permissions ?? []));
    pageToken = page.nextPageToken ?? undefined;
  } while (pageToken);
  return permissions;
}

export async function getFileAccess(google: GoogleClients, fileId: string): Promise<FileAccess> {
  const fields = 'isAppAuthorized,capabilities(canShare)';
  try {
    const [file, permissions] = await Promise.all([
      callGoogle(google.drive.files.get({ fileId, fields, supportsAllDrives: true })),
      listPermissions(google, fileId),
    ]);
    return {
      permissions,
      isAppAuthorized: file.isAppAuthorized ?? false,
      canShare: file.capabilities?.canShare ?? false,
    };
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
    // Drive answers 404 for a missing file and for one outside drive.file. Forms reads the latter.
    await getForm(google, fileId);
    throw new ApiError('file_access_required', PICKER_REQUIRED_MESSAGE);
  }
}

/** The Browse scopes can read any form's permissions, but a Drive write needs drive.file access. */
export async function getAuthorizedFileAccess(
  google: GoogleClients,
  fileId: string,
): Promise<FileAccess> {
  const fileAccess = await getFileAccess(google, fileId);
  if (!fileAccess.isAppAuthorized) {
    throw new ApiError('file_access_required', PICKER_REQUIRED_MESSAGE);
  }
  return fileAccess;
}
