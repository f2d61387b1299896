import type { drive_v3 } from '@googleapis/drive';

import type { GoogleClients } from '../google/googleClients';
import { callGoogle } from '../google/googleErrors';
import { ApiError } from '../http/apiError';
import { buildNameQuery, buildSearchQuery, FORM_MIME_TYPE } from './driveQuery';
import {
  type DriveFile,
  type DriveFilePage,
  type DriveFileQuery,
  driveFileSchema,
} from './driveSchemas';

const FILE_FIELDS =
  'id,name,mimeType,modifiedTime,trashed,isAppAuthorized,ownedByMe,owners(displayName),capabilities(canEdit)';
const FILE_PARAMETERS = { fields: FILE_FIELDS, supportsAllDrives: true };

/** Drive cannot filter by isAppAuthorized, so `app` reads its largest page and filters here. */
const PAGE_SIZE_BY_SOURCE = { app: 1000, all: 50 };

function parseDriveFile(file: drive_v3.Schema$File): DriveFile {
  if (file.mimeType !== FORM_MIME_TYPE) {
    throw new ApiError('not_found', 'formId is not the id of a form');
  }
  return driveFileSchema.parse({
    formId: file.id,
    name: file.name,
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

export async function findFormIdByName(
  google: GoogleClients,
  name: string,
): Promise<string | undefined> {
  const page = await callGoogle(
    google.drive.files.list({ q: buildNameQuery(name), fields: 'files(id)' }),
  );
  return page.files?.[0]?.id ?? undefined;
}

export async function getDriveFile(google: GoogleClients, fileId: string): Promise<DriveFile> {
  return parseDriveFile(await callGoogle(google.drive.files.get({ ...FILE_PARAMETERS, fileId })));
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
