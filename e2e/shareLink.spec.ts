import { PHOTO_PERMISSION_KEY } from '../dev/standIns/photoLibrary';
import { getButton, getSnackbar, openForm } from './support/app';
import { closeSheet, getCard } from './support/builder';
import { expect, test } from './support/fixtures';
import { decodeQrCode, downloadPng, scanQrCode } from './support/qrCode';
import { addForm, FORM_TITLE, getQrCode, openShareTab } from './support/share';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('copies the responder link', async ({ page, google, email }) => {
  const { responderUri } = await addForm(google, email);
  await openShareTab(page);

  await getButton(page, 'Copy link').tap();

  await expect(getSnackbar(page)).toContainText('Link copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(responderUri);
});

test('warns when the copied link is not published yet', async ({ page, google, email }) => {
  await addForm(google, email, { isPublished: false });
  await openShareTab(page);

  await getButton(page, 'Copy link').tap();

  await expect(getSnackbar(page)).toContainText('will not work until you publish');
});

test('the Share sheet shares the link and the QR code, and opens the link', async ({
  page,
  context,
  google,
  email,
}) => {
  const { responderUri } = await addForm(google, email, { title: 'Trip 1/2' });
  await openShareTab(page, 'Trip 1/2');

  await getButton(page, 'Share').tap();
  await getButton(page, /^Share link/).tap();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(responderUri);

  await getButton(page, 'Share').tap();
  const { png, fileName } = await downloadPng(page, getButton(page, /^Share QR code/));
  expect(decodeQrCode(png).url).toBe(responderUri);
  expect(fileName).toMatch(/^Trip 1.2-qr-code\.png$/);

  await getButton(page, 'Share').tap();
  const responderPagePromise = context.waitForEvent('page');
  await getButton(page, /^Open link/).tap();
  await expect(await responderPagePromise).toHaveURL(responderUri);
});

test('a refused photo permission leads to system settings, after which saving works', async ({
  page,
  google,
  email,
}) => {
  await addForm(google, email);
  await openShareTab(page);
  await page.evaluate((key) => localStorage.setItem(key, 'denied'), PHOTO_PERMISSION_KEY);

  await getButton(page, 'Save QR').tap();
  await expect(getSnackbar(page)).toContainText('may not add to your photos');
  await getButton(getSnackbar(page), 'Settings').tap();
  await getButton(page, 'Save QR').tap();

  await expect(getSnackbar(page)).toContainText('QR code saved to your photos');
});

test('a date default set in the Inspector prefills the QR code after a relaunch', async ({
  page,
  google,
  email,
}) => {
  const { responderUri } = await addForm(google, email);
  await openForm(page, FORM_TITLE);
  await getCard(page, 'Day of visit').tap();
  await getButton(page, /^Default date/).tap();
  await page.getByRole('textbox', { name: 'Default date' }).fill('2027-03-09');
  await closeSheet(page);

  await openShareTab(page);

  await expect(page.getByText('This link and QR code fill in 1 default answer.')).toBeVisible();
  const scannedUrl = await scanQrCode(getQrCode(page));
  expect(scannedUrl).toBe(`${responderUri}?entry.255=2027-03-09`);
  await page.goto(scannedUrl);
  await expect(page.getByRole('textbox', { name: 'Day of visit' })).toHaveValue('2027-03-09');
});
