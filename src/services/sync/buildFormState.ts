import type { Form } from '../../domain/forms/types';
import { type FormRecord, getSyncState } from '../../domain/ops/formRecord';
import type { PendingOp } from '../../domain/ops/types';
import type { FormState, OpState } from '../forms/types';

/** The part of a form's state that is not stored. */
export type SessionStatus = Pick<
  FormState,
  'isSyncing' | 'nextRetryAt' | 'loadErrorCode' | 'droppedOpCount'
> & {
  /** A background write failed, so the error could not be stored either. */
  hasStorageError: boolean;
};

export const INITIAL_STATUS: SessionStatus = {
  isSyncing: false,
  nextRetryAt: null,
  loadErrorCode: null,
  droppedOpCount: 0,
  hasStorageError: false,
};

export function buildFormState(record: FormRecord, form: Form, status: SessionStatus): FormState {
  const sentOpIds = new Set(record.unconfirmedBatches.flat());
  const missingContentState = status.loadErrorCode === null ? 'loading' : 'failed';

  function getOpState({ opId, errorCode }: PendingOp): OpState {
    if (errorCode !== null) {
      return 'failed';
    }
    if (record.remoteForm !== null) {
      return 'conflict';
    }
    return sentOpIds.has(opId) ? 'sending' : 'queued';
  }

  return {
    loadState: record.hasContent ? 'loaded' : missingContentState,
    loadErrorCode: record.hasContent ? null : status.loadErrorCode,
    formId: record.formId,
    canEdit: record.canEdit,
    form,
    baseForm: record.baseForm,
    remoteForm: record.remoteForm,
    pendingOps: record.pendingOps.map((op) => ({ ...op, state: getOpState(op) })),
    unconfirmedBatches: record.unconfirmedBatches,
    syncState: getSyncState(record),
    syncErrorCode: record.errorCode,
    isSyncing: status.isSyncing,
    droppedOpCount: status.droppedOpCount,
    lastSyncedAt: record.lastSyncedAt,
    nextRetryAt: status.nextRetryAt,
  };
}
