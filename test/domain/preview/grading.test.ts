import { gradeAnswers } from '../../../src/domain/preview/grading';
import { buildChoiceItem, buildTextItem } from '../../support/formBuilders';
import { buildAnswers } from './answerBuilders';

const grading = { pointValue: 2, correctAnswers: { answers: [{ value: 'A' }, { value: 'B' }] } };
const options = ['A', 'B', 'C'];
const ITEMS = {
  radio: buildChoiceItem({ options, grading }),
  checkbox: buildChoiceItem({ type: 'CHECKBOX', options, grading }),
  text: buildTextItem({ grading }),
};

it.each([
  ['radio', ['B'], 2],
  ['radio', ['C'], 0],
  ['radio', [], 0],
  ['checkbox', ['B', 'A'], 2],
  ['checkbox', ['A'], 0],
  ['checkbox', ['A', 'B', 'C'], 0],
  ['text', [' A '], 2],
  ['text', ['a'], 0],
] as const)('scores the %s answer %j as %d', (type, values, expectedScore) => {
  const [grade] = gradeAnswers([ITEMS[type]], buildAnswers(ITEMS[type], { values }));

  expect(grade.score).toBe(expectedScore);
});

it.each([
  ['A', 'Well done'],
  ['C', 'Look again'],
])('gives answer %s the feedback "%s"', (value, expectedFeedback) => {
  const feedback = { whenRight: { text: 'Well done' }, whenWrong: { text: 'Look again' } };
  const item = buildChoiceItem({ options, grading: { ...grading, ...feedback } });

  const [grade] = gradeAnswers([item], buildAnswers(item, { values: [value] }));

  expect(grade.feedback).toBe(expectedFeedback);
});

it('leaves a question with points but no answer key ungraded', () => {
  const item = buildTextItem({ paragraph: true, grading: { pointValue: 5 } });

  expect(gradeAnswers([item], {})).toMatchObject([{ outcome: 'ungraded', score: 0 }]);
});

it('omits a question without grading', () => {
  expect(gradeAnswers([buildTextItem()], {})).toEqual([]);
});
