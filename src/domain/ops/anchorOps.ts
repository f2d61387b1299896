import type { Form } from '../forms/types';
import { applyOps } from './applyOps';
import { insertItem, moveItem } from './edits';
import { findItem, listItemIds } from './formContent';
import type { CreateItemOp, MoveItemOp, Op, PendingOp } from './types';

/**
 * Recomputes the position of each create and move, so that applying `pendingOps` to `baseForm`
 * orders their items as in `targetForm`. Each item goes after its nearest predecessor in
 * `targetForm` that exists by then and that no later op moves.
 */
export function anchorOps(
  pendingOps: readonly PendingOp[],
  baseForm: Form,
  targetForm: Form,
): PendingOp[] {
  const targetItemIds = listItemIds(targetForm);
  let form = baseForm;
  return pendingOps.flatMap((pendingOp, index) => {
    const { op } = pendingOp;
    let ops = [op];
    if (op.type === 'createItem' || op.type === 'moveItem') {
      const anchorIds = listAnchorIds(form, pendingOps.slice(index + 1));
      const precedingItemId = targetItemIds
        .slice(0, Math.max(targetItemIds.indexOf(op.itemId), 0))
        .reverse()
        .find((itemId) => anchorIds.has(itemId));
      ops = repositionOp(op, precedingItemId ?? null, form);
    }
    form = applyOps(form, ops);
    return ops.map((anchoredOp) => ({ ...pendingOp, op: anchoredOp }));
  });
}

function listAnchorIds(form: Form, laterOps: readonly PendingOp[]): Set<string> {
  const anchorIds = new Set(listItemIds(form));
  for (const { op } of laterOps) {
    if (op.type === 'moveItem') {
      anchorIds.delete(op.itemId);
    }
  }
  return anchorIds;
}

function repositionOp(
  op: CreateItemOp | MoveItemOp,
  precedingItemId: string | null,
  form: Form,
): Op[] {
  if (op.type === 'createItem') {
    return insertItem(op.item, precedingItemId)(form);
  }
  // A move whose item is gone stays in the list, so that `repairOps` reports it as dropped.
  return findItem(form, op.itemId)
    ? moveItem(op.itemId, precedingItemId)(form)
    : [{ ...op, precedingItemId }];
}
