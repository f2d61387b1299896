import {
  createForm,
  getButton,
  getFormRow,
  getSyncBadge,
  openForm,
  waitUntilSynced,
} from './support/app';
import { addItem, closeSheet, FORM_TITLE, getCard, test } from './support/builder';
import { expect } from './support/fixtures';
import { STACK_URLS } from './support/servers';
import { signInThroughConsentPage } from './support/session';
import { setOffline } from './support/sync';

async function addRadioQuestions(page, titles: string[]) {
  for (const title of titles) {
    await addItem(page, 'Multiple choice', title);
    await closeSheet(page);
  }
}

/** Creating a form resolves after its transaction, which queues behind all earlier writes. */
async function waitUntilStored(page) {
  await getButton(page, 'Back').tap();
  await createForm(page, 'Blank', 'Another form');
}

async function getOnlyForm(google, email: string) {
  const files = await google.listForms(email);
  expect(files).toHaveLength(1);
  return google.getForm(files[0].formId);
}

test('a new user signs in and sees the empty state with New Form', async ({ page, google }) => {
  const { email } = await google.createAccount();
  await page.goto('/');

  await signInThroughConsentPage(page, email);

  await expect(page.getByRole('heading', { name: 'No forms yet' })).toBeVisible();
  await expect(getButton(page, 'New Form')).toBeVisible();
});

test('the Quiz template opens the Builder and creates a quiz at Google', async ({
  page,
  google,
  email,
}) => {
  await page.goto('/');

  await createForm(page, 'Quiz', ' Unit 3 ');

  await expect(getCard(page, 'Your full name')).toContainText('Required');
  await waitUntilSynced(page);
  expect(await getOnlyForm(google, email)).toMatchObject({
    info: { title: 'Unit 3' },
    settings: { quizSettings: { isQuiz: true } },
  });
});

test('a title of 301 characters is refused and kept for editing', async ({
  page,
  google,
  email,
}) => {
  await page.goto('/new');
  const titleField = page.getByRole('textbox', { name: 'Form title' });

  await titleField.fill('a'.repeat(301));
  await getButton(page, 'Create form').tap();

  await expect(page.getByRole('alert')).toContainText('up to 300 characters');
  await expect(titleField).toHaveValue('a'.repeat(301));
  expect(await google.listForms(email)).toEqual([]);
});

test('two questions added offline are pending, then sync as one batch', async ({
  page,
  context,
  google,
  email,
  openBuilder,
}) => {
  const remote = await openBuilder({});
  await setOffline(page);
  await addRadioQuestions(page, ['Coming?', 'Lunch?']);
  await expect(getSyncBadge(page)).toContainText('2 pending');

  await context.setOffline(false);

  await waitUntilSynced(page);
  expect(await remote.listTitles()).toEqual(['Coming?', 'Lunch?']);
  const requests = await google.listRequests(email);
  expect(requests.filter(({ method }) => method === 'forms.batchUpdate')).toHaveLength(1);
});

test('offline edits survive a relaunch with no connection to the server', async ({
  page,
  context,
  openBuilder,
}) => {
  const remote = await openBuilder({});
  // An offline browser could not load the page again, so only the server is cut off.
  await context.route(`${STACK_URLS.apiUrl}/**`, (route) => route.abort());
  await addRadioQuestions(page, ['Coming?']);
  await waitUntilStored(page);

  await openForm(page, FORM_TITLE);

  await expect(getCard(page, 'Coming?')).toBeVisible();
  await expect(getSyncBadge(page)).toContainText('1 pending');
  await context.unrouteAll();
  await expect.poll(remote.listTitles).toEqual(['Coming?']);
});

for (const [templateName, itemCount] of [
  ['Blank', 0],
  ['Quiz', 4],
  ['Event RSVP', 5],
  ['Feedback', 5],
] as const) {
  test(`a form created offline from ${templateName} syncs from the Form List`, async ({
    page,
    context,
    google,
    email,
  }) => {
    await page.goto('/');
    await expect(getButton(page, 'New Form')).toBeVisible();
    await setOffline(page);
    await createForm(page, templateName, 'Open day');
    await getButton(page, 'Back').tap();

    await context.setOffline(false);

    await expect(getFormRow(page, 'Open day')).toContainText('Synced');
    expect((await getOnlyForm(google, email)).items ?? []).toHaveLength(itemCount);
    await expect.poll(() => google.listForms(email)).toMatchObject([{ name: 'Open day' }]);
  });
}
