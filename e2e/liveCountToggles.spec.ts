import { getButton } from './support/app';
import { expect, test } from './support/fixtures';
import {
  clearLockScreen,
  getAlerts,
  getStatusBar,
  launchWithSystemState,
  turnOnToggle,
} from './support/liveCount';
import { approveConsent, openConsentPage } from './support/session';
import { addForm, getSwitch, openHomeTab, openShareTab, signOut } from './support/share';

test('with notifications denied, a toggle opens the system settings and registers nothing', async ({
  page,
  google,
  email,
}) => {
  await addForm(google, email);
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await launchWithSystemState(page, { permission: 'denied' });
  await openShareTab(page);
  await expect(page.getByText('Turn on in system settings')).toHaveCount(2);

  await getSwitch(page, 'Response alerts').tap();
  await getSwitch(page, 'Allow notifications').tap();
  await getButton(page, 'Back to Formfold').tap();

  await expect(page.getByText('Turn on in system settings')).toHaveCount(0);
  expect(requestUrls.filter((url) => url.endsWith('/registrations'))).toEqual([]);
  await turnOnToggle(page, 'Response alerts');
});

test('a refused registration shows its cause and can be retried', async ({
  page,
  google,
  email,
}) => {
  await addForm(google, email);
  await openShareTab(page);
  await google.addFault(email, { method: 'forms.responses.list', effect: 403, count: 100 });

  await getSwitch(page, 'Response alerts').tap();

  await expect(page.getByText('Your account is not allowed to do this')).toBeVisible();
  await expect(getSwitch(page, 'Response alerts')).not.toBeChecked();
  await google.clearFaults(email);
  await getButton(page, 'Try again').tap();
  await expect(getSwitch(page, 'Response alerts')).toBeChecked();
  await expect(getButton(page, 'Try again')).toBeHidden();
});

test('a form deleted while its count runs shows why checks stopped', async ({
  page,
  google,
  email,
}) => {
  const { formId } = await addForm(google, email);
  await openShareTab(page);
  await turnOnToggle(page, 'Live count');

  await google.deleteForm(formId);

  await expect(page.getByText('This form was deleted or is no longer shared')).toBeVisible();
});

test('the toggle says when the system ended the live count', async ({ page, google, email }) => {
  await addForm(google, email);
  await openShareTab(page);
  await turnOnToggle(page, 'Live count');

  await clearLockScreen(page);

  await expect(getSwitch(page, 'Live count')).toContainText('Ended by the system');
  await turnOnToggle(page, 'Live count');
  await expect(getStatusBar(page)).toBeVisible();
});

test('a toggle turns off offline, and its registration is deleted on reconnect', async ({
  page,
  google,
  email,
}) => {
  await addForm(google, email);
  await openShareTab(page);
  await turnOnToggle(page, 'Live count');
  await page.context().setOffline(true);
  await expect(getSwitch(page, 'Response alerts')).toContainText('Needs connection');

  await getSwitch(page, 'Live count').tap();

  await expect(getStatusBar(page)).toBeHidden();
  const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await page.context().setOffline(false);
  expect((await deletion).url()).toContain('/registrations/');
});

test('alerts resume after an expired sign-in is reconnected', async ({ page, google, email }) => {
  const { formId } = await addForm(google, email);
  await openShareTab(page);
  await turnOnToggle(page, 'Live count');
  await turnOnToggle(page, 'Response alerts');
  await google.expireRefreshTokens(email);
  await google.expireAccessTokens(email);

  const registration = page.waitForResponse('**/registrations', { timeout: 60_000 });
  await approveConsent(await openConsentPage(page, 'Reconnect'));
  await registration;
  await google.submitResponse(formId);

  await expect(getAlerts(page)).toContainText('1 new response');
});

test('signing out clears the live count and the alerts', async ({ page, google, email }) => {
  const { formId } = await addForm(google, email);
  await openShareTab(page);
  await turnOnToggle(page, 'Live count');
  await turnOnToggle(page, 'Response alerts');
  await google.submitResponse(formId);
  await expect(getAlerts(page)).toBeVisible();
  await getButton(page, 'Back').tap();

  await signOut(page);

  await expect(getButton(page, 'Sign in with Google')).toBeVisible();
  await expect(getStatusBar(page)).toBeHidden();
});

test('Settings lists recent forms and those that are on, and finds the others', async ({
  page,
  google,
  email,
}) => {
  for (let formNumber = 1; formNumber <= 8; formNumber++) {
    await addForm(google, email, { title: `Exit ticket ${formNumber}` });
  }
  await openHomeTab(page, 'Settings');
  const cards = page.getByTestId('settings-alert-card');
  await expect(cards).toHaveCount(5);

  await page.getByRole('searchbox', { name: 'Find a form' }).fill(' TICKET  1');
  await getButton(cards, /^Exit ticket 1/).tap();
  await turnOnToggle(page, 'Response alerts');
  await getButton(cards, /^Exit ticket 1/).tap();
  await getButton(page, 'Clear search').tap();

  await expect(cards).toHaveCount(6);
  await expect(cards.last()).toContainText(/Exit ticket 1.*Alerts on/);
  await expect(page.getByText('2 more forms')).toBeVisible();
});
