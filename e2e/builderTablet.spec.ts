import { expect, type Locator } from '@playwright/test';

import { buildImageItem } from '../test/support/formBuilders';
import { getButton, getSnackbar } from './support/app';
import { addItem, buildItems, getCard, test } from './support/builder';
import { choosePhoto, drawPhoto } from './support/inspector';

test.use({ viewport: { width: 820, height: 1180 } });

function getBounds(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON());
}

test('edits one card after another in the side pane', async ({ page, openBuilder }) => {
  const remote = await openBuilder({ items: buildItems('Name', 'Lunch') });
  const titleField = page.getByRole('textbox', { name: 'Question title' });

  await getCard(page, 'Lunch').tap();
  await titleField.fill('Dinner');
  await getCard(page, 'Name').tap();
  await expect(titleField).toHaveValue('Name');
  await addItem(page, 'Date', 'Birthday');

  await expect.poll(remote.listTitles).toEqual(['Name', 'Birthday', 'Dinner']);
});

test('empties the side pane when its item is deleted', async ({ page, openBuilder }) => {
  await openBuilder({ items: buildItems('Name', 'Lunch') });
  await getCard(page, 'Name').tap();

  await getButton(page, 'Delete').tap();

  await expect(page.getByRole('heading', { name: 'Choose a card to edit' })).toBeVisible();
  await expect(getCard(page, 'Name')).toBeHidden();
});

test('keeps the snackbar clear of the add button', async ({ page, openBuilder }) => {
  await openBuilder({ items: buildItems('Name') });
  await getCard(page, 'Name').tap();
  const button = await getBounds(getButton(page, 'Add to form'));

  await getButton(page, 'Duplicate').tap();

  const snackbar = await getBounds(getSnackbar(page));
  expect(snackbar.right).toBeLessThan(button.left);
});

test('keeps the crop sheet when the window becomes too narrow for the pane', async ({
  page,
  openBuilder,
}) => {
  await openBuilder({ items: [buildImageItem({ title: 'Cell' })] });
  await getCard(page, 'Cell').tap();
  await choosePhoto(getButton(page, 'Replace photo'), drawPhoto(300, 200));

  await page.setViewportSize({ width: 744, height: 1133 });
  await expect(getButton(page, 'Replace photo')).toBeHidden();
  await getButton(page, 'Use photo').tap();

  await expect(getCard(page, 'Cell').locator('img').last()).toHaveJSProperty('naturalWidth', 300);
});
