import type { Form } from '../forms/types';
import { anchorOps } from './anchorOps';
import { isSameValue } from './fieldChanges';
import { findItem } from './formContent';
import { applyPendingOps } from './formRecord';
import { type RepairedQueue, repairOps } from './repairOps';
import type { PendingOp } from './types';

/** Rewrites ops that were made on `baseForm` so that they apply to `remoteForm`. */
export function rebaseOps(
  pendingOps: readonly PendingOp[],
  baseForm: Form,
  remoteForm: Form,
): RepairedQueue {
  const localForm = applyPendingOps(baseForm, pendingOps);
  const queue = repairOps(anchorOps(pendingOps, remoteForm, localForm), remoteForm);
  const rebasedForm = applyPendingOps(remoteForm, queue.pendingOps);
  // Nothing is lost if a later op superseded the dropped one, as when both sides deleted its item.
  const droppedOps = queue.droppedOps.filter(
    ({ op }) =>
      'itemId' in op &&
      !isSameValue(findItem(localForm, op.itemId), findItem(rebasedForm, op.itemId)),
  );
  return { pendingOps: queue.pendingOps, droppedOps };
}
