import { range } from 'es-toolkit';

import type { Item } from '../../../src/domain/forms/types';
import { selectTopOptions } from '../../../src/domain/responses/summarizeQuestion';
import { summarizeResponses } from '../../../src/domain/responses/summarizeResponses';
import { getWrittenValues } from '../../../src/domain/responses/tallyAnswers';
import {
  buildChoiceItem,
  buildForm,
  buildGridItem,
  buildQuestionItem,
  buildTextItem,
} from '../../support/formBuilders';
import { buildAnswerKey, buildCompactResponses } from '../../support/responseBuilders';

const questionId = 'question';
const SCALE_ITEM = buildQuestionItem({ questionId, scaleQuestion: { low: 1, high: 3 } });

/** `null` is a response that skipped the question. */
function summarizeItem(item: Item, ...answers: (string | string[] | null)[]) {
  const responses = buildCompactResponses(
    ...answers.map((answer) => (answer === null ? undefined : { [questionId]: answer })),
  );
  return summarizeResponses(buildForm({ items: [item] }), responses).questions[0];
}

it('gives checkbox percentages of the respondents, not of the ticks', () => {
  const summary = summarizeItem(buildChoiceItem({ questionId, type: 'CHECKBOX' }), ['A', 'B'], 'A');

  expect(summary.optionCounts).toMatchObject([
    { value: 'A', percent: 100 },
    { value: 'B', percent: 50 },
  ]);
});

it('rounds to one decimal, and leaves out those who skipped the question', () => {
  const summary = summarizeItem(buildChoiceItem({ questionId }), 'A', 'A', 'B', null);

  expect(summary).toMatchObject({
    answerCount: 3,
    optionCounts: [{ percent: 66.7 }, { percent: 33.3 }],
  });
});

it('counts an answer of only whitespace as skipped', () => {
  expect(summarizeItem(buildTextItem({ questionId }), ' \n', 'Text').answerCount).toBe(1);
});

it('gives 0 percent and no average when nobody answered', () => {
  expect(summarizeItem(SCALE_ITEM, null)).toMatchObject({
    average: null,
    optionCounts: [{ percent: 0 }, { percent: 0 }, { percent: 0 }],
  });
});

it('counts three different "Other" answers as 3, and lists their texts', () => {
  const item = buildChoiceItem({
    questionId,
    type: 'CHECKBOX',
    options: ['Cat', { isOther: true }],
  });

  const summary = summarizeItem(item, 'Fish', ['Cat', 'Newt'], 'Hen');

  expect(summary.optionCounts).toMatchObject([
    { value: 'Cat', count: 1 },
    { kind: 'other', count: 3 },
  ]);
  expect(summary.textResponses.flatMap((response) => getWrittenValues(summary, response))).toEqual([
    'Fish',
    'Newt',
    'Hen',
  ]);
});

it('keeps an answer whose option was renamed as its own bar, not as "Other"', () => {
  const summary = summarizeItem(buildChoiceItem({ questionId, options: ['New name'] }), 'Old name');

  expect(summary.optionCounts).toMatchObject([
    { kind: 'offered', value: 'New name', count: 0 },
    { kind: 'removed', value: 'Old name', count: 1, percent: 100 },
  ]);
});

it('charts two questions with the same title separately', () => {
  const items = ['first', 'second'].map((id) =>
    buildChoiceItem({ title: 'How long?', questionId: id }),
  );

  const { questions } = summarizeResponses(
    buildForm({ items }),
    buildCompactResponses({ first: 'A', second: 'B' }),
  );

  expect(questions.map(({ optionCounts }) => optionCounts.map(({ count }) => count))).toEqual([
    [1, 0],
    [0, 1],
  ]);
});

it('charts each grid row over the columns of the grid', () => {
  const form = buildForm({
    items: [buildGridItem({ rows: ['Food', 'Venue'], columns: ['Poor', 'Good'] })],
  });

  const { questions } = summarizeResponses(form, buildCompactResponses({ '1000000c': 'Good' }));

  expect(questions).toMatchObject([
    { chart: 'bars', answerCount: 1, optionCounts: [{ count: 0 }, { value: 'Good', count: 1 }] },
    { question: { rowQuestion: { title: 'Venue' } }, answerCount: 0 },
  ]);
});

it('counts a scale answer of 0 in the histogram and the average', () => {
  const summary = summarizeItem(
    buildQuestionItem({ questionId, scaleQuestion: { high: 2 } }),
    '0',
    '1',
  );

  expect(summary).toMatchObject({
    chart: 'histogram',
    average: 0.5,
    optionCounts: [{ value: '0', count: 1 }, { count: 1 }, { count: 0 }],
  });
});

it('draws a rating from 1 to its maximum', () => {
  const item = buildQuestionItem({
    questionId,
    ratingQuestion: { ratingScaleLevel: 3, iconType: 'STAR' },
  });

  expect(summarizeItem(item, '3').optionCounts.map(({ value }) => value)).toEqual(['1', '2', '3']);
});

it('extends a histogram to the answers from when the scale was wider', () => {
  expect(summarizeItem(SCALE_ITEM, '10', '0').optionCounts.map(({ value }) => value)).toEqual([
    '0',
    '1',
    '2',
    '3',
    '10',
  ]);
});

it('draws bars for a scale that has answers from when it was a text question', () => {
  expect(summarizeItem(SCALE_ITEM, '2', 'Quite good')).toMatchObject({
    chart: 'bars',
    average: null,
  });
});

it('lists the answers to a deleted question last', () => {
  const { questions } = summarizeResponses(
    buildForm({ items: [SCALE_ITEM] }),
    buildCompactResponses({ deleted: 'Kept' }),
  );

  expect(questions).toMatchObject([
    { answerCount: 0 },
    { question: { type: 'deleted' }, chart: 'none', answerCount: 1 },
  ]);
});

it('shortens a long chart to the correct option and the most chosen ones', () => {
  const item = buildChoiceItem({
    questionId,
    options: range(200).map(String),
    grading: buildAnswerKey(1, '150'),
  });

  const topOptions = selectTopOptions(summarizeItem(item, '7', '199', '199').optionCounts, 3);

  expect(topOptions).toMatchObject([
    { value: '150', isCorrect: true },
    { value: '199' },
    { value: '7' },
  ]);
});
