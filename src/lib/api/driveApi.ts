import type { DriveFile } from '../../domain/forms/types';
import type { components } from '../../generated/api';
import { type ApiClient, getReplyBody } from './apiClient';

export type DriveFilePage = components['schemas']['DriveFilePage'];

export interface DriveFileFilter {
  /** `app` is the forms that the app created or was given; `all` needs the Browse scopes. */
  source: 'app' | 'all';
  search: string;
}

export interface DriveApi {
  listFiles(filter: DriveFileFilter, pageToken: string | undefined): Promise<DriveFilePage>;
  copyFile(formId: string, name: string): Promise<DriveFile>;
}

export function createDriveApi(client: ApiClient): DriveApi {
  async function listFiles(
    filter: DriveFileFilter,
    pageToken: string | undefined,
  ): Promise<DriveFilePage> {
    const page = await getReplyBody(
      client.GET('/drive/files', { params: { query: { ...filter, pageToken } } }),
    );
    // Drive can return an empty page before the last one.
    return page.files.length === 0 && page.nextPageToken
      ? listFiles(filter, page.nextPageToken)
      : page;
  }

  return {
    listFiles,
    copyFile: (formId, name) =>
      getReplyBody(
        client.POST('/drive/files/{formId}/copy', { params: { path: { formId } }, body: { name } }),
      ),
  };
}
