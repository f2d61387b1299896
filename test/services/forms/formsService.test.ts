import {
  appendItems,
  chainEdits,
  insertItem,
  updateInfo,
  updateSettings,
} from '../../../src/domain/ops/edits';
import {
  buildChoiceItem,
  buildForm,
  buildImageItem,
  buildSectionItem,
} from '../../support/formBuilders';
import { buildLetterItems, ID_A, ID_B, ID_D, listTitles, setTitle } from '../../support/formEdits';
import type { FormsHarness } from '../../support/formsHarness';
import { flushPromises, setUpHarness } from '../sync/setUpHarness';

let harness: FormsHarness;

beforeEach(async () => {
  harness = await setUpHarness();
});

function getSummaries() {
  return harness.forms.listStore.getState().summaries;
}

function listRemoteForms() {
  return harness.server.formIds.map((formId) => harness.server.getForm(formId));
}

function createQuiz() {
  const edit = chainEdits(updateSettings({ isQuiz: true }), appendItems(buildLetterItems('AB')));
  return harness.forms.createForm({ title: 'Unit 3', edit });
}

async function refreshListAndContents() {
  await harness.forms.refreshList();
  await flushPromises();
}

describe('creating a form', () => {
  it('lists a form created offline and creates it at Google on reconnect', async () => {
    harness.setOnline(false);
    await createQuiz();
    expect(getSummaries()).toMatchObject([{ formId: null, isQuiz: true, syncState: 'pending' }]);

    harness.setOnline(true);
    await flushPromises();

    expect(listRemoteForms()).toMatchObject([
      {
        info: { title: 'Unit 3', documentTitle: 'Unit 3' },
        settings: { quizSettings: { isQuiz: true } },
        items: [{ title: 'A' }, { title: 'B' }],
      },
    ]);
    expect(getSummaries()).toMatchObject([{ syncState: 'synced' }]);
  });

  it('makes one form when the reply is lost and the app restarts', async () => {
    harness.loseNextReply('createForm');
    await createQuiz();
    await flushPromises();

    await harness.restart();
    await flushPromises();

    expect(listRemoteForms().map(listTitles)).toEqual([['A', 'B']]);
  });

  it("adopts a Workspace account's default settings with no conflict", async () => {
    harness.server.newFormSettings = { emailCollectionType: 'VERIFIED' };
    harness.loseNextReply('batchUpdate');

    await createQuiz();
    await jest.runAllTimersAsync();

    expect(getSummaries()).toMatchObject([{ syncState: 'synced', isQuiz: true }]);
    expect(listRemoteForms()[0]?.settings?.emailCollectionType).toBe('VERIFIED');
  });

  it('retries a failed rename of the file', async () => {
    harness.failNextCalls('renameDriveFile', 'google_unavailable');
    await createQuiz();
    await flushPromises();

    await jest.advanceTimersByTimeAsync(2_000);

    expect(listRemoteForms()[0]?.info.documentTitle).toBe('Unit 3');
  });
});

describe('the Drive file name', () => {
  it.each([
    ['follows the title if it matched the old title', 'Field trip', 'Museum trip'],
    ['stays if the user chose another name', 'Archive 2026', 'Archive 2026'],
  ])('%s', async (_behaviour, documentTitle, expectedName) => {
    const form = await harness.addSyncedForm({ info: { title: 'Field trip', documentTitle } });

    await form.editLocally(updateInfo({ title: 'Museum trip' }));
    await form.syncNow();

    expect(form.getRemoteForm().info.documentTitle).toBe(expectedName);
  });

  it('causes no error if the app may not rename the file', async () => {
    const form = await harness.addSyncedForm();
    harness.failNextCalls('renameDriveFile', 'file_access_required');

    await form.editLocally(updateInfo({ title: 'Museum trip' }));
    await form.syncNow();

    expect(getSummaries()).toMatchObject([{ syncState: 'synced', isRenamePending: false }]);
  });
});

describe('refreshing the list', () => {
  it('adds the forms of every page with their real titles, most recent first', async () => {
    harness.server.filesPageSize = 2;
    for (const title of ['First', 'Second', 'Third']) {
      harness.server.importForm(buildForm({ info: { title, documentTitle: 'Untitled form' } }));
      jest.advanceTimersByTime(1_000);
    }

    await refreshListAndContents();

    expect(getSummaries().map(({ title }) => title)).toEqual(['Third', 'Second', 'First']);
  });

  it('fetches only the forms that changed', async () => {
    await harness.addSyncedForm();
    const changedForm = await harness.addSyncedForm();
    changedForm.editRemotely(updateInfo({ title: 'Renamed' }));

    await refreshListAndContents();

    expect(harness.countCalls('getForm')).toBe(1);
    expect(getSummaries()[0]?.title).toBe('Renamed');
  });

  it('marks a form that was deleted at Google', async () => {
    const form = await harness.addSyncedForm();
    harness.server.deleteForm(form.formId);

    await refreshListAndContents();

    expect(getSummaries()).toMatchObject([{ syncState: 'error' }]);
  });

  it('does not duplicate a form whose create got no reply', async () => {
    harness.loseNextReply('createForm');
    await createQuiz();
    await flushPromises();

    await harness.forms.refreshList();

    expect(getSummaries()).toHaveLength(1);
  });

  it('adds a form once when two refreshes overlap', async () => {
    harness.server.importForm(buildForm());

    await Promise.all([harness.forms.refreshList(), harness.forms.refreshList()]);

    expect(getSummaries()).toHaveLength(1);
  });
});

describe('a removed form', () => {
  it('stays at Google and is not added again by a refresh', async () => {
    const form = await harness.addSyncedForm();
    await form.editLocally(updateInfo({ title: 'Unsent' }));

    await harness.forms.removeForm(form.localId);
    await harness.forms.refreshList();
    await jest.runAllTimersAsync();

    expect(getSummaries()).toEqual([]);
    expect(form.getRemoteForm().info.title).toBe('Field trip');
  });

  it('is not restored by the reply to a batch that was in flight', async () => {
    const form = await harness.addSyncedForm({ items: buildLetterItems('A') });
    const deliverReply = harness.delayNextReply('batchUpdate');
    await form.editLocally(setTitle(ID_A, 'Sent'));
    const flush = form.syncNow();
    await flushPromises();

    await harness.forms.removeForm(form.localId);
    deliverReply();
    await flush;
    await harness.restart();

    expect(harness.forms.listStore.getState().summaries).toEqual([]);
  });

  it('can be added again from Drive', async () => {
    const form = await harness.addSyncedForm();
    await harness.forms.removeForm(form.localId);

    await harness.forms.addDriveFile(harness.server.getDriveFile(form.formId));

    expect(getSummaries()).toMatchObject([{ formId: form.formId }]);
  });
});

describe('opening a form', () => {
  it('reports why a form that was never fetched cannot load, and loads it on reconnect', async () => {
    const formId = harness.server.importForm(buildForm());
    const localId = await harness.forms.addDriveFile(harness.server.getDriveFile(formId));
    const store = harness.forms.getFormStore(localId);
    harness.setOnline(false);
    harness.forms.openForm(localId);
    await flushPromises();
    expect(store.getState()).toMatchObject({
      loadState: 'failed',
      loadErrorCode: 'network_unreachable',
    });

    harness.setOnline(true);
    await flushPromises();

    expect(store.getState().loadState).toBe('loaded');
  });

  it('drops and counts a stored op whose item does not exist', async () => {
    const form = await harness.addSyncedForm({ items: buildLetterItems('AB') });
    await form.editLocally(chainEdits(setTitle(ID_A, 'Dropped'), setTitle(ID_B, 'Kept')));
    await harness.connection.runAsync('UPDATE pending_ops SET op_json = replace(op_json, ?, ?)', [
      ID_A,
      ID_D,
    ]);

    await harness.restart();
    await flushPromises();

    expect(form.getState()).toMatchObject({ syncState: 'synced', droppedOpCount: 1 });
    expect(listTitles(form.getRemoteForm())).toEqual(['A', 'Kept']);
  });

  it('keeps the publish state through a restart', async () => {
    const { localId } = await harness.addSyncedForm();
    const publishState = { isPublished: true, isAcceptingResponses: false };
    await harness.forms.setPublishState(localId, publishState);

    await harness.restart();

    expect((await harness.forms.loadForm(localId)).form.publishSettings).toEqual({ publishState });
  });
});

it('saves a deleted form as a new one, with its branches, edits and unsent photo', async () => {
  const branchingItem = buildChoiceItem({ options: [{ value: 'Yes', goToSectionId: ID_D }] });
  const form = await harness.addSyncedForm({
    items: [branchingItem, buildImageItem(), buildSectionItem()],
  });
  const sourceUri = await harness.forms.saveImage(form.localId, 'photo');
  const photoItem = buildImageItem({ itemId: ID_A, title: 'Photo', image: { sourceUri } });
  await form.editLocally(insertItem(photoItem, null));
  harness.server.deleteForm(form.formId);
  harness.setOnline(false);

  const { incompleteItemCount } = await harness.forms.saveAsNewForm(form.localId);
  await harness.forms.removeForm(form.localId);
  harness.setOnline(true);
  await flushPromises();

  expect(incompleteItemCount).toBe(1);
  expect(listRemoteForms().map(listTitles)).toEqual([['Photo', 'Choice', 'Section']]);
  expect(listRemoteForms()[0]?.items[1]).toEqual(branchingItem);
});
