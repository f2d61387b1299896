import { buildChoiceItem, buildGridItem, buildQuestionItem } from '../test/support/formBuilders';
import { createForm, getButton, openTab } from './support/app';
import { expect } from './support/fixtures';
import {
  CHOICE_ID,
  downloadCsv,
  expectTotal,
  getGraphic,
  getSummaryCards,
  NAME_ID,
  scrollToCard,
  test,
} from './support/responses';

test('acceptance check 8: three responses export as four lines, with the comma field quoted', async ({
  page,
  addForm,
}) => {
  const form = await addForm({ title: 'Quiz 3/4' });
  await form.submitAnswers(
    { [NAME_ID]: 'Guest 1', [CHOICE_ID]: 'Soup' },
    { submittedAt: '2026-01-01T10:00:00Z' },
  );
  await form.submitAnswers({ [NAME_ID]: 'Guest 2, café' }, { submittedAt: '2026-01-02T10:00:00Z' });
  await form.submitAnswers({ [NAME_ID]: '=1+1' }, { submittedAt: '2026-01-03T10:00:00Z' });
  await form.openResponses();
  await expectTotal(page, 3);

  const { fileName, bytes, lines } = await downloadCsv(page);

  expect(fileName).toMatch(/^Quiz 3-4-responses-\d{4}-\d\d-\d\d\.csv$/);
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(lines).toEqual([
    'Timestamp,Name,Lunch',
    expect.stringMatching(/^2026-01-0\d \d\d:\d\d:00,Guest 1,Soup$/),
    expect.stringMatching(/,"Guest 2, café",$/),
    expect.stringMatching(/,'=1\+1,$/),
  ]);
});

test('a chart moves after a submission', async ({ page, addForm }) => {
  const form = await addForm();
  await form.submitAnswers({ [CHOICE_ID]: 'Soup' });
  await form.openResponses();
  const getBarFraction = () =>
    page
      .getByRole('img', { name: /^Soup/ })
      .locator('rect')
      .evaluateAll(
        ([track, bar]) => bar?.getBoundingClientRect().width / track?.getBoundingClientRect().width,
      );
  await expect.poll(getBarFraction).toBeCloseTo(1);

  await form.submitAnswers({ [CHOICE_ID]: 'Sandwich' });

  await expect(getGraphic(page, 'Soup: 50.0%, 1 answer')).toBeVisible();
  await expect(getGraphic(page, 'Other: 50.0%, 1 answer')).toBeVisible();
  await expect(getSummaryCards(page, 'Lunch')).toContainText('Sandwich');
  await expect.poll(getBarFraction).toBeCloseTo(0.5);
});

test('a form that is not at Google yet has no responses, and offers Share', async ({
  page,
  context,
  email: _email,
}) => {
  await page.goto('/');
  await expect(getButton(page, 'New Form')).toBeVisible();
  await context.setOffline(true);
  await createForm(page, 'Blank', 'Field trip');
  await openTab(page, 'Responses');
  await expect(page.getByText('No responses yet')).toBeVisible();

  await getButton(page, 'Share').tap();

  await expect(page.getByRole('switch', { name: 'Published' })).toBeVisible();
});

test('equal titles and grid rows each get a chart', async ({ page, addForm }) => {
  const form = await addForm({
    items: [
      buildChoiceItem({ itemId: '00000001', title: 'How long?' }),
      buildChoiceItem({ itemId: '00000002', title: 'How long?' }),
      buildGridItem({ title: 'Rate', rows: ['Food', 'Venue'], columns: ['Poor', 'Good'] }),
    ],
  });
  await form.submitAnswers({ '10000001': 'A', '10000002': 'B', '1100000c': 'Good' });
  await form.openResponses();

  await expect(getSummaryCards(page, 'How long?')).toHaveCount(2);
  await expect(await scrollToCard(page, 'Food')).toContainText('No answers');
  await expect(
    getGraphic(await scrollToCard(page, 'Venue'), 'Good: 100.0%, 1 answer'),
  ).toBeVisible();
});

test('a quiz shows scores, the most missed question and the correct option', async ({
  page,
  addForm,
}) => {
  const form = await addForm({ isQuiz: true });
  for (const value of ['Prophase', 'Prophase', 'Metaphase']) {
    await form.submitAnswers({ [CHOICE_ID]: value });
  }
  await form.openResponses();

  await expect(getSummaryCards(page, 'Scores')).toContainText('Average1.3Median2Range0–2');
  await expect(getGraphic(page, 'Score 0: 1 response')).toBeVisible();
  await expect(
    getGraphic(page, 'Which phase comes first?: missed in 33.3%, 1 answer'),
  ).toBeVisible();
  const card = await scrollToCard(page, 'Which phase comes first?');
  await expect(getGraphic(card, 'Prophase: 66.7%, 2 answers, correct answer')).toBeVisible();
});

test('"See all" lists answers newest first, searches them and opens a response', async ({
  page,
  addForm,
}) => {
  const form = await addForm();
  for (const day of [1, 2, 3, 4]) {
    await form.submitAnswers(
      { [NAME_ID]: `Guest ${day}`, [CHOICE_ID]: `Dish ${day}` },
      { submittedAt: `2026-01-0${day}T10:00:00Z` },
    );
  }
  await form.openResponses();
  await expect(getSummaryCards(page, 'Name')).toContainText(
    'Latest of 4 answersGuest 4Guest 3Guest 2See all',
  );
  const rows = page.getByTestId('answer-list-row');

  await getButton(page, 'See all: Name').tap();
  await expect(rows).toContainText(['Guest 4', 'Guest 3', 'Guest 2', 'Guest 1']);
  await page.getByRole('searchbox', { name: 'Search answers' }).fill(' GUEST  1');
  await expect(rows).toHaveCount(1);
  await rows.tap();

  await expect(page.getByRole('dialog')).toContainText('Dish 1');
});

test.describe('in California', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a date answer keeps its day, and timestamps are local', async ({ page, addForm }) => {
    const form = await addForm({
      items: [buildQuestionItem({ title: 'Day', dateQuestion: { includeYear: true } })],
    });
    await form.submitAnswers({ '1000000f': '2024-01-15' }, { submittedAt: '2024-01-10T02:30:00Z' });
    await form.openResponses();

    await expect(getSummaryCards(page, 'Day')).toContainText('15 January 2024');
    expect((await downloadCsv(page)).lines[1]).toBe('2024-01-09 18:30:00,2024-01-15');
  });
});
