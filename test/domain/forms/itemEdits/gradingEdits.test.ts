import {
  getCorrectAnswers,
  setFeedback,
  setPoints,
  toggleCorrectAnswer,
} from '../../../../src/domain/forms/itemEdits/gradingEdits';
import { parseInteger } from '../../../../src/domain/forms/itemEdits/integerRange';
import { POINTS_RANGE } from '../../../../src/domain/forms/limits';
import type { Item } from '../../../../src/domain/forms/types';
import { buildChoiceItem, buildTextItem } from '../../../support/formBuilders';
import { buildGrading } from '../../../support/gradingBuilders';

function getGrading(item: Item) {
  return item.questionItem?.question.grading;
}

it.each([
  [' 1000 ', { status: 'valid', value: 1000 }],
  ['007', { status: 'valid', value: 7 }],
  ['１２', { status: 'valid', value: 12 }],
  ['1001', { status: 'outOfRange' }],
  ['-1', { status: 'outOfRange' }],
  ['2.5', { status: 'notInteger' }],
  ['1e2', { status: 'notInteger' }],
  ['', { status: 'notInteger' }],
])('parses the points %j as %j', (text, expected) => {
  expect(parseInteger(text, POINTS_RANGE)).toEqual(expected);
});

it('refuses 1001 points', () => {
  expect(getGrading(setPoints(buildTextItem(), 1001))).toBeUndefined();
});

it('gives a question with no points 1 point with its first key', () => {
  expect(getGrading(toggleCorrectAnswer(buildChoiceItem(), 'A'))?.pointValue).toBe(1);
});

it.each([
  ['RADIO', ['B']],
  ['CHECKBOX', ['A', 'B']],
] as const)('makes the key of a %s question %j when B is chosen after A', (type, expected) => {
  const item = buildChoiceItem({ type, grading: buildGrading(['A']) });

  expect(getCorrectAnswers(toggleCorrectAnswer(item, 'B'))).toEqual(expected);
});

it('keeps general feedback through setting and clearing a key', () => {
  const feedback = { text: 'See page 42' };
  const item = buildChoiceItem({ grading: { pointValue: 2, generalFeedback: feedback } });

  const keyedItem = toggleCorrectAnswer(item, 'A');

  expect(getGrading(keyedItem)).toEqual(
    buildGrading(['A'], { whenRight: feedback, whenWrong: feedback }),
  );
  expect(toggleCorrectAnswer(keyedItem, 'A')).toEqual(item);
});

it('keeps the links of feedback whose text is cleared', () => {
  const material = [{ link: { uri: 'https://example.com/cells' } }];
  const item = buildTextItem({ grading: { generalFeedback: { text: 'Read this', material } } });

  expect(getGrading(setFeedback(item, 'generalFeedback', ' '))).toEqual({
    generalFeedback: { text: '', material },
  });
});
