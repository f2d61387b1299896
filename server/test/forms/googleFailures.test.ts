import { describe, expect, it } from 'vitest';

import { createGoogleClients } from '../../src/google/googleClients';
import { callGoogle, translateGoogleError } from '../../src/google/googleErrors';
import { buildQuestionRequest } from '../support/batchRequests';
import { expectError, startTestStack } from '../support/testStack';

const SHORT_TIMEOUT = { GOOGLE_TIMEOUT_MS: '3000' };

async function startWithForm(environment = {}) {
  const { google, createUser } = await startTestStack(environment);
  const user = await createUser();
  const form = await user.createForm();
  await google.clearRequests(user.email);
  return { google, user, form, formPath: `/forms/${form.formId}` };
}

describe('Google errors', () => {
  it.each([
    [403, 403, 'forbidden'],
    [404, 404, 'not_found'],
    [429, 429, 'rate_limited'],
    [500, 502, 'google_unavailable'],
    [503, 502, 'google_unavailable'],
  ] as const)('relays %i as %i %s with no retry', async (effect, status, code) => {
    const { google, user, formPath } = await startWithForm();
    await google.addFault(user.email, { method: 'forms.get', effect });

    expectError(await user.get(formPath), status, code);
    expect(await user.listGoogleCalls()).toEqual(['forms.get']);
  });

  it.each([
    [{ errors: [{ reason: 'userRateLimitExceeded' }] }, 'rate_limited'],
    [{ errors: [{ reason: 'sharingRateLimitExceeded' }] }, 'rate_limited'],
    [{ errors: [{ reason: 'appNotAuthorizedToFile' }] }, 'file_access_required'],
    [{ details: [{ reason: 'ACCESS_TOKEN_SCOPE_INSUFFICIENT' }, { links: [] }] }, 'missing_scope'],
  ])('translates a 403 with %j to %s', (causes, code) => {
    const response = { status: 403, data: { error: { message: 'Refused', ...causes } } };

    expect(translateGoogleError({ config: {}, response })).toMatchObject({ code });
  });
});

describe('createGoogleClients', () => {
  it('times out a POST that starts after the deadline, with no uncaught exception', async () => {
    const { googleUrl } = await startTestStack();
    const endpoints = { formsRootUrl: googleUrl, driveRootUrl: googleUrl, oauth: {} };
    const getAccessToken = async () => 'access-token';
    const tokenSource = { getAccessToken, refreshAccessToken: getAccessToken };
    const { forms } = createGoogleClients(endpoints, tokenSource, AbortSignal.abort());

    const request = callGoogle(forms.forms.create({ requestBody: { info: { title: 'Unit 3' } } }));

    await expect(request).rejects.toMatchObject({ code: 'google_timeout' });
  });
});

describe('access tokens', () => {
  it('refreshes an expired token once and reuses the new one', async () => {
    const { google, user, formPath } = await startWithForm();
    await google.expireAccessTokens(user.email);
    expect((await user.get(formPath)).status).toBe(200);
    await google.clearRequests(user.email);

    await user.get(formPath);

    expect(await user.listGoogleCalls()).toEqual(['forms.get']);
  });

  it('applies a batch once when its token has expired', async () => {
    const { google, user, form } = await startWithForm();
    await google.expireAccessTokens(user.email);

    const reply = await user.sendBatch(form, [buildQuestionRequest('Name')]);

    expect(reply.body.form.items).toHaveLength(1);
  });

  it('keeps the session when a refresh fails temporarily', async () => {
    const { google, user, formPath } = await startWithForm();
    await google.expireAccessTokens(user.email);
    await google.addFault(user.email, { method: 'oauth.token', effect: 503 });

    expectError(await user.get(formPath), 502, 'google_unavailable');
    expect((await user.get(formPath)).status).toBe(200);
  });
});

describe('a hung Google', () => {
  it.each(['forms.get', 'oauth.token'] as const)(
    'times out in %s, and the next request works',
    async (method) => {
      const { google, user, formPath } = await startWithForm(SHORT_TIMEOUT);
      await google.expireAccessTokens(user.email);
      await google.addFault(user.email, { method, effect: 'hang' });

      expectError(await user.get(formPath), 504, 'google_timeout');
      expect((await user.get(formPath)).status).toBe(200);
    },
  );

  it('shares one deadline between the Google calls of a request', async () => {
    const { google, user, form } = await startWithForm(SHORT_TIMEOUT);
    await google.expireRevisions(form.formId);
    await google.configureAccount(user.email, { latencyMs: 2000 });

    expectError(await user.sendBatch(form, [buildQuestionRequest('Name')]), 504, 'google_timeout');
  });

  it('does not apply a batch twice when it committed before the timeout', async () => {
    const { google, user, form } = await startWithForm(SHORT_TIMEOUT);
    const requests = [buildQuestionRequest('Name')];
    await google.addFault(user.email, { method: 'forms.batchUpdate', effect: 'commitThenHang' });

    expectError(await user.sendBatch(form, requests), 504, 'google_timeout');
    expectError(await user.sendBatch(form, requests), 409, 'revision_conflict');
    expect((await google.getForm(form.formId)).items).toHaveLength(1);
  });
});
