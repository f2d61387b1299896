import { sumBy } from 'es-toolkit';

import { getAnswerKey } from '../forms/itemEdits/normalizeQuestions';
import { getPercent } from './percent';
import type { AnswerTally } from './tallyAnswers';

export interface OptionCount {
  /** `removed` is an answer whose option was renamed or deleted after it was given. */
  kind: 'offered' | 'removed' | 'other';
  /** Empty for `other`. */
  value: string;
  count: number;
  percent: number;
  isCorrect: boolean;
}

export interface QuestionSummary extends AnswerTally {
  chart: 'bars' | 'histogram' | 'none';
  optionCounts: OptionCount[];
  /** The mean of a histogram that has answers. */
  average: number | null;
}

const SCALE_VALUE = /^(\d|10)$/;

export function summarizeQuestion(tally: AnswerTally): QuestionSummary {
  const { question, answerCount } = tally;
  const optionCounts = listOptionCounts(tally);
  const isScale = question.type === 'scale' || question.type === 'rating';
  // A question that had another type earlier can hold answers that no scale can show.
  if (!isScale || !optionCounts.every(({ value }) => SCALE_VALUE.test(value))) {
    const chart = optionCounts.length > 0 ? 'bars' : 'none';
    return { ...tally, chart, optionCounts, average: null };
  }
  optionCounts.sort((left, right) => Number(left.value) - Number(right.value));
  const sum = sumBy(optionCounts, ({ value, count }) => Number(value) * count);
  const average = answerCount > 0 ? sum / answerCount : null;
  return { ...tally, chart: 'histogram', optionCounts, average };
}

/** All of `optionCounts` if they fit; otherwise the correct ones, then the most chosen. */
export function selectTopOptions(
  optionCounts: readonly OptionCount[],
  maxCount: number,
): readonly OptionCount[] {
  if (optionCounts.length <= maxCount) {
    return optionCounts;
  }
  return [...optionCounts]
    .sort(
      (left, right) => Number(right.isCorrect) - Number(left.isCorrect) || right.count - left.count,
    )
    .slice(0, maxCount);
}

function listOptionCounts(tally: AnswerTally): OptionCount[] {
  const { question, answerCount, countByValue, textResponses } = tally;
  const offeredValues = new Set(tally.offeredValues);
  const answerKey = getAnswerKey(question.grading);

  function createOptionCount(kind: OptionCount['kind'], value: string, count: number): OptionCount {
    const percent = getPercent(count, answerCount);
    return { kind, value, count, percent, isCorrect: answerKey.includes(value) };
  }

  const optionCounts = Array.from(countByValue, ([value, count]) =>
    createOptionCount(offeredValues.has(value) ? 'offered' : 'removed', value, count),
  );
  if (question.options.some(({ isOther }) => isOther)) {
    optionCounts.push(createOptionCount('other', '', textResponses.length));
  }
  return optionCounts;
}
