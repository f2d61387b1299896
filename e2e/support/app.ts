import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getSnackbar(page: Page) {
  return page.getByTestId('snackbar');
}

export function getFormRow(page: Page, title: string) {
  return page.getByTestId('form-list-row').filter({ has: page.getByText(title, { exact: true }) });
}

/** The badge in the top bar of the open form. */
export function getSyncBadge(page: Page) {
  return page.getByRole('button', { name: /^Sync status/ });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).tap();
}

export async function answerConfirmation(page: Page, buttonName: string) {
  await getButton(page.getByRole('alertdialog'), buttonName).tap();
}

/** Launches the app and opens the form from the Form List. */
export async function openForm(page: Page, title: string) {
  await page.goto('/');
  await getFormRow(page, title).tap();
  await expect(page.getByRole('tab', { name: 'Build' })).toBeVisible();
}

export async function createForm(page: Page, templateName: string, title: string) {
  await getButton(page, 'New Form').tap();
  await page.getByRole('radio', { name: templateName }).tap();
  await page.getByRole('textbox', { name: 'Form title' }).fill(title);
  await getButton(page, 'Create form').tap();
  await expect(page.getByRole('tab', { name: 'Build' })).toBeVisible();
}

export async function waitUntilSynced(page: Page) {
  await expect(getSyncBadge(page)).toContainText('Synced');
}
