import { differenceBy, uniqBy } from 'es-toolkit';

import type { Form } from '../forms/types';
import { findItem } from '../ops/formContent';
import { applyPendingOps, type OpQueue } from '../ops/formRecord';
import { rebaseOps } from '../ops/rebaseOps';
import type { PendingOp } from '../ops/types';
import { type FormChange, getFormFields, listFormChanges } from './listFormChanges';

export type ReapplyOutcome = 'keepsLocal' | 'keepsRemote' | 'merges' | 'deletes';

/** A part of the form in which Reapply cannot keep the change of one side, or of either. */
export interface Overlap {
  remoteChange: FormChange;
  localChange: FormChange;
  mergedChange: FormChange;
  outcome: ReapplyOutcome;
}

export interface ConflictForms {
  local: Form;
  remote: Form;
  /** The result of Reapply. */
  merged: Form;
}

export interface ConflictSummary {
  forms: ConflictForms;
  overlaps: Overlap[];
  remoteChanges: FormChange[];
  /** Includes the changes that both sides have, such as those of an unconfirmed batch. */
  localChanges: FormChange[];
  droppedOps: PendingOp[];
}

/** Runs the rebase and describes its result, so that the summary cannot disagree with Reapply. */
export function summarizeConflict(queue: OpQueue, remoteForm: Form): ConflictSummary {
  const { pendingOps, droppedOps } = rebaseOps(queue, remoteForm);
  const forms = {
    local: applyPendingOps(queue.baseForm, queue.pendingOps),
    remote: remoteForm,
    merged: applyPendingOps(remoteForm, pendingOps),
  };
  const remoteChanges = listFormChanges(queue.baseForm, forms.remote).filter(isComparable);
  const localChanges = listFormChanges(queue.baseForm, forms.local);
  const overlaps = [
    ...listFieldOverlaps(remoteChanges, localChanges, forms),
    ...listStructureOverlaps(remoteChanges, localChanges, forms),
  ];
  const overlappingChanges = overlaps.flatMap((overlap) => [
    overlap.remoteChange,
    overlap.localChange,
  ]);
  return {
    forms,
    overlaps,
    remoteChanges: differenceBy(
      remoteChanges,
      [...overlappingChanges, ...localChanges],
      getChangeKey,
    ),
    localChanges: differenceBy(localChanges, overlappingChanges, getChangeKey),
    droppedOps,
  };
}

function listFieldOverlaps(
  remoteChanges: FormChange[],
  localChanges: FormChange[],
  forms: ConflictForms,
): Overlap[] {
  const remoteLosses = listFormChanges(forms.merged, forms.remote);
  const localLosses = listFormChanges(forms.merged, forms.local);
  const lostChanges = [
    ...remoteLosses.filter((loss) => includesField(remoteChanges, loss)),
    ...localLosses.filter((loss) => includesField(localChanges, loss)),
  ];

  function getOutcome(change: FormChange): ReapplyOutcome {
    if (!includesChange(localLosses, change)) {
      return 'keepsLocal';
    }
    return includesChange(remoteLosses, change) ? 'merges' : 'keepsRemote';
  }

  return uniqBy(lostChanges.filter(isComparable), getChangeKey).map((change) => {
    const mergedChange = readField(change, forms.merged);
    return {
      // The side that lacks a new item shows the value that its other changes force on it.
      remoteChange: readField(mergedChange, forms.remote),
      localChange: readField(mergedChange, forms.local),
      mergedChange,
      outcome: getOutcome(change),
    };
  });
}

/** Online edits to an item that was deleted locally, and items that the sides moved differently. */
function listStructureOverlaps(
  remoteChanges: FormChange[],
  localChanges: FormChange[],
  forms: ConflictForms,
): Overlap[] {
  const isReordered = listFormChanges(forms.remote, forms.merged).some(
    ({ type }) => type === 'moved',
  );
  return remoteChanges.flatMap((remoteChange): Overlap[] => {
    if (remoteChange.type === 'formField' || remoteChange.type === 'deleted') {
      return [];
    }
    if (!findItem(forms.merged, remoteChange.item.itemId)) {
      const deletion: FormChange = { type: 'deleted', item: remoteChange.item };
      return [{ remoteChange, localChange: deletion, mergedChange: deletion, outcome: 'deletes' }];
    }
    const isMovedByBoth =
      remoteChange.type === 'moved' && includesChange(localChanges, remoteChange);
    return isMovedByBoth && isReordered
      ? [
          {
            remoteChange,
            localChange: remoteChange,
            mergedChange: remoteChange,
            outcome: 'keepsLocal',
          },
        ]
      : [];
  });
}

/** Google returns no `sourceUri`, so a picture cannot be compared with the online one. */
function isComparable(change: FormChange): boolean {
  return change.type !== 'itemField' || change.field !== 'image';
}

/** Whether `changes` set the field of `change`, directly or by adding its item. */
function includesField(changes: FormChange[], change: FormChange): boolean {
  if (change.type === 'itemField' && includesChange(changes, { ...change, type: 'added' })) {
    return true;
  }
  return 'field' in change && includesChange(changes, change);
}

function includesChange(changes: FormChange[], change: FormChange): boolean {
  const key = getChangeKey(change);
  return changes.some((other) => getChangeKey(other) === key);
}

/** `change` with the value that its field has in `form`, if `form` has its item. */
function readField(change: FormChange, form: Form): FormChange {
  return change.type === 'formField'
    ? { ...change, value: getFormFields(form)[change.field] }
    : { ...change, item: findItem(form, change.item.itemId) ?? change.item };
}

/** Identifies what was changed, whatever the new value. */
function getChangeKey(change: FormChange): string {
  if (change.type === 'formField') {
    return change.field;
  }
  return `${change.item.itemId}/${change.type === 'itemField' ? change.field : change.type}`;
}
