import { createForm, getButton, getSnackbar, openForm, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import {
  decodeQrCode,
  downloadPng,
  getMeanEdgeWidth,
  isOpaque,
  scanQrCode,
} from './support/qrCode';
import {
  addForm,
  FORM_TITLE,
  getQrCode,
  getSwitch,
  openShareTab,
  renameForm,
} from './support/share';

test('turning off Accepting responses closes the web form, and persists after a relaunch', async ({
  page,
  context,
  google,
  email,
}) => {
  const { responderUri } = await addForm(google, email);
  await openShareTab(page);

  await getSwitch(page, 'Accepting responses').tap();

  await expect(getButton(page, 'Reopen')).toBeEnabled();
  const responderPage = await context.newPage();
  await responderPage.goto(responderUri);
  await expect(responderPage.getByText('It is no longer accepting responses.')).toBeVisible();
  await responderPage.close();
  await openShareTab(page);
  await expect(getSwitch(page, 'Published')).toBeChecked();
  await expect(getSwitch(page, 'Accepting responses')).not.toBeChecked();
});

for (const deviceScaleFactor of [1, 2, 2.625, 3]) {
  test.describe(`at pixel ratio ${deviceScaleFactor} in the dark theme`, () => {
    test.use({ deviceScaleFactor, colorScheme: 'dark' });

    test('saves a sharp 1024 px PNG that scans to the responder link', async ({
      page,
      google,
      email,
    }) => {
      const { responderUri } = await addForm(google, email);
      await openShareTab(page);

      const { png } = await downloadPng(page, getButton(page, 'Save QR'));

      const { url, quietZoneModuleCount } = decodeQrCode(png);
      expect([png.width, png.height]).toEqual([1024, 1024]);
      expect(url).toBe(responderUri);
      expect(quietZoneModuleCount).toBeGreaterThanOrEqual(4);
      expect(getMeanEdgeWidth(png)).toBeLessThan(1.5);
      expect(isOpaque(png)).toBe(true);
    });
  });
}

test('a form made offline gets its QR code once it is created and published', async ({
  page,
  context,
  google,
  email,
}) => {
  await page.goto('/');
  await expect(page.getByText('No forms yet')).toBeVisible();
  await context.setOffline(true);
  await createForm(page, 'Blank', 'Sports day');
  await openTab(page, 'Share');
  await expect(getSwitch(page, 'Published')).toContainText('Needs connection');
  await expect(getButton(page, 'Copy link')).toBeHidden();

  await context.setOffline(false);
  await getButton(page, 'Publish').tap();

  const scannedUrl = await scanQrCode(getQrCode(page));
  const forms = await Promise.all(
    (await google.listForms(email)).map(({ formId }) => google.getForm(formId)),
  );
  expect(forms).toMatchObject([
    {
      responderUri: scannedUrl,
      publishSettings: { publishState: { isPublished: true, isAcceptingResponses: true } },
    },
  ]);
});

test('unpublishing also stops accepting responses', async ({ page, google, email }) => {
  const { formId } = await addForm(google, email);
  await openShareTab(page);

  await getSwitch(page, 'Published').tap();

  await expect(getButton(page, 'Publish')).toBeEnabled();
  await expect(getQrCode(page)).toBeHidden();
  await expect(getSwitch(page, 'Accepting responses')).not.toBeChecked();
  expect((await google.getForm(formId)).publishSettings).toEqual({ publishState: {} });
});

test('a refused change rolls back with a message', async ({ page, google, email }) => {
  await addForm(google, email);
  await google.addFault(email, { method: 'forms.setPublishSettings', effect: 503 });
  await openShareTab(page);

  await getSwitch(page, 'Accepting responses').tap();

  await expect(getSnackbar(page)).toContainText('Google is not answering');
  await expect(getSwitch(page, 'Accepting responses')).toBeChecked();
});

test('a change whose reply was lost ends in Google’s real state', async ({
  page,
  google,
  email,
}) => {
  await addForm(google, email);
  await google.addFault(email, { method: 'forms.setPublishSettings', effect: 'loseReply' });
  await openShareTab(page);

  await getSwitch(page, 'Accepting responses').tap();

  await expect(getButton(page, 'Reopen')).toBeEnabled();
  await expect(getSwitch(page, 'Accepting responses')).not.toBeChecked();
});

test('offline, the controls need a connection and the known link keeps its QR code', async ({
  page,
  context,
  google,
  email,
}) => {
  const { responderUri } = await addForm(google, email);
  await openShareTab(page);
  await expect(getSwitch(page, 'Anyone with the link')).toBeChecked();

  await context.setOffline(true);

  for (const name of ['Published', 'Accepting responses', 'Anyone with the link']) {
    await expect(getSwitch(page, name)).toBeDisabled();
    await expect(getSwitch(page, name)).toContainText('Needs connection');
  }
  await expect(getButton(page, 'Invite')).toBeDisabled();
  expect(await scanQrCode(getQrCode(page))).toBe(responderUri);
});

test('says that responders will not see an edit until it is sent', async ({
  page,
  context,
  google,
  email,
}) => {
  await addForm(google, email);
  await openForm(page, FORM_TITLE);
  await context.setOffline(true);
  await renameForm(page, 'Summer fair RSVP');

  await openTab(page, 'Share');

  const notice = page.getByText('1 edit has not reached Google, so responders won’t see it yet.');
  await expect(notice).toBeVisible();
  await context.setOffline(false);
  await expect(notice).toBeHidden();
});

test('a form with no publish settings explains that and links to Google Forms', async ({
  page,
  context,
  google,
  email,
}) => {
  const { formId } = await addForm(google, email, { isLegacy: true });
  await openShareTab(page);
  await expect(page.getByText('This is an older form')).toBeVisible();
  await expect(getSwitch(page, 'Published')).toBeHidden();
  await expect(getQrCode(page)).toBeVisible();

  const editorPagePromise = context.waitForEvent('page');
  await getButton(page, 'Open in Google Forms').tap();

  await expect(await editorPagePromise).toHaveURL(new RegExp(`/forms/d/${formId}/edit$`));
});
