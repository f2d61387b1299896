import { describe, expect, it } from 'vitest';

import { DEV_REDIRECT_URI } from '../../dev/signIn';
import { DAY_MS, expectError, startTestStack, type TestStack } from '../support/testStack';

const SCOPE_PREFIX = 'https://www.googleapis.com/auth/';
const CODE_CHALLENGE = 'c'.repeat(43);

function requestAuthorization(stack: TestStack, overrides = {}) {
  const query = new URLSearchParams({
    access: 'signIn',
    code_challenge: CODE_CHALLENGE,
    code_challenge_method: 'S256',
    state: 'app-state',
    redirect_uri: DEV_REDIRECT_URI,
    ...overrides,
  });
  return stack.anonymous.get(`/oauth/authorize?${query}`);
}

async function getConsentUrl(stack: TestStack, overrides = {}) {
  const reply = await requestAuthorization(stack, overrides);
  return new URL(reply.headers.get('location') ?? '');
}

describe('GET /oauth/authorize', () => {
  it('asks Google for per-file access, a refresh token and PKCE', async () => {
    const stack = await startTestStack();

    const consentUrl = await getConsentUrl(stack, { client_id: 'ignored' });

    expect(Object.fromEntries(consentUrl.searchParams)).toMatchObject({
      client_id: stack.fakeGoogle.clientId,
      scope: `openid profile ${SCOPE_PREFIX}drive.file ${SCOPE_PREFIX}forms.body`,
      access_type: 'offline',
      prompt: 'consent',
      code_challenge: CODE_CHALLENGE,
      redirect_uri: `${stack.apiUrl}/oauth/callback`,
    });
  });

  it('opens the picker with drive.file as the only scope', async () => {
    const stack = await startTestStack();

    const { searchParams } = await getConsentUrl(stack, { access: 'pickFile', form_id: 'form-1' });

    expect(searchParams.get('scope')).toBe(`${SCOPE_PREFIX}drive.file`);
    expect(searchParams.get('trigger_onepick')).toBe('true');
    expect(searchParams.has('include_granted_scopes')).toBe(false);
  });

  it('allows the HTTPS app link with no further setting', async () => {
    const stack = await startTestStack({ EXTRA_REDIRECT_URIS: undefined });

    const reply = await requestAuthorization(stack, {
      redirect_uri: `${stack.apiUrl}/app/sign-in`,
    });

    expect(reply.status).toBe(302);
  });

  it('refuses a custom scheme by default', async () => {
    const stack = await startTestStack({ EXTRA_REDIRECT_URIS: undefined });

    expectError(await requestAuthorization(stack), 400, 'invalid_request');
  });

  it.each([
    { redirect_uri: 'https://example.com/sign-in' },
    { redirect_uri: `${DEV_REDIRECT_URI}.example.com` },
    { code_challenge_method: 'plain' },
    { code_challenge: '' },
  ])('refuses %o', async (overrides) => {
    const stack = await startTestStack();

    expectError(await requestAuthorization(stack, overrides), 400, 'invalid_request');
  });
});

describe('GET /oauth/callback', () => {
  it("forwards a cancelled consent with the app's own state", async () => {
    const stack = await startTestStack();
    const callbackUrl = await stack.google.denyAuthorization((await getConsentUrl(stack)).href);

    const reply = await stack.anonymous.get(callbackUrl);

    expect(reply.headers.get('location')).toBe(
      `${DEV_REDIRECT_URI}?error=access_denied&state=app-state`,
    );
  });

  it('refuses a state that another secret signed', async () => {
    const [stack, otherStack] = [await startTestStack(), await startTestStack()];
    const state = (await getConsentUrl(otherStack)).searchParams.get('state');

    const reply = await stack.anonymous.get(`/oauth/callback?code=abc&state=${state}`);

    expectError(reply, 400, 'invalid_request');
  });

  it('refuses an expired state', async () => {
    const stack = await startTestStack();
    const state = (await getConsentUrl(stack)).searchParams.get('state');
    stack.advanceClock(DAY_MS);

    const reply = await stack.anonymous.get(`/oauth/callback?code=abc&state=${state}`);

    expectError(reply, 400, 'invalid_request');
  });
});
