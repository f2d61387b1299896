import { getButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { openConsentPage } from '../support/session';
import { addForm, getDriveRows, openHomeTab, signInWithBrowseAccess } from '../support/share';
import { captureScreen } from './captureScreen';

test('access prompt', async ({ page, context, google, email }) => {
  await addForm(google, email);
  await openHomeTab(page, 'Browse Drive');
  await captureScreen(page, 'drive-intro');

  const consentPage = await openConsentPage(page, 'Continue to Google');
  await getButton(consentPage, 'Cancel').click();
  await expect(getButton(page, 'Try again')).toBeEnabled();
  await captureScreen(page, 'drive-declined');

  await getButton(page, 'Show only forms made in Formfold').tap();
  await expect(getDriveRows(page)).toBeVisible();
  await captureScreen(page, 'drive-app-files');

  await context.setOffline(true);
  await expect(getButton(page, 'Go to my forms')).toBeVisible();
  await captureScreen(page, 'drive-offline');
});

test('list', async ({ page, google }) => {
  const email = await signInWithBrowseAccess(page, google, true);
  await openHomeTab(page, 'Browse Drive');
  await expect(getDriveRows(page).first()).toContainText('In your list');
  await captureScreen(page, 'drive-list');

  const searchField = page.getByRole('searchbox', { name: 'Search your Drive' });
  await searchField.fill('Sports day');
  await expect(getButton(page, 'Show all forms')).toBeVisible();
  await captureScreen(page, 'drive-no-matches');

  await google.addFault(email, { method: 'drive.files.list', effect: 503, count: 100 });
  await searchField.fill('Trip');
  await expect(getButton(page, 'Try again')).toBeEnabled();
  await captureScreen(page, 'drive-error');
});
