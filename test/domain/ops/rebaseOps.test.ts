import type { Question } from '../../../src/domain/forms/types';
import {
  chainEdits,
  deleteItem,
  insertItem,
  moveItem,
  updateInfo,
  updateItem,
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
  ID_C,
  ID_D,
  listOptions,
  listTitles,
  patchQuestion,
  setAnswerKey,
  setOptions,
  setTitle,
} from '../../support/formEdits';
import { reapplyEdit } from './reapplyEdit';

const letterForm = buildForm({ items: buildLetterItems('ABC') });
const quiz = buildQuizForm({ items: [buildChoiceItem(), buildGridItem(), buildSectionItem()] });

function appendRow(row: Question) {
  return updateItem(ID_C, (item) => {
    const group = item.questionGroupItem!;
    return { ...item, questionGroupItem: { ...group, questions: [...group.questions, row] } };
  });
}

describe('fields', () => {
  it("keeps the local value and the co-editor's other fields", () => {
    const remoteEdit = chainEdits(
      setTitle(ID_A, 'Remote'),
      patchQuestion(ID_A, { required: true }),
    );

    const { form, question } = reapplyEdit(letterForm, setTitle(ID_A, 'Local'), remoteEdit);

    expect(form.items[0]?.title).toBe('Local');
    expect(question?.required).toBe(true);
  });

  it("keeps the co-editor's form title when the description is edited", () => {
    const { form } = reapplyEdit(
      letterForm,
      updateInfo({ description: 'Local' }),
      updateInfo({ title: 'Remote' }),
    );

    expect(form.info).toMatchObject({ title: 'Remote', description: 'Local' });
  });

  it("keeps the co-editor's value of a field that was changed and changed back", () => {
    const localEdit = chainEdits(
      setTitle(ID_A, 'Draft'),
      setTitle(ID_B, 'Local'),
      setTitle(ID_A, 'A'),
    );

    const { form } = reapplyEdit(letterForm, localEdit, setTitle(ID_A, 'Remote'));

    expect(listTitles(form)).toEqual(['Remote', 'Local', 'C']);
  });
});

describe('lists', () => {
  it.each([
    ['ABC', 'B', 'BC'],
    ['A', 'ABD', 'AD'],
    ['BA', 'ABD', 'BDA'],
    ['ABC', 'BA', 'BCA'],
    ['ABC', 'ABC', 'ABC'],
    ['AC', 'ADB', 'ADC'],
    ['A', 'B', 'A'],
  ])('merges options AB, local %s and remote %s into %s', (local, remote, expected) => {
    const { form } = reapplyEdit(quiz, setOptions(ID_B, [...local]), setOptions(ID_B, [...remote]));

    expect(listOptions(form.items[0]).map(({ value }) => value)).toEqual([...expected]);
  });

  it('keeps Other last', () => {
    const localEdit = setOptions(ID_B, ['A', 'B', { isOther: true }]);

    const { form } = reapplyEdit(quiz, localEdit, setOptions(ID_B, ['A', 'B', 'D']));

    expect(listOptions(form.items[0]).slice(2)).toEqual([{ value: 'D' }, { isOther: true }]);
  });

  it('keeps the grid rows that both sides added', () => {
    const localRow = { questionId: '00000001', rowQuestion: { title: 'Local' } };
    const remoteRow = { questionId: '00000002', rowQuestion: { title: 'Remote' } };

    const { form } = reapplyEdit(quiz, appendRow(localRow), appendRow(remoteRow));

    expect(form.items[1]?.questionGroupItem?.questions.slice(2)).toEqual([localRow, remoteRow]);
  });

  it('does not merge two answer keys', () => {
    const { question } = reapplyEdit(quiz, setAnswerKey('A'), setAnswerKey('B'));

    expect(question?.grading?.correctAnswers).toEqual({ answers: [{ value: 'A' }] });
  });

  it('removes a deleted option from the answer key', () => {
    const { question } = reapplyEdit(quiz, setOptions(ID_B, ['A']), setAnswerKey('B'));

    expect(question?.grading).toEqual({ pointValue: 1 });
  });
});

describe('positions', () => {
  it('inserts after the nearest surviving item', () => {
    const { form } = reapplyEdit(
      letterForm,
      insertItem(buildLetterItem('D'), ID_B),
      deleteItem(ID_B),
    );

    expect(listTitles(form)).toEqual(['A', 'D', 'C']);
  });

  it('gives the same order when the moves were already applied', () => {
    const edit = chainEdits(moveItem(ID_A, ID_B), moveItem(ID_B, ID_C));

    expect(listTitles(reapplyEdit(letterForm, edit, edit).form)).toEqual(['A', 'C', 'B']);
  });
});

describe('branches', () => {
  const branchEdit = setOptions(ID_B, [
    { value: 'A', goToSectionId: ID_D },
    { value: 'B', goToAction: 'SUBMIT_FORM' },
  ]);

  it.each([
    ['remotely', branchEdit, deleteItem(ID_D)],
    ['locally', deleteItem(ID_D), branchEdit],
  ])('resets a branch whose section was deleted %s', (_side, localEdit, remoteEdit) => {
    const { form } = reapplyEdit(quiz, localEdit, remoteEdit);

    expect(listOptions(form.items[0])).toEqual([
      { value: 'A', goToAction: 'NEXT_SECTION' },
      { value: 'B', goToAction: 'SUBMIT_FORM' },
    ]);
  });

  it("sends a co-editor's new option to the next section", () => {
    const { form } = reapplyEdit(quiz, branchEdit, setOptions(ID_B, ['A', 'B', 'C']));

    expect(listOptions(form.items[0])[2]).toEqual({ value: 'C', goToAction: 'NEXT_SECTION' });
  });

  it('drops and counts the branch of an option that a co-editor deleted', () => {
    const { form, droppedOpCount } = reapplyEdit(quiz, branchEdit, setOptions(ID_B, ['A']));

    expect(listOptions(form.items[0])).toEqual([{ value: 'A', goToSectionId: ID_D }]);
    expect(droppedOpCount).toBe(1);
  });

  it('keeps only the local branch of an option that both sides branched', () => {
    const remoteEdit = setOptions(ID_B, [
      { value: 'A', goToAction: 'RESTART_FORM' },
      { value: 'B', goToSectionId: ID_D },
    ]);

    const { form } = reapplyEdit(quiz, branchEdit, remoteEdit);

    expect(form.items[0]).toEqual(applyEdit(quiz, branchEdit).items[0]);
  });
});

it('keeps a labelled option beside "Other" when each side deleted the other’s last one', () => {
  const { form } = reapplyEdit(
    quiz,
    setOptions(ID_B, ['A']),
    setOptions(ID_B, ['B', { isOther: true }]),
  );

  expect(listOptions(form.items[0])).toEqual([{ value: 'A' }, { isOther: true }]);
});
