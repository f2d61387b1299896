import { getButton, getFormRow } from './support/app';
import { expect, test } from './support/fixtures';
import {
  approveConsent,
  chooseAccount,
  openConsentPage,
  signInThroughConsentPage,
} from './support/session';

test('a new install lists the forms that the app created, and no older ones', async ({
  page,
  google,
}) => {
  const { email } = await google.createAccount({ hasSampleForms: true });
  await page.goto('/');

  await signInThroughConsentPage(page, email);

  await expect(getFormRow(page, 'Unit 3: Cells')).toContainText('128');
  await expect(page.getByTestId('form-list-row')).toHaveCount(3);
});

test('cancelling on the consent page says so and allows another try', async ({ page, google }) => {
  const { email } = await google.createAccount();
  await page.goto('/');
  const consentPage = await openConsentPage(page, 'Sign in with Google');
  await chooseAccount(consentPage, email);

  await consentPage.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByRole('alert')).toContainText('Sign-in was cancelled');
  await expect(getButton(page, 'Sign in with Google')).toBeEnabled();
});

test('unticking a permission explains that every box is needed', async ({ page, google }) => {
  const { email } = await google.createAccount();
  await page.goto('/');
  const consentPage = await openConsentPage(page, 'Sign in with Google');
  await chooseAccount(consentPage, email);

  await consentPage.getByRole('checkbox').last().uncheck();
  await approveConsent(consentPage);

  await expect(page.getByRole('alert')).toContainText('tick every box');
});
