import { getQuestions } from '../../../../src/domain/forms/questions';
import {
  duplicateItem,
  moveItemToIndex,
  moveItemToSection,
} from '../../../../src/domain/forms/structureEdits/itemStructure';
import { applyEdit } from '../../../support/applyEdit';
import { buildForm, buildGridItem, buildImageItem } from '../../../support/formBuilders';
import { applyToOutline } from './formOutline';

describe('duplicateItem', () => {
  it('inserts the copy after the original', () => {
    expect(applyToOutline('a b', duplicateItem('a', 'copy'))).toBe('a copy b');
  });

  it('gives each row of a copied grid a new question id', () => {
    const grid = buildGridItem({ rows: ['Plant', 'Animal'] });

    const { items } = applyEdit(buildForm({ items: [grid] }), duplicateItem(grid.itemId, 'copy'));

    const rows = items.flatMap(getQuestions);
    expect(rows.map((row) => row.rowQuestion?.title)).toEqual([
      'Plant',
      'Animal',
      'Plant',
      'Animal',
    ]);
    expect(new Set(rows.map((row) => row.questionId)).size).toBe(4);
  });

  it('produces no op for an image that Google holds', () => {
    const image = buildImageItem();

    expect(duplicateItem(image.itemId, 'copy')(buildForm({ items: [image] }))).toEqual([]);
  });

  it('produces no op for a missing item', () => {
    expect(duplicateItem('a', 'copy')(buildForm())).toEqual([]);
  });
});

describe('moveItemToIndex', () => {
  it.each([
    ['a', 1, 'b a S c'],
    ['a', 2, 'b S a c'],
    ['c', 0, 'c a b S'],
    ['b', 1, 'a b S c'],
    ['b', -1, 'b a S c'],
    ['b', 9, 'a S c b'],
  ])('moves %s of "a b S c" to index %d', (itemId, targetIndex, expectedOutline) => {
    expect(applyToOutline('a b S c', moveItemToIndex(itemId, targetIndex))).toBe(expectedOutline);
  });
});

describe('moveItemToSection', () => {
  it.each([
    ['a section with items', 'S', 'S b a T U'],
    ['an empty section', 'U', 'S b T U a'],
    ['an empty first section', null, 'a S b T U'],
  ])('appends the item to %s', (_description, sectionId, expectedOutline) => {
    expect(applyToOutline('S b T a U', moveItemToSection('a', sectionId))).toBe(expectedOutline);
  });
});
