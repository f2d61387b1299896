import { replaceBaseForm } from './acknowledgeBatch';
import { applyOp } from './applyOps';
import { coalesceOps } from './coalesceOps';
import { applyPendingOps, type FormRecord } from './formRecord';
import { rebaseOps } from './rebaseOps';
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

/** Removes one op and rebases the later ones, dropping those that cannot apply without it. */
export function removeOp(record: FormRecord, opId: string): QueueRemoval {
  const index = record.pendingOps.findIndex((pendingOp) => pendingOp.opId === opId);
  const removedOp = record.pendingOps[index];
  if (!removedOp) {
    return { record, droppedOpCount: 0 };
  }
  const earlierOps = record.pendingOps.slice(0, index);
  const formWithoutOp = applyPendingOps(record.baseForm, earlierOps);
  const { pendingOps: laterOps, droppedOps } = rebaseOps(
    record.pendingOps.slice(index + 1),
    applyOp(formWithoutOp, removedOp.op),
    formWithoutOp,
  );
  return {
    record: setPendingOps(record, [...earlierOps, ...laterOps]),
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
