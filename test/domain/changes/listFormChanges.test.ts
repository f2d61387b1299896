import { listFormChanges } from '../../../src/domain/changes/listFormChanges';
import { chainEdits, insertItem, moveItem } from '../../../src/domain/ops/edits';
import { applyEdit } from '../../support/applyEdit';
import { buildForm, buildImageItem, buildQuestionItem } from '../../support/formBuilders';
import {
  buildLetterItem,
  buildLetterItems,
  ID_A,
  ID_D,
  patchQuestion,
  setTitle,
} from '../../support/formEdits';

function listChanges(edit, form = buildForm({ items: buildLetterItems('ABCD') })) {
  return listFormChanges(form, applyEdit(form, edit));
}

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

it('reports a change to a field that has no name, beside one that has', () => {
  const form = buildForm({ items: [buildQuestionItem({ itemId: ID_A, dateQuestion: {} })] });
  const edit = chainEdits(
    setTitle(ID_A, 'Arrival'),
    patchQuestion(ID_A, { dateQuestion: { includeTime: true } }),
  );

  expect(listChanges(edit, form)).toMatchObject([{ field: 'title' }, { field: 'settings' }]);
});

it('ignores a renewed image URL', () => {
  const [oldForm, newForm] = ['old', 'new'].map((contentUri) =>
    buildForm({ items: [buildImageItem({ image: { contentUri } })] }),
  );

  expect(listFormChanges(oldForm, newForm)).toEqual([]);
});
