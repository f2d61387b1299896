import { getButton, openTab } from './support/app';
import { expect } from './support/fixtures';
import {
  CHOICE_ID,
  ESSAY_ID,
  getCurrentResponse,
  getGraphic,
  getPositionButton,
  NAME_ID,
  type TestForm,
  test as base,
} from './support/responses';
import { swipeHorizontally } from './support/touch';

/** A quiz with three responses, open on the first of them. */
const test = base.extend<{ quiz: TestForm }>({
  quiz: [
    async ({ page, addForm }, provide) => {
      const quiz = await addForm({ isQuiz: true });
      await quiz.submitAnswers(
        { [NAME_ID]: 'Student 1', [CHOICE_ID]: 'Metaphase', [ESSAY_ID]: 'It lines up.' },
        { submittedAt: '2026-01-01T10:00:00Z' },
      );
      await quiz.submitAnswers(
        { [NAME_ID]: 'Student 2', [CHOICE_ID]: 'Prophase' },
        { submittedAt: '2026-01-02T10:00:00Z', respondentEmail: 'pupil@example.com' },
      );
      await quiz.submitAnswers({ [NAME_ID]: 'Student 3' }, { submittedAt: '2026-01-03T10:00:00Z' });
      await quiz.openResponses();
      await openTab(page, 'Individual');
      await expect(getCurrentResponse(page).getByRole('heading')).toHaveText('Student 1');
      await provide(quiz);
    },
    { auto: true },
  ],
});

test('swiping and the arrows move between submissions', async ({ page }) => {
  const heading = getCurrentResponse(page).getByRole('heading');

  await swipeHorizontally(page.getByTestId('responses-pager'), -240);
  await expect(heading).toHaveText('pupil@example.com');
  await expect(heading).toBeInViewport({ ratio: 1 });
  await expect(getCurrentResponse(page)).toContainText('Score2 / 5');

  await getButton(page, 'Next response').tap();
  await expect(getPositionButton(page)).toContainText('3 of 3');
  await expect(heading).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Next response')).toBeDisabled();

  await swipeHorizontally(page.getByTestId('responses-pager'), 240);
  await expect(getPositionButton(page)).toContainText('2 of 3');
});

test('a wrong answer shows the key, and one with no key links to Google Forms', async ({
  page,
  context,
  quiz,
}) => {
  await context.route('https://docs.google.com/**', (route) => route.fulfill({ body: '' }));
  const response = getCurrentResponse(page);
  await expect(getGraphic(response, 'Incorrect, 0 / 2')).toBeVisible();
  await expect(response).toContainText('Correct answer: Prophase');
  await expect(getGraphic(response, 'Not marked')).toBeVisible();

  const editorPagePromise = context.waitForEvent('page');
  await getButton(response, 'Mark in Google Forms').tap();

  await expect(await editorPagePromise).toHaveURL(new RegExp(`/${quiz.formId}/edit#response=.+`));
});

test('an arrival and a deletion do not move the page being read', async ({
  page,
  google,
  quiz,
}) => {
  await getButton(page, 'Next response').tap();
  const heading = getCurrentResponse(page).getByRole('heading', { name: 'pupil@example.com' });

  await quiz.submitAnswers({ [NAME_ID]: 'Student 4' });
  await expect(getPositionButton(page)).toContainText('2 of 4');
  await expect(heading).toBeInViewport({ ratio: 1 });

  await openTab(page, 'Build');
  const responses = await google.listResponses(quiz.formId);
  const [oldest] = responses.filter(({ createTime }) => createTime.startsWith('2026-01-01'));
  await google.deleteResponse(quiz.formId, oldest.responseId);
  await openTab(page, 'Responses');
  await expect(getPositionButton(page)).toContainText('1 of 3');
  await expect(heading).toBeInViewport({ ratio: 1 });
});

test('the list sorts, searches and jumps to a submission', async ({ page }) => {
  const rows = page.getByTestId('responses-picker-row');
  await getPositionButton(page).tap();
  await expect(rows).toContainText(['Student 3', 'pupil@', 'Student 1']);

  await page.getByRole('radio', { name: 'Name' }).tap();
  await expect(rows).toContainText(['pupil@', 'Student 1', 'Student 3']);
  await page.getByRole('radio', { name: 'Score' }).tap();
  await expect(rows).toContainText(['pupil@', 'Student 3', 'Student 1']);
  await page.getByRole('searchbox').fill('student 3');
  await expect(rows).toHaveCount(1);
  await rows.tap();

  await expect(
    getCurrentResponse(page).getByRole('heading', { name: 'Student 3' }),
  ).toBeInViewport();
});
