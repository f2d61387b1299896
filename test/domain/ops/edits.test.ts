import {
  deleteItem,
  insertItem,
  moveItem,
  updateInfo,
  updateItem,
  updateSettings,
} from '../../../src/domain/ops/edits';
import { applyEdit } from '../../support/applyEdit';
import {
  buildChoiceItem,
  buildForm,
  buildGridItem,
  buildQuizForm,
  buildSectionItem,
} from '../../support/formBuilders';
import {
  buildLetterItem,
  buildLetterItems,
  ID_A,
  ID_B,
  ID_D,
  ID_E,
  listOptions,
  listTitles,
  patchQuestion,
  setTitle,
} from '../../support/formEdits';

const form = buildForm({ items: buildLetterItems('ABC') });

it.each([
  ['the same title', setTitle(ID_A, 'A')],
  ['an explicit default', patchQuestion(ID_A, { required: false, grading: { pointValue: 0 } })],
  ['an update of a missing item', setTitle(ID_E, 'E')],
  ['a delete of a missing item', deleteItem(ID_E)],
  ['a move to the same position', moveItem(ID_B, ID_A)],
  ['the same info', updateInfo({ description: '' })],
  ['the same settings', updateSettings({ emailCollectionType: 'DO_NOT_COLLECT' })],
])('produces no op for %s', (_description, edit) => {
  expect(edit(form)).toEqual([]);
});

it('appends an item whose preceding item is gone', () => {
  const editedForm = applyEdit(form, insertItem(buildLetterItem('D'), ID_E));

  expect(listTitles(editedForm)).toEqual(['A', 'B', 'C', 'D']);
});

it('replaces an item in place when the update returns another itemId', () => {
  const edit = updateItem(ID_B, () => buildGridItem({ itemId: ID_D }));

  expect(edit(form).map(({ type }) => type)).toEqual(['deleteItem', 'createItem']);
  expect(listTitles(applyEdit(form, edit))).toEqual(['A', 'Grid', 'C']);
});

it('resets the branches to a section that is deleted', () => {
  const choiceItem = buildChoiceItem({ options: [{ value: 'Yes', goToSectionId: ID_D }] });
  const branchingForm = buildForm({ items: [choiceItem, buildSectionItem()] });

  const { items } = applyEdit(branchingForm, deleteItem(ID_D));

  expect(listOptions(items[0])).toEqual([{ value: 'Yes', goToAction: 'NEXT_SECTION' }]);
});

it('erases all grading when the quiz is turned off', () => {
  const quiz = buildQuizForm({ items: [buildChoiceItem({ grading: { pointValue: 2 } })] });

  expect(applyEdit(quiz, updateSettings({ isQuiz: false })).items).toEqual([buildChoiceItem()]);
});
