import { expect, type Locator } from '@playwright/test';
import { range } from 'es-toolkit';

import { CELLS_QUIZ } from '../../server/dev/fakeGoogle/samples/cellsQuiz';
import type { Form } from '../../src/domain/forms/types';
import { buildChoiceItem, buildGridItem, buildSectionItem } from '../../test/support/formBuilders';
import { answerConfirmation, getButton, getSnackbar } from '../support/app';
import { chooseMenuEntry, closeSheet, getCard, getDragHandle, test } from '../support/builder';
import { MEDIA_FORM, REQUIRED_QUESTIONS_FORM } from '../support/builderForms';
import { getCenter, startTouch } from '../support/touch';
import { captureScreen } from './captureScreen';

const QUIZ_FORM = CELLS_QUIZ.form as Partial<Form>;

function scrollToTopOf(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('builder and its sheets', async ({ page, openBuilder }) => {
  await openBuilder(QUIZ_FORM, 12);
  await captureScreen(page, 'builder');

  for (const [buttonName, screenName] of [
    ['Add to form', 'builder-type-menu'],
    ['Form menu', 'builder-form-menu'],
    ['Move “Your full name”', 'builder-move-menu'],
  ]) {
    await getButton(page, buttonName).tap();
    await expect(getButton(page, 'Close')).toBeInViewport();
    await captureScreen(page, screenName);
    await getButton(page, 'Close').tap();
  }

  await getCard(page, 'Which organelle makes ATP?').tap();
  await captureScreen(page, 'builder-inspector');
  await getButton(page, 'Delete').tap();
  await captureScreen(page, 'builder-delete-warning');
  await answerConfirmation(page, 'Cancel');
  await closeSheet(page);

  await chooseMenuEntry(page, 'Form settings');
  await expect(getButton(page, 'Done')).toBeInViewport();
  await captureScreen(page, 'builder-settings');
  await closeSheet(page);

  await scrollToTopOf(getCard(page, 'How confident do you feel?'));
  await captureScreen(page, 'builder-sections');
  await getButton(page, 'Show outline').nth(1).tap();
  await captureScreen(page, 'builder-outline');
});

test('builder gestures, offline', async ({ page, context, openBuilder }) => {
  await openBuilder(QUIZ_FORM);
  const { x, y } = await getCenter(getCard(page, 'Your full name'));
  await context.setOffline(true);
  await expect(page.getByText(/^Offline/).last()).toBeVisible();

  const swipe = await startTouch(page, { x: x - 100, y: y + 50 });
  await swipe.moveTo({ x: x + 30, y: y + 50 });
  await captureScreen(page, 'builder-swipe');
  await swipe.endTouch();

  const start = await getCenter(getDragHandle(page, 'Which organelle makes ATP?'));
  const drag = await startTouch(page, start);
  await drag.moveTo({ x: start.x, y: start.y - 115 });
  await captureScreen(page, 'builder-drag');
  await drag.endTouch();
  await expect(getSnackbar(page)).toBeVisible();
  await captureScreen(page, 'builder-undo');
});

test('empty form', async ({ page, openBuilder }) => {
  await openBuilder({});
  await captureScreen(page, 'builder-empty');
});

test('question types', async ({ page, openBuilder }) => {
  await openBuilder(REQUIRED_QUESTIONS_FORM);
  await expect(getCard(page, 'Pick-up')).toBeAttached();
  await scrollToTopOf(getCard(page, 'Coach'));
  await captureScreen(page, 'builder-types');

  await chooseMenuEntry(page, 'Preview');
  await page.getByRole('checkbox', { name: 'Other' }).tap();
  await page.getByRole('radio', { name: '7', exact: true }).tap();
  await page.getByRole('radio', { name: '4 of 5' }).tap();
  await page.getByRole('radio', { name: 'Must see' }).first().tap();
  await scrollToTopOf(page.getByTestId('preview-card').filter({ hasText: 'Interest' }));
  await captureScreen(page, 'preview-types');
  await getButton(page, 'Submit').tap();
  await captureScreen(page, 'preview-errors');
});

test('media items', async ({ page, openBuilder }) => {
  await openBuilder(MEDIA_FORM);
  await captureScreen(page, 'builder-media');
  await expect(getCard(page, 'Upload your drawing')).toBeAttached();
  await scrollToTopOf(getCard(page, 'Name the purple structure'));
  await captureScreen(page, 'builder-question-images');
});

test('long content', async ({ page, openBuilder }) => {
  const title = 'A title that runs on 🧬 مرحبا بالعالم and on. '.repeat(6).trim();
  const labels = range(200).map((index) => `${index + 1}. ${title.slice(0, 60)}`.trim());
  const section = buildSectionItem({ title, description: title });
  const options = labels.map((value) => ({ value, goToSectionId: section.itemId }));
  await openBuilder({
    info: { title, description: title },
    settings: { quizSettings: { isQuiz: true } },
    items: [
      buildChoiceItem({ title, options, required: true, grading: { pointValue: 1000 } }),
      section,
      buildGridItem({ rows: labels.slice(0, 9), columns: labels.slice(0, 9) }),
    ],
  });
  await captureScreen(page, 'builder-long');
  await scrollToTopOf(page.getByTestId('builder-section').last());
  await captureScreen(page, 'builder-long-grid');
});

test('preview of a quiz', async ({ page, openBuilder }) => {
  await openBuilder(QUIZ_FORM);
  await chooseMenuEntry(page, 'Preview');
  await page.getByRole('radio', { name: 'Not covered yet' }).tap();
  await captureScreen(page, 'preview');
  await getButton(page, 'Submit').tap();
  await captureScreen(page, 'preview-result');
});
