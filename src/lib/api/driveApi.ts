import type { DriveFile } from '../../domain/forms/types';
import type { components } from '../../generated/api';
import { type ApiClient, getReplyBody } from './apiClient';

type DriveFilePage = components['schemas']['DriveFilePage'];

export interface DriveApi {
  /** Lists every form in the account's drives, so it needs the Browse scopes. */
  listAllFiles(search: string, pageToken: string | undefined): Promise<DriveFilePage>;
  copyFile(formId: string, name: string): Promise<DriveFile>;
}

export function createDriveApi(client: ApiClient): DriveApi {
  return {
    listAllFiles: (search, pageToken) =>
      getReplyBody(
        client.GET('/drive/files', { params: { query: { source: 'all', search, pageToken } } }),
      ),
    copyFile: (formId, name) =>
      getReplyBody(
        client.POST('/drive/files/{formId}/copy', { params: { path: { formId } }, body: { name } }),
      ),
  };
}
