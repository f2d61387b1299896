import type { components } from '../../generated/api';
import type { AppErrorCode } from '../errorCodes';
import { isQuizForm } from '../forms/questions';
import type { Form } from '../forms/types';
import { applyOps } from './applyOps';
import { createEmptyForm, getEditableInfo } from './formContent';
import type { PendingOp } from './types';

export type PublishState = components['schemas']['PublishState'];

export type SyncState = 'synced' | 'pending' | 'conflict' | 'error';

export interface OpQueue {
  baseForm: Form;
  pendingOps: readonly PendingOp[];
  /** The op ids of each batch that was sent on `baseForm` and may have committed, or still may. */
  unconfirmedBatches: readonly (readonly string[])[];
}

/** Everything that the device stores about one form. Times are epoch milliseconds. */
export interface FormRecord extends OpQueue {
  localId: string;
  /** Google's id; `null` until the form is created there. */
  formId: string | null;
  /** A create request was sent, so the next one must first look for its result. */
  isCreateSent: boolean;
  /** `false` for a Drive file that was never fetched, whose `baseForm` is a placeholder. */
  hasContent: boolean;
  /** Google's version while it conflicts with `pendingOps`. */
  remoteForm: Form | null;
  /** Drive's `modifiedTime`, read before `baseForm` was fetched. */
  driveModifiedTime: string | null;
  fileName: string | null;
  isRenamePending: boolean;
  canEdit: boolean;
  errorCode: AppErrorCode | null;
  lastEditedAt: number;
  lastSyncedAt: number | null;
}

export interface FormSummary {
  localId: string;
  formId: string | null;
  title: string;
  isQuiz: boolean;
  canEdit: boolean;
  syncState: SyncState;
  pendingOpCount: number;
  isRenamePending: boolean;
  driveModifiedTime: string | null;
  /** Epoch milliseconds. */
  lastEditedAt: number;
}

export function createFormRecord(localId: string, title: string, createdAt: number): FormRecord {
  return {
    localId,
    formId: null,
    isCreateSent: false,
    hasContent: true,
    baseForm: createEmptyForm(title),
    remoteForm: null,
    pendingOps: [],
    unconfirmedBatches: [],
    driveModifiedTime: null,
    fileName: null,
    isRenamePending: false,
    canEdit: true,
    errorCode: null,
    lastEditedAt: createdAt,
    lastSyncedAt: null,
  };
}

export function applyPendingOps(form: Form, pendingOps: readonly PendingOp[]): Form {
  return applyOps(
    form,
    pendingOps.map(({ op }) => op),
  );
}

export function getSyncState(record: FormRecord): SyncState {
  if (record.errorCode !== null) {
    return 'error';
  }
  if (record.remoteForm !== null) {
    return 'conflict';
  }
  if (record.pendingOps.some(({ errorCode }) => errorCode !== null)) {
    return 'error';
  }
  return record.formId === null || record.pendingOps.length > 0 ? 'pending' : 'synced';
}

export function summarizeRecord(record: FormRecord, displayedForm: Form): FormSummary {
  return {
    localId: record.localId,
    formId: record.formId,
    title: getEditableInfo(displayedForm).title || (record.fileName ?? ''),
    isQuiz: isQuizForm(displayedForm),
    canEdit: record.canEdit,
    syncState: getSyncState(record),
    pendingOpCount: record.pendingOps.length,
    isRenamePending: record.isRenamePending,
    driveModifiedTime: record.driveModifiedTime,
    lastEditedAt: record.lastEditedAt,
  };
}
