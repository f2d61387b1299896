import { getQuestions } from '../../../src/domain/forms/questions';
import type { Item } from '../../../src/domain/forms/types';
import type { PreviewAnswer } from '../../../src/domain/preview/answers';

/** Assigns `answers` to the item's questions in order. */
export function buildAnswers(item: Item, ...answers: PreviewAnswer[]) {
  const questions = getQuestions(item);
  return Object.fromEntries(answers.map((answer, index) => [questions[index].questionId, answer]));
}
