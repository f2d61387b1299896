import { getTotalPoints, isQuizForm } from '../forms/questions';
import type { Answer, Form, FormResponse, Grading } from '../forms/types';

export type Mark = 'correct' | 'partial' | 'incorrect' | 'unmarked' | 'skipped';

/** Google omits a total of 0. */
export function getScore(response: FormResponse): number {
  return response.totalScore ?? 0;
}

/** `null` unless the form is a quiz with points to win. */
export function getMaxScore(form: Form): number | null {
  const totalPoints = getTotalPoints(form);
  return isQuizForm(form) && totalPoints > 0 ? totalPoints : null;
}

/** Follows Google's grade, which the owner can override. `null` for a question that has no marks. */
export function getMark(grading: Grading | undefined, answer: Answer | undefined): Mark | null {
  const pointValue = grading?.pointValue ?? 0;
  const hasAnswerKey = Boolean(grading?.correctAnswers?.answers?.length);
  if (pointValue === 0 && !hasAnswerKey) {
    return null;
  }
  if (!answer) {
    return 'skipped';
  }
  if (answer.grade?.correct) {
    return 'correct';
  }
  const score = answer.grade?.score ?? 0;
  if (score > 0) {
    return score < pointValue ? 'partial' : 'correct';
  }
  // A wrong answer and one that awaits marking both have `grade: {}`; only the key tells them apart.
  return hasAnswerKey && answer.grade ? 'incorrect' : 'unmarked';
}
