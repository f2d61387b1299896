import type { Mutex } from 'async-mutex';
import uuid from 'react-native-uuid';

import { deleteFormRecord, insertFormRecord } from '../../db/formsRepository';
import { insertImage, type PendingImage } from '../../db/pendingImagesRepository';
import { type FormIds, insertRemovedForm, listRemovedForms } from '../../db/removedFormsRepository';
import type { DriveFile } from '../../domain/forms/types';
import {
  applyPendingOps,
  createFormRecord,
  type FormRecord,
  type FormSummary,
  summarizeRecord,
} from '../../domain/ops/formRecord';
import { createPendingOp } from '../../domain/ops/repairOps';
import type { FormEdit } from '../../domain/ops/types';
import type { SyncDependencies } from '../sync/FormSession';
import { addSummaries, type FormListStore, removeSummary } from './formListStore';
import type { FormRegistry } from './FormRegistry';

export interface FormListContext extends SyncDependencies {
  listStore: FormListStore;
  registry: FormRegistry;
  /** Makes "look for the form, then add or remove it" atomic. */
  listLock: Mutex;
}

export interface NewForm {
  title: string;
  edit?: FormEdit;
  /** The images that `edit` references. */
  images?: readonly PendingImage[];
}

export async function createForm(
  { accountSub, database, listStore, registry }: FormListContext,
  { title, edit, images = [] }: NewForm,
): Promise<string> {
  const localId = uuid.v4();
  const emptyRecord = createFormRecord(localId, title, Date.now());
  const ops = edit?.(emptyRecord.baseForm) ?? [];
  const record = { ...emptyRecord, pendingOps: ops.map((op) => createPendingOp(op, Date.now())) };
  const summary = buildSummary(record);

  registry.assertRunning();
  await database.runTransaction(async (connection) => {
    await insertFormRecord(connection, accountSub, record, summary);
    for (const image of images) {
      await insertImage(connection, localId, image);
    }
  });
  addSummaries(listStore, [summary]);
  void registry.restartFlush(localId);
  return localId;
}

export function addDriveFile(context: FormListContext, file: DriveFile): Promise<string> {
  return context.listLock.runExclusive(async () => {
    const summary = context.listStore
      .getState()
      .summaries.find((ids) => isKnownFile(file, collectIds([ids])));
    if (summary) {
      return summary.localId;
    }
    const record = createFileRecord(file);
    await insertRecords(context, [record]);
    return record.localId;
  });
}

/** Adds the files that are neither in the list nor were removed from it. */
export function addNewFiles(context: FormListContext, files: readonly DriveFile[]): Promise<void> {
  const { accountSub, database, listStore } = context;
  return context.listLock.runExclusive(async () => {
    const removedForms = await database.runQuery((connection) =>
      listRemovedForms(connection, accountSub),
    );
    const knownIds = collectIds([...listStore.getState().summaries, ...removedForms]);
    const newFiles = files.filter((file) => !isKnownFile(file, knownIds));
    if (newFiles.length > 0) {
      await insertRecords(context, newFiles.map(createFileRecord));
    }
  });
}

export function removeForm(context: FormListContext, localId: string): Promise<void> {
  const { accountSub, database, listStore, registry } = context;
  return context.listLock.runExclusive(async () => {
    registry.assertRunning();
    await database.runTransaction(async (connection) => {
      await insertRemovedForm(connection, localId);
      await deleteFormRecord(connection, accountSub, localId);
    });
    registry.stopForm(localId);
    removeSummary(listStore, localId);
  });
}

function collectIds(forms: readonly FormIds[]): Set<string | null> {
  return new Set(forms.flatMap(({ localId, formId }) => [localId, formId]));
}

/** A file is named after its `localId` until the device has stored its `formId`. */
function isKnownFile(file: DriveFile, knownIds: ReadonlySet<string | null>): boolean {
  return knownIds.has(file.formId) || knownIds.has(file.name);
}

function createFileRecord({ formId, name, modifiedTime, canEdit }: DriveFile): FormRecord {
  const record = createFormRecord(uuid.v4(), name, Date.parse(modifiedTime));
  return { ...record, formId, fileName: name, canEdit, hasContent: false };
}

async function insertRecords(
  { accountSub, database, listStore, registry }: FormListContext,
  records: readonly FormRecord[],
): Promise<void> {
  registry.assertRunning();
  await database.runTransaction(async (connection) => {
    for (const record of records) {
      await insertFormRecord(connection, accountSub, record, buildSummary(record));
    }
  });
  addSummaries(listStore, records.map(buildSummary));
}

function buildSummary(record: FormRecord): FormSummary {
  return summarizeRecord(record, applyPendingOps(record.baseForm, record.pendingOps));
}
