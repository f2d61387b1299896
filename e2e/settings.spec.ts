import type { Page, Request } from '@playwright/test';

import packageJson from '../package.json';
import type { ControlClient } from '../server/dev/fakeGoogle/controlClient';
import { answerConfirmation, getButton, getSnackbar, openForm, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { signInThroughConsentPage } from './support/session';
import {
  addForm,
  FORM_TITLE,
  getSwitch,
  openHomeTab,
  openShareTab,
  renameForm,
  signOut,
} from './support/share';

/** Causes one sharing failure, and returns the diagnostics requests that the app made. */
async function collectFailureReports(page: Page, google: ControlClient, email: string) {
  const requests: Request[] = [];
  page.on('request', (request) => requests.push(request));
  await addForm(google, email);
  await google.addFault(email, { method: 'forms.setPublishSettings', effect: 503 });
  await openShareTab(page);
  await getSwitch(page, 'Accepting responses').tap();
  await expect(getSnackbar(page)).toContainText('Google is not answering');
  // A later round trip shows that any report has left by now.
  await getSwitch(page, 'Accepting responses').tap();
  await expect(getButton(page, 'Reopen')).toBeEnabled();
  return requests.filter((request) => request.url().endsWith('/diagnostics'));
}

test('shows the account, the version and the privacy page', async ({ page, email: _email }) => {
  await openHomeTab(page, 'Settings');
  await expect(page.getByText('Demo Teacher')).toBeVisible();
  await expect(page.getByText(`Formfold ${packageJson.version}`)).toBeVisible();

  await getButton(page, /^Privacy/).tap();

  await expect(page.getByRole('heading', { name: 'On Formfold’s server' })).toBeVisible();
  await expect(page.getByText('Formfold is an independent app.')).toBeVisible();
});

test('the chosen appearance applies at once and after a relaunch', async ({
  page,
  email: _email,
}) => {
  const darkThemeTextColor = 'rgb(242, 245, 255)';
  await openHomeTab(page, 'Settings');

  await getButton(page, 'Appearance: System').tap();
  await page.getByRole('radio', { name: 'Dark' }).tap();

  await expect(page.getByText('Demo Teacher')).toHaveCSS('color', darkThemeTextColor);
  await openHomeTab(page, 'Settings');
  await expect(page.getByText('Demo Teacher')).toHaveCSS('color', darkThemeTextColor);
});

test('a sharing failure is reported with no token, account or form', async ({
  page,
  google,
  email,
}) => {
  const reports = await collectFailureReports(page, google, email);

  expect(reports.map((report) => report.postDataJSON())).toEqual([
    {
      area: 'sharing',
      errorCode: 'google_unavailable',
      anonymousId: expect.stringMatching(/^[\da-f-]{36}$/),
      appVersion: packageJson.version,
      osName: 'unknown',
      osVersion: 'unknown',
    },
  ]);
  expect(await reports[0]?.headerValue('Authorization')).toBeNull();
  expect((await reports[0]?.response())?.status()).toBe(204);
});

test('nothing is reported once diagnostics are off', async ({ page, google, email }) => {
  await openHomeTab(page, 'Settings');

  await getSwitch(page, 'Anonymous diagnostics').tap();

  await expect(getSwitch(page, 'Anonymous diagnostics')).not.toBeChecked();
  expect(await collectFailureReports(page, google, email)).toEqual([]);
});

test('sign out warns about unsent edits, which are sent after the next sign-in', async ({
  page,
  context,
  google,
  email,
}) => {
  const { formId } = await addForm(google, email);
  await openForm(page, FORM_TITLE);
  await context.setOffline(true);
  await renameForm(page, 'Summer fair RSVP');
  await getButton(page, 'Back').tap();
  await openTab(page, 'Settings');

  await getButton(page, 'Sign out').tap();
  await expect(page.getByRole('alertdialog')).toContainText(
    '“Summer fair RSVP” has edits that have not reached Google.',
  );
  await answerConfirmation(page, 'Sign out');
  await expect(getButton(page, 'Sign in with Google')).toBeVisible();
  await context.setOffline(false);
  await signInThroughConsentPage(page, email);

  await expect.poll(async () => (await google.getForm(formId)).info.title).toBe('Summer fair RSVP');
});

test('an offline sign out ends the server session on reconnect', async ({
  page,
  context,
  email: _email,
}) => {
  await openHomeTab(page, 'Settings');
  await context.setOffline(true);
  await signOut(page);
  await expect(getButton(page, 'Sign in with Google')).toBeVisible();

  const responsePromise = page.waitForResponse(
    (response) => response.request().method() === 'DELETE' && response.url().endsWith('/session'),
  );
  await context.setOffline(false);

  expect((await responsePromise).status()).toBe(204);
});
