import type { DriveFile } from '../../domain/forms/types';
import type { components } from '../../generated/api';
import { type ApiClient, getReplyBody } from './apiClient';

export type DriveFilePage = components['schemas']['DriveFilePage'];

export interface DriveApi {
  /** Lists every form in the account's drives, so it needs the Browse scopes. */
  listAllFiles(search: string, pageToken: string | undefined): Promise<DriveFilePage>;
  copyFile(formId: string, name: string): Promise<DriveFile>;
}

export function createDriveApi(client: ApiClient): DriveApi {
  async function listAllFiles(
    search: string,
    pageToken: string | undefined,
  ): Promise<DriveFilePage> {
    const page = await getReplyBody(
      client.GET('/drive/files', { params: { query: { source: 'all', search, pageToken } } }),
    );
    // Drive can return an empty page before the last one.
    return page.files.length === 0 && page.nextPageToken
      ? listAllFiles(search, page.nextPageToken)
      : page;
  }

  return {
    listAllFiles,
    copyFile: (formId, name) =>
      getReplyBody(
        client.POST('/drive/files/{formId}/copy', { params: { path: { formId } }, body: { name } }),
      ),
  };
}
