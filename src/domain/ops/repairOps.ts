import uuid from 'react-native-uuid';

import type { Form, Item } from '../forms/types';
import { applyOps } from './applyOps';
import { deleteItem, insertItem, moveItem, updateInfo, updateItem, updateSettings } from './edits';
import { applyFieldChanges, diffFields } from './fieldChanges';
import { findItem } from './formContent';
import { hasDroppedChange, mergeItem } from './mergeItem';
import type { Versions } from './mergeValues';
import { repairItem } from './repairItem';
import type { FormEdit, Op, PendingOp, UpdateItemOp } from './types';

export interface RepairedQueue {
  pendingOps: PendingOp[];
  /** Ops that lost all or part of their effect. An op whose result is already there is not one. */
  droppedOps: PendingOp[];
}

/** Makes each op's edit again on `baseForm`, so that every op is valid after those before it. */
export function repairOps(pendingOps: readonly PendingOp[], baseForm: Form): RepairedQueue {
  const queue: RepairedQueue = { pendingOps: [], droppedOps: [] };
  let form = baseForm;
  for (const pendingOp of pendingOps) {
    if (isDropped(pendingOp.op, form)) {
      queue.droppedOps.push(pendingOp);
    }
    const ops = recreateEdit(pendingOp.op, form)(form);
    for (const op of ops) {
      // Deleting a section can add updates that reset the branches to it.
      const isAddedOp = op.type !== pendingOp.op.type;
      queue.pendingOps.push(
        isAddedOp ? createPendingOp(op, pendingOp.createdAt) : { ...pendingOp, op },
      );
    }
    form = applyOps(form, ops);
  }
  return queue;
}

export function createPendingOp(op: Op, createdAt: number): PendingOp {
  return { opId: uuid.v4(), op, createdAt, errorCode: null };
}

function recreateEdit(op: Op, form: Form): FormEdit {
  switch (op.type) {
    case 'createItem':
      return insertItem(repairItem(op.item, form), op.precedingItemId);
    case 'updateItem':
      return updateItem(op.itemId, (item) => mergeItem(getItemVersions(op, item), form));
    case 'moveItem':
      return moveItem(op.itemId, op.precedingItemId);
    case 'deleteItem':
      return deleteItem(op.itemId);
    case 'updateFormInfo':
      return updateInfo(applyFieldChanges({}, diffFields(op.oldInfo, op.newInfo)));
    case 'updateSettings':
      return updateSettings(applyFieldChanges({}, diffFields(op.oldSettings, op.newSettings)));
  }
}

function isDropped(op: Op, form: Form): boolean {
  if (op.type !== 'updateItem' && op.type !== 'moveItem') {
    return false;
  }
  const item = findItem(form, op.itemId);
  return !item || (op.type === 'updateItem' && hasDroppedChange(getItemVersions(op, item), form));
}

function getItemVersions(op: UpdateItemOp, currentItem: Item): Versions<Item> {
  return { bases: [op.oldItem], local: op.newItem, remote: currentItem };
}
