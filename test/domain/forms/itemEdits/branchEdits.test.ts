import {
  hasLaterBranchingItem,
  setBranch,
} from '../../../../src/domain/forms/itemEdits/branchEdits';
import { buildChoiceItem, buildForm, buildSectionItem } from '../../../support/formBuilders';

it('turns branching off when the last branch is reset', () => {
  const item = setBranch(buildChoiceItem(), 1, 'SUBMIT_FORM');

  expect(setBranch(item, 1, 'NEXT_SECTION')).toEqual(buildChoiceItem());
});

it('finds a later branching question only within the same section', () => {
  const item = buildChoiceItem();
  const laterItem = setBranch(buildChoiceItem({ itemId: '00000002' }), 0, 'SUBMIT_FORM');

  expect(hasLaterBranchingItem(buildForm({ items: [item, laterItem] }), item.itemId)).toBe(true);
  expect(
    hasLaterBranchingItem(buildForm({ items: [item, buildSectionItem(), laterItem] }), item.itemId),
  ).toBe(false);
});
