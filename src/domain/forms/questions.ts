import { sumBy } from 'es-toolkit';

import type { Form, Item, Question } from './types';

/** One question for a question item, one per row for a grid, none for other items. */
export function getQuestions(item: Item): Question[] {
  if (item.questionItem) {
    return [item.questionItem.question];
  }
  return item.questionGroupItem?.questions ?? [];
}

export function isQuestionItem(item: Item): boolean {
  return item.questionItem !== undefined || item.questionGroupItem !== undefined;
}

export function isItemRequired(item: Item): boolean {
  return getQuestions(item).some((question) => question.required);
}

export function getItemPoints(item: Item): number {
  return sumBy(getQuestions(item), (question) => question.grading?.pointValue ?? 0);
}

export function getTotalPoints(form: Form): number {
  return sumBy(form.items, getItemPoints);
}

export function isQuizForm(form: Form): boolean {
  return form.settings?.quizSettings?.isQuiz ?? false;
}
