import { replaceBaseForm } from './acknowledgeBatch';
import { anchorOps } from './anchorOps';
import { coalesceOps } from './coalesceOps';
import { applyPendingOps, type FormRecord } from './formRecord';
import { repairOps } from './repairOps';
import type { PendingOp, RejectionCode } from './types';

export interface QueueRemoval {
  record: FormRecord;
  droppedOpCount: number;
}

/**
 * Coalesces only into the queue's last op, because merging further back would reorder dependent
 * edits, and never into an op that Google may have applied or that `frozenOpIds` names.
 */
export function appendOps(
  record: FormRecord,
  newOps: readonly PendingOp[],
  frozenOpIds: ReadonlySet<string>,
): FormRecord {
  const isMutable = ({ opId }: PendingOp): boolean =>
    !frozenOpIds.has(opId) && !record.unconfirmedBatches.some((opIds) => opIds.includes(opId));

  const pendingOps = [...record.pendingOps];
  for (const newOp of newOps) {
    const lastOp = pendingOps[pendingOps.length - 1];
    const coalescedOps =
      lastOp && isMutable(lastOp) && isMutable(newOp) ? coalesceOps(lastOp.op, newOp.op) : null;
    if (coalescedOps) {
      pendingOps.splice(-1, 1, ...coalescedOps.map((op) => ({ ...newOp, op })));
    } else {
      pendingOps.push(newOp);
    }
  }
  return setPendingOps(record, pendingOps);
}

/** Removes one op and repairs the later ones, dropping those that cannot apply without it. */
export function removeOp(record: FormRecord, opId: string): QueueRemoval {
  const index = record.pendingOps.findIndex((pendingOp) => pendingOp.opId === opId);
  if (index === -1) {
    return { record, droppedOpCount: 0 };
  }
  const earlierOps = record.pendingOps.slice(0, index);
  const earlierForm = applyPendingOps(record.baseForm, earlierOps);
  const displayedForm = applyPendingOps(earlierForm, record.pendingOps.slice(index));
  const laterOps = anchorOps(record.pendingOps.slice(index + 1), earlierForm, displayedForm);
  const { pendingOps, droppedOps } = repairOps(laterOps, earlierForm);
  return {
    record: setPendingOps(record, [...earlierOps, ...pendingOps]),
    droppedOpCount: droppedOps.length,
  };
}

export function setOpErrorCode(
  record: FormRecord,
  opId: string,
  errorCode: RejectionCode | null,
): FormRecord {
  const pendingOps = record.pendingOps.map((pendingOp) =>
    pendingOp.opId === opId ? { ...pendingOp, errorCode } : pendingOp,
  );
  return { ...record, pendingOps };
}

/** A conflict ends with the last pending op. */
function setPendingOps(record: FormRecord, pendingOps: readonly PendingOp[]): FormRecord {
  return pendingOps.length === 0 && record.remoteForm
    ? replaceBaseForm(record, record.remoteForm, [])
    : { ...record, pendingOps };
}
