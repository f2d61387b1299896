import { answerConfirmation, createForm, getButton, getSnackbar, openTab } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  addForm,
  getCollaboratorRow,
  getDriveRows,
  getQrCode,
  getSwitch,
  inviteEditors,
  openHomeTab,
  openShareTab,
  signInWithBrowseAccess,
} from '../support/share';
import { captureScreen } from './captureScreen';

test('publish states', async ({ page, google, email }) => {
  await addForm(google, email, { isPublished: false });
  await openShareTab(page);
  await expect(getSwitch(page, 'Anyone with the link')).toBeChecked();
  await captureScreen(page, 'share-unpublished');

  await getButton(page, 'Publish').tap();
  await expect(getQrCode(page)).toBeVisible();
  await captureScreen(page, 'share-published');

  await getButton(page, 'Share').tap();
  await captureScreen(page, 'share-sheet');
  await getButton(page, 'Close').tap();

  await getSwitch(page, 'Anyone with the link').tap();
  await expect(getButton(page, 'Change who can respond')).toBeVisible();
  await getSwitch(page, 'Accepting responses').tap();
  await expect(getButton(page, 'Reopen')).toBeEnabled();
  await captureScreen(page, 'share-closed-restricted');
});

test('collaborators', async ({ page, google, email }) => {
  await addForm(google, email);
  await google.addFault(email, { method: 'drive.permissions.create', effect: 400, skipCount: 1 });
  await openShareTab(page);
  await inviteEditors(page, 'colleague@example.com, head.of.science.department@example.org');
  await expect(getSnackbar(page)).toContainText('1 invitation failed');
  await inviteEditors(page, 'office@example');
  await expect(getSnackbar(page)).toBeHidden();
  await getCollaboratorRow(page, 'colleague@example.com').scrollIntoViewIfNeeded();
  await captureScreen(page, 'share-collaborators');

  await getButton(page, 'Remove colleague@example.com').tap();
  await captureScreen(page, 'share-remove-editor');
  await answerConfirmation(page, 'Cancel');
});

test('offline and failed', async ({ page, context, google, email }) => {
  await addForm(google, email);
  await google.addFault(email, { method: 'drive.permissions.list', effect: 503, count: 100 });
  await openShareTab(page);
  await expect(page.getByText('Sharing could not be loaded')).toBeVisible();
  await captureScreen(page, 'share-error');

  await context.setOffline(true);
  await expect(getSwitch(page, 'Published')).toBeDisabled();
  await captureScreen(page, 'share-offline');

  await getButton(page, 'Back').tap();
  await createForm(page, 'Quiz', 'Unit 4: Genetics');
  await openTab(page, 'Share');
  await captureScreen(page, 'share-not-created');
});

test('older forms', async ({ page, google }) => {
  await signInWithBrowseAccess(page, google, true);
  await openHomeTab(page, 'Browse Drive');
  await page.getByRole('searchbox', { name: 'Search your Drive' }).fill('survey');
  await expect(getDriveRows(page)).toHaveCount(2);
  await getDriveRows(page, 'Reading habits survey').tap();
  await openTab(page, 'Share');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, 'share-legacy');

  await inviteEditors(page, 'colleague@example.com');
  await captureScreen(page, 'share-choose-file');
  await answerConfirmation(page, 'Cancel');

  await getButton(page, 'Back').tap();
  await getDriveRows(page, 'Staff wellbeing survey').tap();
  await openTab(page, 'Share');
  await captureScreen(page, 'share-view-only');
});
