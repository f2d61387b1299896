import { dropRightWhile, partition } from 'es-toolkit';

import type { Form } from '../forms/types';
import { anchorOps } from './anchorOps';
import { applyPendingOps, type FormRecord, type OpQueue } from './formRecord';
import type { PendingOp } from './types';

export interface QueueSplit {
  batchOps: PendingOp[];
  remainingOps: PendingOp[];
}

/** Applying `batchOps` and then `remainingOps` to the base form gives the displayed form. */
export function splitQueue(queue: OpQueue, batchOpIds: readonly string[]): QueueSplit {
  const { baseForm, pendingOps } = queue;
  const opIds = new Set(batchOpIds);
  const isInBatch = ({ opId }: PendingOp): boolean => opIds.has(opId);

  const leadingOps = dropRightWhile(pendingOps, (pendingOp) => !isInBatch(pendingOp));
  const laterOps = pendingOps.slice(leadingOps.length);
  if (leadingOps.every(isInBatch)) {
    return { batchOps: leadingOps, remainingOps: laterOps };
  }

  // The batch skips failed ops, whose items its positions may name.
  const reorderedOps = partition(leadingOps, isInBatch).flat();
  const anchoredOps = anchorOps(reorderedOps, baseForm, applyPendingOps(baseForm, leadingOps));
  const [batchOps, skippedOps] = partition(anchoredOps, isInBatch);
  return { batchOps, remainingOps: [...skippedOps, ...laterOps] };
}

export function applyBatch(queue: OpQueue, batchOpIds: readonly string[]): Form {
  return applyPendingOps(queue.baseForm, splitQueue(queue, batchOpIds).batchOps);
}

/** Removes a committed batch from the queue. `committedForm` is the base form plus that batch. */
export function acknowledgeBatch(
  record: FormRecord,
  batchOpIds: readonly string[],
  committedForm: Form,
): FormRecord {
  const oldTitle = record.baseForm.info.title;
  const isFileNameStale = record.fileName === oldTitle && committedForm.info.title !== oldTitle;
  return {
    ...replaceBaseForm(record, committedForm, splitQueue(record, batchOpIds).remainingOps),
    isRenamePending: record.isRenamePending || isFileNameStale,
  };
}

/** Batches sent on the old base form can no longer commit, because their revision is stale. */
export function replaceBaseForm(
  record: FormRecord,
  baseForm: Form,
  pendingOps: readonly PendingOp[],
): FormRecord {
  return { ...record, baseForm, pendingOps, remoteForm: null, unconfirmedBatches: [] };
}
