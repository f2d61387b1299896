import { partition } from 'es-toolkit';

import type { Form, Item } from '../forms/types';
import { anchorOps } from './anchorOps';
import { appendItems, chainEdits, updateInfo, updateItem, updateSettings } from './edits';
import { findItem, getEditableInfo, getEditableSettings, listItemIds } from './formContent';
import { applyPendingOps } from './formRecord';
import { hasDroppedChange, mergeItem } from './mergeItem';
import { isReorderedLocally, mapVersions, mergeVersions, type Versions } from './mergeValues';
import { createPendingOp, type RepairedQueue, repairOps } from './repairOps';
import type { FormEdit, Op, PendingOp } from './types';

/**
 * Rewrites ops that were made on `baseForm` so that they apply to `remoteForm`. It merges their net
 * effect, so a field that was changed and changed back does not overwrite a co-editor's value.
 * `sentForms` are the results of unconfirmed batches, one of which `remoteForm` may include.
 */
export function rebaseOps(
  pendingOps: readonly PendingOp[],
  baseForm: Form,
  remoteForm: Form,
  sentForms: readonly Form[] = [],
): RepairedQueue {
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
  if ((op.type !== 'updateItem' && op.type !== 'moveItem') || !findItem(forms.local, op.itemId)) {
    return false;
  }
  const versions = findItemVersions(forms, op.itemId);
  return !versions || (op.type === 'updateItem' && hasDroppedChange(versions, rebasedForm));
}

function findItemVersions(forms: Versions<Form>, itemId: string): Versions<Item> | undefined {
  const { bases, local, remote } = mapVersions(forms, (form) => findItem(form, itemId));
  return local && remote && { bases: bases.filter((item) => item !== undefined), local, remote };
}
