import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import type { ControlClient } from '../../server/dev/fakeGoogle/controlClient';
import type { Item } from '../../src/domain/forms/types';
import { buildChoiceItem, buildTextItem } from '../../test/support/formBuilders';
import { getButton, openForm, openTab } from './app';
import { test as base } from './fixtures';
import { approveConsent, openConsentPage, storeSession } from './session';

export const NAME_ID = '00000101';
export const CHOICE_ID = '00000102';
export const ESSAY_ID = '00000103';

const NAME_ITEM = buildTextItem({ title: 'Name', questionId: NAME_ID });

const SURVEY_ITEMS = [
  NAME_ITEM,
  buildChoiceItem({
    title: 'Lunch',
    questionId: CHOICE_ID,
    options: ['Soup', 'Salad', { isOther: true }],
  }),
];

const QUIZ_ITEMS = [
  NAME_ITEM,
  buildChoiceItem({
    title: 'Which phase comes first?',
    questionId: CHOICE_ID,
    options: ['Prophase', 'Metaphase'],
    grading: { pointValue: 2, correctAnswers: { answers: [{ value: 'Prophase' }] } },
  }),
  buildTextItem({
    itemId: '00000003',
    title: 'Explain why',
    questionId: ESSAY_ID,
    paragraph: true,
    grading: { pointValue: 3 },
  }),
];

interface FormOptions {
  title?: string;
  items?: Item[];
  isQuiz?: boolean;
}

type SubmissionFields = Parameters<ControlClient['submitResponse']>[1];

async function addForm(page: Page, google: ControlClient, email: string, options: FormOptions) {
  const {
    title = 'Field trip',
    isQuiz = false,
    items = isQuiz ? QUIZ_ITEMS : SURVEY_ITEMS,
  } = options;
  const { formId } = await google.importForm(email, {
    form: { info: { title }, settings: { quizSettings: { isQuiz } }, items },
    isAppAuthorized: true,
  });
  return {
    formId,
    openResponses: () => openResponses(page, title),
    submitAnswers(values: Record<string, string | string[]>, fields?: SubmissionFields) {
      const entries = Object.entries(values).map(([questionId, value]) => [
        questionId,
        [value].flat(),
      ]);
      return google.submitResponse(formId, { answers: Object.fromEntries(entries), ...fields });
    },
  };
}

export type TestForm = Awaited<ReturnType<typeof addForm>>;

export const test = base.extend<{ addForm: (options?: FormOptions) => Promise<TestForm> }>({
  addForm: ({ page, google, email }, provide) =>
    provide((options = {}) => addForm(page, google, email, options)),
});

export async function openResponses(page: Page, title: string) {
  await openForm(page, title);
  await openTab(page, 'Responses');
}

/** Opens an older form with 2 responses, then withdraws Browse access and signs in without it. */
export async function openOlderFormWithoutScope(page: Page, google: ControlClient) {
  const { email } = await google.createAccount();
  await storeSession(page, { email, access: 'browse' });
  const { formId } = await google.importForm(email, {
    form: { info: { title: 'Older form' }, items: SURVEY_ITEMS },
  });
  await google.generateResponses(formId, 2);
  await page.goto('/drive');
  await page.getByTestId('drive-file-row').tap();
  await expect(page.getByRole('tab', { name: 'Responses' })).toBeVisible();
  await google.revokeGrant(email);
  await openTab(page, 'Responses');
  await approveConsent(await openConsentPage(page, 'Reconnect'));
}

export async function expectTotal(page: Page, total: number) {
  await expect(page.getByTestId('responses-total')).toHaveText(
    new RegExp(`^${total.toLocaleString('en')}responses?$`),
  );
}

export function getSummaryCards(page: Page, title?: string) {
  return page
    .getByTestId('responses-summary-card')
    .filter({ has: page.getByRole('heading', { name: title, exact: true }) });
}

/** A bar, a column or a mark, by what a screen reader says for it. */
export function getGraphic(scope: Page | Locator, label: string) {
  return scope.getByRole('img', { name: label, exact: true });
}

export function getCurrentResponse(page: Page) {
  return page.getByTestId('responses-current-page');
}

export function getPositionButton(page: Page) {
  return getButton(page, /Find a response$/);
}

/** Scrolls down in steps, since a card is mounted only when it is near the screen. */
export async function scrollToCard(page: Page, title: string) {
  const card = getSummaryCards(page, title).first();
  await expect(async () => {
    if ((await card.count()) === 0) {
      await page.getByTestId('responses-summary').evaluate((list) => (list.scrollTop += 400));
    }
    await expect(card).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await card.evaluate((element) => element.scrollIntoView());
  return card;
}

/** Taps the button and returns the downloaded file. */
export async function downloadCsv(page: Page, buttonName = 'Export CSV') {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, buttonName).tap();
  const download = await downloadPromise;
  const bytes = await readFile(await download.path());
  const lines = new TextDecoder().decode(bytes).split('\r\n');
  return { fileName: download.suggestedFilename(), bytes, lines };
}
