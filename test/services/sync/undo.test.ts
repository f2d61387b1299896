import { deleteItem, insertItem, moveItem } from '../../../src/domain/ops/edits';
import { FLUSH_DEBOUNCE_MS } from '../../../src/services/sync/FlushScheduler';
import {
  buildLetterItem,
  buildLetterItems,
  ID_A,
  ID_B,
  ID_C,
  ID_D,
  listTitles,
  setTitle,
} from '../../support/formEdits';
import type { FormsHarness, SyncedForm } from '../../support/formsHarness';
import { flushPromises, setUpHarness } from './setUpHarness';

let harness: FormsHarness;
let form: SyncedForm;

beforeEach(async () => {
  harness = await setUpHarness();
  form = await harness.addSyncedForm({ items: buildLetterItems('ABC') });
});

it('sends nothing until an undoable edit is confirmed', async () => {
  const { confirmEdit } = await harness.forms.editFormWithUndo(form.localId, deleteItem(ID_A));
  await form.syncNow();
  expect(harness.countCalls('batchUpdate')).toBe(0);

  confirmEdit();
  await jest.advanceTimersByTimeAsync(FLUSH_DEBOUNCE_MS);

  expect(listTitles(form.getRemoteForm())).toEqual(['B', 'C']);
});

it('sends an edit that is confirmed in the background without the debounce', async () => {
  const { confirmEdit } = await harness.forms.editFormWithUndo(form.localId, deleteItem(ID_A));
  harness.connectionStore.setState({ isForeground: false });
  await flushPromises();

  confirmEdit();
  await flushPromises();

  expect(listTitles(form.getRemoteForm())).toEqual(['B', 'C']);
});

it('undoes a delete and keeps an edit made in the meantime', async () => {
  const { undoEdit } = await harness.forms.editFormWithUndo(form.localId, deleteItem(ID_A));
  await form.editLocally(setTitle(ID_B, 'Later'));

  await undoEdit();

  expect(listTitles(form.getState().form)).toEqual(['A', 'Later', 'C']);
  expect(form.getState().pendingOps).toHaveLength(1);
});

it('undoes only the second of two moves of one item', async () => {
  await form.editLocally(moveItem(ID_A, ID_B));
  const { undoEdit } = await harness.forms.editFormWithUndo(form.localId, moveItem(ID_A, ID_C));

  await undoEdit();

  expect(listTitles(form.getState().form)).toEqual(['B', 'A', 'C']);
});

it('restores a deleted item whose create was never sent', async () => {
  await form.editLocally(insertItem(buildLetterItem('D'), ID_C));
  const { undoEdit } = await harness.forms.editFormWithUndo(form.localId, deleteItem(ID_D));

  await undoEdit();

  expect(listTitles(form.getState().form)).toEqual(['A', 'B', 'C', 'D']);
});

it('leaves no op when the delete of an unsent item is confirmed', async () => {
  await form.editLocally(insertItem(buildLetterItem('D'), ID_C));
  const { confirmEdit } = await harness.forms.editFormWithUndo(form.localId, deleteItem(ID_D));

  confirmEdit();

  expect(form.getState().pendingOps).toEqual([]);
});

it('ignores an undo after the confirmation', async () => {
  const edit = await harness.forms.editFormWithUndo(form.localId, deleteItem(ID_A));
  edit.confirmEdit();

  await edit.undoEdit();

  expect(listTitles(form.getState().form)).toEqual(['B', 'C']);
});
