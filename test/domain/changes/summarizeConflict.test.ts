import { listFormChanges } from '../../../src/domain/changes/listFormChanges';
import { summarizeConflict } from '../../../src/domain/changes/summarizeConflict';
import { applyEdit } from '../../../src/domain/ops/applyOps';
import { deleteItem, insertItem, moveItem, updateInfo } from '../../../src/domain/ops/edits';
import { buildForm, buildImageItem, buildQuestionItem } from '../../support/formBuilders';
import {
  buildLetterItem,
  buildLetterItems,
  ID_A,
  ID_B,
  ID_D,
  patchQuestion,
  setTitle,
} from '../../support/formEdits';

const BASE_FORM = buildForm({ items: buildLetterItems('ABCD') });

function listChanges(edit, form = BASE_FORM) {
  return listFormChanges(form, applyEdit(form, edit));
}

function summarizeEdits({ localEdit, remoteEdit }) {
  const [localForm, remoteForm] = [localEdit, remoteEdit].map((edit) => applyEdit(BASE_FORM, edit));
  return summarizeConflict(BASE_FORM, localForm, remoteForm);
}

describe('listFormChanges', () => {
  it('does not report the items after an insertion as moved', () => {
    expect(listChanges(insertItem(buildLetterItem('E'), null))).toMatchObject([
      { type: 'added', item: { title: 'E' } },
    ]);
  });

  it('reports one move for an item that passed several others', () => {
    expect(listChanges(moveItem(ID_A, ID_D))).toMatchObject([
      { type: 'moved', item: { title: 'A' } },
    ]);
  });

  it('reports a change to a field that has no name of its own', () => {
    const form = buildForm({ items: [buildQuestionItem({ itemId: ID_A, dateQuestion: {} })] });
    const edit = patchQuestion(ID_A, { dateQuestion: { includeTime: true } });

    expect(listChanges(edit, form)).toMatchObject([{ field: 'settings' }]);
  });

  it('ignores a renewed image URL', () => {
    const [oldForm, newForm] = ['old', 'new'].map((contentUri) =>
      buildForm({ items: [buildImageItem({ image: { contentUri } })] }),
    );

    expect(listFormChanges(oldForm, newForm)).toEqual([]);
  });
});

describe('summarizeConflict', () => {
  it('pairs different values of one field', () => {
    const summary = summarizeEdits({
      localEdit: setTitle(ID_B, 'Mine'),
      remoteEdit: setTitle(ID_B, 'Theirs'),
    });

    expect(summary).toMatchObject({
      overlaps: [
        { localChange: { item: { title: 'Mine' } }, remoteChange: { item: { title: 'Theirs' } } },
      ],
      localChanges: [],
      remoteChanges: [],
    });
  });

  it('lists changes to different fields of one item separately', () => {
    const summary = summarizeEdits({
      localEdit: patchQuestion(ID_B, { required: true }),
      remoteEdit: setTitle(ID_B, 'Theirs'),
    });

    expect(summary).toMatchObject({
      overlaps: [],
      localChanges: [{ field: 'required' }],
      remoteChanges: [{ field: 'title' }],
    });
  });

  it('does not pair equal values', () => {
    const edit = setTitle(ID_B, 'Same');

    expect(summarizeEdits({ localEdit: edit, remoteEdit: edit }).overlaps).toEqual([]);
  });

  it('pairs a local deletion with the online edit that it would remove', () => {
    const { overlaps } = summarizeEdits({
      localEdit: deleteItem(ID_B),
      remoteEdit: setTitle(ID_B, 'Theirs'),
    });

    expect(overlaps).toMatchObject([
      { localChange: { type: 'deleted' }, remoteChange: { field: 'title' } },
    ]);
  });

  it('pairs different form titles', () => {
    const { overlaps } = summarizeEdits({
      localEdit: updateInfo({ title: 'Mine' }),
      remoteEdit: updateInfo({ title: 'Theirs' }),
    });

    expect(overlaps).toMatchObject([
      { localChange: { value: 'Mine' }, remoteChange: { value: 'Theirs' } },
    ]);
  });
});
