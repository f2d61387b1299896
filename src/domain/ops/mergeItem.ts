import { omit } from 'es-toolkit';
import get from 'es-toolkit/compat/get';

import type { Form, Item } from '../forms/types';
import { applyFieldChanges, diffFields, type FieldChange, isSameValue } from './fieldChanges';
import { mapQuestions } from './mapQuestions';
import { mergeValues } from './mergeValues';
import { repairItem } from './repairItem';
import type { UpdateItemOp } from './types';

const QUESTION_KINDS = [
  'choiceQuestion',
  'textQuestion',
  'scaleQuestion',
  'ratingQuestion',
  'dateQuestion',
  'timeQuestion',
  'fileUploadQuestion',
] as const;

/** An edit to any other field never causes a repair, which would write fields it did not touch. */
const REPAIRABLE_PATH_PATTERN = /^questionItem\.question\.(grading|\w+Question)/;

export interface MergedItem {
  item: Item;
  /** A field of the op no longer applies, such as the options of what is now a text question. */
  hasDroppedChange: boolean;
}

/** Applies `op` to `currentItem`, which may have changed since the op was made. */
export function mergeItem(op: UpdateItemOp, currentItem: Item, form: Form): MergedItem {
  const changes = diffFields(op.oldItem, op.newItem)
    .map((change) => mergeChange(change, get(currentItem, change.path)))
    .filter(({ path, oldValue, newValue }) => !isSameValue(oldValue, newValue, path));
  const mergedItem = applyFieldChanges(currentItem, changes);
  if (!changes.some(({ path }) => REPAIRABLE_PATH_PATTERN.test(path))) {
    return { item: mergedItem, hasDroppedChange: false };
  }

  const isKindChange = getQuestionKind(op.oldItem) !== getQuestionKind(op.newItem);
  const keptKind = getQuestionKind(isKindChange ? op.newItem : currentItem);
  const otherKinds = QUESTION_KINDS.filter((kind) => kind !== keptKind);
  const item = repairItem(
    mapQuestions(mergedItem, (question) => omit(question, otherKinds)),
    form,
  );
  const hasDroppedChange = changes.some(({ path, oldValue }) =>
    isSameValue(oldValue, get(item, path), path),
  );
  return { item, hasDroppedChange };
}

function mergeChange(
  { path, oldValue, newValue }: FieldChange,
  currentValue: unknown,
): FieldChange {
  const mergedValue = mergeValues({ base: oldValue, local: newValue, remote: currentValue }, path);
  // Each side may have deleted the other's last option or row, and Google requires one.
  const isEmptyList = Array.isArray(mergedValue) && mergedValue.length === 0;
  return { path, oldValue: currentValue, newValue: isEmptyList ? newValue : mergedValue };
}

function getQuestionKind(item: Item): string | undefined {
  return QUESTION_KINDS.find((kind) => item.questionItem?.question[kind]);
}
