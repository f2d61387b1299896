import { deleteItem, insertItem } from '../../../src/domain/ops/edits';
import { buildChoiceItem } from '../../support/formBuilders';
import {
  buildLetterItem,
  ID_A,
  ID_B,
  ID_C,
  ID_D,
  listOptions,
  listTitles,
  setOptions,
  setTitle,
} from '../../support/formEdits';
import type { FormsHarness, SyncedForm } from '../../support/formsHarness';
import { flushPromises, setUpHarness } from './setUpHarness';

let harness: FormsHarness;
let form: SyncedForm;

beforeEach(async () => {
  harness = await setUpHarness();
  const items = [buildLetterItem('A'), buildChoiceItem({ title: 'B' }), buildLetterItem('C')];
  form = await harness.addSyncedForm({ items });
});

async function createTitleConflict() {
  await form.editLocally(setTitle(ID_A, 'Local'));
  form.editRemotely(setTitle(ID_A, 'Remote'));
  await form.syncNow();
}

async function reapplyEdits() {
  const result = await harness.forms.reapplyEdits(form.localId, form.getState().remoteForm!);
  await flushPromises();
  return result;
}

describe('detecting a conflict', () => {
  it('stops before the batch when modifiedTime shows a remote change', async () => {
    await createTitleConflict();

    expect(harness.calls).toEqual(['getDriveFile', 'getForm']);
    expect(form.getState().syncState).toBe('conflict');
    expect(listTitles(form.getState().form)).toEqual(['Local', 'B', 'C']);
    expect(listTitles(form.getState().remoteForm!)).toEqual(['Remote', 'B', 'C']);
  });

  it('stops at the required revision when modifiedTime lags', async () => {
    harness.server.modifiedTimeLagMs = 180_000;

    await createTitleConflict();

    expect(harness.calls).toEqual(['getDriveFile', 'batchUpdate', 'getForm']);
    expect(form.getState().syncState).toBe('conflict');
    expect(listTitles(form.getRemoteForm())).toEqual(['Remote', 'B', 'C']);
  });

  it('fetches the form first when Drive does not answer for the file', async () => {
    harness.failNextCalls('getDriveFile', 'file_access_required');
    await form.editLocally(setTitle(ID_A, 'Local'));

    await form.syncNow();

    expect(harness.calls).toEqual(['getDriveFile', 'getForm', 'batchUpdate']);
  });

  it.each([
    ['an expired revision', () => harness.server.model.expireRevisions(form.formId)],
    ['a new response', () => harness.server.model.updateModifiedTime(form.formId)],
    ['a renamed file', () => harness.server.renameDriveFile(form.formId, 'Archive')],
  ])('does not treat %s as a conflict', async (_cause, changeRemoteState) => {
    await form.editLocally(setTitle(ID_A, 'Local'));
    changeRemoteState();

    await form.syncNow();

    expect(listTitles(form.getRemoteForm())).toEqual(['Local', 'B', 'C']);
  });

  it("detects a co-editor's change that is already in the form returned with our batch", async () => {
    harness.interceptNextCall('batchUpdate', (execute) => {
      const reply = execute() as object;
      form.editRemotely(setTitle(ID_C, 'Remote'));
      return { ...reply, form: form.getRemoteForm() };
    });
    await form.editLocally(setTitle(ID_A, 'First'));
    await form.syncNow();

    await form.editLocally(setTitle(ID_C, 'Second'));
    await form.syncNow();

    expect(form.getState().syncState).toBe('conflict');
    expect(listTitles(form.getRemoteForm())).toEqual(['First', 'B', 'Remote']);
  });

  it('does not treat a value that Google normalized as a conflict if it returned no form', async () => {
    harness.interceptNextCall('batchUpdate', () => {
      form.editRemotely(setTitle(ID_A, 'Full name'));
      return { revisionId: form.getRemoteForm().revisionId };
    });
    await form.editLocally(setTitle(ID_A, 'Full  name'));
    await form.syncNow();

    await form.editLocally(setTitle(ID_C, 'Class'));
    await form.syncNow();

    expect(listTitles(form.getRemoteForm())).toEqual(['Full name', 'B', 'Class']);
  });

  it('conflicts again if a draft passes through the original value while refreshes are held', async () => {
    harness.forms.holdRefreshes(form.localId);
    await createTitleConflict();

    await form.editLocally(setTitle(ID_A, 'A'));
    await form.editLocally(setTitle(ID_A, 'Age'));
    await form.syncNow();

    expect(form.getState().syncState).toBe('conflict');
    expect(listTitles(form.getRemoteForm())).toEqual(['Remote', 'B', 'C']);
  });

  it('keeps the conflict through a restart', async () => {
    await createTitleConflict();

    await harness.restart();
    await form.syncNow();

    expect(form.getState().syncState).toBe('conflict');
    expect(harness.countCalls('batchUpdate')).toBe(0);
  });
});

describe('resolving a conflict', () => {
  it('keeps the options that both sides added', async () => {
    await form.editLocally(setOptions(ID_B, ['A', 'B', 'C']));
    form.editRemotely(setOptions(ID_B, ['A', 'B', 'D']));
    await form.syncNow();

    await reapplyEdits();

    const options = listOptions(form.getRemoteForm().items[1]);
    expect(options.map(({ value }) => value)).toEqual(['A', 'B', 'C', 'D']);
  });

  it('edits the same question after a co-editor inserted an item at the top', async () => {
    await form.editLocally(setTitle(ID_C, 'Local'));
    form.editRemotely(insertItem(buildLetterItem('D'), null));
    await form.syncNow();

    await reapplyEdits();

    expect(listTitles(form.getRemoteForm())).toEqual(['D', 'A', 'B', 'Local']);
  });

  it('counts an edit whose item a co-editor deleted as dropped', async () => {
    await form.editLocally(setTitle(ID_A, 'Dropped'));
    await form.editLocally(setTitle(ID_C, 'Kept'));
    form.editRemotely(deleteItem(ID_A));
    await form.syncNow();

    expect(await reapplyEdits()).toEqual({ status: 'reapplied', droppedOpCount: 1 });
    expect(listTitles(form.getRemoteForm())).toEqual(['B', 'Kept']);
  });

  it("does not take an option from our own unconfirmed batch for the co-editor's", async () => {
    harness.loseNextReply('batchUpdate');
    await form.editLocally(setOptions(ID_B, ['A', 'B', 'Typo']));
    await form.syncNow();
    await form.editLocally(setOptions(ID_B, ['A', 'B']));
    form.editRemotely(setOptions(ID_B, ['A', 'B', 'Typo', 'D']));
    await form.syncNow();

    await reapplyEdits();

    const options = listOptions(form.getRemoteForm().items[1]);
    expect(options.map(({ value }) => value)).toEqual(['A', 'B', 'D']);
  });

  it('creates an item once if Google normalized it and the reply was lost', async () => {
    harness.loseNextReply('batchUpdate');
    await form.editLocally(insertItem({ ...buildLetterItem('D'), title: 'Full  name' }, null));
    await form.syncNow();
    form.editRemotely(setTitle(ID_D, 'Full name'));
    await form.syncNow();

    await reapplyEdits();

    expect(listTitles(form.getRemoteForm())).toEqual(['Full name', 'A', 'B', 'C']);
  });

  it('shows the new changes and sends nothing if the form moved again', async () => {
    await createTitleConflict();
    form.editRemotely(setTitle(ID_A, 'Remote again'));

    expect(await reapplyEdits()).toMatchObject({ status: 'changedAgain' });
    expect(listTitles(form.getState().remoteForm!)).toEqual(['Remote again', 'B', 'C']);
    expect(harness.countCalls('batchUpdate')).toBe(0);
  });

  it('conflicts again if the form moves after a reapply made offline', async () => {
    await createTitleConflict();
    harness.setOnline(false);
    await reapplyEdits();
    form.editRemotely(setTitle(ID_A, 'Remote again'));

    harness.setOnline(true);
    await flushPromises();

    expect(form.getState().syncState).toBe('conflict');
  });

  it('adopts the remote form when the edits are discarded', async () => {
    await createTitleConflict();

    await harness.forms.discardEdits(form.localId);

    expect(form.getState().syncState).toBe('synced');
    expect(listTitles(form.getState().form)).toEqual(['Remote', 'B', 'C']);
  });

  it('ends the conflict when the only edit is reverted', async () => {
    await createTitleConflict();

    await form.editLocally(setTitle(ID_A, 'A'));

    expect(form.getState().syncState).toBe('synced');
    expect(listTitles(form.getState().form)).toEqual(['Remote', 'B', 'C']);
  });
});
