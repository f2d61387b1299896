import type { Page } from '@playwright/test';

import { getButton, getSnackbar } from './support/app';
import { expect, test } from './support/fixtures';
import {
  getAlerts,
  getLiveCard,
  getLockScreenTotal,
  getStatusBar,
  launchWithSystemState,
  lockPhone,
  openPresentScreen,
  turnOnToggle,
} from './support/liveCount';
import { addForm, FORM_TITLE, getQrCode, getSwitch, openShareTab } from './support/share';

async function turnOnBothToggles(page: Page) {
  await openShareTab(page);
  await turnOnToggle(page, 'Live count');
  await turnOnToggle(page, 'Response alerts');
}

async function submitInBrowser(page: Page, responderUri = '') {
  const responderPage = await page.context().newPage();
  await responderPage.goto(responderUri);
  await responderPage.getByRole('textbox', { name: 'Your name' }).fill('Guest 1');
  await getButton(responderPage, 'Submit').click();
  await expect(responderPage.getByText('Your response has been recorded.')).toBeVisible();
  await responderPage.close();
}

async function expectResponsesTab(page: Page) {
  await expect(page.getByRole('tab', { name: 'Responses', selected: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: FORM_TITLE })).toBeVisible();
}

test('acceptance check 9: each browser submission alerts and counts on the lock screen', async ({
  page,
  google,
  email,
}) => {
  const { responderUri } = await addForm(google, email);
  await turnOnBothToggles(page);
  const lockScreen = await lockPhone(page);
  await expect(getLockScreenTotal(lockScreen)).toHaveText('0');

  await submitInBrowser(page, responderUri);
  await expect(getLockScreenTotal(lockScreen)).toHaveText('1');
  await submitInBrowser(page, responderUri);

  await expect(getLockScreenTotal(lockScreen)).toHaveText('2');
  await expect(getAlerts(lockScreen)).toHaveText([/RSVP1 new response$/, /RSVP1 new response$/]);
});

test('older, edited and deleted responses cause no alert', async ({ page, google, email }) => {
  const { formId } = await addForm(google, email);
  const editedResponse = await google.submitResponse(formId);
  const deletedResponse = await google.submitResponse(formId);
  await turnOnBothToggles(page);
  const lockScreen = await lockPhone(page);
  await expect(getLockScreenTotal(lockScreen)).toHaveText('2');

  await google.editResponse(formId, editedResponse.responseId, { '000000ff': ['2027-05-01'] });
  await google.deleteResponse(formId, deletedResponse.responseId);

  await expect(getLockScreenTotal(lockScreen)).toHaveText('1');
  await expect(getAlerts(lockScreen)).toHaveCount(0);
});

test('a relaunch reattaches the live count and repeats no alert', async ({
  page,
  google,
  email,
}) => {
  const { formId } = await addForm(google, email);
  await google.configureAccount(email, { responsesPageSize: 1 });
  await turnOnBothToggles(page);
  await google.submitResponse(formId);
  await expect(getButton(page, 'Status island: 1')).toBeVisible();

  await page.goto('/');
  await google.submitResponse(formId);

  await expect(getLiveCard(page)).toContainText('2responses');
  const lockScreen = await lockPhone(page);
  await expect(getLockScreenTotal(lockScreen)).toHaveText('2');
  await expect(getAlerts(lockScreen)).toHaveText([/1 new response$/, /1 new response$/]);
});

test('tapping an alert opens its form’s responses, from another form', async ({
  page,
  google,
  email,
}) => {
  const { formId } = await addForm(google, email);
  await addForm(google, email, { title: 'Workshop feedback' });
  await turnOnBothToggles(page);
  await openShareTab(page, 'Workshop feedback');
  await google.submitResponse(formId);

  await getAlerts(page).tap();

  await expectResponsesTab(page);
});

test('tapping an alert opens its form’s responses, from a cold start', async ({
  page,
  google,
  email,
}) => {
  await addForm(google, email);
  await openShareTab(page);
  const tappedLocalId = new URL(page.url()).pathname.split('/')[2];

  await launchWithSystemState(page, { tappedLocalId });

  await expectResponsesTab(page);
  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'New Form')).toBeVisible();
});

test('turning alerts on offers the live count', async ({ page, google, email }) => {
  await addForm(google, email);
  await openShareTab(page);
  await getSwitch(page, 'Response alerts').tap();

  await getButton(getSnackbar(page), 'Start').tap();

  await expect(getSwitch(page, 'Live count')).toBeChecked();
});

test('the live card keeps its count offline and turns stale', async ({ page, google, email }) => {
  const { formId } = await addForm(google, email);
  await google.generateResponses(formId, 3);
  await page.clock.install();
  await turnOnBothToggles(page);
  await getButton(page, 'Back').tap();
  await expect(getLiveCard(page)).toContainText(/Live.*3responsesas of/);

  await page.context().setOffline(true);
  await page.clock.fastForward('03:00');

  await expect(getLiveCard(page)).toContainText(/Paused.*3responses.*Out of date, as of/);
  await expect(await lockPhone(page)).toContainText('Open to refresh');
});

test('the live card opens the responses', async ({ page, google, email }) => {
  await addForm(google, email);
  await turnOnBothToggles(page);
  await getButton(page, 'Back').tap();

  await getLiveCard(page).tap();

  await expectResponsesTab(page);
});

test('Present counts live beside the QR code, with notifications denied', async ({
  page,
  google,
  email,
}) => {
  const { responderUri } = await addForm(google, email);
  await launchWithSystemState(page, { permission: 'denied' });
  await openShareTab(page);
  await openPresentScreen(page);
  await expect(page.getByTestId('present-count')).toContainText('0responses');

  await submitInBrowser(page, responderUri);

  await expect(page.getByTestId('present-count')).toContainText('1response');
  await expect(getQrCode(page)).toBeVisible();
  await expect(getStatusBar(page)).toBeHidden();
});

test('Present covers the QR code until the form is published', async ({ page, google, email }) => {
  await addForm(google, email, { isPublished: false });
  await openShareTab(page);
  await openPresentScreen(page);
  await expect(page.getByText('Scan to respond')).toBeVisible();
  await expect(getQrCode(page)).toBeHidden();

  await getButton(page, 'Publish').tap();

  await expect(getQrCode(page)).toBeVisible();
  await getButton(page, 'Close').tap();
  await expect(getSwitch(page, 'Published')).toBeChecked();
});
