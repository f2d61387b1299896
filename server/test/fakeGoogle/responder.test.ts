import { expect, it } from 'vitest';

import type { Item } from '../../dev/fakeGoogle/forms/formSchemas';
import { buildChoiceItem, buildItem, QUESTION_ID, SECTION_ITEM } from './formBuilders';
import { startGoogleFixture } from './googleFixture';

const { control, createUserWithForm } = await startGoogleFixture();
// QUESTION_ID in decimal.
const ENTRY_NAME = 'entry.11';

async function postAnswers(items: Item[], fields: Record<string, string>) {
  const { formId, responderUri } = await createUserWithForm({ form: { items } });
  const page = await fetch(responderUri, { method: 'POST', body: new URLSearchParams(fields) });
  return { pageText: await page.text(), responses: await control.listResponses(formId) };
}

it.each([
  [
    'a date without a year',
    buildItem({ dateQuestion: {} }),
    { [ENTRY_NAME]: '2026-03-04' },
    '03-04',
  ],
  [
    'a date and time',
    buildItem({ dateQuestion: { includeYear: true, includeTime: true } }),
    { [ENTRY_NAME]: '2026-03-04T09:30' },
    '2026-03-04 09:30',
  ],
  [
    'Other',
    buildChoiceItem('RADIO', [{ value: 'A' }, { isOther: true }]),
    { [ENTRY_NAME]: '__other_option__', [`${ENTRY_NAME}.other_option_response`]: 'Neither' },
    'Neither',
  ],
])('stores %s in the format of the API', async (_, item, fields, value) => {
  const { responses } = await postAnswers([item], fields);

  expect(responses[0]?.answers?.[QUESTION_ID]?.textAnswers).toEqual({ answers: [{ value }] });
});

it('stores nothing while a required answer is missing', async () => {
  const { pageText, responses } = await postAnswers(
    [buildItem({ required: true, textQuestion: {} })],
    { [ENTRY_NAME]: ' ' },
  );

  expect(pageText).toContain('This is a required question');
  expect(responses).toEqual([]);
});

it.each([
  ['NEXT_SECTION', SECTION_ITEM.title],
  ['SUBMIT_FORM', 'Your response has been recorded.'],
] as const)('follows a branch to %s', async (goToAction, expectedText) => {
  const items = [buildChoiceItem('RADIO', [{ value: 'A', goToAction }]), SECTION_ITEM];

  const { pageText } = await postAnswers(items, { [ENTRY_NAME]: 'A' });

  expect(pageText).toContain(expectedText);
});

it('escapes titles and prefilled values', async () => {
  const items = [buildItem({ textQuestion: {} }, '<b>Name</b>')];
  const { responderUri } = await createUserWithForm({ form: { items } });

  const page = await fetch(`${responderUri}?${ENTRY_NAME}=${encodeURIComponent('"A" & <B>')}`);

  const pageText = await page.text();
  expect(pageText).toContain('value="&quot;A&quot; &amp; &lt;B&gt;"');
  expect(pageText).not.toContain('<b>');
});

it('returns 401 while the form is unpublished', async () => {
  const { responderUri } = await createUserWithForm({ isPublished: false });

  expect((await fetch(responderUri)).status).toBe(401);
});

it('returns 403 when no permission admits anyone', async () => {
  const { formId, responderUri } = await createUserWithForm();

  await control.unshareForm(formId, 'anyone');

  expect((await fetch(responderUri)).status).toBe(403);
});

it('redirects a submission to closedform while the form is closed', async () => {
  const publishSettings = { publishState: { isPublished: true } };
  const { formId, responderUri } = await createUserWithForm({ form: { publishSettings } });

  const page = await fetch(responderUri, { method: 'POST' });

  expect(page.url).toBe(responderUri.replace('viewform', 'closedform'));
  expect(await control.listResponses(formId)).toEqual([]);
});
