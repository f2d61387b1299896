import { range } from 'es-toolkit';

import { buildChoiceItem } from '../test/support/formBuilders';
import { getButton, getFormRow, openTab } from './support/app';
import { expect } from './support/fixtures';
import {
  CHOICE_ID,
  downloadCsv,
  ESSAY_ID,
  expectTotal,
  getPositionButton,
  getSummaryCards,
  NAME_ID,
  openOlderFormWithoutScope,
  test,
} from './support/responses';
import { approveConsent, openConsentPage } from './support/session';

test('cached responses show and export offline after a relaunch', async ({
  page,
  context,
  google,
  addForm,
}) => {
  const form = await addForm();
  await google.generateResponses(form.formId, 5);
  await form.openResponses();
  await expectTotal(page, 5);
  await page.goto('/');
  await expect(getFormRow(page, 'Field trip')).toBeVisible();

  await context.setOffline(true);
  await getFormRow(page, 'Field trip').tap();
  await openTab(page, 'Responses');

  await expectTotal(page, 5);
  expect((await downloadCsv(page)).lines).toHaveLength(6);
});

test('opening the screen picks up edited, regraded and deleted responses', async ({
  page,
  google,
  addForm,
}) => {
  const { formId, ...form } = await addForm({ isQuiz: true });
  const changed = await form.submitAnswers({ [NAME_ID]: 'Student 1', [ESSAY_ID]: 'Because' });
  const deleted = await form.submitAnswers({ [NAME_ID]: 'Student 2' });
  await form.openResponses();
  await expectTotal(page, 2);
  await openTab(page, 'Build');
  await google.editResponse(formId, changed.responseId, { [CHOICE_ID]: ['Prophase'] });
  await google.regradeResponse(formId, changed.responseId, { questionId: ESSAY_ID, score: 1.5 });
  await google.deleteResponse(formId, deleted.responseId);

  await openTab(page, 'Responses');

  await expectTotal(page, 1);
  expect((await downloadCsv(page)).lines[1]).toMatch(/,3\.5,Student 1,Prophase,Because$/);
});

test('going back from "See all" repeats no full download', async ({ page, addForm }) => {
  const form = await addForm();
  await form.submitAnswers({ [NAME_ID]: 'Guest 1' });
  await form.openResponses();
  await getButton(page, 'See all: Name').tap();
  await expect(page.getByTestId('answer-list-row')).toBeVisible();
  await page.route(/\/responses$/, (route) => route.abort());

  await getButton(page, 'Back').tap();
  await form.submitAnswers({ [NAME_ID]: 'Guest 2' });

  await expectTotal(page, 2);
});

test('an unfinished first download shows progress, and its export asks first', async ({
  page,
  google,
  addForm,
}) => {
  const form = await addForm();
  await google.generateResponses(form.formId, 600);
  await page.route(/\/responses\?.*pageToken/, () => undefined);
  await form.openResponses();
  await expect(page.getByRole('progressbar', { name: 'Downloading responses' })).toContainText(
    /\d+ of 600/,
  );

  await getButton(page, 'Export CSV').tap();

  await expect(page.getByRole('alertdialog')).toContainText('Some responses are missing');
  expect((await downloadCsv(page, 'Export anyway')).lines).toHaveLength(501);
});

test('a failed download says why, and recovers without a tap', async ({
  page,
  google,
  email,
  addForm,
}) => {
  const form = await addForm();
  await form.submitAnswers({ [NAME_ID]: 'Guest 1' });
  await google.addFault(email, { method: 'forms.responses.list', effect: 503, count: 1000 });
  await form.openResponses();
  await expect(page.getByText('Responses could not be loaded')).toBeVisible();

  await google.clearFaults(email);

  await expectTotal(page, 1);
});

test('an older form asks for the responses scope, then loads', async ({ page, google }) => {
  await openOlderFormWithoutScope(page, google);
  await expect(page.getByText('Grant access to see responses')).toBeVisible();

  await approveConsent(await openConsentPage(page, 'Grant access'));

  await expectTotal(page, 2);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
});

test('both tabs mount only what is near the screen', async ({ page, google, addForm }) => {
  const items = range(1, 101).map((number) =>
    buildChoiceItem({ itemId: String(number).padStart(8, '0'), title: `Question ${number}` }),
  );
  const form = await addForm({ items });
  await google.generateResponses(form.formId, 200);
  await form.openResponses();
  await expectTotal(page, 200);
  await expect(getSummaryCards(page, 'Question 3')).toBeVisible();
  expect(await getSummaryCards(page).count()).toBeLessThan(15);

  await openTab(page, 'Individual');
  await getPositionButton(page).tap();

  await expect(page.getByTestId('responses-picker-row').nth(5)).toBeVisible();
  expect(await page.getByTestId('responses-picker-row').count()).toBeLessThan(40);
  expect(await page.getByTestId('responses-answer-card').count()).toBeLessThan(50);
});
