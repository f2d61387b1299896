import type { Page } from '@playwright/test';

import type { ControlClient } from '../../server/dev/fakeGoogle/controlClient';
import { answerConfirmation, getButton, openForm, openTab } from './app';
import { chooseMenuEntry, closeSheet } from './builder';
import { approveConsent, openConsentPage, storeSession } from './session';

export const FORM_TITLE = 'Spring fair RSVP';

type ImportOptions = Partial<Parameters<ControlClient['importForm']>[1]> & { title?: string };

/** By default, a published form that the app created. */
export function addForm(
  google: ControlClient,
  email: string,
  { title = FORM_TITLE, ...options }: ImportOptions = {},
) {
  const items = [
    { title: 'Your name', questionItem: { question: { textQuestion: {} } } },
    {
      title: 'Day of visit',
      questionItem: { question: { questionId: '000000ff', dateQuestion: { includeYear: true } } },
    },
  ];
  return google.importForm(email, {
    form: { info: { title }, items },
    isAppAuthorized: true,
    ...options,
  });
}

export async function openShareTab(page: Page, title = FORM_TITLE) {
  await openForm(page, title);
  await openTab(page, 'Share');
}

export async function openHomeTab(page: Page, name: string) {
  await page.goto('/');
  await openTab(page, name);
}

/** Signs `page` in to a new account that has granted the Browse scopes. */
export async function signInWithBrowseAccess(
  page: Page,
  google: ControlClient,
  hasSampleForms = false,
) {
  const { email } = await google.createAccount({ displayName: 'Demo Teacher', hasSampleForms });
  await storeSession(page, { email, access: 'browse' });
  return email;
}

export function getSwitch(page: Page, name: string) {
  return page.getByRole('switch', { name, exact: true });
}

export function getQrCode(page: Page) {
  return page.getByRole('img', { name: 'QR code of the responder link' });
}

export function getEmailField(page: Page) {
  return page.getByRole('textbox', { name: 'E-mail address' });
}

export function getCollaboratorRow(page: Page, email: string) {
  return page
    .getByTestId('share-collaborator')
    .filter({ has: page.getByText(email, { exact: true }) });
}

export function getDriveRows(page: Page, name?: string) {
  return page.getByTestId('drive-file-row').filter({ hasText: name });
}

export async function inviteEditors(page: Page, text: string) {
  await getEmailField(page).fill(text);
  await getButton(page, 'Invite').tap();
}

/** Answers the explanation, then chooses the file in Google's picker. */
export async function pickFile(page: Page, name: string) {
  const pickerPage = await openConsentPage(page, 'Choose form');
  await pickerPage.getByRole('radio', { name }).check();
  await approveConsent(pickerPage);
}

/** Makes one edit in the Builder. */
export async function renameForm(page: Page, title: string) {
  await chooseMenuEntry(page, 'Form settings');
  await page.getByRole('textbox', { name: 'Form title' }).fill(title);
  await closeSheet(page);
}

export async function signOut(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').tap();
  await answerConfirmation(page, 'Sign out');
}
