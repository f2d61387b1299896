import { expect } from '@playwright/test';

import { buildTextItem } from '../test/support/formBuilders';
import { answerConfirmation, getButton, getSnackbar, waitUntilSynced } from './support/app';
import {
  addItem,
  buildItems,
  buildNumberedItems,
  chooseMenuEntry,
  closeSheet,
  getCard,
  openSection,
  test,
} from './support/builder';

test('adds the first question from the empty state', async ({ page, openBuilder }) => {
  await openBuilder({});
  await expect(page.getByRole('heading', { name: 'No questions yet' })).toBeVisible();

  await getButton(page, 'Add question').tap();
  await getButton(page, 'Rating').tap();
  await closeSheet(page);

  await expect(getButton(page, 'Untitled question, Rating')).toBeVisible();
});

test('inserts a question after the selected card', async ({ page, openBuilder }) => {
  const remote = await openBuilder({ items: buildItems('Name', 'Lunch') });
  await getCard(page, 'Name').tap();
  await closeSheet(page);

  await addItem(page, 'Short text', 'Class');
  await closeSheet(page);

  await expect.poll(remote.listTitles).toEqual(['Name', 'Class', 'Lunch']);
});

test('appends to a long form and scrolls to the new card', async ({ page, openBuilder }) => {
  await openBuilder({ items: buildNumberedItems(300) });

  await addItem(page, 'Paragraph', 'Comments');
  await closeSheet(page);

  await expect(getCard(page, 'Comments')).toBeInViewport({ ratio: 1 });
  await expect(getCard(page, 'Q300')).toBeInViewport();
});

test('says on its card that a question exceeds Google’s item limit', async ({
  page,
  openBuilder,
}) => {
  await openBuilder({ items: buildNumberedItems(400) });

  await addItem(page, 'Paragraph', 'Comments');
  await closeSheet(page);

  await expect(page.getByText(/^Not synced\. This form has more questions/)).toBeInViewport();
});

test('duplicates a question with the text that was just typed', async ({ page, openBuilder }) => {
  const remote = await openBuilder({});
  await addItem(page, 'Short text', 'Name');

  await getButton(page, 'Duplicate').tap();

  await expect.poll(remote.listTitles).toEqual(['Name', 'Name']);
});

test('sends nothing for a deletion that is undone', async ({
  page,
  google,
  email,
  openBuilder,
}) => {
  await openBuilder({ items: buildItems('Name', 'Lunch') });
  await getCard(page, 'Name').tap();
  await getButton(page, 'Delete').tap();
  await expect(getSnackbar(page)).toContainText('Question deleted');

  await getButton(page, 'Undo').tap();

  await expect(page.getByTestId('builder-card')).toContainText(['Name', 'Lunch']);
  await waitUntilSynced(page);
  const methods = (await google.listRequests(email)).map((request) => request.method);
  expect(methods).not.toContain('forms.batchUpdate');
});

test('warns before deleting a question that has responses', async ({ page, openBuilder }) => {
  const remote = await openBuilder({ items: buildItems('Name', 'Lunch') }, 3);
  await getCard(page, 'Name').tap();

  await getButton(page, 'Delete').tap();
  await expect(page.getByRole('alertdialog')).toContainText('This form has 3 responses.');
  await answerConfirmation(page, 'Cancel');
  await getButton(page, 'Delete').tap();
  await answerConfirmation(page, 'Delete');

  await expect.poll(remote.listTitles).toEqual(['Lunch']);
});

test('merges a section into the one above and keeps its questions', async ({
  page,
  openBuilder,
}) => {
  const remote = await openBuilder({ items: buildItems('Name', 'Part 2', 'Lunch') });

  await openSection(page, 'Part 2');
  await getButton(page, /^Merge/).tap();

  await expect.poll(remote.listTitles).toEqual(['Name', 'Lunch']);
});

test('cleans and saves a pasted title and description', async ({ page, openBuilder }) => {
  const remote = await openBuilder({});

  await page.getByTestId('builder-header').tap();
  await page.getByRole('textbox', { name: 'Form title' }).fill('  Museum\ntrip ');
  await page.getByRole('textbox', { name: 'Form description' }).fill('Friday\nBring lunch\n');
  await closeSheet(page);

  await expect
    .poll(async () => (await remote.getForm()).info)
    .toMatchObject({ title: 'Museum trip', description: 'Friday\nBring lunch' });
});

test('keeps the form’s title when its field is emptied', async ({ page, openBuilder }) => {
  await openBuilder({});
  await page.getByTestId('builder-header').tap();

  await page.getByRole('textbox', { name: 'Form title' }).fill(' ');

  await expect(page.getByRole('alert')).toContainText('Give your form a title.');
  await page.keyboard.press('Enter');
  await expect(getSnackbar(page)).toContainText('Not saved.');
  await closeSheet(page);
  await expect(page.getByTestId('builder-header')).toContainText('Field trip');
});

test('warns that turning a quiz off erases its grading', async ({ page, openBuilder }) => {
  const remote = await openBuilder({
    settings: { quizSettings: { isQuiz: true } },
    items: [buildTextItem({ grading: { pointValue: 2 } })],
  });
  await chooseMenuEntry(page, 'Form settings');
  const quizSwitch = page.getByRole('switch', { name: 'Make this a quiz' });

  await quizSwitch.tap();
  await expect(page.getByRole('alertdialog')).toContainText('of 1 question will be erased');
  await answerConfirmation(page, 'Cancel');
  await expect(quizSwitch).toBeChecked();
  await quizSwitch.tap();
  await answerConfirmation(page, 'Turn off quiz');

  await expect.poll(async () => (await remote.getForm()).items).toEqual([buildTextItem()]);
});

test('turns on the collection of e-mail addresses', async ({ page, openBuilder }) => {
  const remote = await openBuilder({});
  await chooseMenuEntry(page, 'Form settings');

  await page.getByRole('switch', { name: 'Collect e-mail addresses' }).tap();

  await expect
    .poll(async () => (await remote.getForm()).settings?.emailCollectionType)
    .toBe('RESPONDER_INPUT');
});
