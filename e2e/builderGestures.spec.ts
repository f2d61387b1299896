import { expect } from '@playwright/test';

import { getButton, getSnackbar } from './support/app';
import {
  addItem,
  buildItems,
  buildNumberedItems,
  closeSheet,
  dragRow,
  getCard,
  getDragHandle,
  getOutlineRows,
  startRowDrag,
  test,
} from './support/builder';
import { getCenter, startTouch, swipeHorizontally } from './support/touch';

test('scrolls the list while a card is held at its edge', async ({ page, openBuilder }) => {
  const remote = await openBuilder({ items: buildNumberedItems(30) });
  const edge = await getCenter(getButton(page, 'Add to form'));

  const touch = await startRowDrag(page, 'Q2', edge.y + 20);
  await expect(getCard(page, 'Q30')).toBeInViewport();
  await expect(getCard(page, 'Q2')).toBeInViewport();
  await touch.endTouch();

  await expect.poll(async () => (await remote.listTitles()).indexOf('Q2')).toBeGreaterThan(24);
});

test('scrolls without starting a drag', async ({ page, openBuilder }) => {
  await openBuilder({ items: buildNumberedItems(12) });
  const start = await getCenter(getCard(page, 'Q4'));

  const touch = await startTouch(page, start);
  await touch.moveTo({ x: start.x, y: start.y - 450 });
  await touch.endTouch();

  await expect(getCard(page, 'Q1')).not.toBeInViewport();
  await expect(page.getByTestId('builder-card').nth(3)).toContainText('Q4');
  await expect(getSnackbar(page)).toBeHidden();
});

test('drops a card at the right index after an insertion', async ({ page, openBuilder }) => {
  const remote = await openBuilder({ items: buildItems('Name', 'Class') });
  await getCard(page, 'Name').tap();
  await closeSheet(page);
  await addItem(page, 'Linear scale', 'Mood');
  await closeSheet(page);

  await dragRow(page, 'Class', 'Mood');

  await expect.poll(remote.listTitles).toEqual(['Name', 'Class', 'Mood']);
});

test('drags with a mouse whose first move leaves the handle', async ({ page, openBuilder }) => {
  await openBuilder({ items: buildItems('Name', 'Class') });
  const { x, y } = await getCenter(getDragHandle(page, 'Name'));
  const getTop = async (title: string) => (await getCard(page, title).boundingBox())?.y ?? 0;

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + 60);
  await page.mouse.move(x, y + 180, { steps: 12 });
  await expect.poll(() => getTop('Class')).toBeLessThan(y);
  await page.mouse.up();

  await expect(page.getByTestId('builder-card')).toContainText(['Class', 'Name']);
});

test('ignores a swipe that ends before the threshold', async ({ page, openBuilder }) => {
  await openBuilder({ items: buildItems('Name', 'Class') });

  await swipeHorizontally(getCard(page, 'Name'), 60);
  await swipeHorizontally(getCard(page, 'Class'), 180);

  await expect(getButton(page, 'Class, Short text, Required')).toBeVisible();
  await expect(getButton(page, 'Name, Short text')).toBeVisible();
});

test('moves a card to another section from its handle’s menu', async ({ page, openBuilder }) => {
  const remote = await openBuilder({ items: buildItems('Name', 'Class', 'Part 2', 'Lunch') });

  await getDragHandle(page, 'Name').tap();
  await getButton(page.getByRole('dialog'), /Part 2/).tap();

  await expect.poll(remote.listTitles).toEqual(['Class', 'Part 2', 'Lunch', 'Name']);
});

test('opens the outline and moves a section with buttons only', async ({ page, openBuilder }) => {
  const remote = await openBuilder({ items: buildItems('Name', 'Part 2', 'Lunch', 'Part 3') });
  await getButton(page, 'Show outline').first().tap();

  await getDragHandle(page, 'Part 2').tap();
  await expect(getButton(page, 'Move up')).toBeDisabled();
  await getButton(page, 'Move down').tap();

  await expect.poll(remote.listTitles).toEqual(['Name', 'Part 3', 'Part 2', 'Lunch']);
});

test('jumps from the outline to a section far down the form', async ({ page, openBuilder }) => {
  const titles = buildNumberedItems(298).map(({ title = '' }) => title);
  await openBuilder({ items: buildItems(...titles, 'Part 2', 'Lunch') });
  await getButton(page, 'Show outline').first().tap();

  await getOutlineRows(page).last().tap();

  await expect(getCard(page, 'Lunch')).toBeInViewport();
});
