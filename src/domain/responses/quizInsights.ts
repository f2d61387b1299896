import { mean, median, range } from 'es-toolkit';

import type { ResponseMetadata } from './compactResponse';
import { getScore } from './marks';
import { getPercent } from './percent';
import type { AnswerTally } from './tallyAnswers';

/** Holds the scores whose whole part is from `low` to `high`. */
export interface ScoreBin {
  low: number;
  high: number;
  count: number;
}

export interface ScoreSummary {
  maxScore: number;
  average: number;
  median: number;
  lowest: number;
  highest: number;
  bins: ScoreBin[];
}

const MAX_SINGLE_SCORE_BIN_COUNT = 13;
// A label such as "80–99" needs a wider column than a single score does.
const MAX_RANGE_BIN_COUNT = 5;
const MOST_MISSED_COUNT = 3;

/** `responses` must not be empty. */
export function summarizeScores(
  responses: readonly ResponseMetadata[],
  maxScore: number,
): ScoreSummary {
  const scores = responses.map(getScore);
  const lowest = scores.reduce((left, right) => Math.min(left, right));
  const highest = scores.reduce((left, right) => Math.max(left, right));
  // A score exceeds `maxScore` after extra credit, or after a question was deleted.
  const bins = buildScoreBins(scores, Math.max(maxScore, Math.floor(highest)));
  return { maxScore, average: mean(scores), median: median(scores), lowest, highest, bins };
}

export function getCorrectPercent({ correctCount, markedCount }: AnswerTally): number {
  return getPercent(correctCount, markedCount);
}

/** Skipped answers are not misses: branching can hide a question from a respondent. */
export function listMostMissed(tallies: readonly AnswerTally[]): AnswerTally[] {
  return tallies
    .filter(({ correctCount, markedCount }) => correctCount < markedCount)
    .sort((left, right) => getCorrectPercent(left) - getCorrectPercent(right))
    .slice(0, MOST_MISSED_COUNT);
}

function buildScoreBins(scores: readonly number[], topScore: number): ScoreBin[] {
  const binWidth =
    topScore < MAX_SINGLE_SCORE_BIN_COUNT ? 1 : Math.ceil(topScore / MAX_RANGE_BIN_COUNT);
  const lastIndex = binWidth === 1 ? topScore : Math.ceil(topScore / binWidth) - 1;
  const binIndexes = scores.map((score) =>
    Math.min(Math.max(Math.floor(score / binWidth), 0), lastIndex),
  );
  return range(lastIndex + 1).map((index) => ({
    low: index * binWidth,
    high: index === lastIndex ? topScore : (index + 1) * binWidth - 1,
    count: binIndexes.filter((binIndex) => binIndex === index).length,
  }));
}
