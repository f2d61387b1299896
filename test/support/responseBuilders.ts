import { mapValues } from 'es-toolkit';

import type { Answer, FormResponse, Grading } from '../../src/domain/forms/types';
import { toCompactResponse } from '../../src/domain/responses/compactResponse';

const FIRST_SUBMITTED_AT = Date.UTC(2027, 0, 4, 9);
const MINUTE_MS = 60_000;

export function buildAnswer(values: string | string[], grade?: Answer['grade']): Answer {
  const textAnswers = { answers: [values].flat().map((value) => ({ value })) };
  return grade ? { textAnswers, grade } : { textAnswers };
}

/** Response `number` is submitted `number` minutes after 09:00 UTC on 4 January 2027. */
export function buildResponse(
  number: number,
  answers: Record<string, string | string[] | Answer> = {},
  overrides: Partial<FormResponse> = {},
): FormResponse {
  const time =
    overrides.lastSubmittedTime ?? new Date(FIRST_SUBMITTED_AT + number * MINUTE_MS).toISOString();
  return {
    responseId: `response-${number}`,
    createTime: time,
    lastSubmittedTime: time,
    answers: mapValues(answers, (answer, questionId) => ({
      questionId,
      ...(typeof answer === 'string' || Array.isArray(answer) ? buildAnswer(answer) : answer),
    })),
    ...overrides,
  };
}

export function buildResponses(...answerSets: Parameters<typeof buildResponse>[1][]) {
  return answerSets.map((answers, index) => buildResponse(index + 1, answers));
}

export function buildCompactResponses(...answerSets: Parameters<typeof buildResponses>) {
  return buildResponses(...answerSets).map(toCompactResponse);
}

export function buildAnswerKey(pointValue: number, ...values: string[]): Grading {
  return { pointValue, correctAnswers: { answers: values.map((value) => ({ value })) } };
}
