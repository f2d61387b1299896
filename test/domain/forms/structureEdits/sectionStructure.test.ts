import { countSyncedQuestions } from '../../../../src/domain/forms/structureEdits/countSyncedQuestions';
import {
  deleteSection,
  mergeSection,
  moveSection,
} from '../../../../src/domain/forms/structureEdits/sectionStructure';
import { applyEdit } from '../../../support/applyEdit';
import { buildChoiceItem, buildForm, buildSectionItem } from '../../../support/formBuilders';
import { applyToOutline, buildFormFromOutline } from './formOutline';

const OUTLINE = 'a S b c T U d';

it('deletes a section with its items', () => {
  expect(applyToOutline(OUTLINE, deleteSection('S'))).toBe('a T U d');
});

it('merges a section into the previous one and keeps its items', () => {
  expect(applyToOutline(OUTLINE, mergeSection('S'))).toBe('a b c T U d');
});

it.each([
  ['deleted', deleteSection],
  ['merged', mergeSection],
])('resets a branch to a %s section', (_description, createEdit) => {
  const question = buildChoiceItem({ options: [{ value: 'Yes', goToSectionId: 'S' }] });
  const form = buildForm({ items: [question, buildSectionItem({ itemId: 'S' })] });

  expect(applyEdit(form, createEdit('S')).items).toEqual([
    buildChoiceItem({ options: [{ value: 'Yes', goToAction: 'NEXT_SECTION' }] }),
  ]);
});

describe('moveSection', () => {
  it.each([
    ['S', 2, 'a T S b c U d'],
    ['S', 3, 'a T U d S b c'],
    ['U', 1, 'a U d S b c T'],
    ['T', 1, 'a T S b c U d'],
  ])('moves section %s with its items to index %d', (sectionId, targetIndex, expectedOutline) => {
    expect(applyToOutline(OUTLINE, moveSection(sectionId, targetIndex))).toBe(expectedOutline);
  });

  it('keeps the first section first', () => {
    expect(applyToOutline(OUTLINE, moveSection('U', 0))).toBe('a U d S b c T');
  });

  it('moves a section to follow an empty first section', () => {
    expect(applyToOutline('S a T b', moveSection('T', 1))).toBe('T b S a');
  });

  it('produces no op for the current index', () => {
    expect(moveSection('S', 1)(buildFormFromOutline(OUTLINE))).toEqual([]);
  });
});

describe('countSyncedQuestions', () => {
  it.each([
    ['a synced question', 'a', 1],
    ['a question that was never sent', 'c', 0],
    ['a section with one synced and one unsent question', 'S', 1],
    ['an empty section', 'T', 0],
  ])('counts %s', (_description, itemId, expectedCount) => {
    const baseForm = buildFormFromOutline('a S b T U d');

    expect(countSyncedQuestions(buildFormFromOutline(OUTLINE), baseForm, itemId)).toBe(
      expectedCount,
    );
  });
});
