import { range } from 'es-toolkit';

import type { CompactResponse } from './compactResponse';
import { getMark } from './marks';
import type { ResponseQuestion } from './responseQuestions';

export interface AnswerTally {
  question: ResponseQuestion;
  /** The number of responses that answered the question. */
  answerCount: number;
  /** The values that the question offers now; empty for a free-form question. */
  offeredValues: readonly string[];
  /** Every offered value in order, then the answers that are no longer offered. */
  countByValue: Map<string, number>;
  /** Whether a value that is not offered is a written answer, such as the text of "Other". */
  acceptsText: boolean;
  /** The responses that have a written answer, in the order given. */
  textResponses: CompactResponse[];
  markedCount: number;
  correctCount: number;
}

/** Reads each response once, since visiting all of them per question is several times slower. */
export function tallyAnswers(
  questions: readonly ResponseQuestion[],
  responses: readonly CompactResponse[],
): AnswerTally[] {
  const tallies = questions.map(createTally);
  for (const response of responses) {
    for (const tally of tallies) {
      const values = response.answers[tally.question.questionId];
      if (values) {
        addValues(tally, values, response);
        addMark(tally, response);
      }
    }
  }
  return tallies;
}

/** The written part of the answer that `response` gave. */
export function getWrittenValues(tally: AnswerTally, response: CompactResponse): string[] {
  const values = response.answers[tally.question.questionId] ?? [];
  return values.filter((value) => !tally.countByValue.has(value));
}

function createTally(question: ResponseQuestion): AnswerTally {
  const offeredValues = listOfferedValues(question);
  return {
    question,
    answerCount: 0,
    offeredValues,
    countByValue: new Map(offeredValues.map((value) => [value, 0])),
    acceptsText: offeredValues.length === 0 || question.options.some(({ isOther }) => isOther),
    textResponses: [],
    markedCount: 0,
    correctCount: 0,
  };
}

export function listOfferedValues(question: ResponseQuestion): string[] {
  const { scaleQuestion, ratingQuestion, options } = question;
  if (scaleQuestion) {
    return range(scaleQuestion.low ?? 0, scaleQuestion.high + 1).map(String);
  }
  if (ratingQuestion) {
    return range(1, ratingQuestion.ratingScaleLevel + 1).map(String);
  }
  return options.flatMap(({ value, isOther }) => (value && !isOther ? value : []));
}

function addValues(tally: AnswerTally, values: readonly string[], response: CompactResponse): void {
  let hasText = false;
  for (const value of values) {
    const count = tally.countByValue.get(value);
    if (count === undefined && tally.acceptsText) {
      hasText = true;
    } else {
      tally.countByValue.set(value, (count ?? 0) + 1);
    }
  }
  tally.answerCount += 1;
  if (hasText) {
    tally.textResponses.push(response);
  }
}

function addMark(tally: AnswerTally, response: CompactResponse): void {
  const mark = getMark(tally.question, response);
  if (mark !== null && mark !== 'unmarked') {
    tally.markedCount += 1;
    tally.correctCount += mark === 'correct' ? 1 : 0;
  }
}
