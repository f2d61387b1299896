import { expect } from '@playwright/test';

import { getButton, waitUntilSynced } from './support/app';
import { buildItems, buildNumberedItems, getCard, getOutlineRows, test } from './support/builder';
import { MEDIA_FORM } from './support/builderForms';
import { getDriveRows, openHomeTab, signInWithBrowseAccess } from './support/share';
import { swipeHorizontally } from './support/touch';

test('shows a card for each item that only Google Forms can create', async ({
  page,
  openBuilder,
}) => {
  await openBuilder(MEDIA_FORM);

  await expect(getCard(page, 'Before you start')).toContainText('Carry the microscope');
  await expect(getCard(page, 'How to prepare a slide')).toContainText('Watch this first.');
  await expect(getCard(page, 'Name the purple structure').locator('img')).toHaveCount(1);
  await expect(getCard(page, 'Which one came from a leaf?').locator('img')).toHaveCount(2);
  await expect(getCard(page, 'Upload your drawing')).toContainText('File upload');
});

test('refreshes an image URL that expired before its card was shown', async ({
  page,
  google,
  openBuilder,
}) => {
  const imageItems = MEDIA_FORM.items?.filter((item) => item.imageItem) ?? [];
  const pageBreak = { itemId: '0000ffff', title: 'Pictures', pageBreakItem: {} };
  const remote = await openBuilder({
    items: [...buildNumberedItems(30), pageBreak, ...imageItems],
  });
  // A synced edit proves that the refresh on opening has ended.
  await swipeHorizontally(getCard(page, 'Q1'), 180);
  await expect(getCard(page, 'Q1').getByRole('button', { name: /Required$/ })).toBeVisible();
  await waitUntilSynced(page);
  await getButton(page, 'Show outline').first().tap();

  await google.expireImageUrls(remote.formId);
  await getOutlineRows(page).last().tap();

  const image = page.getByAltText('A box-shaped green cell').last();
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
});

test('offers no edit in a view-only form', async ({ page, google }) => {
  const email = await signInWithBrowseAccess(page, google);
  const owner = await google.createAccount();
  const form = { info: { title: 'Staff survey' }, items: buildItems('Name', 'Part 2') };
  const { formId = '' } = await google.importForm(owner.email, { form });
  await google.shareForm(formId, email, 'reader');

  await openHomeTab(page, 'Browse Drive');
  await getDriveRows(page, 'View only').tap();

  await expect(page.getByText('You can view this form, but not edit it.')).toBeVisible();
  await expect(getCard(page, 'Name')).toBeVisible();
  await expect(getCard(page, 'Name').getByRole('button')).toHaveCount(0);
  await expect(getButton(page, /^Add /)).toHaveCount(0);
  await expect(page.getByTestId('builder-header')).toBeDisabled();
  await expect(getButton(page, 'Section 2 of 2: Part 2')).toBeDisabled();
});
