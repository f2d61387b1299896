import { omit } from 'es-toolkit';

import { getQuestions } from '../forms/questions';
import type { Item, Question } from '../forms/types';

/** Maps a question item's question, or each row of a grid. */
export function mapQuestions(item: Item, mapQuestion: (question: Question) => Question): Item {
  const { questionItem, questionGroupItem } = item;
  if (questionItem) {
    const question = mapQuestion(questionItem.question);
    return { ...item, questionItem: { ...questionItem, question } };
  }
  if (questionGroupItem) {
    const questions = questionGroupItem.questions.map(mapQuestion);
    return { ...item, questionGroupItem: { ...questionGroupItem, questions } };
  }
  return item;
}

export function hasGrading(item: Item): boolean {
  return getQuestions(item).some((question) => question.grading !== undefined);
}

export function removeGrading(item: Item): Item {
  return hasGrading(item) ? mapQuestions(item, (question) => omit(question, ['grading'])) : item;
}
