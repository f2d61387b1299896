import { omit, without } from 'es-toolkit';

import { normalizeParagraph } from '../../text';
import { getItemType } from '../itemTypes';
import { POINTS_RANGE } from '../limits';
import { getItemPoints } from '../questions';
import type { Grading, Item } from '../types';
import { canEditGrading } from './capabilities';
import { editQuestions } from './editAnswer';
import { isIntegerInRange } from './integerRange';
import { getOptions } from './labels';
import { getAnswerKey, replaceAnswerKey } from './normalizeQuestions';

const DEFAULT_POINTS = 1;
const FEEDBACK_KINDS = ['whenRight', 'whenWrong', 'generalFeedback'] as const;

export type FeedbackKind = (typeof FEEDBACK_KINDS)[number];

export function getCorrectAnswers(item: Item): string[] {
  return getAnswerKey(item.questionItem?.question.grading);
}

export function getFeedbackText(item: Item, kind: FeedbackKind): string {
  return item.questionItem?.question.grading?.[kind]?.text ?? '';
}

/** The kinds of feedback that Google accepts for the item's type and current key. */
export function listFeedbackKinds(item: Item): FeedbackKind[] {
  const isKeyedChoice = getOptions(item).length > 0 && getCorrectAnswers(item).length > 0;
  return isKeyedChoice ? ['whenRight', 'whenWrong'] : ['generalFeedback'];
}

export function hasFeedback(item: Item): boolean {
  return FEEDBACK_KINDS.some((kind) => item.questionItem?.question.grading?.[kind]);
}

export function setPoints(item: Item, pointValue: number): Item {
  return isIntegerInRange(pointValue, POINTS_RANGE)
    ? editGrading(item, (grading) => ({ ...grading, pointValue }))
    : item;
}

/** A question with no points gets `DEFAULT_POINTS` with its first key, so that the key counts. */
function setCorrectAnswers(item: Item, values: readonly string[]): Item {
  const answerKey = values.filter((value) => value.trim());
  const keyedItem = editGrading(item, (grading) => replaceAnswerKey(grading, answerKey));
  const isFirstKey =
    getCorrectAnswers(item).length === 0 && getCorrectAnswers(keyedItem).length > 0;
  return isFirstKey && getItemPoints(item) === 0 ? setPoints(keyedItem, DEFAULT_POINTS) : keyedItem;
}

/** Only checkboxes add to the key; for other types a new value replaces it. */
export function toggleCorrectAnswer(item: Item, value: string): Item {
  const answerKey = getCorrectAnswers(item);
  if (answerKey.includes(value)) {
    return setCorrectAnswers(item, without(answerKey, value));
  }
  return setCorrectAnswers(
    item,
    getItemType(item) === 'checkbox' ? [...answerKey, value] : [value],
  );
}

/** Replaces the key's entry at `index` with `values`, or appends them if there is no such entry. */
export function replaceCorrectAnswer(item: Item, index: number, values: readonly string[]): Item {
  const answerKey = getCorrectAnswers(item);
  answerKey.splice(index, 1, ...values);
  return setCorrectAnswers(item, answerKey);
}

/** Links and videos attached to the feedback stay when its text is cleared. */
export function setFeedback(item: Item, kind: FeedbackKind, rawText: string): Item {
  if (!listFeedbackKinds(item).includes(kind)) {
    return item;
  }
  const text = normalizeParagraph(rawText);
  return editGrading(item, (grading) =>
    text || grading[kind]?.material?.length
      ? { ...grading, [kind]: { ...grading[kind], text } }
      : omit(grading, [kind]),
  );
}

function editGrading(item: Item, mapGrading: (grading: Grading) => Grading): Item {
  if (!canEditGrading(item)) {
    return item;
  }
  return editQuestions(item, (question) => ({
    ...question,
    grading: mapGrading(question.grading ?? {}),
  }));
}
