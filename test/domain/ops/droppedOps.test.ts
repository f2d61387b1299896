import {
  chainEdits,
  deleteItem,
  insertItem,
  moveItem,
  updateItem,
  updateSettings,
} from '../../../src/domain/ops/edits';
import {
  buildChoiceItem,
  buildForm,
  buildQuizForm,
  buildSectionItem,
  buildTextItem,
} from '../../support/formBuilders';
import {
  buildLetterItem,
  buildLetterItems,
  ID_A,
  ID_B,
  ID_C,
  ID_D,
  patchQuestion,
  setAnswerKey,
  setOptions,
  setTitle,
} from '../../support/formEdits';
import { reapplyEdit } from './reapplyEdit';

const letterForm = buildForm({ items: buildLetterItems('ABC') });
const quiz = buildQuizForm({ items: [buildChoiceItem(), buildSectionItem()] });
const convertToText = patchQuestion(ID_B, { choiceQuestion: undefined, textQuestion: {} });

it('skips ops whose result is already there and counts none as dropped', () => {
  const edit = chainEdits(
    setTitle(ID_A, 'Name'),
    insertItem(buildLetterItem('D'), ID_C),
    deleteItem(ID_A),
  );

  expect(reapplyEdit(letterForm, edit, edit)).toMatchObject({ ops: [], droppedOpCount: 0 });
});

it('drops an option edit on what is now a text question', () => {
  expect(reapplyEdit(quiz, setOptions(ID_B, ['C']), convertToText)).toMatchObject({
    ops: [],
    droppedOpCount: 1,
  });
});

it('drops grading on what is no longer a quiz', () => {
  const result = reapplyEdit(quiz, setAnswerKey('A'), updateSettings({ isQuiz: false }));

  expect(result).toMatchObject({ ops: [], droppedOpCount: 1 });
});

it('does not count the later edits to a new item', () => {
  const localEdit = chainEdits(
    insertItem(buildLetterItem('D'), ID_C),
    setTitle(ID_D, 'Renamed'),
    moveItem(ID_D, null),
  );

  expect(reapplyEdit(letterForm, localEdit, setTitle(ID_A, 'Remote')).droppedOpCount).toBe(0);
});

it('does not count a kept edit to an item that has a dropped one', () => {
  const localEdit = chainEdits(setTitle(ID_B, 'Kept'), setOptions(ID_B, ['C']));

  expect(reapplyEdit(quiz, localEdit, convertToText).droppedOpCount).toBe(1);
});

it('counts a new question that loses its grading', () => {
  const localEdit = insertItem(buildTextItem({ grading: { pointValue: 2 } }), null);

  expect(reapplyEdit(quiz, localEdit, updateSettings({ isQuiz: false })).droppedOpCount).toBe(1);
});

it('counts a branch to a section that a co-editor deleted', () => {
  const localEdit = setOptions(ID_B, [
    { value: 'A', goToSectionId: ID_D },
    { value: 'B', goToAction: 'NEXT_SECTION' },
  ]);

  expect(reapplyEdit(quiz, localEdit, deleteItem(ID_D)).droppedOpCount).toBe(1);
});

it('counts an edit that added Other and an option to what is now a dropdown', () => {
  const localEdit = setOptions(ID_B, ['A', 'B', 'C', { isOther: true }]);
  const remoteEdit = updateItem(ID_B, () => buildChoiceItem({ type: 'DROP_DOWN' }));

  expect(reapplyEdit(quiz, localEdit, remoteEdit).droppedOpCount).toBe(1);
});
