import { difference, intersection, partition } from 'es-toolkit';

import { listChangedFields } from '../changes/itemFields';
import type { Form, Item } from '../forms/types';
import { applyBatch } from './acknowledgeBatch';
import { anchorOps } from './anchorOps';
import { appendItems, chainEdits, updateInfo, updateItem, updateSettings } from './edits';
import { isSameValue } from './fieldChanges';
import { findItem, getEditableInfo, getEditableSettings, listItemIds } from './formContent';
import { applyPendingOps, type OpQueue } from './formRecord';
import { hasDroppedChange, mergeItem } from './mergeItem';
import { isReorderedLocally, mapVersions, mergeVersions, type Versions } from './mergeValues';
import { listBranchTargetIds, repairItem } from './repairItem';
import { createPendingOp, type RepairedQueue, repairOps } from './repairOps';
import type { FormEdit, Op, UpdateItemOp } from './types';

/**
 * Rewrites the queue's ops so that they apply to `remoteForm`, which may include an unconfirmed
 * batch. It merges their net effect, so a field that was changed and changed back does not overwrite
 * a co-editor's value.
 */
export function rebaseOps(queue: OpQueue, remoteForm: Form): RepairedQueue {
  const { baseForm, pendingOps } = queue;
  const sentForms = queue.unconfirmedBatches.map((opIds) => applyBatch(queue, opIds));
  const localForm = applyPendingOps(baseForm, pendingOps);
  const forms = { bases: [baseForm, ...sentForms], local: localForm, remote: remoteForm };

  const createdAt = Math.max(...pendingOps.map((pendingOp) => pendingOp.createdAt));
  const contentOps = mergeContent(forms)(remoteForm).map((op) => createPendingOp(op, createdAt));
  const hasMoves = isReorderedLocally(mapVersions(forms, listItemIds));
  const structureOps = pendingOps.filter(
    ({ op }) => op.type === 'deleteItem' || (op.type === 'moveItem' && hasMoves),
  );
  const anchoredOps = anchorOps([...contentOps, ...structureOps], remoteForm, localForm);
  const rebasedOps = repairOps(anchoredOps, remoteForm).pendingOps;

  const rebasedForm = applyPendingOps(remoteForm, rebasedOps);
  const droppedOps = pendingOps.filter(({ op }) => isDropped(op, forms, rebasedForm));
  return { pendingOps: rebasedOps, droppedOps };
}

/** The info, the settings, the new items and the fields of the items that both sides have. */
function mergeContent(forms: Versions<Form>): FormEdit {
  const [baseItemIds = []] = forms.bases.map(listItemIds);
  const newItems = forms.local.items.filter(({ itemId }) => !baseItemIds.includes(itemId));
  return chainEdits(
    updateInfo(mergeVersions(mapVersions(forms, getEditableInfo))),
    updateSettings(mergeVersions(mapVersions(forms, getEditableSettings))),
    // Sections come first, because a branch needs its target to exist.
    appendItems(partition(newItems, (item) => item.pageBreakItem !== undefined).flat()),
    ...listItemIds(forms.local).map((itemId) => (form: Form) => {
      const versions = findItemVersions(forms, itemId);
      return versions ? updateItem(itemId, () => mergeItem(versions, form))(form) : [];
    }),
  );
}

function isDropped(op: Op, forms: Versions<Form>, rebasedForm: Form): boolean {
  const localItem = 'itemId' in op && findItem(forms.local, op.itemId);
  if (!localItem) {
    return false;
  }
  const rebasedItem = findItem(rebasedForm, localItem.itemId);
  if (!rebasedItem) {
    return true;
  }
  if (op.type === 'createItem') {
    return !isSameValue(repairItem(localItem, forms.local), repairItem(localItem, rebasedForm));
  }
  const versions = findItemVersions(forms, localItem.itemId);
  if (op.type !== 'updateItem' || !versions) {
    return false;
  }
  const alteredFields = intersection(
    listChangedFields(op.oldItem, op.newItem),
    listChangedFields(localItem, rebasedItem),
  );
  return (
    alteredFields.length > 0 &&
    (hasDroppedChange(versions, rebasedForm) || hasDroppedBranch(op, rebasedForm))
  );
}

function hasDroppedBranch({ oldItem, newItem }: UpdateItemOp, rebasedForm: Form): boolean {
  const newTargetIds = difference(listBranchTargetIds(newItem), listBranchTargetIds(oldItem));
  return newTargetIds.some((itemId) => !findItem(rebasedForm, itemId));
}

function findItemVersions(forms: Versions<Form>, itemId: string): Versions<Item> | undefined {
  const { bases, local, remote } = mapVersions(forms, (form) => findItem(form, itemId));
  return local && remote && { bases: bases.filter((item) => item !== undefined), local, remote };
}
