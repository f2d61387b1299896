import { appendItems, deleteItem, insertItem, updateInfo } from '../../../src/domain/ops/edits';
import { ApiError } from '../../../src/lib/api/ApiError';
import { FLUSH_DEBOUNCE_MS } from '../../../src/services/sync/FlushScheduler';
import { buildChoiceItem } from '../../support/formBuilders';
import {
  buildLetterItem,
  buildLetterItems,
  ID_A,
  ID_B,
  ID_C,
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
  form = await harness.addSyncedForm({ items: buildLetterItems('AB') });
});

function expectSyncedTitles(expectedTitles: string[]) {
  expect(listTitles(form.getRemoteForm())).toEqual(expectedTitles);
  expect(listTitles(form.getState().form)).toEqual(expectedTitles);
  expect(form.getState().syncState).toBe('synced');
}

/** The first batch times out in transit and commits just before the second one arrives. */
function commitFirstBatchLate() {
  let executeFirstBatch = (): unknown => undefined;
  harness.interceptNextCall('batchUpdate', (execute) => {
    executeFirstBatch = execute;
    throw new ApiError('network_timeout', 'injected timeout');
  });
  harness.interceptNextCall('batchUpdate', (execute) => {
    executeFirstBatch();
    return execute();
  });
}

describe('sending', () => {
  it('displays an edit before it is stored or sent', async () => {
    const write = form.editLocally(setTitle(ID_A, 'Name'));

    expect(listTitles(form.getState().form)).toEqual(['Name', 'B']);
    await write;
  });

  it('stores a burst of edits in one transaction, with the latest value', async () => {
    harness.setOnline(false);
    const runTransaction = jest.spyOn(harness.database, 'runTransaction');

    await Promise.all(
      ['N', 'Na', 'Nam', 'Name'].map((title) => form.editLocally(setTitle(ID_A, title))),
    );

    expect(runTransaction).toHaveBeenCalledTimes(1);
    await harness.restart();
    expect(listTitles((await harness.forms.loadForm(form.localId)).form)).toEqual(['Name', 'B']);
  });

  it('sends an edit after the debounce, with one Drive check and one batch', async () => {
    await form.editLocally(setTitle(ID_A, 'Name'));
    await jest.advanceTimersByTimeAsync(FLUSH_DEBOUNCE_MS);

    expect(harness.calls).toEqual(['getDriveFile', 'batchUpdate']);
    expectSyncedTitles(['Name', 'B']);
  });

  it('queues 2 ops for two radio questions typed offline and sends them on reconnect', async () => {
    harness.setOnline(false);
    for (const itemId of ['00000001', '00000002']) {
      await form.editLocally(appendItems([buildChoiceItem({ itemId })]));
      await form.editLocally(setTitle(itemId, itemId));
      await form.editLocally(setOptions(itemId, ['Yes', 'No']));
    }
    expect(form.getState().pendingOps.map(({ state }) => state)).toEqual(['queued', 'queued']);

    harness.setOnline(true);
    await flushPromises();

    expect(harness.countCalls('batchUpdate')).toBe(1);
    expectSyncedTitles(['A', 'B', '00000001', '00000002']);
  });

  it('sends one batch for two simultaneous flush triggers', async () => {
    await form.editLocally(insertItem(buildLetterItem('C'), ID_B));

    await Promise.all([form.syncNow(), form.syncNow()]);

    expect(harness.countCalls('batchUpdate')).toBe(1);
  });

  it('appends C after A and B in a later batch', async () => {
    await form.editLocally(updateInfo({ description: 'First batch' }));
    await form.syncNow();

    await form.editLocally(appendItems([buildLetterItem('C')]));
    await form.syncNow();

    expectSyncedTitles(['A', 'B', 'C']);
  });

  it('keeps the latest value of a question edited while its create is in flight', async () => {
    const deliverReply = harness.delayNextReply('batchUpdate');
    await form.editLocally(insertItem(buildLetterItem('C'), ID_B));
    await jest.advanceTimersByTimeAsync(FLUSH_DEBOUNCE_MS);

    await form.editLocally(setTitle(ID_C, 'Latest'));
    expect(form.getState().pendingOps.map(({ state }) => state)).toEqual(['sending', 'queued']);
    deliverReply();
    await jest.advanceTimersByTimeAsync(FLUSH_DEBOUNCE_MS);

    expectSyncedTitles(['A', 'B', 'Latest']);
  });

  it('sends edits made offline after a restart', async () => {
    harness.setOnline(false);
    await form.editLocally(deleteItem(ID_A));
    await harness.restart();

    harness.setOnline(true);
    await flushPromises();

    expectSyncedTitles(['B']);
  });

  it('flushes without the debounce when the app leaves the foreground', async () => {
    await form.editLocally(deleteItem(ID_A));

    harness.connectionStore.setState({ isForeground: false });
    await flushPromises();

    expectSyncedTitles(['B']);
  });

  it('syncs one form while a request of another form hangs', async () => {
    const stuckForm = await harness.addSyncedForm();
    harness.delayNextReply('getDriveFile');
    await stuckForm.editLocally(updateInfo({ description: 'Stuck' }));
    await form.editLocally(deleteItem(ID_A));

    await jest.advanceTimersByTimeAsync(FLUSH_DEBOUNCE_MS);

    expect(stuckForm.getState().syncState).toBe('pending');
    expectSyncedTitles(['B']);
  });

  it('keeps the identity of an unchanged item through an edit, a batch and a refresh', async () => {
    const unchangedItem = form.getState().form.items[1];

    await form.editLocally(setTitle(ID_A, 'Name'));
    await form.syncNow();
    await harness.forms.refreshForm(form.localId);

    expect(form.getState().form.items[1]).toBe(unchangedItem);
  });
});

describe('a batch with no reply', () => {
  beforeEach(() => form.editLocally(insertItem(buildLetterItem('C'), ID_B)));

  it('is applied once if the reply is lost, even while modifiedTime lags', async () => {
    harness.server.modifiedTimeLagMs = 180_000;
    harness.loseNextReply('batchUpdate');

    await form.syncNow();
    await form.syncNow();

    expect(harness.countCalls('batchUpdate')).toBe(1);
    expectSyncedTitles(['A', 'B', 'C']);
  });

  it('is applied once if the app is killed before the reply', async () => {
    harness.delayNextReply('batchUpdate');
    await jest.advanceTimersByTimeAsync(FLUSH_DEBOUNCE_MS);

    await harness.restart();
    await flushPromises();

    expect(harness.countCalls('batchUpdate')).toBe(1);
    expectSyncedTitles(['A', 'B', 'C']);
  });

  it('is applied once if it is resent and the first copy commits late', async () => {
    commitFirstBatchLate();

    await form.syncNow();
    await form.syncNow();

    expectSyncedTitles(['A', 'B', 'C']);
  });

  it('is recognized if it commits late, after a longer batch was sent', async () => {
    commitFirstBatchLate();

    await form.syncNow();
    await form.editLocally(insertItem(buildLetterItem('D'), ID_C));
    await form.syncNow();

    expectSyncedTitles(['A', 'B', 'C', 'D']);
  });

  it('is applied once if the HTTP stack repeats the request', async () => {
    harness.interceptNextCall('batchUpdate', (execute) => [execute(), execute()]);

    await form.syncNow();

    expectSyncedTitles(['A', 'B', 'C']);
  });

  it('does not cancel out against a later delete of its item', async () => {
    harness.loseNextReply('batchUpdate');
    await form.syncNow();

    await form.editLocally(deleteItem(ID_C));
    await form.syncNow();

    expectSyncedTitles(['A', 'B']);
  });
});

describe('refreshing', () => {
  it('keeps an item deleted when a refresh that started earlier arrives later', async () => {
    const deliverReply = harness.delayNextReply('getForm');
    const refresh = harness.forms.refreshForm(form.localId);
    await flushPromises();
    await form.editLocally(deleteItem(ID_A));
    const flush = form.syncNow();
    await flushPromises();

    deliverReply();
    await Promise.all([refresh, flush]);

    expectSyncedTitles(['B']);
  });

  it('defers a refresh until the hold is released', async () => {
    const releaseHold = harness.forms.holdRefreshes(form.localId);
    form.editRemotely(setTitle(ID_A, 'Remote'));
    await harness.forms.refreshForm(form.localId);
    expect(listTitles(form.getState().form)).toEqual(['A', 'B']);

    releaseHold();
    await flushPromises();

    expectSyncedTitles(['Remote', 'B']);
  });

  it('defers a refresh that was in flight when the hold began', async () => {
    form.editRemotely(setTitle(ID_A, 'Remote'));
    const deliverReply = harness.delayNextReply('getForm');
    const refresh = harness.forms.refreshForm(form.localId);
    await flushPromises();

    harness.forms.holdRefreshes(form.localId);
    deliverReply();
    await refresh;

    expect(listTitles(form.getState().form)).toEqual(['A', 'B']);
  });

  it('refreshes the open form on return to the app', async () => {
    harness.forms.openForm(form.localId);
    harness.connectionStore.setState({ isForeground: false });
    await flushPromises();
    form.editRemotely(setTitle(ID_A, 'Remote'));

    harness.connectionStore.setState({ isForeground: true });
    await flushPromises();

    expectSyncedTitles(['Remote', 'B']);
  });
});
