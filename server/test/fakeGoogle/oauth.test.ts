import { CodeChallengeMethod, type GenerateAuthUrlOpts } from 'google-auth-library';
import { describe, expect, it } from 'vitest';

import type { ConsentInput } from '../../dev/fakeGoogle/control/controlSchemas';
import { SCOPES } from '../../dev/fakeGoogle/oauth/scopes';
import { startGoogleFixture } from './googleFixture';

const { google, control, createOAuthClient, createUserWithForm } = await startGoogleFixture();
const client = createOAuthClient();
const { codeVerifier, codeChallenge } = await client.generateCodeVerifierAsync();
const INVALID_GRANT = { status: 400, response: { data: { error: 'invalid_grant' } } };
const PICKER_OPTIONS = { scope: [SCOPES.driveFile], trigger_onepick: 'true' };

function buildAuthorizationUrl(options: GenerateAuthUrlOpts = {}) {
  return client.generateAuthUrl({
    scope: ['openid', 'profile', SCOPES.driveFile, SCOPES.formsBody],
    access_type: 'offline',
    prompt: 'consent',
    state: 'client-state',
    code_challenge: codeChallenge,
    code_challenge_method: CodeChallengeMethod.S256,
    ...options,
  });
}

async function requestCode(consent: ConsentInput, options?: GenerateAuthUrlOpts) {
  const callbackUrl = await control.approveAuthorization(buildAuthorizationUrl(options), consent);
  return new URL(callbackUrl).searchParams.get('code') ?? '';
}

async function requestTokens(consent: ConsentInput, options?: GenerateAuthUrlOpts) {
  const code = await requestCode(consent, options);
  return (await client.getToken({ code, codeVerifier })).tokens;
}

async function submitPage(url: string, fields: Record<string, string>) {
  const body = new URLSearchParams(fields);
  const response = await fetch(url, { method: 'POST', body, redirect: 'manual' });
  return new URL(response.headers.get('location') ?? '');
}

describe('token endpoint', () => {
  it('issues an id_token that verifies against the PEM keys', async () => {
    const { email, sub } = await control.createAccount({ displayName: 'Demo Organiser' });
    const tokens = await requestTokens({ email });

    const ticket = await client.verifyIdToken({
      idToken: tokens.id_token ?? '',
      audience: google.clientId,
    });

    expect(ticket.getPayload()).toMatchObject({ sub, name: 'Demo Organiser' });
  });

  it('rejects a code verifier that does not match the challenge', async () => {
    const { email } = await control.createAccount();
    const code = await requestCode({ email });

    await expect(client.getToken({ code, codeVerifier: 'x'.repeat(43) })).rejects.toMatchObject(
      INVALID_GRANT,
    );
  });

  it('rejects the second use of a code', async () => {
    const { email } = await control.createAccount();
    const code = await requestCode({ email });
    await client.getToken({ code, codeVerifier });

    await expect(client.getToken({ code, codeVerifier })).rejects.toMatchObject(INVALID_GRANT);
  });

  it('issues no refresh token on a repeated sign-in without prompt=consent', async () => {
    const { email } = await control.createAccount();

    const firstTokens = await requestTokens({ email }, { prompt: 'select_account' });
    const secondTokens = await requestTokens({ email }, { prompt: 'select_account' });

    expect(firstTokens.refresh_token).toBeDefined();
    expect(secondTokens.refresh_token).toBeUndefined();
  });

  it.each([true, false])('follows include_granted_scopes=%s', async (includesGrantedScopes) => {
    const { email } = await control.createAccount();
    await requestTokens({ email });

    const { scope } = await requestTokens(
      { email },
      { scope: [SCOPES.driveMetadataReadonly], include_granted_scopes: includesGrantedScopes },
    );

    expect(scope?.includes(SCOPES.formsBody)).toBe(includesGrantedScopes);
  });

  it('rejects a refresh token after the grant is revoked', async () => {
    const { email } = await control.createAccount();
    const userClient = createOAuthClient();
    userClient.setCredentials({ refresh_token: (await requestTokens({ email })).refresh_token });

    await control.revokeGrant(email);

    await expect(userClient.getAccessToken()).rejects.toMatchObject(INVALID_GRANT);
  });
});

describe('consent page', () => {
  it('grants the sign-in scopes and only the checked others', async () => {
    const consentUrl = await submitPage(buildAuthorizationUrl(), { action: 'createAccount' });

    const callbackUrl = await submitPage(consentUrl.href, {
      action: 'approve',
      scope: SCOPES.driveFile,
    });

    expect(callbackUrl.searchParams.get('scope')).toBe(
      `openid ${SCOPES.profile} ${SCOPES.driveFile}`,
    );
  });

  it('redirects with access_denied and the state on Cancel', async () => {
    const callbackUrl = await submitPage(buildAuthorizationUrl(), { action: 'cancel' });

    expect(callbackUrl.search).toBe('?error=access_denied&state=client-state');
  });

  it('rejects a redirect_uri that is not local', async () => {
    const response = await fetch(buildAuthorizationUrl({ redirect_uri: 'formfold://sign-in' }));

    expect(await response.json()).toMatchObject({ error: 'redirect_uri_mismatch' });
  });
});

describe('the refresh token limit', () => {
  it("invalidates an account's oldest token at the 101st", async () => {
    const { email } = await control.createAccount();
    const { refreshToken } = await control.issueTokens(email, ['drive.file']);
    const oldestClient = createOAuthClient();
    oldestClient.setCredentials({ refresh_token: refreshToken });

    for (let tokenCount = 1; tokenCount <= 100; tokenCount += 1) {
      await control.issueTokens(email, ['drive.file']);
    }

    await expect(oldestClient.refreshAccessToken()).rejects.toMatchObject(INVALID_GRANT);
  });
});

describe('picker', () => {
  it('extends drive.file to the picked file for existing tokens', async () => {
    const { email, drive, formId } = await createUserWithForm({ isAppAuthorized: false });

    await requestTokens({ email, pickedFileId: formId }, PICKER_OPTIONS);

    const { data } = await drive.files.get({ fileId: formId, fields: 'isAppAuthorized' });
    expect(data).toEqual({ isAppAuthorized: true });
  });

  it('rejects any scope besides drive.file', async () => {
    const response = await fetch(
      buildAuthorizationUrl({ ...PICKER_OPTIONS, scope: ['openid', SCOPES.driveFile] }),
    );

    expect(await response.json()).toMatchObject({ error: 'invalid_request' });
  });
});
