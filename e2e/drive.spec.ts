import { answerConfirmation, getButton, getFormRow, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import {
  approveConsent,
  chooseAccount,
  openConsentPage,
  signInThroughConsentPage,
} from './support/session';
import {
  addForm,
  FORM_TITLE,
  getCollaboratorRow,
  getDriveRows,
  getEmailField,
  getSwitch,
  inviteEditors,
  openHomeTab,
  openShareTab,
  pickFile,
  renameForm,
  signInWithBrowseAccess,
  signOut,
} from './support/share';

test('declined access shows the grant prompt, and its retry lists older forms', async ({
  page,
  google,
  email,
}) => {
  await addForm(google, email, { isAppAuthorized: false });
  await openHomeTab(page, 'Browse Drive');

  await getButton(await openConsentPage(page, 'Continue to Google'), 'Cancel').click();

  await expect(page.getByText('Grant access to browse older forms')).toBeVisible();
  await approveConsent(await openConsentPage(page, 'Try again'));
  await expect(getDriveRows(page, FORM_TITLE)).toBeVisible();
});

test('choosing a different Google account is refused, and the session is kept', async ({
  page,
  google,
  email,
}) => {
  await addForm(google, email);
  const otherAccount = await google.createAccount();
  await openHomeTab(page, 'Browse Drive');

  const consentPage = await openConsentPage(page, 'Continue to Google');
  await getButton(consentPage, 'Use another account').click();
  await chooseAccount(consentPage, otherAccount.email);
  await approveConsent(consentPage);

  await expect(page.getByText('That is a different Google account.')).toBeVisible();
  await openShareTab(page);
  await expect(getCollaboratorRow(page, email)).toContainText('Owner');
});

test('an invited collaborator finds the form and syncs an edit', async ({
  page,
  google,
  email,
}) => {
  const { formId } = await addForm(google, email);
  const colleague = await google.createAccount({ displayName: 'Demo Colleague' });
  await openShareTab(page);
  await inviteEditors(page, colleague.email);
  await expect(getCollaboratorRow(page, colleague.email)).toContainText('Invited');
  await getButton(page, 'Back').tap();
  await signOut(page);

  await signInThroughConsentPage(page, colleague.email);
  await openTab(page, 'Browse Drive');
  await approveConsent(await openConsentPage(page, 'Continue to Google'));
  await getDriveRows(page, 'Shared by Demo Teacher').tap();
  await renameForm(page, 'Summer fair RSVP');

  await expect.poll(async () => (await google.getForm(formId)).info.title).toBe('Summer fair RSVP');
});

test('lists every page by last change, with shared drives and without trash', async ({
  page,
  google,
}) => {
  const email = await signInWithBrowseAccess(page, google);
  await google.configureAccount(email, { filesPageSize: 2 });
  for (const title of ['Week 1', 'Week 2', 'Week 3', 'Week 4']) {
    await addForm(google, email, { title, isAppAuthorized: false });
  }
  await addForm(google, email, { title: 'Week 5', isAppAuthorized: false, isInSharedDrive: true });
  await google.trashForm((await addForm(google, email, { title: 'Week 6' })).formId);

  await openHomeTab(page, 'Browse Drive');

  await expect(getDriveRows(page)).toHaveText([
    /Week 5.*Shared drive/,
    /Week 4/,
    /Week 3/,
    /Week 2/,
    /Week 1/,
  ]);
});

for (const search of ["Year 7's", ' year  7’s ']) {
  test(`a search for “${search}” finds the form, and opening it adds it to the list`, async ({
    page,
    google,
  }) => {
    await signInWithBrowseAccess(page, google, true);
    await openHomeTab(page, 'Browse Drive');

    await page.getByRole('searchbox', { name: 'Search your Drive' }).fill(search);

    await expect(getDriveRows(page)).toHaveText([/Year 7's museum trip/]);
    await getDriveRows(page).tap();
    await expect(page.getByText("Your child's name")).toBeVisible();
    await page.goto('/');
    await expect(getFormRow(page, "Year 7's museum trip")).toBeVisible();
  });
}

test('a failed list shows its cause and a retry', async ({ page, google }) => {
  const email = await signInWithBrowseAccess(page, google);
  await google.addFault(email, { method: 'drive.files.list', effect: 503, count: 100 });
  await openHomeTab(page, 'Browse Drive');
  await expect(page.getByText('Your Drive could not be loaded')).toBeVisible();

  await google.clearFaults(email);
  await getButton(page, 'Try again').tap();

  await expect(page.getByText('No forms in your Drive')).toBeVisible();
});

test('a view-only form says so, and cannot be published or shared', async ({ page, google }) => {
  const email = await signInWithBrowseAccess(page, google);
  const { formId } = await addForm(google, (await google.createAccount()).email);
  await google.shareForm(formId, email, 'reader');
  await openHomeTab(page, 'Browse Drive');

  await getDriveRows(page, 'View only').tap();
  await openTab(page, 'Share');

  await expect(getSwitch(page, 'Published')).toBeDisabled();
  await expect(getSwitch(page, 'Published')).toContainText('Needs edit access');
  await expect(getEmailField(page)).toBeHidden();
});

test('sharing an older form first asks for it in Google’s picker', async ({ page, google }) => {
  await addForm(google, await signInWithBrowseAccess(page, google), { isAppAuthorized: false });
  await openHomeTab(page, 'Browse Drive');
  await getDriveRows(page).tap();
  await openTab(page, 'Share');

  await inviteEditors(page, 'a@example.com');
  await answerConfirmation(page, 'Cancel');
  await expect(getEmailField(page)).toHaveValue('a@example.com');
  await getButton(page, 'Invite').tap();
  await pickFile(page, FORM_TITLE);

  await expect(getCollaboratorRow(page, 'a@example.com')).toContainText('Invited');
});

test('duplicating an older form asks for it, then adds a titled copy', async ({ page, google }) => {
  const email = await signInWithBrowseAccess(page, google);
  await addForm(google, email, { isAppAuthorized: false });
  await openHomeTab(page, 'Browse Drive');
  await getDriveRows(page).tap();
  await expect(page.getByText('Your name')).toBeVisible();
  await page.goto('/');

  await getButton(page, `More actions for ${FORM_TITLE}`).tap();
  await getButton(page, 'Duplicate').tap();
  await pickFile(page, FORM_TITLE);

  const title = `Copy of ${FORM_TITLE}`;
  await expect(getFormRow(page, title)).toBeVisible();
  await expect
    .poll(() => google.listForms(email))
    .toContainEqual(expect.objectContaining({ title, name: title }));
  expect(await google.listForms(email)).toHaveLength(2);
});
