import type { drive_v3 } from '@googleapis/drive';

import type { GoogleClients } from '../google/googleClients';
import { callGoogle } from '../google/googleErrors';
import { ApiError, hasErrorCode } from '../http/apiError';
import { buildSearchQuery, FORM_MIME_TYPE, FORMS_QUERY } from './driveQuery';
import {
  type DriveFile,
  type DriveFilePage,
  type DriveFileQuery,
  driveFileSchema,
} from './driveSchemas';

const FILE_FIELDS =
  'id,name,mimeType,modifiedTime,trashed,isAppAuthorized,ownedByMe,owners(displayName),capabilities(canEdit)';
const FILE_PARAMETERS = { fields: FILE_FIELDS, supportsAllDrives: true };

const MAX_PAGE_SIZE = 1000;
/** Drive cannot filter by isAppAuthorized, so `app` reads its largest page and filters here. */
const PAGE_SIZE_BY_SOURCE = { app: MAX_PAGE_SIZE, all: 50 };

function parseDriveFile(file: drive_v3.Schema$File): DriveFile {
  if (file.mimeType !== FORM_MIME_TYPE) {
    throw new ApiError('not_found', 'formId is not the id of a form');
  }
  return driveFileSchema.parse({
    formId: file.id,
    name: file.name ?? '',
    modifiedTime: file.modifiedTime,
    canEdit: file.capabilities?.canEdit ?? false,
    isAppAuthorized: file.isAppAuthorized ?? false,
    isOwnedByUser: file.ownedByMe ?? false,
    ownerName: file.owners?.[0]?.displayName,
    isTrashed: file.trashed ?? false,
  });
}

export async function listDriveFiles(
  google: GoogleClients,
  { source, search, pageToken }: DriveFileQuery,
): Promise<DriveFilePage> {
  const page = await callGoogle(
    google.drive.files.list({
      q: buildSearchQuery(search),
      fields: `nextPageToken,files(${FILE_FIELDS})`,
      orderBy: 'modifiedTime desc',
      pageSize: PAGE_SIZE_BY_SOURCE[source],
      pageToken,
      corpora: 'allDrives',
      includeItemsFromAllDrives: true,
      supportsAllDrives: true,
    }),
  );
  const files = (page.files ?? []).map(parseDriveFile);
  return {
    files: source === 'app' ? files.filter((file) => file.isAppAuthorized) : files,
    nextPageToken: page.nextPageToken ?? undefined,
  };
}

/** Compares names here, because a query on `name` depends on Drive's search index. */
export async function findRecentFormId(
  google: GoogleClients,
  name: string,
): Promise<string | undefined> {
  const page = await callGoogle(
    google.drive.files.list({
      q: FORMS_QUERY,
      fields: 'files(id,name)',
      orderBy: 'modifiedTime desc',
      pageSize: MAX_PAGE_SIZE,
    }),
  );
  return page.files?.find((file) => file.name === name)?.id ?? undefined;
}

export async function getDriveFile(google: GoogleClients, fileId: string): Promise<DriveFile> {
  return parseDriveFile(await callGoogle(google.drive.files.get({ ...FILE_PARAMETERS, fileId })));
}

/** Resolves to undefined if the file does not exist or is outside the session's Drive scopes. */
export async function findDriveFile(
  google: GoogleClients,
  fileId: string,
): Promise<DriveFile | undefined> {
  try {
    return await getDriveFile(google, fileId);
  } catch (error) {
    if (hasErrorCode(error, 'not_found', 'file_access_required')) {
      return undefined;
    }
    throw error;
  }
}

export async function renameDriveFile(
  google: GoogleClients,
  fileId: string,
  name: string,
): Promise<DriveFile> {
  const request = google.drive.files.update({ ...FILE_PARAMETERS, fileId, requestBody: { name } });
  return parseDriveFile(await callGoogle(request));
}

export async function copyDriveFile(
  google: GoogleClients,
  fileId: string,
  name: string,
): Promise<DriveFile> {
  const request = google.drive.files.copy({ ...FILE_PARAMETERS, fileId, requestBody: { name } });
  return parseDriveFile(await callGoogle(request));
}
