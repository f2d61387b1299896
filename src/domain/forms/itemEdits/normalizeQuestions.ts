import { omit, partition, uniq } from 'es-toolkit';

import { isSameValue } from '../../ops/fieldChanges';
import { mapQuestions } from '../../ops/mapQuestions';
import { getItemType } from '../itemTypes';
import type { ChoiceOption, ChoiceQuestion, Grading, Item } from '../types';
import { getChoiceLabels } from './labels';

/** Applies Google's rules that relate an item's type, options, branches and grading. */
export function normalizeQuestions(item: Item): Item {
  return mapQuestions(item, ({ choiceQuestion, grading, ...otherFields }) => ({
    ...otherFields,
    ...(choiceQuestion && { choiceQuestion: normalizeChoices(choiceQuestion) }),
    ...(grading && { grading: normalizeGrading(grading, item) }),
  }));
}

export function hasBranch(option: ChoiceOption): boolean {
  return Boolean(option.goToAction ?? option.goToSectionId);
}

export function omitBranch(option: ChoiceOption): ChoiceOption {
  return omit(option, ['goToAction', 'goToSectionId']);
}

export function getAnswerKey(grading: Grading | undefined): string[] {
  return grading?.correctAnswers?.answers?.flatMap(({ value }) => value || []) ?? [];
}

export function replaceAnswerKey(grading: Grading, values: readonly string[]): Grading {
  return values.length === 0
    ? omit(grading, ['correctAnswers'])
    : { ...grading, correctAnswers: { answers: uniq(values).map((value) => ({ value })) } };
}

function normalizeChoices(choiceQuestion: ChoiceQuestion): ChoiceQuestion {
  const { type } = choiceQuestion;
  const [namedOptions, otherOptions] = partition(choiceQuestion.options, ({ isOther }) => !isOther);
  const options = type === 'DROP_DOWN' ? namedOptions : [...namedOptions, ...otherOptions];
  // Google requires a branch on every option or on none.
  const isBranching = type !== 'CHECKBOX' && options.some(hasBranch);
  return { ...choiceQuestion, options: options.map(isBranching ? ensureBranch : omitBranch) };
}

function ensureBranch(option: ChoiceOption): ChoiceOption {
  return hasBranch(option) ? option : { ...option, goToAction: 'NEXT_SECTION' };
}

/** A choice question with a key takes `whenRight` and `whenWrong`; others take `generalFeedback`. */
function normalizeGrading(grading: Grading, item: Item): Grading {
  const answerKey = filterPossibleAnswers(getAnswerKey(grading), item);
  const { whenRight, whenWrong, generalFeedback, ...scoring } = replaceAnswerKey(
    grading,
    answerKey,
  );
  if (answerKey.length > 0 && item.questionItem?.question.choiceQuestion) {
    return {
      ...scoring,
      ...(generalFeedback && { whenRight: generalFeedback, whenWrong: { ...generalFeedback } }),
      ...(whenRight && { whenRight }),
      ...(whenWrong && { whenWrong }),
    };
  }
  const feedback = generalFeedback ?? (isSameValue(whenRight, whenWrong) ? whenRight : undefined);
  return feedback ? { ...scoring, generalFeedback: feedback } : scoring;
}

function filterPossibleAnswers(values: string[], item: Item): string[] {
  if (getItemType(item) === 'shortText') {
    return values;
  }
  const choices = new Set(getChoiceLabels(item));
  return values.filter((value) => choices.has(value));
}
