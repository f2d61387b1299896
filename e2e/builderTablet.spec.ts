import { expect } from '@playwright/test';

import { getButton } from './support/app';
import { addItem, buildItems, getCard, test } from './support/builder';

test.use({ viewport: { width: 820, height: 1180 } });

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
