import { SESSION_STORAGE_KEY } from '../../src/services/session/sessionStorage';
import { answerConfirmation, createForm, getButton, getFormRow, getSnackbar } from '../support/app';
import { expect, test } from '../support/fixtures';
import { openConsentPage } from '../support/session';
import { captureScreen } from './captureScreen';

const LONG_TITLE = `استبيان أولياء الأمور 🎉 ${'Parents’ evening booking and feedback '.repeat(7)}`;

test('sign-in', async ({ page, context }) => {
  await page.goto('/');
  await expect(getButton(page, 'Sign in with Google')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await (await openConsentPage(page, 'Sign in with Google')).close();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-cancelled');

  await context.setOffline(true);
  await expect(page.getByText('You are offline')).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('a failed start', async ({ page }) => {
  await page.addInitScript((key) => localStorage.setItem(key, 'not JSON'), SESSION_STORAGE_KEY);
  await page.goto('/');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'crash');
});

test('a list with no forms', async ({ page, google, email }) => {
  await google.addFault(email, { method: 'drive.files.list', effect: 'hang' });
  await page.goto('/');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'form-list-loading');

  await google.addFault(email, { method: 'drive.files.list', effect: 503 });
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'form-list-error');

  await getButton(page, 'Try again').tap();
  await expect(page.getByText('No forms yet')).toBeVisible();
  await captureScreen(page, 'form-list-empty');

  await getButton(page, 'New Form').tap();
  await getButton(page, 'Create form').tap();
  await captureScreen(page, 'template-picker-error');

  await page.getByRole('textbox', { name: 'Form title' }).fill('Unit 3');
  await page.getByRole('radio', { name: 'Quiz' }).tap();
  await captureScreen(page, 'template-picker');

  await getButton(page, 'Back').tap();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'template-picker-discard');

  await page.goto('/forms/unknown/build');
  await expect(getButton(page, 'Go to my forms')).toBeVisible();
  await captureScreen(page, 'form-missing');
});

test.describe(() => {
  test.use({ hasSampleForms: true });

  test('a list with forms', async ({ page, context, google, email }) => {
    await page.goto('/');
    await expect(getFormRow(page, 'Workshop feedback')).toContainText('19');
    await captureScreen(page, 'form-list');

    await page.getByRole('searchbox').fill('budget');
    await captureScreen(page, 'form-list-no-results');
    await getButton(page, 'Clear search').tap();

    await getButton(page, 'More actions for Spring fair RSVP').tap();
    await captureScreen(page, 'form-list-actions');
    await page.getByRole('button', { name: 'Remove from this phone' }).tap();
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await captureScreen(page, 'form-list-remove');
    await answerConfirmation(page, 'Remove');
    await expect(getSnackbar(page)).toBeVisible();
    await captureScreen(page, 'form-list-removed');

    await context.setOffline(true);
    await createForm(page, 'Feedback', LONG_TITLE);
    await getButton(page, 'Back').tap();
    await captureScreen(page, 'form-list-offline');

    await google.revokeGrant(email);
    await context.setOffline(false);
    await expect(getButton(page, 'Reconnect')).toBeVisible();
    await captureScreen(page, 'form-list-expired');
  });

  test('a form that cannot be fetched', async ({ page, google, email }) => {
    await google.addFault(email, { method: 'forms.get', effect: 503, count: 100 });
    await page.goto('/');
    await getFormRow(page, 'Spring fair RSVP').tap();
    await expect(getButton(page, 'Try again')).toBeVisible();
    await captureScreen(page, 'form-load-error');
  });
});
