import { describe, expect, it } from 'vitest';

import { signIn } from '../../dev/signIn';
import type { Environment } from '../../src/config/parseSettings';
import { createApiClient } from '../support/apiClient';
import { expectError, startTestStack } from '../support/testStack';
import { buildFormIds } from './support/countSimulation';

const installationId = 'phone';

async function setUpForm(responseCount: number, environment: Environment = {}) {
  const stack = await startTestStack(environment);
  const user = await stack.createUser();
  const items = [{ title: 'Name', questionItem: { question: { textQuestion: {} } } }];
  const form = { info: { title: 'Check-in' }, items };
  const { formId } = await stack.google.importForm(user.email, { form, isAppAuthorized: true });
  await stack.google.generateResponses(formId, responseCount);
  const registerForm = () => user.post('/registrations', { installationId, formId });
  const pollCounts = async (request = {}) =>
    (await user.post('/counts/poll', { installationId, liveFormIds: [], ...request })).body.counts;
  return { stack, google: stack.google, user, formId, registerForm, pollCounts };
}

describe('registrations', () => {
  it('returns the same registration for a repeated request, with arrivals since the first', async () => {
    const { google, formId, registerForm } = await setUpForm(2);
    const { body: registration } = await registerForm();
    await google.submitResponse(formId);

    const { body: repeat } = await registerForm();

    expect(registration).toMatchObject({ formId, total: 2, receivedCount: 0 });
    expect(repeat).toMatchObject({
      registrationId: registration.registrationId,
      total: 3,
      receivedCount: 1,
    });
  });

  it('refuses a form whose responses the caller cannot read', async () => {
    const { user, pollCounts } = await setUpForm(1);
    const { formId } = await user.importForm('Older form');

    const reply = await user.post('/registrations', { installationId, formId });

    expectError(reply, 403, 'missing_scope');
    expect(await pollCounts()).toEqual([]);
  });

  it('refuses a deleted form as not found, and reports it in the poll', async () => {
    const { google, formId, registerForm, pollCounts } = await setUpForm(1);
    await registerForm();

    await google.deleteForm(formId);

    expectError(await registerForm(), 404, 'not_found');
    expect(await pollCounts()).toMatchObject([{ total: 1, errorCode: 'not_found' }]);
  });

  it('deletes a registration, and accepts a repeated deletion', async () => {
    const { user, registerForm, pollCounts } = await setUpForm(1);
    const path = `/registrations/${(await registerForm()).body.registrationId}`;

    const replies = [await user.delete(path), await user.delete(path)];

    expect(replies.map((reply) => reply.status)).toEqual([204, 204]);
    expect(await pollCounts()).toEqual([]);
  });

  it("keeps a repeated registration when the installation's previous session ends", async () => {
    const { stack, user, formId, registerForm, pollCounts } = await setUpForm(1);
    const previousSession = createApiClient(stack.app, {
      token: await signIn(stack, { email: user.email }),
    });
    await previousSession.post('/registrations', { installationId, formId });
    await registerForm();

    await previousSession.delete('/session');

    expect(await pollCounts()).toMatchObject([{ formId }]);
  });
});

describe('POST /counts/poll', () => {
  it('returns only the registrations of the given installation', async () => {
    const { registerForm, pollCounts } = await setUpForm(2);

    const { body: registration } = await registerForm();

    expect(await pollCounts()).toMatchObject([registration]);
    expect(await pollCounts({ installationId: 'tablet' })).toEqual([]);
  });

  it("does not give another account a live form's count", async () => {
    const { stack, formId, pollCounts } = await setUpForm(2);
    const otherUser = await stack.createUser('browse');
    expect(await pollCounts({ liveFormIds: [formId] })).toMatchObject([{ total: 2 }]);

    const reply = await otherUser.post('/counts/poll', { installationId, liveFormIds: [formId] });

    expect(reply.body.counts).toEqual([
      { formId, errorCode: 'forbidden', recentArrivals: Array(10).fill(0) },
    ]);
  });

  it('refuses more than 50 live forms', async () => {
    const { user } = await setUpForm(1);

    const reply = await user.post('/counts/poll', {
      installationId,
      liveFormIds: buildFormIds(51),
    });

    expectError(reply, 400, 'invalid_request');
  });
});

describe('GET /forms/{formId}/response-count', () => {
  it('reads every page, and asks for ids and times only', async () => {
    const { google, user, formId } = await setUpForm(5);
    await google.configureAccount(user.email, { responsesPageSize: 2 });

    const reply = await user.get(`/forms/${formId}/response-count`);

    const requests = await google.listRequests(user.email);
    const fieldMasks = requests
      .filter(({ method }) => method === 'forms.responses.list')
      .map(({ query }) => query.fields);
    expect(reply.body.total).toBe(5);
    expect(fieldMasks).toEqual(
      Array(3).fill('nextPageToken,responses(responseId,createTime,lastSubmittedTime)'),
    );
  });
});

describe('GET /forms/{formId}/responses', () => {
  it('returns an empty list for a form with no responses', async () => {
    const { user } = await setUpForm(1);
    const { formId } = await user.createForm();

    expect((await user.get(`/forms/${formId}/responses`)).body).toEqual({ responses: [] });
  });

  it('returns pages of 500 responses', async () => {
    const { user, formId } = await setUpForm(501);

    const { body: firstPage } = await user.get(`/forms/${formId}/responses`);
    const query = new URLSearchParams({ pageToken: firstPage.nextPageToken });
    const { body: lastPage } = await user.get(`/forms/${formId}/responses?${query}`);

    expect(firstPage.responses).toHaveLength(500);
    expect(lastPage).toEqual({ responses: [expect.anything()] });
  });

  it('returns whole responses submitted at or after submittedSince', async () => {
    const { google, user, formId } = await setUpForm(0);
    await google.generateResponses(formId, 3, { submittedAt: '2020-01-01T00:00:00Z' });
    const response = await google.submitResponse(formId);

    const reply = await user.get(
      `/forms/${formId}/responses?submittedSince=${response.lastSubmittedTime}`,
    );

    expect(reply.body.responses).toEqual([response]);
  });

  it('refuses a submittedSince that is not a timestamp', async () => {
    const { user, formId } = await setUpForm(1);

    expectError(
      await user.get(`/forms/${formId}/responses?submittedSince=today`),
      400,
      'invalid_request',
    );
  });

  it.each([403, 404] as const)(
    'asks for the Browse scopes when a form outside drive.file answers %i',
    async (effect) => {
      const { google, user } = await setUpForm(0);
      const { formId } = await user.importForm('Older form');
      await google.addFault(user.email, { method: 'forms.responses.list', effect });

      expectError(await user.get(`/forms/${formId}/responses`), 403, 'missing_scope');
    },
  );

  it('shares the budget with counts', async () => {
    const { user, formId } = await setUpForm(1, { RESPONSE_LISTS_PER_USER_PER_MINUTE: '10' });

    const paths = ['responses', 'responses', 'response-count', 'response-count'];
    const replies = await Promise.all(paths.map((path) => user.get(`/forms/${formId}/${path}`)));

    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 200, 200, 429]);
  });

  it('resumes the stopped checks of the form', async () => {
    const { google, user, formId, pollCounts } = await setUpForm(1);
    await google.addFault(user.email, { method: 'forms.responses.list', effect: 403 });
    expect(await pollCounts({ liveFormIds: [formId] })).toMatchObject([{ errorCode: 'forbidden' }]);

    await user.get(`/forms/${formId}/responses`);

    const [count] = await pollCounts({ liveFormIds: [formId] });
    expect(count).not.toHaveProperty('errorCode');
  });
});

it('compresses a page of responses', async () => {
  const { stack, user, formId } = await setUpForm(50);

  const response = await fetch(`${stack.apiUrl}/forms/${formId}/responses`, {
    headers: { Authorization: `Bearer ${user.token}`, 'Accept-Encoding': 'gzip' },
  });

  expect(response.headers.get('Content-Encoding')).toBe('gzip');
  expect(await response.json()).toHaveProperty('responses.length', 50);
});
