import { partition } from 'es-toolkit';

import { generateId } from '../generateId';
import { MAX_OPTION_COUNT } from '../limits';
import { isItemRequired } from '../questions';
import type { Item } from '../types';
import { editAnswer, mapAnswerKeys, mapOptions } from './editAnswer';
import { areValidNewLabels, getLabels, type ListName, validateLabel } from './labels';

export type ListChange =
  | { type: 'insert'; index: number; labels: readonly string[] }
  | { type: 'rename'; index: number; label: string }
  | { type: 'remove'; index: number }
  | { type: 'move'; index: number; targetIndex: number };

/**
 * An entry keeps its branch, its membership of the answer key and (for a row) its `questionId`.
 * A change that breaks a limit returns `item` unchanged.
 */
export function editList(
  item: Item,
  listName: ListName,
  change: ListChange,
  createId: () => string = generateId,
): Item {
  const labels = getLabels(item, listName);
  if (!hasList(item, listName) || !isValidChange(labels, change)) {
    return item;
  }
  return editAnswer(item, () =>
    listName === 'rows' ? changeRows(item, change, createId) : changeChoices(item, change, labels),
  );
}

/** Replaces the entry at `index` with several. It becomes the first, unless its label is among them. */
export function replaceListEntry(
  item: Item,
  listName: ListName,
  index: number,
  labels: readonly string[],
): Item {
  const offset = Math.max(0, labels.indexOf(getLabels(item, listName)[index] ?? ''));
  const changes: ListChange[] = [
    { type: 'rename', index, label: labels[offset] ?? '' },
    { type: 'insert', index: index + 1, labels: labels.slice(offset + 1) },
    { type: 'insert', index, labels: labels.slice(0, offset) },
  ];
  return changes.reduce((result, change) => editList(result, listName, change), item);
}

function hasList({ questionItem, questionGroupItem }: Item, listName: ListName): boolean {
  return Boolean(
    listName === 'options' ? questionItem?.question.choiceQuestion : questionGroupItem?.grid,
  );
}

function isValidChange(labels: readonly string[], change: ListChange): boolean {
  switch (change.type) {
    case 'insert':
      return (
        labels.length + change.labels.length <= MAX_OPTION_COUNT &&
        areValidNewLabels(labels, change.labels)
      );
    case 'rename':
      return change.index in labels && !validateLabel(labels, change.index, change.label);
    case 'remove':
      return change.index in labels && labels.length > 1;
    case 'move':
      return change.index in labels && change.targetIndex in labels;
  }
}

function changeChoices(item: Item, change: ListChange, labels: readonly string[]): Item {
  const changedItem = mapOptions(item, (options) => {
    const [namedOptions, otherOptions] = partition(options, ({ isOther }) => !isOther);
    return [
      ...applyChange(namedOptions, change, (value, option) => ({ ...option, value })),
      ...otherOptions,
    ];
  });
  return change.type === 'rename'
    ? mapAnswerKeys(changedItem, (value) => (value === labels[change.index] ? change.label : value))
    : changedItem;
}

function changeRows(item: Item, change: ListChange, createId: () => string): Item {
  const rows = item.questionGroupItem?.questions ?? [];
  const questions = applyChange(rows, change, (title, row) => ({
    ...(row ?? { questionId: createId(), required: isItemRequired(item) }),
    rowQuestion: { ...row?.rowQuestion, title },
  }));
  return { ...item, questionGroupItem: { ...item.questionGroupItem, questions } };
}

function applyChange<Entry>(
  entries: readonly Entry[],
  change: ListChange,
  buildEntry: (label: string, existingEntry?: Entry) => Entry,
): Entry[] {
  const result = [...entries];
  switch (change.type) {
    case 'insert':
      result.splice(change.index, 0, ...change.labels.map((label) => buildEntry(label)));
      break;
    case 'rename':
      result[change.index] = buildEntry(change.label, entries[change.index]);
      break;
    case 'remove':
      result.splice(change.index, 1);
      break;
    case 'move':
      result.splice(change.targetIndex, 0, ...result.splice(change.index, 1));
      break;
  }
  return result;
}
