import { createFormsModel, type FormsModel } from '../../server/dev/fakeGoogle/forms/formsModel';
import { GoogleApiError } from '../../server/dev/fakeGoogle/googleApiError';
import type { BatchRequest, Form } from '../../src/domain/forms/types';
import { ApiError } from '../../src/lib/api/ApiError';
import type { BatchUpdate, FormsApi } from '../../src/lib/api/formsApi';
import { buildDriveFile } from './formBuilders';

export type ApiMethod = keyof FormsApi;

/** Stands for the network: it decides whether and when `execute` runs, and what the caller gets. */
export type Transport = (method: ApiMethod, execute: () => unknown) => Promise<unknown>;

export function cloneJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

/** The server's form routes on the fake Google's model, in process and synchronous. */
export class FakeFormsServer {
  readonly model: FormsModel = createFormsModel({ getTimeMs: () => Date.now() });
  readonly formIds: string[] = [];
  readonly trashedFormIds = new Set<string>();
  /** Base64 strings that are refused as images. */
  readonly rejectedImages = new Set<string>();
  modifiedTimeLagMs = 0;
  filesPageSize = 100;
  newFormSettings: Form['settings'];

  importForm(form: Partial<Form>) {
    const { formId } = this.model.importForm(cloneJson(form));
    this.formIds.push(formId);
    return formId;
  }

  deleteForm(formId: string) {
    this.model.deleteForm(formId);
    this.formIds.splice(this.formIds.indexOf(formId), 1);
  }

  /** Edits as a co-editor. */
  editForm(formId: string, requests: unknown[]) {
    this.model.batchUpdate(formId, cloneJson({ requests }));
  }

  createForm({ title, localId, isRetry }: Parameters<FormsApi['createForm']>[0]) {
    const existingFormId = isRetry
      ? this.formIds.find((formId) => this.getDriveFile(formId).name === localId)
      : undefined;
    return this.getForm(
      existingFormId ??
        this.importForm({
          info: { title, documentTitle: localId },
          settings: this.newFormSettings,
        }),
    );
  }

  getForm(formId: string) {
    this.assertExists(formId);
    return cloneJson({ items: [], ...this.model.getForm(formId) }) as Form;
  }

  batchUpdate(formId: string, body: BatchUpdate) {
    this.assertExists(formId);
    const { requiredRevisionId, requests, images = [] } = cloneJson(body);
    for (const { requestIndex, base64 } of images) {
      if (this.rejectedImages.has(base64)) {
        throw new ApiError('image_rejected', 'unsupported image type', requestIndex);
      }
      const { createItem, updateItem } = requests[requestIndex]!;
      (createItem ?? updateItem)!.item.imageItem!.image.sourceUri = base64;
    }
    if (requiredRevisionId !== this.model.getRevisionId(formId)) {
      throw new ApiError('revision_conflict', 'requiredRevisionId is stale');
    }
    this.commitRequests(formId, requests);
    const form = this.getForm(formId);
    return { revisionId: form.revisionId, form };
  }

  getDriveFile(formId: string) {
    this.assertExists(formId);
    return buildDriveFile({
      formId,
      name: this.model.getRecord(formId).content.info.documentTitle,
      modifiedTime: this.model.getModifiedTime(formId, this.modifiedTimeLagMs),
      isTrashed: this.trashedFormIds.has(formId),
    });
  }

  renameDriveFile(formId: string, name: string) {
    this.assertExists(formId);
    this.model.renameDocument(formId, name);
    return this.getDriveFile(formId);
  }

  listAppFiles(pageToken = '0') {
    const endIndex = Number(pageToken) + this.filesPageSize;
    return {
      files: this.formIds.slice(Number(pageToken), endIndex).map((id) => this.getDriveFile(id)),
      nextPageToken: endIndex < this.formIds.length ? String(endIndex) : undefined,
    };
  }

  private commitRequests(formId: string, requests: BatchRequest[]) {
    try {
      this.model.batchUpdate(formId, { requests });
    } catch (error) {
      if (!(error instanceof GoogleApiError)) {
        throw error;
      }
      const requestIndex = /^Invalid requests\[(\d+)\]/.exec(error.message)?.[1];
      throw requestIndex === undefined
        ? new ApiError('form_too_large', error.message)
        : new ApiError('google_rejected', error.message, Number(requestIndex));
    }
  }

  private assertExists(formId: string) {
    if (!this.formIds.includes(formId)) {
      throw new ApiError('not_found', `formId ${formId} does not exist`);
    }
  }
}

export function createFakeFormsApi(server: FakeFormsServer, transport: Transport): FormsApi {
  const send = <Reply>(method: ApiMethod, execute: () => Reply) =>
    transport(method, execute) as Promise<Reply>;
  return {
    createForm: (body) => send('createForm', () => server.createForm(body)),
    getForm: (formId) => send('getForm', () => server.getForm(formId)),
    batchUpdate: (formId, body) => send('batchUpdate', () => server.batchUpdate(formId, body)),
    getDriveFile: (formId) => send('getDriveFile', () => server.getDriveFile(formId)),
    renameDriveFile: (formId, name) =>
      send('renameDriveFile', () => server.renameDriveFile(formId, name)),
    listAppFiles: (pageToken) => send('listAppFiles', () => server.listAppFiles(pageToken)),
  };
}
