import { answerConfirmation, getButton, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { approveConsent, openConsentPage } from './support/session';
import {
  addForm,
  FORM_TITLE,
  getDriveRows,
  getSwitch,
  openHomeTab,
  openShareTab,
  pickFile,
  signInWithBrowseAccess,
} from './support/share';

test('publishing a restricted form warns of the sign-in page and keeps the restriction', async ({
  page,
  google,
  email,
}) => {
  const { formId } = await addForm(google, email, { isPublished: false });
  await openShareTab(page);
  await getSwitch(page, 'Anyone with the link').tap();
  await expect(getSwitch(page, 'Anyone with the link')).not.toBeChecked();

  await getButton(page, 'Publish').tap();

  await expect(page.getByText('This link leads to a sign-in page.')).toBeVisible();
  expect(await google.listPermissions(formId)).toMatchObject([{ role: 'owner' }]);
});

test('allowing anyone to respond asks first and grants no edit rights', async ({
  page,
  google,
  email,
}) => {
  const { formId } = await addForm(google, email);
  await openShareTab(page);
  await getSwitch(page, 'Anyone with the link').tap();

  await getButton(page, 'Change who can respond').tap();
  await answerConfirmation(page, 'Allow anyone');

  await expect(getSwitch(page, 'Published')).toContainText('Anyone with the link can respond');
  expect(await google.listPermissions(formId)).toMatchObject([
    { role: 'owner' },
    { type: 'anyone', role: 'reader', view: 'published' },
  ]);
});

test('responder access that could not be read is a warning with a retry', async ({
  page,
  google,
  email,
}) => {
  await addForm(google, email);
  await google.addFault(email, { method: 'drive.permissions.list', effect: 503, count: 100 });
  await openShareTab(page);
  await expect(page.getByText('could not check who can respond')).toBeVisible();

  await google.clearFaults(email);
  await getButton(page, 'Try again').tap();

  await expect(getSwitch(page, 'Anyone with the link')).toBeChecked();
});

test('without the Browse scopes, an older form’s sharing appears once its file is picked', async ({
  page,
  google,
}) => {
  const email = await signInWithBrowseAccess(page, google);
  await addForm(google, email, { isAppAuthorized: false });
  await openHomeTab(page, 'Browse Drive');
  await getDriveRows(page).tap();
  await expect(page.getByText('Your name')).toBeVisible();
  await google.revokeGrant(email);
  await openTab(page, 'Share');
  await approveConsent(await openConsentPage(page, 'Reconnect'));

  await getButton(page, 'Grant access').tap();
  await pickFile(page, FORM_TITLE);

  await expect(getSwitch(page, 'Anyone with the link')).toBeChecked();
});
