import { uniq } from 'es-toolkit';

import { hasGrading } from '../../ops/mapQuestions';
import { getItemImage } from '../getItemImage';
import { getItemType } from '../itemTypes';
import { isQuestionItem } from '../questions';
import type { Item } from '../types';
import { getChoiceLabels, getLabels, getOptions, removeLineBreaks } from './labels';

/** Why the API cannot rewrite an item's answer settings without rejecting or losing something. */
export type ReadOnlyReason = 'fileUpload' | 'unsupported' | 'optionImages' | 'invalidLabels';

export function getReadOnlyReason(item: Item): ReadOnlyReason | null {
  const itemType = getItemType(item);
  if (itemType === 'fileUpload' || itemType === 'unsupported') {
    return itemType;
  }
  if (getOptions(item).some((option) => option.image)) {
    return 'optionImages';
  }
  return hasValidLabels(item) ? null : 'invalidLabels';
}

/** Whether it is a question of which at least the title and description can be written. */
export function isEditableQuestion(item: Item): boolean {
  const itemType = getItemType(item);
  return isQuestionItem(item) && itemType !== 'fileUpload' && itemType !== 'unsupported';
}

export function canSetRequired(item: Item): boolean {
  return item.questionItem ? isEditableQuestion(item) : canEditAnswer(item);
}

/** Whether the type, options, grading and branches can be written. */
export function canEditAnswer(item: Item): boolean {
  return isQuestionItem(item) && getReadOnlyReason(item) === null;
}

/** The API is not known to accept new grading on a grid's rows. */
export function canEditGrading(item: Item): boolean {
  return item.questionItem !== undefined && canEditAnswer(item);
}

export function canBranch(item: Item): boolean {
  const itemType = getItemType(item);
  return itemType === 'radio' || itemType === 'dropdown';
}

export function canHaveOtherOption(item: Item): boolean {
  const itemType = getItemType(item);
  return itemType === 'radio' || itemType === 'checkbox';
}

/** Google cannot copy an image that it already holds, that is, one with no `sourceUri`. */
export function canDuplicateItem(item: Item): boolean {
  const image = getItemImage(item);
  const hasHostedImage = image !== undefined && image.sourceUri === undefined;
  const isGradedGrid = item.questionGroupItem !== undefined && hasGrading(item);
  return getReadOnlyReason(item) === null && !hasHostedImage && !isGradedGrid;
}

function hasValidLabels(item: Item): boolean {
  const choices = getChoiceLabels(item);
  const hasEmptyLabel = [...choices, ...getLabels(item, 'rows')].some((label) => !label.trim());
  return !hasEmptyLabel && uniq(choices.map(removeLineBreaks)).length === choices.length;
}
