import { getQuestions } from '../forms/questions';
import type { Form, Question } from '../forms/types';

/** By question id: `YYYY-MM-DD` for a date, `HH:MM` for a time. */
export type AnswerDefaults = Readonly<Record<string, string>>;

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const TIME_PATTERN = /^\d{2}:\d{2}$/;
/** A QR code holds 2,331 bytes, and a default takes up to 28. */
const MAX_PREFILL_COUNT = 75;

/** A stored default outlives a change of its question's type, and then no longer applies. */
export function getAnswerDefault(question: Question, defaults: AnswerDefaults): string | null {
  const value = defaults[question.questionId ?? ''] ?? '';
  if (question.dateQuestion) {
    return DATE_PATTERN.test(value) ? value : null;
  }
  if (question.timeQuestion && !question.timeQuestion.duration) {
    return TIME_PATTERN.test(value) ? value : null;
  }
  return null;
}

/** Google names a question's parameter after the decimal value of its hexadecimal id. */
export function listPrefillParameters(form: Form, defaults: AnswerDefaults): string[] {
  const parameters = form.items.flatMap(getQuestions).flatMap((question) => {
    const value = getAnswerDefault(question, defaults);
    const entryId = parseInt(question.questionId ?? '', 16);
    return value === null ? [] : [`entry.${entryId}=${encodeURIComponent(value)}`];
  });
  return parameters.slice(0, MAX_PREFILL_COUNT);
}
