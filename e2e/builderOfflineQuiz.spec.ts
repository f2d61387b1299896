import { expect, type Page } from '@playwright/test';

import { getCorrectAnswers } from '../src/domain/forms/itemEdits/gradingEdits';
import { getOptions } from '../src/domain/forms/itemEdits/labels';
import { getTotalPoints } from '../src/domain/forms/questions';
import { getSections } from '../src/domain/forms/sections';
import type { Form } from '../src/domain/forms/types';
import { createForm, getButton, waitUntilSynced } from './support/app';
import { addItem, chooseMenuEntry, closeSheet, getCard, setBranch } from './support/builder';
import { test } from './support/fixtures';
import { getField, waitUntilSelected } from './support/inspector';

const FACTORS_BY_SECTION = { 'Warm-up': [3, 4, 5, 6], Challenge: [7, 8, 9, 11, 12] };

/** Types the title and options with Return between them, then sets the key and the points. */
async function addTimesQuestion(page: Page, factor: number) {
  const product = 7 * factor;
  await addItem(page, 'Multiple choice', `7 × ${factor}`);
  for (const [index, value] of [product - 1, product].entries()) {
    await page.keyboard.press('Enter');
    await waitUntilSelected(getField(page, `Option ${index + 1}`));
    await page.keyboard.type(String(value));
  }
  await page.getByRole('tab', { name: 'Quiz' }).tap();
  await page.getByRole('radio', { name: String(product), exact: true }).tap();
  await page.getByRole('textbox', { name: 'Points' }).fill('2');
  await closeSheet(page);
}

test('builds, previews and syncs a ten-question branching quiz made offline', async ({
  page,
  context,
  google,
  email,
}) => {
  test.slow();
  await page.goto('/');
  await expect(getButton(page, 'New Form')).toBeVisible();
  await context.setOffline(true);
  await createForm(page, 'Blank', 'Seven times table');
  await page.getByTestId('builder-header').tap();
  await page.getByRole('switch', { name: 'Make this a quiz' }).tap();
  await closeSheet(page);

  await addTimesQuestion(page, 2);
  for (const [sectionTitle, factors] of Object.entries(FACTORS_BY_SECTION)) {
    await addItem(page, 'Section', sectionTitle);
    await closeSheet(page);
    for (const factor of factors) {
      await addTimesQuestion(page, factor);
    }
  }
  await getCard(page, '7 × 2').tap();
  await setBranch(page, '14', 'Section 3: Challenge');
  await closeSheet(page);

  await chooseMenuEntry(page, 'Preview');
  await page.getByRole('radio', { name: '14' }).tap();
  await getButton(page, 'Next').tap();
  await page.getByRole('radio', { name: '49' }).tap();
  await getButton(page, 'Submit').tap();
  await expect(page.getByText('4 / 20')).toBeVisible();
  await getButton(page, 'Back').tap();

  await context.setOffline(false);
  await waitUntilSynced(page);
  const [{ formId }] = await google.listForms(email);
  const form = (await google.getForm(formId)) as Form;
  const sections = getSections(form);
  expect(sections.map((section) => section.items.flatMap(getCorrectAnswers))).toEqual([
    ['14'],
    ['21', '28', '35', '42'],
    ['49', '56', '63', '77', '84'],
  ]);
  expect(getOptions(form.items[0])[1].goToSectionId).toBe(sections[2].sectionId);
  expect(getTotalPoints(form)).toBe(20);
});
