import { getMark } from '../../../src/domain/responses/marks';
import { summarizeScores } from '../../../src/domain/responses/quizInsights';
import { summarizeResponses } from '../../../src/domain/responses/summarizeResponses';
import { buildQuizForm, buildTextItem } from '../../support/formBuilders';
import {
  buildAnswer,
  buildAnswerKey,
  buildCompactResponses,
  buildResponse,
} from '../../support/responseBuilders';

const WITH_KEY = buildAnswerKey(2, 'A');
const WITHOUT_KEY = { pointValue: 2 };
const CORRECT_ANSWER = buildAnswer('A', { score: 2, correct: true });
const ZERO_SCORE_ANSWER = buildAnswer('B', {});

function summarizeTotals(scores: (number | undefined)[], maxScore: number) {
  return summarizeScores(
    scores.map((totalScore, index) => buildResponse(index, {}, { totalScore })),
    maxScore,
  );
}

it.each([
  ['a right answer', 'correct', WITH_KEY, CORRECT_ANSWER],
  ['a wrong answer', 'incorrect', WITH_KEY, ZERO_SCORE_ANSWER],
  ['an answer with no key', 'unmarked', WITHOUT_KEY, ZERO_SCORE_ANSWER],
  ['an answer that Google never graded', 'unmarked', WITH_KEY, buildAnswer('A')],
  ['some points given by the owner', 'partial', WITHOUT_KEY, buildAnswer('B', { score: 0.5 })],
  ['all points given against the key', 'correct', WITH_KEY, buildAnswer('B', { score: 2 })],
  ['a skipped question', 'skipped', WITH_KEY, undefined],
  ['a blank answer that Google graded', 'skipped', WITH_KEY, buildAnswer([], {})],
  ['a question with no points and no key', null, {}, ZERO_SCORE_ANSWER],
])('marks %s as %s', (_description, expectedMark, grading, answer) => {
  const [response] = buildCompactResponses(answer && { question: answer });

  expect(getMark({ questionId: 'question', grading }, response)).toBe(expectedMark);
});

it('counts the omitted score of 0 in the average, median and histogram', () => {
  const scores = summarizeTotals([undefined, 1, 2.5, 3], 3);

  expect(scores).toMatchObject({ average: 1.625, median: 1.75, lowest: 0, highest: 3 });
  expect(scores.bins.map(({ count }) => count)).toEqual([1, 1, 1, 1]);
});

it('groups the scores of a long quiz into ranges that end at full marks', () => {
  expect(summarizeTotals([19.5, 20, 100], 100).bins).toEqual([
    { low: 0, high: 19, count: 1 },
    { low: 20, high: 39, count: 1 },
    { low: 40, high: 59, count: 0 },
    { low: 60, high: 79, count: 0 },
    { low: 80, high: 100, count: 1 },
  ]);
});

it('extends the histogram to a score above the maximum', () => {
  expect(summarizeTotals([5], 3).bins.at(-1)).toEqual({ low: 5, high: 5, count: 1 });
});

it('has no scores for a quiz without points', () => {
  expect(
    summarizeResponses(buildQuizForm({ items: [buildTextItem()] }), buildCompactResponses({}))
      .scores,
  ).toBeNull();
});

it('ranks missed questions by their marked answers, ignoring skipped and unmarked ones', () => {
  const items = [
    ...['easy', 'medium', 'hard'].map((questionId) =>
      buildTextItem({ questionId, grading: WITH_KEY }),
    ),
    buildTextItem({ questionId: 'essay', grading: WITHOUT_KEY }),
  ];
  const responses = buildCompactResponses(
    { easy: CORRECT_ANSWER, medium: CORRECT_ANSWER, hard: ZERO_SCORE_ANSWER },
    { medium: ZERO_SCORE_ANSWER, essay: ZERO_SCORE_ANSWER },
  );

  const { mostMissed } = summarizeResponses(buildQuizForm({ items }), responses);

  expect(mostMissed.map(({ question }) => question.questionId)).toEqual(['hard', 'medium']);
});
