import { difference, uniq } from 'es-toolkit';

import { normalizeLine } from '../../text';
import { MAX_OPTION_COUNT } from '../limits';
import type { ChoiceOption, Item } from '../types';

/** An editable list of labels: a choice question's options, or a grid's rows or columns. */
export type ListName = 'options' | 'rows' | 'columns';

export type LabelError = 'empty' | 'duplicate';

/** Formats the label of a new entry, such as "Option 3". */
export type DefaultLabelFormatter = (listName: ListName, entryNumber: number) => string;

export interface PastedLabels {
  labels: string[];
  duplicateCount: number;
  overflowCount: number;
}

export function getOptions(item: Item): ChoiceOption[] {
  return item.questionItem?.question.choiceQuestion?.options ?? [];
}

export function hasOtherOption(item: Item): boolean {
  return getOptions(item).some((option) => option.isOther);
}

/** "Other" has no label and is not part of `options`. */
export function getLabels(item: Item, listName: ListName): string[] {
  const { questions = [], grid } = item.questionGroupItem ?? {};
  switch (listName) {
    case 'options':
      return getOptions(item).flatMap(({ isOther, value = '' }) => (isOther ? [] : value));
    case 'rows':
      return questions.map((row) => row.rowQuestion?.title ?? '');
    case 'columns':
      return grid?.columns.options.map(({ value = '' }) => value) ?? [];
  }
}

/** The labels that a responder chooses between: a question's options or a grid's columns. */
export function getChoiceLabels(item: Item): string[] {
  return getLabels(item, item.questionGroupItem ? 'columns' : 'options');
}

/** Case is significant: "Aa" and "AA" are different answers. */
export function validateLabel(
  labels: readonly string[],
  index: number,
  text: string,
): LabelError | null {
  const label = normalizeLine(text);
  if (label === '') {
    return 'empty';
  }
  return collectOtherLabels(labels, index).has(label) ? 'duplicate' : null;
}

export function areValidNewLabels(
  labels: readonly string[],
  newLabels: readonly string[],
): boolean {
  const unavailableLabels = ['', ...labels.map(normalizeLine)];
  const validLabels = difference(uniq(newLabels.map(normalizeLine)), unavailableLabels);
  return validLabels.length === newLabels.length;
}

/** Selects the `lines` that can replace the entry at `index`. */
export function selectPastedLabels(
  labels: readonly string[],
  index: number,
  lines: readonly string[],
): PastedLabels {
  const otherLabels = collectOtherLabels(labels, index);
  const uniqueLines = uniq(lines).filter((line) => !otherLabels.has(line));
  const capacity = Math.max(1, MAX_OPTION_COUNT - labels.length + 1);
  return {
    labels: uniqueLines.slice(0, capacity),
    duplicateCount: lines.length - uniqueLines.length,
    overflowCount: Math.max(0, uniqueLines.length - capacity),
  };
}

export function createDefaultLabel(
  labels: readonly string[],
  listName: ListName,
  formatDefaultLabel: DefaultLabelFormatter,
): string {
  let entryNumber = labels.length + 1;
  while (validateLabel(labels, labels.length, formatDefaultLabel(listName, entryNumber))) {
    entryNumber += 1;
  }
  return formatDefaultLabel(listName, entryNumber);
}

export function isDefaultLabel(
  label: string,
  listName: ListName,
  formatDefaultLabel: DefaultLabelFormatter,
): boolean {
  const digits = /\d+/.exec(label)?.[0];
  return digits !== undefined && label === formatDefaultLabel(listName, Number(digits));
}

/** Other whitespace stays, because existing responses refer to an option by its exact text. */
export function removeLineBreaks(label: string): string {
  return /[\r\n]/.test(label) ? normalizeLine(label) : label;
}

function collectOtherLabels(labels: readonly string[], index: number): Set<string> {
  return new Set(labels.filter((_label, otherIndex) => otherIndex !== index).map(normalizeLine));
}
