import type { Form } from '../forms/types';
import { hasSameField } from './itemFields';
import { type FormChange, listFormChanges } from './listFormChanges';

export interface Overlap {
  remoteChange: FormChange;
  localChange: FormChange;
}

export interface ConflictSummary {
  /** Online changes that reapplying would replace or merge with. */
  overlaps: Overlap[];
  remoteChanges: FormChange[];
  localChanges: FormChange[];
}

/** Each change appears either in an overlap or in the list of its side. */
export function summarizeConflict(
  baseForm: Form,
  localForm: Form,
  remoteForm: Form,
): ConflictSummary {
  const remoteChanges = listFormChanges(baseForm, remoteForm);
  const localChanges = listFormChanges(baseForm, localForm);
  const overlaps = remoteChanges.flatMap((remoteChange) =>
    localChanges
      .filter((localChange) => isOverlap(remoteChange, localChange))
      .map((localChange) => ({ remoteChange, localChange })),
  );
  const overlappingChanges = new Set(
    overlaps.flatMap(({ remoteChange, localChange }) => [remoteChange, localChange]),
  );
  return {
    overlaps,
    remoteChanges: remoteChanges.filter((change) => !overlappingChanges.has(change)),
    localChanges: localChanges.filter((change) => !overlappingChanges.has(change)),
  };
}

function isOverlap(remote: FormChange, local: FormChange): boolean {
  if (remote.type === 'formField') {
    return (
      local.type === 'formField' && local.field === remote.field && local.value !== remote.value
    );
  }
  if (local.type === 'formField' || local.item.itemId !== remote.item.itemId) {
    return false;
  }
  switch (local.type) {
    case 'added':
      return false;
    case 'deleted':
      return remote.type === 'itemField';
    case 'moved':
      return remote.type === 'moved';
    case 'itemField':
      return (
        remote.type === 'itemField' &&
        remote.field === local.field &&
        !hasSameField(remote.item, local.item, local.field)
      );
  }
}
