import { clamp, pick, uniq } from 'es-toolkit';

import { mapQuestions } from '../../ops/mapQuestions';
import { getItemType, type QuestionType } from '../itemTypes';
import { MAX_OPTION_COUNT, RATING_RANGE } from '../limits';
import { isItemRequired } from '../questions';
import type { ChoiceOption, Item } from '../types';
import { createItem, type ItemDefaults } from './createItem';
import { editAnswer, mapChoices, mapOptions } from './editAnswer';
import { getCorrectAnswers } from './gradingEdits';
import { getChoiceLabels, getOptions, removeLineBreaks } from './labels';
import {
  isShuffled,
  setRequired,
  setShuffle,
  setTitle,
  updateRating,
  updateScale,
} from './questionEdits';

/**
 * Keeps whatever the new type can hold. A conversion between a question and a grid has new ids,
 * because Google cannot make it in place.
 */
export function changeQuestionType(item: Item, type: QuestionType, defaults: ItemDefaults): Item {
  if (getItemType(item) === type) {
    return item;
  }
  return editAnswer(item, () => {
    const blankItem = createItem(type, defaults);
    const blankColumns = blankItem.questionGroupItem?.grid?.columns;
    if (item.questionGroupItem && blankColumns) {
      return mapChoices(item, (columns) => ({ ...columns, type: blankColumns.type }));
    }
    return copyLevelCount(item, copyChoices(item, copyCommonFields(item, blankItem)));
  });
}

function copyCommonFields(source: Item, target: Item): Item {
  const targetQuestion = target.questionItem?.question;
  if (source.questionItem && targetQuestion) {
    return mapQuestions(source, (question) => ({
      ...targetQuestion,
      ...pick(question, ['questionId', 'required', 'grading']),
    }));
  }
  const titledItem = setTitle({ ...target, ...pick(source, ['description']) }, source.title ?? '');
  return setRequired(titledItem, isItemRequired(source));
}

function copyChoices(source: Item, target: Item): Item {
  const options = listReusableOptions(source, target);
  if (options.every((option) => option.isOther)) {
    return target;
  }
  return setShuffle(
    mapOptions(target, () => options),
    isShuffled(source),
  );
}

function listReusableOptions(source: Item, target: Item): ChoiceOption[] {
  if (getItemType(source) === 'shortText') {
    const answers = uniq(getCorrectAnswers(source).map(removeLineBreaks));
    return answers.slice(0, MAX_OPTION_COUNT).map((value) => ({ value }));
  }
  return source.questionItem && target.questionItem
    ? getOptions(source)
    : getChoiceLabels(source).map((value) => ({ value }));
}

function copyLevelCount(source: Item, target: Item): Item {
  const { scaleQuestion, ratingQuestion } = source.questionItem?.question ?? {};
  if (scaleQuestion) {
    const ratingScaleLevel = clamp(scaleQuestion.high, RATING_RANGE.min, RATING_RANGE.max);
    return updateRating(target, { ratingScaleLevel });
  }
  return ratingQuestion ? updateScale(target, { high: ratingQuestion.ratingScaleLevel }) : target;
}
