import type { DriveFile, Form } from '../../domain/forms/types';
import type { components } from '../../generated/api';
import { type ApiClient, getReplyBody } from './apiClient';

export type BatchUpdate = components['schemas']['BatchUpdate'];
export type BatchImage = components['schemas']['BatchImage'];
export type BatchResult = components['schemas']['BatchResult'];
type DriveFilePage = components['schemas']['DriveFilePage'];

export interface FormsApi {
  createForm(body: { title: string; localId: string; isRetry: boolean }): Promise<Form>;
  getForm(formId: string): Promise<Form>;
  batchUpdate(formId: string, body: BatchUpdate): Promise<BatchResult>;
  getDriveFile(formId: string): Promise<DriveFile>;
  renameDriveFile(formId: string, name: string): Promise<DriveFile>;
  /** Lists the files that this app created or was given. */
  listAppFiles(pageToken: string | undefined): Promise<DriveFilePage>;
}

export function createFormsApi(client: ApiClient): FormsApi {
  return {
    createForm: (body) => getReplyBody(client.POST('/forms', { body })),
    getForm: (formId) =>
      getReplyBody(client.GET('/forms/{formId}', { params: { path: { formId } } })),
    batchUpdate: (formId, body) =>
      getReplyBody(
        client.POST('/forms/{formId}/batch-update', { params: { path: { formId } }, body }),
      ),
    getDriveFile: (formId) =>
      getReplyBody(client.GET('/drive/files/{formId}', { params: { path: { formId } } })),
    renameDriveFile: (formId, name) =>
      getReplyBody(
        client.PATCH('/drive/files/{formId}', { params: { path: { formId } }, body: { name } }),
      ),
    listAppFiles: (pageToken) =>
      getReplyBody(client.GET('/drive/files', { params: { query: { source: 'app', pageToken } } })),
  };
}
