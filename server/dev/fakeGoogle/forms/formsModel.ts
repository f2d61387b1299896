import { assertArgument, GoogleApiError, parsePayload } from '../googleApiError';
import { deleteDefaultFields } from '../json';
import {
  createSeededRandom,
  formatHexId,
  generateOpaqueId,
  hashText,
  type Random,
} from '../seededRandom';
import { applyBatch } from './applyBatch';
import { assignIds } from './assignIds';
import { listImages } from './formQueries';
import {
  formSchema,
  type Form,
  type FormContent,
  type Info,
  type PublishSettings,
} from './formSchemas';
import { importImages, type ResolveImageId } from './itemImages';
import { buildPublishSettings, parsePublishSettings } from './publishSettings';
import { batchUpdateBodySchema, type BatchUpdateResponse } from './requestSchemas';
import { validateDisplayedText } from './validateItem';

const DEFAULT_USER_ID = 'owner';
const DEFAULT_DOCUMENT_TITLE = 'Untitled form';
const CONTENT_URI_LIFETIME_MS = 30 * 60_000;

interface FormsModelOptions {
  /** The origin of `responderUri` and `contentUri`. */
  origin: string;
  random: Random;
  getTimeMs: () => number;
  resolveImageId: ResolveImageId;
}

interface FormRecord {
  content: FormContent;
  responderId: string;
  revisionNumber: number;
  /** A `contentUri` of an earlier generation is expired. */
  imageGeneration: number;
  /** Newest first. */
  modifiedTimesMs: [number, ...number[]];
}

/** The content and revisions of forms. It has no accounts, access checks or I/O. */
export class FormsModel {
  private readonly records = new Map<string, FormRecord>();
  private readonly options: FormsModelOptions;

  constructor(options: FormsModelOptions) {
    this.options = options;
  }

  getRecord(formId: string): FormRecord {
    const record = this.records.get(formId);
    if (!record) {
      throw new GoogleApiError(404);
    }
    return record;
  }

  createForm({ title, documentTitle = DEFAULT_DOCUMENT_TITLE }: Info, userId?: string): Form {
    assertArgument(title?.trim(), 'info.title was not provided');
    validateDisplayedText(title);
    const publishSettings = buildPublishSettings(false);
    return this.importForm({ info: { title, documentTitle }, publishSettings }, userId);
  }

  /** Stores a form as the web editor would, without the API's content rules, under a new formId. */
  importForm(formJson: unknown, userId?: string): Form {
    const { random, resolveImageId } = this.options;
    const form = parsePayload(formSchema, formJson);
    deleteDefaultFields(form);
    const { info, items = [] } = form;
    items.forEach((item, index) => {
      assignIds(item, items.slice(0, index), random);
      importImages(item, resolveImageId);
    });
    const documentTitle = info?.documentTitle ?? info?.title ?? DEFAULT_DOCUMENT_TITLE;
    const formId = this.insertRecord({ ...form, info: { ...info, documentTitle }, items });
    return this.getForm(formId, userId);
  }

  /** Returns the formId of an unpublished copy that keeps the item and question ids. */
  copyForm(formId: string, documentTitle: string): string {
    const { info, settings, items } = this.getRecord(formId).content;
    const publishSettings = buildPublishSettings(false);
    return this.insertRecord({
      info: { ...info, documentTitle },
      settings,
      items,
      publishSettings,
    });
  }

  getForm(formId: string, userId?: string): Form {
    const { origin, getTimeMs } = this.options;
    const { content, responderId, imageGeneration } = this.getRecord(formId);
    const { items = [], ...form } = formSchema.parse(content);
    const query = `generation=${imageGeneration}&expires=${getTimeMs() + CONTENT_URI_LIFETIME_MS}`;
    for (const image of items.flatMap(listImages)) {
      image.contentUri = `${origin}/images/${formId}/${image.contentUri ?? ''}?${query}`;
    }
    return {
      ...form,
      ...(items.length > 0 && { items }),
      formId,
      revisionId: this.getRevisionId(formId, userId),
      responderUri: `${origin}/forms/d/e/${responderId}/viewform`,
    };
  }

  getRevisionId(formId: string, userId: string = DEFAULT_USER_ID): string {
    return formatHexId(hashText(`${this.getRecord(formId).revisionNumber}/${userId}/${formId}`));
  }

  batchUpdate(formId: string, body: unknown, userId?: string): BatchUpdateResponse {
    const record = this.getRecord(formId);
    const batch = parsePayload(batchUpdateBodySchema, body);
    const requiredRevisionId = batch.writeControl?.requiredRevisionId;
    if (requiredRevisionId !== undefined) {
      assertArgument(
        requiredRevisionId === this.getRevisionId(formId, userId),
        `The required revision ID '${requiredRevisionId}' does not match the latest revision.`,
      );
    }
    const draft = { ...record.content, items: [...record.content.items] };
    const replies = applyBatch({ ...this.options, draft }, batch.requests ?? []);
    this.commitContent(formId, draft);
    return {
      replies,
      writeControl: { requiredRevisionId: this.getRevisionId(formId, userId) },
      ...(batch.includeFormInResponse && { form: this.getForm(formId, userId) }),
    };
  }

  setPublishSettings(formId: string, body: unknown): PublishSettings {
    const { content } = this.getRecord(formId);
    assertArgument(content.publishSettings, 'This form does not support publish settings.');
    content.publishSettings = parsePublishSettings(body);
    this.updateModifiedTime(formId);
    return content.publishSettings;
  }

  renameDocument(formId: string, documentTitle: string): void {
    const { content } = this.getRecord(formId);
    this.commitContent(formId, { ...content, info: { ...content.info, documentTitle } });
  }

  /** Drive's `modifiedTime`, which does not yet reflect the changes of the last `lagMs`. */
  getModifiedTime(formId: string, lagMs?: number): string {
    const { modifiedTimesMs } = this.getRecord(formId);
    const cutoffMs = lagMs ? this.options.getTimeMs() - lagMs : Infinity;
    const visibleTimeMs = modifiedTimesMs.find((timeMs) => timeMs <= cutoffMs);
    return new Date(visibleTimeMs ?? Math.min(...modifiedTimesMs)).toISOString();
  }

  updateModifiedTime(formId: string): void {
    const { modifiedTimesMs } = this.getRecord(formId);
    modifiedTimesMs.unshift(Math.max(this.options.getTimeMs(), modifiedTimesMs[0] + 1));
  }

  /** Changes every user's `revisionId` with no edit, as Google may after 24 hours. */
  expireRevisions(formId: string): void {
    this.getRecord(formId).revisionNumber += 1;
  }

  expireImageUrls(formId: string): void {
    this.getRecord(formId).imageGeneration += 1;
  }

  deleteForm(formId: string): void {
    this.records.delete(formId);
  }

  private insertRecord(content: FormContent): string {
    const { random, getTimeMs } = this.options;
    const formId = `1${generateOpaqueId(random, 43)}`;
    this.records.set(formId, {
      content,
      responderId: `1FAIpQLS${generateOpaqueId(random, 48)}`,
      revisionNumber: 1,
      imageGeneration: 1,
      modifiedTimesMs: [getTimeMs()],
    });
    return formId;
  }

  private commitContent(formId: string, content: FormContent): void {
    this.getRecord(formId).content = content;
    this.expireRevisions(formId);
    this.updateModifiedTime(formId);
  }
}

/** By default the model is deterministic and accepts every `sourceUri` without fetching it. */
export function createFormsModel(options: Partial<FormsModelOptions> = {}): FormsModel {
  return new FormsModel({
    origin: 'https://google.invalid',
    random: createSeededRandom('forms'),
    getTimeMs: () => Date.UTC(2026, 0, 1),
    resolveImageId: encodeURIComponent,
    ...options,
  });
}
