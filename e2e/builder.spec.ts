import { expect } from '@playwright/test';

import { getOptions } from '../src/domain/forms/itemEdits/labels';
import { getItemType } from '../src/domain/forms/itemTypes';
import { getTotalPoints, isItemRequired } from '../src/domain/forms/questions';
import { buildChoiceItem, buildSectionItem, buildTextItem } from '../test/support/formBuilders';
import { getButton, getSnackbar, getSyncBadge, waitUntilSynced } from './support/app';
import {
  addItem,
  addPhoto,
  buildItems,
  closeSheet,
  dragRow,
  getCard,
  getOutlineRows,
  openSection,
  pinchElement,
  setBranch,
  test,
} from './support/builder';
import { selectType } from './support/inspector';
import { swipeHorizontally } from './support/touch';

const SECTION = buildSectionItem({ title: 'Details' });

test('syncs a branch to "Submit form" and shows it after a reload', async ({
  page,
  openBuilder,
}) => {
  const question = buildChoiceItem({ title: 'Coming?', options: ['Yes', 'No'] });
  const remote = await openBuilder({ items: [question, SECTION] });

  await getCard(page, 'Coming?').tap();
  await setBranch(page, 'No', 'Submit form');
  await closeSheet(page);

  await waitUntilSynced(page);
  expect(getOptions((await remote.getForm()).items[0])).toEqual([
    { value: 'Yes', goToAction: 'NEXT_SECTION' },
    { value: 'No', goToAction: 'SUBMIT_FORM' },
  ]);
  await page.reload();
  await expect(getCard(page, 'Coming?')).toContainText('Submit form');
});

test('resets a branch when its section is deleted', async ({ page, openBuilder }) => {
  const options = [{ value: 'Yes', goToSectionId: SECTION.itemId }];
  const question = buildChoiceItem({ title: 'Coming?', options });
  const remote = await openBuilder({ items: [question, SECTION, buildTextItem()] });
  await expect(getCard(page, 'Coming?')).toContainText('Details');

  await openSection(page, 'Details');
  await getButton(page, 'Delete section').tap();

  await expect(getSnackbar(page)).toContainText('Section and 1 item deleted');
  await expect(getCard(page, 'Coming?')).not.toContainText('Details');
  await waitUntilSynced(page);
  expect((await remote.getForm()).items.map(getOptions)).toEqual([
    [{ value: 'Yes', goToAction: 'NEXT_SECTION' }],
  ]);
});

test('rejects 1001 points and queues nothing', async ({ page, context, openBuilder }) => {
  const remote = await openBuilder({
    settings: { quizSettings: { isQuiz: true } },
    items: [buildChoiceItem({ title: 'Capital', grading: { pointValue: 2 } })],
  });
  await getCard(page, 'Capital').tap();
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Quiz' }).tap();
  const pointsField = page.getByRole('textbox', { name: 'Points' });

  await pointsField.clear();
  await pointsField.pressSequentially('1001');
  await pointsField.press('Enter');

  await expect(page.getByRole('alert')).toContainText('Points must be between 0 and 1000.');
  await closeSheet(page);
  await expect(getCard(page, 'Capital')).toContainText('2 pts');
  await expect(getSyncBadge(page)).toContainText('Synced');
  expect(getTotalPoints(await remote.getForm())).toBe(2);
});

test('drags a card into another section', async ({ page, openBuilder }) => {
  const remote = await openBuilder({ items: buildItems('Name', 'Part 2', 'Lunch', 'Coach') });

  await dragRow(page, 'Name', 'Lunch');

  await expect(getSnackbar(page)).toContainText('Question moved');
  await expect.poll(remote.listTitles).toEqual(['Part 2', 'Lunch', 'Name', 'Coach']);
});

test('undoes a drag', async ({ page, openBuilder }) => {
  await openBuilder({ items: buildItems('Name', 'Lunch', 'Coach') });
  await dragRow(page, 'Coach', 'Name');
  await expect(page.getByTestId('builder-card')).toContainText(['Coach', 'Name', 'Lunch']);

  await getButton(page, 'Undo').tap();

  await expect(page.getByTestId('builder-card')).toContainText(['Name', 'Lunch', 'Coach']);
});

test('toggles Required with a swipe to the right', async ({ page, openBuilder }) => {
  const remote = await openBuilder({ items: buildItems('Name') });
  const isRequired = async () => isItemRequired((await remote.getForm()).items[0]);

  await swipeHorizontally(getCard(page, 'Name'), 180);
  await expect.poll(isRequired).toBe(true);

  await swipeHorizontally(getCard(page, 'Name'), 180);
  await expect.poll(isRequired).toBe(false);
});

test('pinches to the outline, drags a section and spreads back', async ({ page, openBuilder }) => {
  const items = buildItems('Name', 'Part 2', 'Lunch', 'Part 3', 'Coach');
  const remote = await openBuilder({ items });
  const workspace = page.getByTestId('builder-workspace');

  await pinchElement(workspace, 320, 100);
  await expect(getOutlineRows(page)).toContainText(['Field trip', 'Part 2', 'Part 3']);
  await dragRow(page, 'Part 3', 'Part 2');
  await expect(getOutlineRows(page)).toContainText(['Field trip', 'Part 3', 'Part 2']);
  await pinchElement(workspace, 100, 320);

  await expect(page.getByTestId('builder-card')).toContainText(['Name', 'Coach', 'Lunch']);
  await expect.poll(remote.listTitles).toEqual(['Name', 'Part 3', 'Coach', 'Part 2', 'Lunch']);
});

test('round-trips every type through Google', async ({ page, openBuilder }) => {
  const itemTypeByName = {
    'Multiple choice': 'radio',
    Checkboxes: 'checkbox',
    Dropdown: 'dropdown',
    'Short text': 'shortText',
    Paragraph: 'paragraph',
    Section: 'section',
    Grid: 'radioGrid',
    'Linear scale': 'scale',
    Rating: 'rating',
    Date: 'date',
    Time: 'time',
  };
  const remote = await openBuilder({});

  for (const typeName of Object.keys(itemTypeByName)) {
    await addItem(page, typeName, typeName);
    await closeSheet(page);
  }
  await addItem(page, 'Grid', 'Checkbox grid');
  await selectType(page, 'Checkbox grid');
  await closeSheet(page);
  await addPhoto(page);
  await closeSheet(page);

  await waitUntilSynced(page);
  const { items } = await remote.getForm();
  expect(items.map((item) => [item.title, getItemType(item)])).toEqual([
    ...Object.entries(itemTypeByName),
    ['Checkbox grid', 'checkboxGrid'],
    [undefined, 'image'],
  ]);
  await page.reload();
  await expect(page.getByTestId('builder-header')).toContainText('11 questions');
});
