import { range } from 'es-toolkit';

import { StorageError } from '../../../src/db/database';
import { appendItems } from '../../../src/domain/ops/edits';
import { ApiError } from '../../../src/lib/api/ApiError';
import { getRetryDelayMs } from '../../../src/services/sync/backoff';
import { buildTextItem } from '../../support/formBuilders';
import { buildLetterItems, ID_A, ID_B, listTitles, setTitle } from '../../support/formEdits';
import type { FormsHarness, SyncedForm } from '../../support/formsHarness';
import { flushPromises, setUpHarness } from './setUpHarness';

const ONE_HOUR_MS = 3_600_000;

let harness: FormsHarness;
let form: SyncedForm;

beforeEach(async () => {
  harness = await setUpHarness();
  form = await harness.addSyncedForm({ items: buildLetterItems('AB') });
  await form.editLocally(setTitle(ID_A, 'Local'));
});

function setReadOnly(isReadOnly: boolean) {
  return harness.connection.execAsync(`PRAGMA query_only = ${isReadOnly}`);
}

describe('backoff', () => {
  it('retries after 2, 4, 8… seconds and stops with an error after 8 attempts', async () => {
    harness.failNextCalls('batchUpdate', 'google_unavailable', 20);
    await form.syncNow();

    const delaysSeconds = [];
    while (form.getState().nextRetryAt !== null) {
      const delayMs = form.getState().nextRetryAt! - Date.now();
      delaysSeconds.push(delayMs / 1000);
      await jest.advanceTimersByTimeAsync(delayMs);
    }
    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

    expect(delaysSeconds).toEqual([2, 4, 8, 16, 32, 64, 128]);
    expect(harness.countCalls('batchUpdate')).toBe(8);
    expect(form.getState()).toMatchObject({
      syncState: 'error',
      syncErrorCode: 'google_unavailable',
    });
  });

  it('caps the delay at 5 minutes', () => {
    expect(getRetryDelayMs(9)).toBe(300_000);
  });

  it('does not retry early because of a new edit', async () => {
    harness.failNextCalls('batchUpdate', 'rate_limited');
    await form.syncNow();

    await form.editLocally(setTitle(ID_B, 'Second'));
    await jest.advanceTimersByTimeAsync(1_999);

    expect(harness.countCalls('batchUpdate')).toBe(1);
  });

  it.each(['isOnline', 'isForeground'])('starts afresh when %s becomes true', async (flagName) => {
    harness.failNextCalls('batchUpdate', 'network_timeout', 8);
    harness.connectionStore.setState({ isForeground: false });
    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);
    harness.connectionStore.setState({ [flagName]: false });
    expect(form.getState().syncState).toBe('error');

    harness.connectionStore.setState({ [flagName]: true });
    await flushPromises();

    expect(form.getState().syncState).toBe('synced');
  });

  it('resets the delay on "Sync now"', async () => {
    harness.failNextCalls('batchUpdate', 'network_timeout', 8);
    await jest.advanceTimersByTimeAsync(20_000);

    await form.syncNow();

    expect(form.getState().nextRetryAt).toBe(Date.now() + 2_000);
  });

  it('uses no attempts while offline', async () => {
    harness.failNextCalls('batchUpdate', 'network_unreachable', 8);
    await form.syncNow();

    harness.setOnline(false);
    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

    expect(harness.countCalls('batchUpdate')).toBe(1);
    expect(form.getState()).toMatchObject({ syncState: 'pending', nextRetryAt: null });
  });
});

describe('sessions', () => {
  it('pauses on a 401 and resumes after the next sign-in', async () => {
    harness.interceptNextCall('batchUpdate', () => {
      harness.connectionStore.setState({ isSessionExpired: true });
      throw new ApiError('unauthorized', 'injected 401');
    });
    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);
    expect(form.getState().syncState).toBe('pending');

    harness.connectionStore.setState({ isSessionExpired: false });
    await flushPromises();

    expect(listTitles(form.getRemoteForm())).toEqual(['Local', 'B']);
  });

  it('neither shows nor sends the edits to another account', async () => {
    await harness.restart('account-2');
    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

    expect(harness.forms.listStore.getState().summaries).toEqual([]);
    await expect(harness.forms.loadForm(form.localId)).rejects.toMatchObject({ code: 'not_found' });
    expect(harness.calls).toEqual([]);
  });

  it('neither writes nor sends after it is stopped in the middle of a flush', async () => {
    const deliverReply = harness.delayNextReply('getDriveFile');
    const flush = form.syncNow();
    await flushPromises();
    const runTransaction = jest.spyOn(harness.database, 'runTransaction');

    harness.forms.stop();
    deliverReply();
    await flush;
    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

    expect(harness.calls).toEqual(['getDriveFile']);
    expect(runTransaction).not.toHaveBeenCalled();
  });
});

describe('lost access', () => {
  it.each([
    ['deleted', 'not_found', () => harness.server.deleteForm(form.formId)],
    ['trashed', 'not_found', () => harness.server.trashedFormIds.add(form.formId)],
    ['unshared', 'forbidden', () => harness.failNextCalls('batchUpdate', 'forbidden')],
  ])('keeps the edits of a form that was %s and reports %s', async (_cause, code, removeAccess) => {
    removeAccess();

    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

    expect(form.getState()).toMatchObject({ syncState: 'error', syncErrorCode: code });
    expect(listTitles(form.getState().form)).toEqual(['Local', 'B']);
  });

  it('clears the error of a restored form with no edits on "Sync now"', async () => {
    await form.syncNow();
    harness.server.trashedFormIds.add(form.formId);
    await form.syncNow();
    expect(form.getState().syncState).toBe('error');

    harness.server.trashedFormIds.clear();
    await form.syncNow();

    expect(form.getState().syncState).toBe('synced');
  });

  it('syncs the kept edits once the form is restored', async () => {
    harness.server.trashedFormIds.add(form.formId);
    await form.syncNow();

    harness.server.trashedFormIds.clear();
    await form.syncNow();

    expect(form.getState().syncState).toBe('synced');
  });
});

describe('a rejected batch', () => {
  it('fails only the op that Google names', async () => {
    await form.editLocally(setTitle(ID_B, 'Two\nlines'));

    await form.syncNow();

    expect(listTitles(form.getRemoteForm())).toEqual(['Local', 'B']);
    expect(form.getState().pendingOps).toMatchObject([
      { state: 'failed', errorCode: 'google_rejected' },
    ]);
  });

  it('sends a failed op again once the user corrects it', async () => {
    await form.editLocally(setTitle(ID_B, 'Two\nlines'));
    await form.syncNow();

    await form.editLocally(setTitle(ID_B, 'One line'));
    await form.syncNow();

    expect(listTitles(form.getRemoteForm())).toEqual(['Local', 'One line']);
  });

  it('is halved until one op fails if Google names none', async () => {
    const items = range(399).map((index) => buildTextItem({ itemId: `00${100_000 + index}` }));
    await form.editLocally(appendItems(items));

    await form.syncNow();

    expect(form.getRemoteForm().items).toHaveLength(400);
    expect(form.getState().pendingOps).toMatchObject([{ errorCode: 'form_too_large' }]);
    expect(harness.countCalls('batchUpdate')).toBeLessThan(25);
  });
});

describe('a failed write to SQLite', () => {
  it('rejects the edit and restores the stored form', async () => {
    await setReadOnly(true);

    await expect(form.editLocally(setTitle(ID_B, 'Unsaved'))).rejects.toThrow(StorageError);

    expect(listTitles(form.getState().form)).toEqual(['Local', 'B']);
  });

  it('also rejects an edit that was made on top of the failed one', async () => {
    jest.spyOn(harness.connection, 'runAsync').mockRejectedValueOnce(new Error('disk full'));

    const results = await Promise.allSettled([
      form.editLocally(setTitle(ID_B, 'First')),
      form.editLocally(setTitle(ID_A, 'Second')),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
    expect(listTitles(form.getState().form)).toEqual(['Local', 'B']);
  });

  it('sends no batch that it could not mark as sent, and shows the error', async () => {
    await setReadOnly(true);

    await form.syncNow();

    expect(harness.countCalls('batchUpdate')).toBe(0);
    expect(form.getState()).toMatchObject({ syncState: 'error', syncErrorCode: 'storage_failed' });
  });

  it('recovers at the next retry', async () => {
    await setReadOnly(true);
    await form.syncNow();

    await setReadOnly(false);
    await jest.advanceTimersByTimeAsync(2_000);

    expect(form.getState().syncState).toBe('synced');
  });
});
