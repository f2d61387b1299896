import { expect } from '@playwright/test';

import { getLabels } from '../src/domain/forms/itemEdits/labels';
import { buildChoiceItem, buildGridItem, buildTextItem } from '../test/support/formBuilders';
import { answerConfirmation, getButton, getSnackbar, getSyncBadge } from './support/app';
import { closeSheet } from './support/builder';
import {
  getField,
  getInspector,
  openInspector,
  test,
  waitUntilSelected,
} from './support/inspector';
import { getCenter, startTouch } from './support/touch';

function buildLabels(count: number) {
  return Array.from({ length: count }, (_, index) => `Line ${index + 1}`);
}

test('writes a whole question with the keyboard alone', async ({ page, openQuiz }) => {
  const quiz = await openQuiz(buildChoiceItem({ options: ['Option 1'] }));
  await openInspector(page, 'Choice');

  await getField(page, 'Question title').fill('  Which organelle\n\nmakes ATP? ');
  for (const [index, label] of ['Nucleus', 'Golgi body', 'Mitochondrion'].entries()) {
    await page.keyboard.press('Enter');
    await waitUntilSelected(getField(page, `Option ${index + 1}`));
    await page.keyboard.type(label);
  }
  await closeSheet(page);

  const item = await quiz.getSyncedItem();
  expect(item.title).toBe('Which organelle makes ATP?');
  expect(getLabels(item, 'options')).toEqual(['Nucleus', 'Golgi body', 'Mitochondrion']);
});

test('saves text while its field still has the focus', async ({ page, openQuiz }) => {
  const quiz = await openQuiz(buildTextItem());
  await openInspector(page, 'Name');

  await getButton(page, 'Add description').tap();
  await getField(page, 'Description').pressSequentially('As on\nthe register');

  await expect
    .poll(async () => (await quiz.getRemoteItem()).description)
    .toBe('As on\nthe register');
});

test('turns pasted lines into options, without blanks or repeats', async ({ page, openQuiz }) => {
  const quiz = await openQuiz(buildChoiceItem({ options: ['Red', 'Option 2'] }));
  await openInspector(page, 'Choice');

  await getField(page, 'Option 2').fill(' Green \r\n\r\nRed\r\nBlue\nGreen\n');

  await expect(getSnackbar(page)).toHaveText('2 repeated lines were skipped.');
  await closeSheet(page);
  expect(getLabels(await quiz.getSyncedItem(), 'options')).toEqual(['Red', 'Green', 'Blue']);
});

test('adds the first 200 lines of a longer paste and names the limit', async ({
  page,
  openQuiz,
}) => {
  const quiz = await openQuiz(buildChoiceItem({ options: ['Option 1'] }));
  await openInspector(page, 'Choice');

  await getField(page, 'Option 1').fill(buildLabels(205).join('\n'));

  await expect(page.getByRole('alert')).toContainText(
    'A question can have up to 200 options. The last 5 lines were not added.',
  );
  await closeSheet(page);
  expect(getLabels(await quiz.getSyncedItem(), 'options')).toEqual(buildLabels(200));
});

test('queues nothing for a duplicate or an emptied option', async ({ page, context, openQuiz }) => {
  await openQuiz(buildChoiceItem({ options: ['Yes', 'No'] }));
  await openInspector(page, 'Choice');
  await context.setOffline(true);

  await getField(page, 'Option 2').selectText();
  await page.keyboard.type('Yes');
  await expect(page.getByRole('alert')).toContainText('Another option has the same text.');
  await getField(page, 'Option 1').press('End');
  for (let count = 0; count < 'Yes'.length; count++) {
    await page.keyboard.press('Backspace');
  }
  await expect(page.getByRole('alert')).toContainText('An option cannot be empty.');
  await closeSheet(page);

  await expect(getSnackbar(page)).toHaveText('Not saved. An option cannot be empty.');
  await expect(getSyncBadge(page)).toContainText('Synced');
});

test('changes nothing by opening a title that has line breaks', async ({ page, openQuiz }) => {
  const quiz = await openQuiz(buildChoiceItem({ title: 'First line\nSecond line' }));
  await openInspector(page, 'First line Second line');

  await getField(page, 'Question title').tap();
  await closeSheet(page);

  expect((await quiz.getSyncedItem()).title).toBe('First line\nSecond line');
});

test('restores a removed option with Undo', async ({ page, openQuiz }) => {
  const quiz = await openQuiz(buildChoiceItem({ options: ['A', 'B', 'C'] }));
  await openInspector(page, 'Choice');
  await getButton(page, 'Remove “B”').tap();
  await expect(getField(page, 'Option 2')).toHaveValue('C');

  await getButton(getSnackbar(page), 'Undo').tap();
  await closeSheet(page);

  expect(getLabels(await quiz.getSyncedItem(), 'options')).toEqual(['A', 'B', 'C']);
});

test('reorders options by dragging a handle', async ({ page, openQuiz }) => {
  const quiz = await openQuiz(buildChoiceItem({ options: ['A', 'B', 'C', 'D'] }));
  await openInspector(page, 'Choice');
  const target = await getCenter(getButton(page, 'Reorder “C”'));

  const touch = await startTouch(page, await getCenter(getButton(page, 'Reorder “A”')));
  await touch.moveTo(target);
  await touch.endTouch();

  await expect(getField(page, 'Option 3')).toHaveValue('A');
  expect(await getCenter(getButton(page, 'Reorder “A”'))).toEqual(target);
  await closeSheet(page);
  expect(getLabels(await quiz.getSyncedItem(), 'options')).toEqual(['B', 'C', 'A', 'D']);
});

test('scrolls while an option is held at the edge of the sheet', async ({ page, openQuiz }) => {
  await openQuiz(buildChoiceItem({ options: buildLabels(25) }));
  await openInspector(page, 'Choice');
  const start = await getCenter(getButton(page, 'Reorder “Line 1”'));
  const { y: edgeY } = await getCenter(getButton(getInspector(page), 'Delete'));

  const touch = await startTouch(page, start);
  await touch.moveTo({ x: start.x, y: edgeY });
  await expect(getField(page, 'Option 25')).toBeInViewport();
  await touch.endTouch();

  await expect(getField(page, 'Option 25')).toHaveValue('Line 1');
});

test('keeps the ids of a grid’s rows through edits', async ({ page, openQuiz }) => {
  const quiz = await openQuiz(buildGridItem({ rows: ['Plant'], columns: ['Wall'] }));
  await openInspector(page, 'Grid');

  await getField(page, 'Row 1').fill('Plant cell\nAnimal cell');
  await getButton(page, 'Add column').tap();
  await getField(page, 'Column 2').fill('Membrane');
  await page.getByRole('switch', { name: 'Required' }).tap();
  await page.getByRole('switch', { name: 'Shuffle rows' }).tap();
  await closeSheet(page);

  expect((await quiz.getSyncedItem()).questionGroupItem).toMatchObject({
    questions: [
      { questionId: '1000000c', required: true, rowQuestion: { title: 'Plant cell' } },
      { required: true, rowQuestion: { title: 'Animal cell' } },
    ],
    grid: {
      shuffleQuestions: true,
      columns: { options: [{ value: 'Wall' }, { value: 'Membrane' }] },
    },
  });
});

test.describe('with responses', () => {
  test.use({ responseCount: 3 });

  test('asks before removing a grid row', async ({ page, openQuiz }) => {
    const quiz = await openQuiz(buildGridItem({ rows: ['Plant', 'Animal'] }));
    await openInspector(page, 'Grid');

    await getButton(page, 'Remove “Plant”').tap();
    await answerConfirmation(page, 'Remove row');
    await closeSheet(page);

    expect(getLabels(await quiz.getSyncedItem(), 'rows')).toEqual(['Animal']);
  });
});
