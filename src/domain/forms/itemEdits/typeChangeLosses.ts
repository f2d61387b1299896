import { difference } from 'es-toolkit';

import { getItemImage } from '../getItemImage';
import { getItemPoints, getQuestions } from '../questions';
import type { Item } from '../types';
import { hasCustomBranch } from './branchEdits';
import { hasFeedback } from './gradingEdits';
import {
  type DefaultLabelFormatter,
  getChoiceLabels,
  getLabels,
  getOptions,
  hasOtherOption,
} from './labels';
import { getAnswerKey } from './normalizeQuestions';

export type ItemContent =
  | 'options'
  | 'otherOption'
  | 'rows'
  | 'branches'
  | 'scaleLabels'
  | 'answerKey'
  | 'points'
  | 'feedback'
  | 'image';

/** The content that the user gave `oldItem` and that `newItem` no longer holds. */
export function listLostContent(
  oldItem: Item,
  newItem: Item,
  formatDefaultLabel: DefaultLabelFormatter,
): ItemContent[] {
  const defaultLabels = [
    formatDefaultLabel('options', 1),
    formatDefaultLabel('rows', 1),
    formatDefaultLabel('columns', 1),
  ];
  return difference(listContent(oldItem, defaultLabels), listContent(newItem, defaultLabels));
}

function listContent(item: Item, defaultLabels: readonly string[]): ItemContent[] {
  const scale = item.questionItem?.question.scaleQuestion;
  const checks: [content: ItemContent, isPresent: boolean][] = [
    ['options', difference(getChoiceLabels(item), defaultLabels).length > 0],
    ['otherOption', hasOtherOption(item)],
    ['rows', difference(getLabels(item, 'rows'), defaultLabels).length > 0],
    ['branches', getOptions(item).some(hasCustomBranch)],
    ['scaleLabels', Boolean(scale?.lowLabel || scale?.highLabel)],
    ['answerKey', getQuestions(item).some(({ grading }) => getAnswerKey(grading).length > 0)],
    ['points', getItemPoints(item) > 0],
    ['feedback', hasFeedback(item)],
    ['image', getItemImage(item) !== undefined],
  ];
  return checks.filter(([, isPresent]) => isPresent).map(([content]) => content);
}
