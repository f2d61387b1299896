import { expect } from '@playwright/test';

import { getLabels } from '../src/domain/forms/itemEdits/labels';
import { buildChoiceItem, buildQuestionItem } from '../test/support/formBuilders';
import { buildGrading } from '../test/support/gradingBuilders';
import { answerConfirmation, getButton, openTab } from './support/app';
import { closeSheet } from './support/builder';
import { getField, getInspector, openInspector, selectType, test } from './support/inspector';

test('sets the range and labels of a scale, and refuses 11', async ({ page, openQuiz }) => {
  const quiz = await openQuiz(buildQuestionItem({ scaleQuestion: { low: 1, high: 5 } }));
  await openInspector(page, 'Question');

  await getField(page, 'Highest value').fill('11');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Highest value must be between 2 and 10.');
  await getButton(page, 'Increase Highest value').tap();
  await page.getByRole('radio', { name: '0' }).tap();
  await getField(page, 'Label for 0').fill('Unsure');
  await getField(page, 'Label for 6').fill('Certain');
  await closeSheet(page);

  expect((await quiz.getSyncedItem()).questionItem?.question.scaleQuestion).toEqual({
    high: 6,
    lowLabel: 'Unsure',
    highLabel: 'Certain',
  });
});

test('turns a scale into a rating of the same length without asking', async ({
  page,
  openQuiz,
}) => {
  const quiz = await openQuiz(buildQuestionItem({ scaleQuestion: { low: 1, high: 7 } }));
  await openInspector(page, 'Question');

  await selectType(page, 'Rating');
  await page.getByRole('radio', { name: 'Hearts' }).tap();
  await closeSheet(page);

  expect((await quiz.getSyncedItem()).questionItem?.question).toEqual({
    questionId: '1000000f',
    ratingQuestion: { ratingScaleLevel: 7, iconType: 'HEART' },
  });
});

test('lists what a change of type loses before making it', async ({ page, openQuiz }) => {
  const quiz = await openQuiz(buildChoiceItem({ grading: buildGrading(['A']) }));
  await openInspector(page, 'Choice');

  await selectType(page, 'Paragraph');
  await expect(page.getByRole('alertdialog')).toContainText('• its options • its answer key');
  await answerConfirmation(page, 'Change type');
  await closeSheet(page);

  expect((await quiz.getSyncedItem()).questionItem?.question).toEqual({
    questionId: '1000000b',
    textQuestion: { paragraph: true },
    grading: { pointValue: 2 },
  });
});

test.describe('with responses', () => {
  test.use({ responseCount: 3 });

  test('warns of lost answers when a question becomes a grid, and stays on it', async ({
    page,
    openQuiz,
  }) => {
    const quiz = await openQuiz(buildChoiceItem());
    await openInspector(page, 'Choice');

    await selectType(page, 'Choice grid');
    await expect(page.getByRole('alertdialog')).toContainText('will no longer show');
    await answerConfirmation(page, 'Change type');
    await getField(page, 'Row 1').fill('Plant cell');
    await closeSheet(page);

    const item = await quiz.getSyncedItem();
    expect(getLabels(item, 'rows')).toEqual(['Plant cell']);
    expect(getLabels(item, 'columns')).toEqual(['A', 'B']);
  });
});

test('prefills the shared link with date and time defaults', async ({
  page,
  context,
  openQuiz,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openQuiz(
    buildQuestionItem({
      itemId: '00000001',
      questionId: '00000010',
      title: 'Day',
      dateQuestion: {},
    }),
    buildQuestionItem({
      itemId: '00000002',
      questionId: '00000020',
      title: 'Start',
      timeQuestion: {},
    }),
  );

  for (const [title, label, value] of [
    ['Day', 'Default date', '2027-03-14'],
    ['Start', 'Default time', '09:05'],
  ]) {
    await openInspector(page, title);
    await getButton(page, `${label}: No default`).tap();
    await getField(page, label).fill(value);
    await closeSheet(page);
  }
  await openTab(page, 'Share');
  await getButton(page, /^Copy/).tap();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('entry.16=2027-03-14&entry.32=09%3A05');
});

test('edits the title but not the options that carry images', async ({ page, openQuiz }) => {
  const options = [{ value: 'Onion', image: { contentUri: 'https://images.example/onion' } }];
  const quiz = await openQuiz(buildChoiceItem({ options }));
  await openInspector(page, 'Choice');

  await expect(getButton(page, 'Edit in Google Forms')).toBeEnabled();
  await expect(getInspector(page).getByRole('textbox')).toHaveCount(1);
  await getField(page, 'Question title').fill('Which slide?');
  await closeSheet(page);

  const item = await quiz.getSyncedItem();
  expect(item.title).toBe('Which slide?');
  expect(item.questionItem?.question.choiceQuestion?.options[0].image).toBeDefined();
});
