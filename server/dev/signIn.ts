import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { z } from 'zod';

import { createControlClient } from './fakeGoogle/controlClient';

export const DEV_REDIRECT_URI = 'formfold://sign-in';

export interface StackUrls {
  apiUrl: string;
  googleUrl: string;
}

export interface Consent {
  email: string;
  access?: 'signIn' | 'browse' | 'pickFile';
  deniedScopes?: string[];
  pickedFileId?: string;
}

const signInReplySchema = z.object({ token: z.string() });

async function fetchRedirectUrl(url: string): Promise<string> {
  const response = await fetch(url, { redirect: 'manual' });
  const location = response.headers.get('Location');
  if (!location) {
    throw new Error(`Expected a redirect, received ${response.status}: ${await response.text()}`);
  }
  return location;
}

/** Runs the server's OAuth routes and the fake Google's consent step without a browser. */
export async function requestAuthorizationCode(
  { apiUrl, googleUrl }: StackUrls,
  { access = 'signIn', ...consent }: Consent,
): Promise<{ code: string; codeVerifier: string }> {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    access,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    state: randomUUID(),
    redirect_uri: DEV_REDIRECT_URI,
  });
  const consentUrl = await fetchRedirectUrl(`${apiUrl}/oauth/authorize?${query.toString()}`);
  const callbackUrl = await createControlClient(googleUrl).approveAuthorization(
    consentUrl,
    consent,
  );
  const appUrl = new URL(await fetchRedirectUrl(callbackUrl));
  const code = appUrl.searchParams.get('code');
  if (!code) {
    throw new Error(`The redirect to the app has no code: ${appUrl.href}`);
  }
  return { code, codeVerifier };
}

/** Returns a session token. With `access: 'browse'`, the session also has the Browse scopes. */
export async function signIn(urls: StackUrls, consent: Consent): Promise<string> {
  const response = await fetch(`${urls.apiUrl}/session`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(await requestAuthorizationCode(urls, consent)),
  });
  if (!response.ok) {
    throw new Error(`POST /session answered ${response.status}: ${await response.text()}`);
  }
  return signInReplySchema.parse(await response.json()).token;
}
