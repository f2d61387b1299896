import { expect, type Page } from '@playwright/test';

import { buildChoiceItem, buildQuestionItem, buildSectionItem } from '../test/support/formBuilders';
import { getButton } from './support/app';
import { chooseMenuEntry, test } from './support/builder';
import { REQUIRED_QUESTIONS_FORM } from './support/builderForms';

const BRANCHING_ITEMS = [
  buildChoiceItem({
    title: 'Coming?',
    options: [
      { value: 'Yes', goToAction: 'NEXT_SECTION' },
      { value: 'Maybe', goToSectionId: '00000003' },
      { value: 'No', goToAction: 'SUBMIT_FORM' },
    ],
  }),
  buildSectionItem({ itemId: '00000002', title: 'Travel' }),
  buildSectionItem({ itemId: '00000003', title: 'Comments' }),
];

function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

test.describe('a branching form', () => {
  test.beforeEach(async ({ page, openBuilder }) => {
    await openBuilder({ items: BRANCHING_ITEMS });
    await chooseMenuEntry(page, 'Preview');
  });

  test('skips a section, and goes back to the answer that led there', async ({ page }) => {
    await getRadio(page, 'Maybe').tap();
    await getButton(page, 'Next').tap();
    await expect(getHeading(page, 'Comments')).toBeVisible();

    await getButton(page, 'Previous').tap();

    await expect(getRadio(page, 'Maybe')).toBeChecked();
  });

  test('ends at an option that submits, and starts again without answers', async ({ page }) => {
    await getRadio(page, 'No').tap();
    await getButton(page, 'Submit').tap();
    await expect(getHeading(page, 'End of the form')).toBeVisible();

    await getButton(page, 'Start again').tap();

    await expect(getRadio(page, 'No')).not.toBeChecked();
  });
});

test('submits offline only once every required question is answered', async ({
  page,
  context,
  openBuilder,
}) => {
  await openBuilder(REQUIRED_QUESTIONS_FORM);
  await context.setOffline(true);
  await chooseMenuEntry(page, 'Preview');

  await getButton(page, 'Submit').tap();
  const nameCard = page.getByTestId('preview-card').filter({ hasText: 'Name' });
  await expect(nameCard.getByText('This question needs an answer.')).toBeInViewport();

  await page.getByRole('textbox', { name: 'Name' }).fill('Student 12');
  await expect(nameCard.getByRole('alert')).toBeHidden();
  await page.getByRole('checkbox', { name: 'Other' }).tap();
  await page.getByRole('textbox', { name: 'Other answer' }).fill('Salad');
  await page.getByRole('combobox', { name: 'Coach' }).selectOption('Late');
  await getRadio(page, '0').tap();
  await getRadio(page, '4 of 5').tap();
  await getRadio(page, 'Must see').last().tap();
  await getButton(page, 'Day: Choose a date').tap();
  await page.getByLabel('Day', { exact: true }).fill('2027-03-05');
  await getButton(page, 'Pick-up: Choose a time').tap();
  await page.getByLabel('Pick-up', { exact: true }).fill('15:30');
  await getButton(page, 'Submit').tap();

  await expect(getHeading(page, 'End of the form')).toBeVisible();
});

test('shows no year in a date that has none', async ({ page, openBuilder }) => {
  await openBuilder({ items: [buildQuestionItem({ title: 'Birthday', dateQuestion: {} })] });
  await chooseMenuEntry(page, 'Preview');

  await getButton(page, 'Birthday: Choose a date').tap();
  await page.getByLabel('Birthday', { exact: true }).fill('2027-03-05');

  await expect(getButton(page, 'Birthday: 5 March')).toBeVisible();
});
