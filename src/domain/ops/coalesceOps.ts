import { applyFieldChanges, diffFields, isSameValue } from './fieldChanges';
import type { CreateItemOp, ItemOp, Op, UpdateItemOp } from './types';

/**
 * Combines two consecutive ops into one, or into none if they cancel out. Returns `null` if they
 * must stay separate.
 */
export function coalesceOps(firstOp: Op, secondOp: Op): Op[] | null {
  if (firstOp.type === 'updateFormInfo' && secondOp.type === 'updateFormInfo') {
    const { newInfo } = secondOp;
    return isSameValue(firstOp.oldInfo, newInfo) ? [] : [{ ...firstOp, newInfo }];
  }
  if (firstOp.type === 'updateSettings' && secondOp.type === 'updateSettings') {
    const { newSettings } = secondOp;
    const isQuizReset =
      firstOp.oldSettings.isQuiz && !firstOp.newSettings.isQuiz && newSettings.isQuiz;
    if (isQuizReset) {
      // The pair erases all grading, so it does not cancel out.
      return null;
    }
    return isSameValue(firstOp.oldSettings, newSettings) ? [] : [{ ...firstOp, newSettings }];
  }
  if ('itemId' in firstOp && 'itemId' in secondOp && firstOp.itemId === secondOp.itemId) {
    return coalesceItemOps(firstOp, secondOp);
  }
  return null;
}

function coalesceItemOps(firstOp: ItemOp, secondOp: ItemOp): Op[] | null {
  if (firstOp.type === 'createItem') {
    return coalesceIntoCreate(firstOp, secondOp);
  }
  if (firstOp.type === 'updateItem') {
    return coalesceIntoUpdate(firstOp, secondOp);
  }
  if (firstOp.type === 'moveItem' && secondOp.type === 'moveItem') {
    const { precedingItemId } = secondOp;
    return precedingItemId === firstOp.oldPrecedingItemId ? [] : [{ ...firstOp, precedingItemId }];
  }
  return null;
}

function coalesceIntoCreate(createOp: CreateItemOp, op: ItemOp): Op[] | null {
  switch (op.type) {
    case 'updateItem':
      return [{ ...createOp, item: op.newItem }];
    case 'moveItem':
      return [{ ...createOp, precedingItemId: op.precedingItemId }];
    case 'deleteItem':
      return [];
    case 'createItem':
      return null;
  }
}

function coalesceIntoUpdate(updateOp: UpdateItemOp, op: ItemOp): Op[] | null {
  if (op.type === 'updateItem') {
    const newItem = applyFieldChanges(updateOp.newItem, diffFields(op.oldItem, op.newItem));
    return isSameValue(updateOp.oldItem, newItem) ? [] : [{ ...updateOp, newItem }];
  }
  return op.type === 'deleteItem' ? [{ ...op, item: updateOp.oldItem }] : null;
}
