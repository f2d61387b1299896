import { range } from 'es-toolkit';

import { buildChoiceItem, buildQuestionItem } from '../../test/support/formBuilders';
import { getButton, openForm, openTab } from '../support/app';
import { expect } from '../support/fixtures';
import {
  CHOICE_ID,
  ESSAY_ID,
  expectTotal,
  getPositionButton,
  getSummaryCards,
  NAME_ID,
  openOlderFormWithoutScope,
  openResponses,
  scrollToCard,
  test,
} from '../support/responses';
import { getDriveRows, signInWithBrowseAccess } from '../support/share';
import { captureScreen } from './captureScreen';

test.describe('with sample forms', () => {
  test.use({ hasSampleForms: true });

  test('quiz summary', async ({ page, email: _email }) => {
    await openResponses(page, 'Unit 3: Cells');
    await expectTotal(page, 128);
    await captureScreen(page, 'responses-summary-quiz');

    await scrollToCard(page, 'Which organelle makes ATP?');
    await captureScreen(page, 'responses-summary-charts');

    const card = await scrollToCard(page, 'What was hardest?');
    await captureScreen(page, 'responses-summary-text');

    await getButton(card, /^See all/).tap();
    await expect(page.getByTestId('answer-list-row').first()).toBeVisible();
    await captureScreen(page, 'responses-all-answers');

    await page.getByTestId('answer-list-row').first().tap();
    await captureScreen(page, 'responses-all-answers-sheet');
  });

  test('quiz submissions', async ({ page, email: _email }) => {
    await openResponses(page, 'Unit 3: Cells');
    await expectTotal(page, 128);
    await openTab(page, 'Individual');
    await getButton(page, 'Next response').tap();
    await captureScreen(page, 'responses-individual');

    await getPositionButton(page).tap();
    await captureScreen(page, 'responses-picker');

    await page.getByRole('searchbox').fill('nobody');
    await captureScreen(page, 'responses-picker-no-matches');
  });

  test('survey', async ({ page, context, email: _email }) => {
    await openResponses(page, 'Workshop feedback');
    await expect(getSummaryCards(page).first()).toBeVisible();
    await captureScreen(page, 'responses-summary-survey');

    await context.setOffline(true);
    await openTab(page, 'Individual');
    await captureScreen(page, 'responses-individual-offline');
  });
});

test('empty, then one answer to mark', async ({ page, addForm }) => {
  const form = await addForm({ isQuiz: true });
  await form.openResponses();
  await expect(page.getByText('No responses yet')).toBeVisible();
  await captureScreen(page, 'responses-empty');

  await form.submitAnswers(
    { [CHOICE_ID]: 'Metaphase', [ESSAY_ID]: 'The chromosomes line up before they separate.' },
    { respondentEmail: 'student12@example.com' },
  );
  await expectTotal(page, 1);
  await captureScreen(page, 'responses-summary-first');

  await openTab(page, 'Individual');
  await captureScreen(page, 'responses-individual-not-marked');
});

test('long content', async ({ page, addForm }) => {
  const longText = 'Which of these activities would you like to do on the second day? 🎒 '.repeat(
    4,
  );
  const options = [
    longText.trim(),
    'رحلة إلى المتحف',
    ...range(198).map((index) => `Activity ${index + 1}`),
  ];
  const form = await addForm({
    items: [
      buildQuestionItem({
        title: 'Would you recommend it?',
        scaleQuestion: { high: 10, lowLabel: 'Not at all', highLabel: 'Definitely' },
      }),
      buildChoiceItem({ title: longText.trim(), questionId: CHOICE_ID, type: 'CHECKBOX', options }),
    ],
  });
  await Promise.all(
    range(30).map((index) =>
      form.submitAnswers({
        '1000000f': String(10 - (index % 9) * (index % 2)),
        [CHOICE_ID]: options.slice(0, 1 + (index % 4)),
      }),
    ),
  );
  await form.openResponses();
  await expectTotal(page, 30);
  await captureScreen(page, 'responses-summary-long-content');

  await getButton(page, /^See all 200 options/).tap();
  await captureScreen(page, 'responses-all-options');
});

test('first download', async ({ page, google, addForm }) => {
  const form = await addForm();
  await google.generateResponses(form.formId, 1200);
  await page.route(/\/responses\?.*pageToken/, () => undefined);
  await form.openResponses();
  await expect(page.getByRole('progressbar')).toContainText('of 1,200');
  await captureScreen(page, 'responses-downloading');

  await getButton(page, 'Export CSV').tap();
  await captureScreen(page, 'responses-export-incomplete');
});

test('unavailable', async ({ page, context, google, email, addForm }) => {
  const form = await addForm();
  await form.submitAnswers({ [NAME_ID]: 'Guest 1' });
  await google.addFault(email, { method: 'forms.responses.list', effect: 503, count: 1000 });
  await openForm(page, 'Field trip');
  await context.setOffline(true);
  await openTab(page, 'Responses');
  await expect(page.getByRole('heading', { name: 'Needs connection' })).toBeVisible();
  await captureScreen(page, 'responses-needs-connection');

  await page.route(/\/forms\/.*\/responses$/, () => undefined);
  await context.setOffline(false);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'responses-loading');

  await page.unrouteAll();
  await expect(page.getByText('Responses could not be loaded')).toBeVisible();
  await captureScreen(page, 'responses-error');
});

test('update failed', async ({ page, google, email, addForm }) => {
  const form = await addForm();
  for (const value of ['Soup', 'Salad', 'Soup', 'A sandwich', 'I bring my own']) {
    await form.submitAnswers({ [CHOICE_ID]: value });
  }
  await form.openResponses();
  await expectTotal(page, 5);
  await google.addFault(email, { method: 'forms.responses.list', effect: 503, count: 1000 });
  await openTab(page, 'Build');
  await openTab(page, 'Responses');
  await expect(page.getByText('Responses could not be updated')).toBeVisible();
  await scrollToCard(page, 'Lunch');
  await captureScreen(page, 'responses-update-failed');
});

test('no access', async ({ page, google }) => {
  await openOlderFormWithoutScope(page, google);
  await expect(getButton(page, 'Grant access')).toBeVisible();
  await captureScreen(page, 'responses-grant-access');
});

test('view only', async ({ page, google }) => {
  await signInWithBrowseAccess(page, google, true);
  await page.goto('/drive');
  await page.getByRole('searchbox').fill('wellbeing');
  await getDriveRows(page, 'Staff wellbeing survey').tap();
  await openTab(page, 'Responses');
  await expect(page.getByText('Only editors can see responses')).toBeVisible();
  await captureScreen(page, 'responses-view-only');
});
