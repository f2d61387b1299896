import type { Page } from '@playwright/test';

import { type Consent, signIn } from '../../server/dev/signIn';
import { SESSION_STORAGE_KEY } from '../../src/services/session/sessionStorage';
import { STACK_URLS } from './servers';

/** Signs in over HTTP and stores the session, so that the next page load starts signed in. */
export async function storeSession(page: Page, consent: Consent) {
  const token = await signIn(STACK_URLS, consent);
  const response = await fetch(`${STACK_URLS.apiUrl}/session`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  const { account } = await response.json();
  const session = JSON.stringify({ credentials: { token, account }, signedOutTokens: [] });
  await page.addInitScript(
    ({ key, value }) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
    { key: SESSION_STORAGE_KEY, value: session },
  );
}

/** Taps the button that opens Google's consent page, and returns that page. */
export async function openConsentPage(page: Page, buttonName: string) {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: buttonName, exact: true }).tap();
  return popupPromise;
}

export async function chooseAccount(consentPage: Page, email: string) {
  await consentPage.getByLabel('E-mail address').fill(email);
  await consentPage.getByRole('button', { name: 'Next' }).click();
}

export async function approveConsent(consentPage: Page) {
  await consentPage.getByRole('button', { name: 'Continue' }).click();
}

export async function signInThroughConsentPage(page: Page, email: string) {
  const consentPage = await openConsentPage(page, 'Sign in with Google');
  await chooseAccount(consentPage, email);
  await approveConsent(consentPage);
}
