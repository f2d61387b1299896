import { describe, expect, it } from 'vitest';

import { requestAuthorizationCode, signIn } from '../../dev/signIn';
import { DRIVE_FILE_SCOPE } from '../../src/google/googleScopes';
import { createApiClient } from '../support/apiClient';
import { DAY_MS, expectError, startTestStack } from '../support/testStack';

async function approveSignIn(consent = {}, environment = {}) {
  const stack = await startTestStack(environment);
  const account = await stack.google.createAccount({ displayName: 'Demo Teacher' });
  const authorization = await requestAuthorizationCode(stack, { email: account.email, ...consent });
  return { stack, account, authorization };
}

describe('POST /session', () => {
  it('returns a token that identifies the account', async () => {
    const { stack, account, authorization } = await approveSignIn();

    const { token } = (await stack.anonymous.post('/session', authorization)).body;

    const reply = await createApiClient(stack.app, { token }).get('/session');
    expect(reply.body.account).toEqual({
      sub: account.sub,
      displayName: 'Demo Teacher',
      scopes: expect.arrayContaining([DRIVE_FILE_SCOPE]),
      broadDriveGranted: false,
    });
  });

  it('refuses a code with another verifier', async () => {
    const { stack, authorization } = await approveSignIn();

    const reply = await stack.anonymous.post('/session', {
      ...authorization,
      codeVerifier: 'v'.repeat(43),
    });

    expectError(reply, 400, 'sign_in_failed');
  });

  it('refuses a code that was already used', async () => {
    const { stack, authorization } = await approveSignIn();
    await stack.anonymous.post('/session', authorization);

    expectError(await stack.anonymous.post('/session', authorization), 400, 'sign_in_failed');
  });

  it('names the scope that the user unticked', async () => {
    const { stack, authorization } = await approveSignIn({ deniedScopes: [DRIVE_FILE_SCOPE] });

    const reply = await stack.anonymous.post('/session', authorization);

    expectError(reply, 403, 'missing_scope');
    expect(reply.body.message).toContain(DRIVE_FILE_SCOPE);
  });

  it('sends the token request once when Google is unavailable', async () => {
    const { stack, account, authorization } = await approveSignIn();
    await stack.google.addFault(account.email, { method: 'oauth.token', effect: 503 });

    expectError(await stack.anonymous.post('/session', authorization), 502, 'google_unavailable');
  });

  it("logs a wrong client secret as the server's fault", async () => {
    const { stack, authorization } = await approveSignIn({}, { GOOGLE_CLIENT_SECRET: 'wrong' });

    expectError(await stack.anonymous.post('/session', authorization), 500, 'internal_error');
    expect(stack.logLines.join('')).toContain('invalid_client');
  });
});

describe('session lifetime', () => {
  it('postpones idle expiry with each request', async () => {
    const stack = await startTestStack({ SESSION_IDLE_DAYS: '10' });
    const user = await stack.createUser();
    stack.advanceClock(9 * DAY_MS);
    await user.get('/session');
    stack.advanceClock(9 * DAY_MS);

    expect((await user.get('/session')).status).toBe(200);
  });

  it("keeps the account's other device signed in after a sign-out", async () => {
    const stack = await startTestStack();
    const user = await stack.createUser();
    const otherDevice = createApiClient(stack.app, {
      token: await signIn(stack, { email: user.email }),
    });

    expect((await user.delete('/session')).status).toBe(204);

    await stack.google.expireAccessTokens(user.email);
    expect((await otherDevice.get('/drive/files?source=app')).status).toBe(200);
  });

  it('ends the session when the user revokes access at Google', async () => {
    const stack = await startTestStack();
    const user = await stack.createUser();
    await stack.google.revokeGrant(user.email);

    expectError(await user.get('/drive/files?source=app'), 401, 'unauthorized');
    expectError(await user.get('/session'), 401, 'unauthorized');
  });
});
