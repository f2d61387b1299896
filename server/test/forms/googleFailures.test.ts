import { describe, expect, it, vi } from 'vitest';

import { createGoogleClients } from '../../src/google/googleClients';
import { callGoogle, translateGoogleError } from '../../src/google/googleErrors';
import { buildQuestionRequest } from '../support/batchRequests';
import { expectError, startTestStack, type TestUser } from '../support/testStack';

async function startWithForm() {
  const { google, createUser } = await startTestStack();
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
    [{ errors: [{ reason: 'insufficientPermissions' }] }, 'missing_scope'],
    [{ errors: [{ reason: 'insufficientFilePermissions' }] }, 'forbidden'],
    [{ errors: [{ reason: 'accessNotConfigured' }] }, 'google_unavailable'],
    [{ details: [{ reason: 'SERVICE_DISABLED' }] }, 'google_unavailable'],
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
  /** Sends a request, and ends its deadline once Google has received `hungMethod`. */
  async function sendUntilDeadline<Reply>(
    user: TestUser,
    hungMethod: string,
    sendRequest: () => Promise<Reply>,
  ) {
    const deadline = new AbortController();
    vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(deadline.signal);
    const pendingReply = sendRequest();
    await expect.poll(user.listGoogleCalls).toContain(hungMethod);
    deadline.abort(new DOMException('The deadline has passed', 'TimeoutError'));
    return pendingReply;
  }

  it("gets a deadline below the app's 15 s timeout", async () => {
    const { user, formPath } = await startWithForm();
    const createDeadline = vi.spyOn(AbortSignal, 'timeout');

    await user.get(formPath);

    expect(createDeadline).toHaveBeenCalledExactlyOnceWith(12_000);
  });

  it.each(['forms.get', 'oauth.token'] as const)(
    'times out in %s, and the next request works',
    async (method) => {
      const { google, user, formPath } = await startWithForm();
      await google.expireAccessTokens(user.email);
      await google.addFault(user.email, { method, effect: 'hang' });

      const reply = await sendUntilDeadline(user, method, () => user.get(formPath));

      expectError(reply, 504, 'google_timeout');
      expect((await user.get(formPath)).status).toBe(200);
    },
  );

  it('shares one deadline between the Google calls of a request', async () => {
    const { google, user, form } = await startWithForm();
    await google.expireRevisions(form.formId);
    await google.addFault(user.email, { method: 'forms.get', effect: 'hang' });
    const sendBatch = () => user.sendBatch(form, [buildQuestionRequest('Name')]);

    expectError(await sendUntilDeadline(user, 'forms.get', sendBatch), 504, 'google_timeout');
  });

  it('does not apply a batch twice when it committed before the timeout', async () => {
    const { google, user, form } = await startWithForm();
    const sendBatch = () => user.sendBatch(form, [buildQuestionRequest('Name')]);
    await google.addFault(user.email, { method: 'forms.batchUpdate', effect: 'commitThenHang' });
    await sendUntilDeadline(user, 'forms.batchUpdate', sendBatch);

    expectError(await sendBatch(), 409, 'revision_conflict');
    expect((await google.getForm(form.formId)).items).toHaveLength(1);
  });
});
