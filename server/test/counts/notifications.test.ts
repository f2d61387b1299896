import { Hono } from 'hono';
import { generateKeyPair, SignJWT } from 'jose';
import { describe, expect, it } from 'vitest';

import { CLOUD_PROJECT } from '../../dev/fakeGoogle/cloudProject';
import { requirePushToken } from '../../src/counts/watches/pushAuthentication';
import type { AppEnv } from '../../src/http/createRouter';
import { sendError } from '../../src/http/sendError';
import { expectError, startTestStack } from '../support/testStack';
import { SECOND_MS } from './support/simulatedClock';

const { topicName, serviceAccountEmail } = CLOUD_PROJECT;

async function setUpWatchedForm() {
  const stack = await startTestStack({
    PUBSUB_TOPIC: topicName,
    PUBSUB_SERVICE_ACCOUNT_EMAIL: serviceAccountEmail,
  });
  await stack.google.setPushEndpoint(`${stack.apiUrl}/pubsub/notifications`);
  const user = await stack.createUser();
  const { formId } = await user.importForm('Check-in', { isAppAuthorized: true });
  const registerForm = () => user.post('/registrations', { installationId: 'phone', formId });
  await registerForm();
  const listWatchedRows = () =>
    stack.database.all('select * from push_registrations where watch_id is not null');
  await expect.poll(listWatchedRows).toHaveLength(1);
  return { stack, user, formId, registerForm };
}

describe('a watched form', () => {
  it('is checked when Google sends a notification', async () => {
    const { stack, user, formId } = await setUpWatchedForm();
    stack.advanceClock(10 * SECOND_MS);

    await stack.google.submitResponse(formId);

    const pollCounts = () =>
      user.post('/counts/poll', { installationId: 'phone', liveFormIds: [] });
    await expect.poll(pollCounts).toMatchObject({ body: { counts: [{ receivedCount: 1 }] } });
  });

  it('has its watch renewed by a repeated registration', async () => {
    const { stack, user, registerForm } = await setUpWatchedForm();

    await registerForm();

    await expect
      .poll(() => stack.google.listRequests(user.email))
      .toContainEqual(expect.objectContaining({ method: 'forms.watches.renew', status: 200 }));
  });

  it('loses its watch at sign-out', async () => {
    const { stack, user, formId } = await setUpWatchedForm();

    await user.delete('/session');

    expect(await stack.google.listWatches(formId)).toEqual([]);
  });

  it('refuses a notification with no token', async () => {
    const { stack, formId } = await setUpWatchedForm();

    const reply = await stack.anonymous.post('/pubsub/notifications', {
      message: { attributes: { formId } },
    });

    expectError(reply, 401, 'unauthorized');
  });
});

describe('requirePushToken', async () => {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const audience = 'https://api.example.com/pubsub/notifications';
  const app = new Hono<AppEnv>()
    .onError(sendError)
    .use(requirePushToken({ audience, serviceAccountEmail, getSigningKey: () => publicKey }))
    .get('/', (context) => context.body(null, 204));

  async function sendToken(claimOverrides: object, signingKey = privateKey) {
    const token = await new SignJWT({
      iss: 'https://accounts.google.com',
      aud: audience,
      exp: Date.now() / SECOND_MS + 3_600,
      email: serviceAccountEmail,
      email_verified: true,
      ...claimOverrides,
    })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(signingKey);
    return (await app.request('/', { headers: { Authorization: `Bearer ${token}` } })).status;
  }

  it("accepts the subscription's token", async () => {
    expect(await sendToken({})).toBe(204);
  });

  it.each([
    { iss: 'https://example.com' },
    { aud: 'https://other.example.com/pubsub/notifications' },
    { exp: 1 },
    { exp: undefined },
    { email: 'other@example.com' },
    { email_verified: false },
  ])('refuses a token with %o', async (claimOverrides) => {
    expect(await sendToken(claimOverrides)).toBe(401);
  });

  it('refuses a token signed with another key', async () => {
    expect(await sendToken({}, (await generateKeyPair('RS256')).privateKey)).toBe(401);
  });
});
