import { compact } from 'es-toolkit';

import { type ItemField, listFeedbackTexts } from '../../domain/changes/itemFields';
import { hasCustomBranch } from '../../domain/forms/itemEdits/branchEdits';
import { getCorrectAnswers } from '../../domain/forms/itemEdits/gradingEdits';
import { getLabels, getOptions } from '../../domain/forms/itemEdits/labels';
import { isShuffled } from '../../domain/forms/itemEdits/questionEdits';
import { getItemType } from '../../domain/forms/itemTypes';
import { getItemPoints, isItemRequired } from '../../domain/forms/questions';
import type { ChoiceOption, Form, Item } from '../../domain/forms/types';
import { findItem } from '../../domain/ops/formContent';
import { i18n } from '../../i18n';
import { getShortItemTitle } from '../formItems/getItemTitle';

/** Empty for a field that has no value, or none that text can show. */
export function formatFieldValue(item: Item, field: ItemField, form: Form): string {
  switch (field) {
    case 'title':
    case 'description':
      return item[field] ?? '';
    case 'type':
      return i18n.t(`common.itemType.${getItemType(item)}`);
    case 'required':
      return formatFlag(isItemRequired(item));
    case 'shuffle':
      return formatFlag(isShuffled(item));
    case 'options':
      return getOptions(item).map(getOptionLabel).join(', ');
    case 'rows':
    case 'columns':
      return getLabels(item, field).join(', ');
    case 'range':
      return formatRange(item);
    case 'branching':
      return getOptions(item)
        .filter(hasCustomBranch)
        .map((option) => formatBranch(option, form))
        .join(', ');
    case 'points':
      return i18n.t('common.points', { count: getItemPoints(item) });
    case 'answerKey':
      return getCorrectAnswers(item).join(', ');
    case 'feedback':
      return listFeedbackTexts(item).join('\n');
    case 'altText':
      return item.imageItem?.image.altText ?? '';
    case 'image':
    case 'settings':
      return '';
  }
}

export function formatFlag(isOn: boolean): string {
  return i18n.t(isOn ? 'sync.value.on' : 'sync.value.off');
}

function getOptionLabel({ isOther, value = '' }: ChoiceOption): string {
  return isOther ? i18n.t('common.other') : value;
}

function formatRange(item: Item): string {
  const { scaleQuestion, ratingQuestion } = item.questionItem?.question ?? {};
  if (scaleQuestion) {
    const { low = 0, high, lowLabel, highLabel } = scaleQuestion;
    return compact([i18n.t('sync.value.scale', { low, high }), lowLabel, highLabel]).join(', ');
  }
  return ratingQuestion
    ? `${ratingQuestion.ratingScaleLevel} ${i18n.t(`inspector.rating.${ratingQuestion.iconType}`)}`
    : '';
}

function formatBranch(option: ChoiceOption, form: Form): string {
  const pageBreak = option.goToSectionId ? findItem(form, option.goToSectionId) : undefined;
  const target = pageBreak
    ? getShortItemTitle(pageBreak)
    : i18n.t(`inspector.branching.${option.goToAction ?? 'NEXT_SECTION'}`);
  return `${getOptionLabel(option)}: ${target}`;
}
