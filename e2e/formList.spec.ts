import { answerConfirmation, createForm, getButton, getFormRow } from './support/app';
import { expect, test } from './support/fixtures';
import { swipeHorizontally } from './support/touch';

test.use({ hasSampleForms: true });

test.beforeEach(async ({ page, email: _email }) => {
  await page.goto('/');
  await expect(getFormRow(page, 'Spring fair RSVP')).toContainText('46');
});

test('search ignores case and surrounding spaces', async ({ page }) => {
  await page.getByRole('searchbox').fill('  spring FAIR ');

  await expect(page.getByTestId('form-list-row')).toHaveText([/Spring fair RSVP/]);
});

test('a search with no match offers Browse Drive', async ({ page }) => {
  await page.getByRole('searchbox').fill('budget');

  await expect(page.getByRole('heading', { name: 'No matching forms' })).toBeVisible();
  await expect(getButton(page, 'Browse Drive')).toBeVisible();
});

test('a swiped form stays off this phone and stays in Drive', async ({ page, google, email }) => {
  await swipeHorizontally(getFormRow(page, 'Spring fair RSVP'), -180);
  await answerConfirmation(page, 'Remove');
  await expect(page.getByText('Removed from this phone')).toBeVisible();

  const listReply = page.waitForResponse(/\/drive\/files\?/);
  await page.reload();
  await listReply;

  await expect(page.getByTestId('form-list-row')).toHaveCount(2);
  expect(await google.listForms(email)).toContainEqual(
    expect.objectContaining({ title: 'Spring fair RSVP', isTrashed: false }),
  );
});

test('a form created offline gets its count once it reaches Google', async ({ page, context }) => {
  await context.setOffline(true);
  await createForm(page, 'Blank', 'Open day');
  await getButton(page, 'Back').tap();

  await context.setOffline(false);

  await expect(getFormRow(page, 'Open day')).toContainText('0responses');
});

test('removing a form that has not reached Google warns first', async ({ page, context }) => {
  await context.setOffline(true);
  await createForm(page, 'Feedback', 'Open day');
  await getButton(page, 'Back').tap();

  await getButton(page, 'More actions for Open day').tap();
  await page.getByRole('button', { name: 'Remove from this phone' }).tap();

  await expect(page.getByRole('alertdialog')).toContainText('deletes the only copy');
  await answerConfirmation(page, 'Cancel');
  await expect(getFormRow(page, 'Open day')).toBeVisible();
});
