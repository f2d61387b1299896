import {
  answerConfirmation,
  getButton,
  getSnackbar,
  getSyncBadge,
  waitUntilSynced,
} from './support/app';
import { buildItems, closeSheet, getCard, test as base } from './support/builder';
import { expect } from './support/fixtures';
import { approveConsent, openConsentPage } from './support/session';
import {
  buildRenameRequest,
  getConflictSheet,
  openSyncSheet,
  renameQuestion,
  setOffline,
  toggleRequired,
} from './support/sync';

const ITEMS = buildItems('Name', 'Class', 'Allergies');
const REAPPLY = 'Reload and reapply my edits';

/** Each test starts offline, with "Name" renamed to "Full name" and that edit queued. */
const test = base.extend({
  remote: async ({ page, openBuilder }, provide) => {
    const remote = await openBuilder({ items: ITEMS });
    await setOffline(page);
    await renameQuestion(page, 'Name', 'Full name');
    await provide(remote);
  },
});

test.describe('after a co-editor renamed the same question and deleted another', () => {
  test.beforeEach(async ({ page, context, google, remote }) => {
    await toggleRequired(page, 'Allergies');
    await google.editForm(remote.formId, [
      buildRenameRequest(ITEMS, 0, 'First name'),
      { deleteItem: { location: { index: 2 } } },
    ]);
    await context.setOffline(false);
    await expect(getConflictSheet(page)).toBeVisible();
  });

  test('the Conflict sheet shows both versions and nothing is overwritten', async ({
    page,
    remote,
  }) => {
    await expect(page.getByTestId('conflict-remote')).toContainText('First name');
    await expect(page.getByTestId('conflict-local')).toContainText('Full name');
    await expect(getConflictSheet(page)).toContainText('Your 1 edit to it will be dropped.');
    expect(await remote.listTitles()).toEqual(['First name', 'Class']);
  });

  test('reapplying sends the edit and counts the dropped one', async ({ page, remote }) => {
    await getButton(page, REAPPLY).tap();

    await expect(getSnackbar(page)).toContainText('1 no longer applied and was dropped');
    await waitUntilSynced(page);
    expect(await remote.listTitles()).toEqual(['Full name', 'Class']);
  });

  test('discarding asks first, then shows the online version', async ({ page, remote }) => {
    await getButton(page, 'Discard my edits').tap();
    await answerConfirmation(page, 'Discard');

    await waitUntilSynced(page);
    await expect(getCard(page, 'First name')).toBeVisible();
    expect(await remote.listTitles()).toEqual(['First name', 'Class']);
  });

  test('a further change is shown before anything is sent', async ({ page, google, remote }) => {
    await google.editForm(remote.formId, [buildRenameRequest(ITEMS, 1, 'Tutor group')]);

    await getButton(page, REAPPLY).tap();

    await expect(getConflictSheet(page)).toContainText('The form changed again');
    await expect(getConflictSheet(page)).toContainText('Tutor group');
    expect(await remote.listTitles()).toEqual(['First name', 'Tutor group']);
  });

  test('the closed sheet reopens from the badge', async ({ page }) => {
    await getButton(page, 'Close').tap();
    await expect(getConflictSheet(page)).toBeHidden();

    await getSyncBadge(page).tap();

    await expect(getConflictSheet(page)).toBeVisible();
  });
});

test('a conflict that arises while typing waits for the Inspector to close', async ({
  page,
  context,
  google,
  remote,
}) => {
  await google.editForm(remote.formId, [buildRenameRequest(ITEMS, 1, 'Tutor group')]);
  await getCard(page, 'Allergies').tap();
  await expect(getButton(page, 'Done')).toBeVisible();

  await context.setOffline(false);

  await expect(getSnackbar(page)).toContainText('This form changed elsewhere');
  await closeSheet(page);
  await expect(getConflictSheet(page)).toBeVisible();
});

test('an expired revision syncs with no conflict', async ({ page, context, google, remote }) => {
  await google.expireRevisions(remote.formId);

  await context.setOffline(false);

  await waitUntilSynced(page);
  expect(await remote.listTitles()).toEqual(['Full name', 'Class', 'Allergies']);
});

test('the Sync sheet lists waiting edits in the user’s words', async ({
  page,
  remote: _remote,
}) => {
  await toggleRequired(page, 'Class');

  const sheet = await openSyncSheet(page);

  await expect(sheet).toContainText(/Edit “Full name”.*Make “Class” required/);
});

test.describe('after Google refused the first of two edits', () => {
  test.beforeEach(async ({ page, context, google, email, remote }) => {
    await renameQuestion(page, 'Class', 'Tutor group');
    await google.addFault(email, {
      method: 'forms.batchUpdate',
      effect: 400,
      message: 'Invalid requests[0]: refused',
    });
    await context.setOffline(false);
    await expect.poll(remote.listTitles).toEqual(['Name', 'Tutor group', 'Allergies']);
    await expect(await openSyncSheet(page)).toContainText('Google did not accept this change.');
  });

  test('trying again sends the failed edit', async ({ page, remote }) => {
    await getButton(page, 'Try again').tap();

    await expect.poll(remote.listTitles).toEqual(['Full name', 'Tutor group', 'Allergies']);
  });

  test('discarding it restores the question', async ({ page }) => {
    await getButton(page, 'Discard edit').tap();
    await answerConfirmation(page, 'Discard');
    await closeSheet(page);

    await waitUntilSynced(page);
    await expect(getCard(page, 'Name')).toBeVisible();
  });
});

test('an expired sign-in pauses the queue until the user reconnects', async ({
  page,
  context,
  google,
  email,
  remote,
}) => {
  await google.expireRefreshTokens(email);
  await context.setOffline(false);
  await expect(getButton(page, 'Reconnect')).toBeVisible();
  await expect(getSyncBadge(page)).toContainText('1 pending');

  await approveConsent(await openConsentPage(page, 'Reconnect'));

  await waitUntilSynced(page);
  expect(await remote.listTitles()).toEqual(['Full name', 'Class', 'Allergies']);
});

test('the edits to a deleted form can be saved as a new form', async ({
  page,
  context,
  google,
  email,
  remote,
}) => {
  await google.deleteForm(remote.formId);
  await context.setOffline(false);
  await expect(page.getByText('This form was deleted or is no longer shared')).toBeVisible();

  await getButton(await openSyncSheet(page), 'Save as a new form').tap();

  await waitUntilSynced(page);
  const [{ formId }] = await google.listForms(email);
  expect((await google.getForm(formId)).items?.[0].title).toBe('Full name');
});
