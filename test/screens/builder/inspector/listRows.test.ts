import {
  getDragPosition,
  getRowShift,
} from '../../../../src/screens/builder/inspector/list/dragPosition';
import { assignRowKeys } from '../../../../src/screens/builder/inspector/list/keyedRows';

it.each([
  ['a rename', ['A', 'X', 'C'], [1, 2, 3]],
  ['a move', ['C', 'A', 'B'], [3, 1, 2]],
  ['an insertion', ['A', 'X', 'B', 'C'], [1, 4, 2, 3]],
  ['a removal', ['A', 'C'], [1, 3]],
  ['a paste', ['X', 'Y', 'B', 'C'], [1, 4, 2, 3]],
])('keeps the keys of rows through %s', (_name, labels, expectedKeys) => {
  const rows = assignRowKeys(assignRowKeys([], ['A', 'B', 'C']), labels);

  expect(rows.map((row) => row.key)).toEqual(expectedKeys);
});

it.each([
  [49, { targetIndex: 1, offset: 49 }],
  [51, { targetIndex: 2, offset: 51 }],
  [900, { targetIndex: 3, offset: 150 }],
  [-900, { targetIndex: 0, offset: -50 }],
])('positions a row that is dragged by %d at %j', (translation, expected) => {
  expect(getDragPosition([50, 50, 100, 50], 1, translation)).toMatchObject(expected);
});

it('shifts only the rows that the dragged row has passed', () => {
  const position = getDragPosition([50, 70, 50, 50], 1, 40);

  expect([0, 2, 3].map((index) => getRowShift(position, index))).toEqual([0, -70, 0]);
});
