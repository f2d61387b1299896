import { drive as createDriveClient } from '@googleapis/drive';
import { forms as createFormsClient } from '@googleapis/forms';
import { OAuth2Client } from 'google-auth-library';
import { afterAll } from 'vitest';

import { startFakeGoogle } from '../../dev/fakeGoogle/startFakeGoogle';

export const SIGN_IN_SCOPES = ['openid', 'profile', 'drive.file', 'forms.body'];
export const BROWSE_SCOPES = [
  ...SIGN_IN_SCOPES,
  'drive.metadata.readonly',
  'forms.responses.readonly',
];

/** Starts a fake Google for one test file, to be called through Google's own client libraries. */
export async function startGoogleFixture() {
  const google = await startFakeGoogle();
  const { control, clientId, clientSecret } = google;
  afterAll(google.stop);

  function createOAuthClient() {
    const redirectUri = `${google.url}/callback`;
    return new OAuth2Client({
      clientId,
      clientSecret,
      redirectUri,
      endpoints: google.oauthEndpoints,
    });
  }

  async function createUser({ scopes = SIGN_IN_SCOPES, hasSampleForms = false } = {}) {
    const { email, sub } = await control.createAccount({ hasSampleForms });
    const { accessToken } = await control.issueTokens(email, scopes);
    const auth = createOAuthClient();
    auth.setCredentials({ access_token: accessToken });
    const options = { auth, rootUrl: google.url, retry: false };
    return {
      email,
      sub,
      forms: createFormsClient({ version: 'v1', ...options }).forms,
      drive: createDriveClient({ version: 'v3', ...options }),
    };
  }

  async function createUserWithForm(
    formImport: Partial<Parameters<typeof control.importForm>[1]> = {},
    scopes = SIGN_IN_SCOPES,
  ) {
    const user = await createUser({ scopes });
    const { formId, responderUri } = await control.importForm(user.email, {
      form: { info: { title: 'Survey' } },
      isAppAuthorized: true,
      ...formImport,
    });
    return { ...user, formId, responderUri };
  }

  return { google, control, createOAuthClient, createUser, createUserWithForm };
}
