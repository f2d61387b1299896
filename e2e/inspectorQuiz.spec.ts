import { expect } from '@playwright/test';

import { buildChoiceItem, buildSectionItem, buildTextItem } from '../test/support/formBuilders';
import { buildGrading } from '../test/support/gradingBuilders';
import { answerConfirmation, getButton, getSnackbar, openTab } from './support/app';
import { closeSheet } from './support/builder';
import { getField, openInspector, test } from './support/inspector';

test('sets points, the key and feedback of a choice question', async ({ page, openQuiz }) => {
  const quiz = await openQuiz(buildChoiceItem());
  await openInspector(page, 'Choice');
  await openTab(page, 'Quiz');

  await page.getByRole('radio', { name: 'B', exact: true }).tap();
  await getField(page, 'Feedback if correct').fill('Well done!');
  await getField(page, 'Feedback if incorrect').fill('See page 42.');
  await getField(page, 'Points').fill(' 12 ');
  await closeSheet(page);

  expect((await quiz.getSyncedItem()).questionItem?.question.grading).toEqual({
    pointValue: 12,
    correctAnswers: { answers: [{ value: 'B' }] },
    whenRight: { text: 'Well done!' },
    whenWrong: { text: 'See page 42.' },
  });
});

test('reports 1001 points when the sheet closes, and saves no prefix', async ({
  page,
  openQuiz,
}) => {
  const quiz = await openQuiz(buildChoiceItem({ grading: buildGrading(['A']) }));
  await openInspector(page, 'Choice');
  await openTab(page, 'Quiz');

  for (const text of ['1', '10', '100', '1001']) {
    await getField(page, 'Points').fill(text);
  }
  await closeSheet(page);

  await expect(getSnackbar(page)).toHaveText('Not saved. Points must be between 0 and 1000.');
  expect((await quiz.getSyncedItem()).questionItem?.question.grading?.pointValue).toBe(2);
});

test('lists the accepted answers of a short text question', async ({ page, openQuiz }) => {
  const quiz = await openQuiz(buildTextItem());
  await openInspector(page, 'Name');
  await openTab(page, 'Quiz');

  await getField(page, 'Accepted answer 1').pressSequentially('cell wall\nwall\nCell wall\nwall');
  await expect(page.getByRole('alert')).toContainText('This answer is already accepted.');
  await getField(page, 'Feedback for any answer').fill('See page 42.');
  await getButton(page, 'Remove “wall”').tap();
  await closeSheet(page);

  expect((await quiz.getSyncedItem()).questionItem?.question.grading).toEqual({
    pointValue: 1,
    correctAnswers: { answers: [{ value: 'cell wall' }, { value: 'Cell wall' }] },
    generalFeedback: { text: 'See page 42.' },
  });
});

test('asks before clearing a key that has feedback', async ({ page, openQuiz }) => {
  const grading = buildGrading(['A'], { whenRight: { text: 'Well done!' } });
  await openQuiz(buildChoiceItem({ type: 'CHECKBOX', grading }));
  await openInspector(page, 'Choice');
  await openTab(page, 'Quiz');

  await page.getByRole('checkbox', { name: 'A', exact: true }).tap();
  await answerConfirmation(page, 'Cancel');

  await expect(getField(page, 'Feedback if correct')).toHaveValue('Well done!');
});

test('keeps the key and branch of a renamed option, and branches “Other”', async ({
  page,
  openQuiz,
}) => {
  const section = buildSectionItem({ title: 'Revision' });
  const quiz = await openQuiz(buildChoiceItem({ grading: buildGrading(['A']) }), section);
  await openInspector(page, 'Choice');
  await getButton(page, 'Add “Other”').tap();

  await openTab(page, 'Branching');
  await page.getByRole('combobox', { name: 'After “A”' }).selectOption('Section 2: Revision');
  await page.getByRole('combobox', { name: 'After “Other”' }).selectOption('Restart form');
  await openTab(page, 'Question');
  await getField(page, 'Option 1').fill('Nucleus');
  await closeSheet(page);

  const question = (await quiz.getSyncedItem()).questionItem?.question;
  expect(question?.grading).toEqual(buildGrading(['Nucleus']));
  expect(question?.choiceQuestion?.options).toEqual([
    { value: 'Nucleus', goToSectionId: section.itemId },
    { value: 'B', goToAction: 'NEXT_SECTION' },
    { isOther: true, goToAction: 'RESTART_FORM' },
  ]);
});

test('offers no branching in a form with one section', async ({ page, openQuiz }) => {
  await openQuiz(buildChoiceItem());

  await openInspector(page, 'Choice');

  const tabList = page.getByRole('tablist', { name: 'Question settings' });
  await expect(tabList.getByRole('tab')).toHaveText(['Question', 'Quiz']);
});
