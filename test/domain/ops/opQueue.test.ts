import {
  deleteItem,
  insertItem,
  moveItem,
  updateInfo,
  updateSettings,
} from '../../../src/domain/ops/edits';
import { applyPendingOps, createFormRecord } from '../../../src/domain/ops/formRecord';
import { appendOps } from '../../../src/domain/ops/opQueue';
import type { FormEdit } from '../../../src/domain/ops/types';
import { buildQuizForm } from '../../support/formBuilders';
import {
  buildLetterItem,
  buildLetterItems,
  buildPendingOps,
  ID_A,
  ID_B,
  ID_C,
  ID_D,
  patchQuestion,
  setTitle,
} from '../../support/formEdits';

const baseForm = buildQuizForm({ items: buildLetterItems('ABC') });
const createEdit = insertItem(buildLetterItem('D'), null);

function enqueueEdits(edits: FormEdit[]) {
  const record = { ...createFormRecord('local-1', '', 0), baseForm };
  return appendOps(record, buildPendingOps(baseForm, ...edits), new Set()).pendingOps;
}

it.each([
  ['two field edits', [setTitle(ID_A, 'Name'), patchQuestion(ID_A, { required: true })]],
  ['a create, an edit and a move', [createEdit, setTitle(ID_D, 'Age'), moveItem(ID_D, ID_B)]],
  ['an edit and a delete', [setTitle(ID_A, 'Name'), deleteItem(ID_A)]],
  ['two moves', [moveItem(ID_A, ID_B), moveItem(ID_A, ID_C)]],
  ['two info edits', [updateInfo({ title: 'Trip' }), updateInfo({ description: 'In May' })]],
])('coalesces %s into one op with the same result', (_description, edits) => {
  const pendingOps = enqueueEdits(edits);

  expect(pendingOps).toHaveLength(1);
  expect(applyPendingOps(baseForm, pendingOps)).toEqual(
    applyPendingOps(baseForm, buildPendingOps(baseForm, ...edits)),
  );
});

it.each([
  ['Required', [patchQuestion(ID_A, { required: true }), patchQuestion(ID_A, { required: false })]],
  ['a create', [createEdit, deleteItem(ID_D)]],
  ['a move', [moveItem(ID_A, ID_C), moveItem(ID_A, null)]],
  ['the description', [updateInfo({ description: 'In May' }), updateInfo({ description: '' })]],
])('leaves no op when %s is reverted', (_description, edits) => {
  expect(enqueueEdits(edits)).toEqual([]);
});

it('does not coalesce past an op on another item', () => {
  const edits = [setTitle(ID_A, 'First'), setTitle(ID_B, 'Second'), setTitle(ID_A, 'Third')];

  expect(enqueueEdits(edits)).toHaveLength(3);
});

it('keeps both ops when a quiz is turned off and on, because that erases grading', () => {
  const edits = [updateSettings({ isQuiz: false }), updateSettings({ isQuiz: true })];

  expect(enqueueEdits(edits)).toHaveLength(2);
});
