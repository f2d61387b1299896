import { expect, it } from 'vitest';

import { buildTitleRequest } from './formBuilders';
import { startGoogleFixture } from './googleFixture';

const { control, createUser, createUserWithForm } = await startGoogleFixture();
const requestBody = { requests: [buildTitleRequest('Renamed')] };

async function listStatuses(email: string) {
  return (await control.listRequests(email)).map(({ status }) => status);
}

it('fails count requests after skipCount successful ones', async () => {
  const { forms, formId, email } = await createUserWithForm();
  await control.addFault(email, { method: 'forms.get', effect: 503, skipCount: 1, count: 2 });

  await Promise.allSettled(Array.from({ length: 4 }, () => forms.get({ formId })));

  expect(await listStatuses(email)).toEqual([200, 503, 503, 200]);
});

it('does not apply the faults of another account or method', async () => {
  const { forms, formId, email } = await createUserWithForm();
  await control.addFault(email, { method: 'forms.batchUpdate', effect: 500 });
  await control.addFault((await createUser()).email, { method: '*', effect: 500 });

  expect((await forms.get({ formId })).status).toBe(200);
});

it('commits a batch whose reply is lost', async () => {
  const { forms, formId, email } = await createUserWithForm();
  await control.addFault(email, { method: 'forms.batchUpdate', effect: 'loseReply' });

  await expect(forms.batchUpdate({ formId, requestBody })).rejects.toThrow('socket hang up');

  expect((await control.getForm(formId)).info?.title).toBe('Renamed');
});

it.each([
  ['hang', undefined, 'Survey'],
  ['commitThenHang', 200, 'Renamed'],
] as const)('sends no reply under the %s fault', async (effect, loggedStatus, expectedTitle) => {
  const { forms, formId, email } = await createUserWithForm();
  await control.addFault(email, { method: 'forms.batchUpdate', effect });
  const controller = new AbortController();

  const reply = forms.batchUpdate({ formId, requestBody }, { signal: controller.signal });
  await expect.poll(() => listStatuses(email)).toEqual([loggedStatus]);
  controller.abort();

  await expect(reply).rejects.toThrow('aborted');
  expect((await control.getForm(formId)).info?.title).toBe(expectedTitle);
});

it('returns 429 for the 181st responses.list of a minute when quotas are enforced', async () => {
  const { forms, formId, email } = await createUserWithForm();
  await control.configureAccount(email, { isQuotaEnforced: true });
  await Promise.all(Array.from({ length: 180 }, () => forms.responses.list({ formId })));

  await expect(forms.responses.list({ formId })).rejects.toMatchObject({ status: 429 });
});
