import { describe, expect, it, vi } from 'vitest';

import { createApiClient } from '../support/apiClient';
import { buildImageRequest, buildQuestionRequest, PNG_BASE64 } from '../support/batchRequests';
import { expectError, startTestStack } from '../support/testStack';

const MEBIBYTE = 1024 * 1024;
const BATCH_PATH = '/forms/form-1/batch-update';

describe.each(['/session', '/diagnostics', '/forms', '/counts/poll', BATCH_PATH])(
  'POST %s',
  (path) => {
    it.each([
      ['a truncated', '{"title":', 400, /Malformed JSON/],
      ['an empty', '', 400, /Malformed JSON/],
      ['a null', 'null', 400, /expected object/],
      ['a deeply nested', '['.repeat(20_000) + ']'.repeat(20_000), 400, /deeper than 32/],
      ['an oversized', `"${'x'.repeat(16 * MEBIBYTE)}"`, 413, /exceeds \d+ bytes/],
    ])('refuses %s body and names the cause', async (_description, body, status, cause) => {
      const user = await (await startTestStack()).createUser();

      const reply = await user.post(path, body);

      expect(reply).toMatchObject({ status, body: { message: expect.stringMatching(cause) } });
    });
  },
);

describe('request validation', () => {
  it('refuses a batch with millions of JSON values before it is parsed', async () => {
    const user = await (await startTestStack()).createUser();

    expectError(
      await user.post(BATCH_PATH, `{"requests":[${'0,'.repeat(5_000_000)}`),
      413,
      'payload_too_large',
    );
  });

  it('does not count brackets and quotes in text as nesting', async () => {
    const user = await (await startTestStack()).createUser();
    const title = `\\" ${'[{'.repeat(100)} \\`;

    const reply = await user.sendBatch(await user.createForm(), [buildQuestionRequest(title)]);

    expect(reply.body.form.items).toMatchObject([{ title }]);
  });

  it('accepts a batch with an image that exceeds the limit of other routes', async () => {
    const user = await (await startTestStack()).createUser();
    const base64 = Buffer.concat([Buffer.from(PNG_BASE64, 'base64')], MEBIBYTE).toString('base64');

    const reply = await user.sendBatch(
      await user.createForm(),
      [buildImageRequest()],
      [{ requestIndex: 0, base64 }],
    );

    expect(reply.status).toBe(200);
  });

  it('refuses a body that is not declared as JSON', async () => {
    const { app } = await startTestStack();
    const client = createApiClient(app, { headers: { 'content-type': 'text/plain' } });

    expectError(await client.post('/session', '{}'), 400, 'invalid_request');
  });

  it.each(['a%2Fb', 'a:batchUpdate', 'a%3Ffields=x', 'a'.repeat(129)])(
    'refuses formId %s',
    async (formId) => {
      const user = await (await startTestStack()).createUser();

      expectError(await user.get(`/forms/${formId}`), 400, 'invalid_request');
    },
  );
});

describe('batches in flight', () => {
  /** Leaves four batches of unknown size, which count as full-size ones, waiting for Google. */
  async function startHungBatches() {
    const { createUser, google } = await startTestStack();
    const user = await createUser();
    const form = await user.createForm();
    await google.clearRequests(user.email);
    await google.addFault(user.email, { method: 'forms.batchUpdate', effect: 'hang', count: 4 });
    const sendBatch = () => user.sendBatch(form, [buildQuestionRequest('Name')]);
    const deadline = new AbortController();
    const createDeadline = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(deadline.signal);
    const pendingReplies = Array.from({ length: 4 }, sendBatch);
    await expect.poll(user.listGoogleCalls).toHaveLength(4);
    createDeadline.mockRestore();
    const endBatches = () => {
      deadline.abort();
      return Promise.all(pendingReplies);
    };
    return { createUser, sendBatch, endBatches };
  }

  it("refuse the account's next batch", async () => {
    const { sendBatch } = await startHungBatches();

    expectError(await sendBatch(), 429, 'rate_limited');
  });

  it('do not limit another account', async () => {
    const user = await (await startHungBatches()).createUser();

    const reply = await user.sendBatch(await user.createForm(), [buildQuestionRequest('Name')]);

    expect(reply.status).toBe(200);
  });

  it('stop counting once they have failed', async () => {
    const { sendBatch, endBatches } = await startHungBatches();

    await endBatches();

    expect((await sendBatch()).status).toBe(200);
  });
});

describe('rate limits', () => {
  it('limits one user without affecting another at the same address', async () => {
    const { createUser } = await startTestStack({ REQUESTS_PER_USER_PER_MINUTE: '1' });
    const [user, otherUser] = [await createUser(), await createUser()];
    await user.get('/session');

    const reply = await user.get('/session');

    expectError(reply, 429, 'rate_limited');
    expect(Number(reply.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await otherUser.get('/session')).status).toBe(200);
  });

  it('serves signed-in users and health checks from an address that is over its limit', async () => {
    const { createUser, anonymous } = await startTestStack({
      REQUESTS_PER_ADDRESS_PER_MINUTE: '3',
    });
    const user = await createUser();

    expectError(await anonymous.post('/session', {}), 429, 'rate_limited');
    expect((await user.get('/session')).status).toBe(200);
    expect((await anonymous.get('/health')).body).toEqual({ status: 'ok' });
  });

  it.each([
    ['tells clients behind a trusted proxy apart', '127.0.0.1', '192.0.2.1', '192.0.2.2', 401],
    ['ignores X-Forwarded-For from an untrusted peer', '192.0.2.9', '192.0.2.1', '192.0.2.2', 429],
    [
      'ignores an entry that the client added',
      '127.0.0.1',
      '192.0.2.1',
      '192.0.2.2, 192.0.2.1',
      429,
    ],
    ['treats an IPv6 /64 as one client', '127.0.0.1', '2001:db8::1', '2001:db8::2', 429],
  ])('%s', async (_description, remoteAddress, firstHeader, secondHeader, expectedStatus) => {
    const { app } = await startTestStack({ REQUESTS_PER_ADDRESS_PER_MINUTE: '1' });
    const sendRequest = (forwardedFor: string) =>
      createApiClient(app, { remoteAddress, headers: { 'x-forwarded-for': forwardedFor } }).get(
        '/session',
      );
    await sendRequest(firstHeader);

    expect((await sendRequest(secondHeader)).status).toBe(expectedStatus);
  });
});
