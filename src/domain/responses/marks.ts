import { getTotalPoints, isQuizForm } from '../forms/questions';
import type { Form, Question } from '../forms/types';
import type { CompactResponse, ResponseMetadata } from './compactResponse';

export type Mark = 'correct' | 'partial' | 'incorrect' | 'unmarked' | 'skipped';

/** Google omits a total of 0. */
export function getScore(response: ResponseMetadata): number {
  return response.totalScore ?? 0;
}

/** `null` unless the form is a quiz with points to win. */
export function getMaxScore(form: Form): number | null {
  const totalPoints = getTotalPoints(form);
  return isQuizForm(form) && totalPoints > 0 ? totalPoints : null;
}

/** Follows Google's grade, which the owner can override. `null` for a question that has no marks. */
export function getMark({ questionId, grading }: Question, response: CompactResponse): Mark | null {
  const pointValue = grading?.pointValue ?? 0;
  const hasAnswerKey = Boolean(grading?.correctAnswers?.answers?.length);
  if (pointValue === 0 && !hasAnswerKey) {
    return null;
  }
  const grade = response.grades[questionId];
  if (grade?.correct) {
    return 'correct';
  }
  const score = grade?.score ?? 0;
  if (score > 0) {
    return score < pointValue ? 'partial' : 'correct';
  }
  if (!response.answers[questionId]) {
    return 'skipped';
  }
  // A wrong answer and one that awaits marking both have `grade: {}`; only the key tells them apart.
  return hasAnswerKey && grade ? 'incorrect' : 'unmarked';
}
