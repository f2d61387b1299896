import type { Form, Item } from '../forms/types';
import { applyOp, applyOps } from './applyOps';
import { diffFields, isSameValue } from './fieldChanges';
import { findItem, getEditableInfo, getEditableSettings, getPrecedingItemId } from './formContent';
import { listBranchTargetIds, repairBranches } from './repairItem';
import type { EditableInfo, EditableSettings, FormEdit, Op } from './types';

// An edit that changes nothing, or whose item is no longer in the form, produces no op.

/** Each edit sees the result of the edits before it. */
export function chainEdits(...edits: readonly FormEdit[]): FormEdit {
  return (form) => {
    let editedForm = form;
    return edits.flatMap((edit) => {
      const ops = edit(editedForm);
      editedForm = applyOps(editedForm, ops);
      return ops;
    });
  };
}

/** Inserts at the start if `precedingItemId` is `null`, and at the end if that item is gone. */
export function insertItem(item: Item, precedingItemId: string | null): FormEdit {
  return (form) => {
    if (findItem(form, item.itemId)) {
      return [];
    }
    const anchorId = isValidAnchor(form, precedingItemId) ? precedingItemId : getLastItemId(form);
    return [{ type: 'createItem', itemId: item.itemId, item, precedingItemId: anchorId }];
  };
}

export function appendItems(items: readonly Item[]): FormEdit {
  return chainEdits(
    ...items.map((item) => (form: Form) => insertItem(item, getLastItemId(form))(form)),
  );
}

/**
 * A result with another `itemId` replaces the item. Google cannot convert between a question and a
 * grid in place.
 */
export function updateItem(itemId: string, mapItem: (item: Item) => Item): FormEdit {
  return (form) => {
    const oldItem = findItem(form, itemId);
    if (!oldItem) {
      return [];
    }
    const newItem = mapItem(oldItem);
    if (newItem.itemId !== itemId) {
      const precedingItemId = getPrecedingItemId(form, itemId);
      return chainEdits(deleteItem(itemId), insertItem(newItem, precedingItemId))(form);
    }
    const hasChanges = diffFields(oldItem, newItem).length > 0;
    return hasChanges ? [{ type: 'updateItem', itemId, oldItem, newItem }] : [];
  };
}

export function moveItem(itemId: string, precedingItemId: string | null): FormEdit {
  return (form) => {
    const item = findItem(form, itemId);
    if (!item || precedingItemId === itemId || !isValidAnchor(form, precedingItemId)) {
      return [];
    }
    const oldPrecedingItemId = getPrecedingItemId(form, itemId);
    return oldPrecedingItemId === precedingItemId
      ? []
      : [{ type: 'moveItem', itemId, item, oldPrecedingItemId, precedingItemId }];
  };
}

/** Branches to a deleted section are first reset to "next section". */
export function deleteItem(itemId: string): FormEdit {
  return (form) => {
    const item = findItem(form, itemId);
    if (!item) {
      return [];
    }
    const deleteOp: Op = { type: 'deleteItem', itemId, item };
    const remainingForm = applyOp(form, deleteOp);
    const resetOps = remainingForm.items
      .filter((source) => listBranchTargetIds(source).includes(itemId))
      .flatMap((source) =>
        updateItem(source.itemId, () => repairBranches(source, remainingForm))(form),
      );
    return [...resetOps, deleteOp];
  };
}

export function updateInfo(changes: Partial<EditableInfo>): FormEdit {
  return (form) => {
    const oldInfo = getEditableInfo(form);
    const newInfo = { ...oldInfo, ...changes };
    return isSameValue(oldInfo, newInfo) ? [] : [{ type: 'updateFormInfo', oldInfo, newInfo }];
  };
}

/** Turning `isQuiz` off erases all grading, as it does at Google. */
export function updateSettings(changes: Partial<EditableSettings>): FormEdit {
  return (form) => {
    const oldSettings = getEditableSettings(form);
    const newSettings = { ...oldSettings, ...changes };
    return isSameValue(oldSettings, newSettings)
      ? []
      : [{ type: 'updateSettings', oldSettings, newSettings }];
  };
}

function isValidAnchor(form: Form, precedingItemId: string | null): boolean {
  return precedingItemId === null || findItem(form, precedingItemId) !== undefined;
}

function getLastItemId(form: Form): string | null {
  return form.items[form.items.length - 1]?.itemId ?? null;
}
