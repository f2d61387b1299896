import { range } from 'es-toolkit';

import { getCorrectAnswers } from '../../../../src/domain/forms/itemEdits/gradingEdits';
import {
  createDefaultLabel,
  getLabels,
  getOptions,
  selectPastedLabels,
  validateLabel,
} from '../../../../src/domain/forms/itemEdits/labels';
import {
  editList,
  type ListChange,
  replaceListEntry,
} from '../../../../src/domain/forms/itemEdits/listEdits';
import { buildChoiceItem } from '../../../support/formBuilders';
import { buildGradedGrid, buildGrading } from '../../../support/gradingBuilders';
import { buildItemDefaults } from '../../../support/itemEditArbitraries';

const BRANCHING_ITEM = buildChoiceItem({
  options: [
    { value: 'A', goToAction: 'SUBMIT_FORM' },
    { value: 'B', goToAction: 'NEXT_SECTION' },
    { isOther: true, goToAction: 'RESTART_FORM' },
  ],
  grading: buildGrading(['A'], { whenRight: { text: 'Well done' } }),
});

describe('editList', () => {
  it('keeps the key and branch of a renamed option', () => {
    const item = editList(BRANCHING_ITEM, 'options', { type: 'rename', index: 0, label: 'C' });

    expect(getOptions(item)[0]).toEqual({ value: 'C', goToAction: 'SUBMIT_FORM' });
    expect(getCorrectAnswers(item)).toEqual(['C']);
  });

  it('keeps the points when the only correct option is removed', () => {
    const item = editList(BRANCHING_ITEM, 'options', { type: 'remove', index: 0 });

    expect(item.questionItem?.question.grading).toEqual({ pointValue: 2 });
  });

  it('adds an option before “Other”, with a branch if the rest have one', () => {
    const item = editList(BRANCHING_ITEM, 'options', { type: 'insert', index: 2, labels: ['C'] });

    expect(getOptions(item).slice(2)).toEqual([
      { value: 'C', goToAction: 'NEXT_SECTION' },
      { isOther: true, goToAction: 'RESTART_FORM' },
    ]);
  });

  it('moves a branch with its option', () => {
    const item = editList(BRANCHING_ITEM, 'options', { type: 'move', index: 0, targetIndex: 1 });

    expect(getOptions(item)[1]).toEqual({ value: 'A', goToAction: 'SUBMIT_FORM' });
  });

  it('renames a column in the key of every grid row', () => {
    const item = editList(buildGradedGrid(), 'columns', { type: 'rename', index: 0, label: 'C' });

    const gradings = item.questionGroupItem?.questions.map((row) => row.grading);
    expect(gradings).toEqual([buildGrading(['C']), buildGrading(['C'])]);
  });

  it.each<[string, string[], ListChange]>([
    ['an empty label', ['A'], { type: 'rename', index: 0, label: ' ' }],
    ['a duplicate label', ['A', 'B'], { type: 'rename', index: 0, label: ' B' }],
    ['removing the last option', ['A'], { type: 'remove', index: 0 }],
    ['option 201', range(200).map(String), { type: 'insert', index: 0, labels: ['A'] }],
  ])('refuses %s', (_name, options, change) => {
    const item = buildChoiceItem({ options });

    expect(editList(item, 'options', change)).toBe(item);
  });
});

it('keeps the key on an option whose label is among the lines pasted over it', () => {
  const item = replaceListEntry(BRANCHING_ITEM, 'options', 0, ['X', 'A', 'Y']);

  expect(getLabels(item, 'options')).toEqual(['X', 'A', 'Y', 'B']);
  expect(getCorrectAnswers(item)).toEqual(['A']);
});

it('counts the pasted lines that are repeated or exceed the limit', () => {
  const pastedLabels = selectPastedLabels(range(199).map(String), 0, ['A', '1', 'A', 'B', 'C']);

  expect(pastedLabels).toEqual({ labels: ['A', 'B'], duplicateCount: 2, overflowCount: 1 });
});

it('accepts labels that differ only in case', () => {
  expect(validateLabel(['AA', 'aa'], 1, 'Aa')).toBeNull();
});

it('skips a default label that is already used', () => {
  const { formatDefaultLabel } = buildItemDefaults();

  expect(createDefaultLabel(['A', 'Option 3'], 'options', formatDefaultLabel)).toBe('Option 4');
});
