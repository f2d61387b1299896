import { CodeChallengeMethod, type GenerateAuthUrlOpts } from 'google-auth-library';

import type { AppDependencies } from '../appDependencies';
import { APP_LINK_PATH } from '../appLinks/appLinkRouter';
import { FORM_MIME_TYPE } from '../drive/driveQuery';
import {
  BROWSE_SCOPES,
  DRIVE_FILE_SCOPE,
  EDIT_SCOPES,
  IDENTITY_SCOPES,
} from '../google/googleScopes';
import { ApiError } from '../http/apiError';
import { createPublicRouter, type PublicRouter } from '../http/createRouter';
import { createOAuthClient } from './googleOAuth';
import { authorizeRoute, callbackRoute } from './oauthRoutes';
import { signState, verifyState } from './oauthState';

const SIGN_IN_SCOPES = [...IDENTITY_SCOPES, ...EDIT_SCOPES];
const SESSION_GRANT_PARAMETERS = { access_type: 'offline', include_granted_scopes: true };

function getAccessParameters(
  access: 'signIn' | 'browse' | 'pickFile',
  formId: string | undefined,
): GenerateAuthUrlOpts {
  switch (access) {
    case 'signIn':
      return { ...SESSION_GRANT_PARAMETERS, scope: SIGN_IN_SCOPES };
    case 'browse':
      return { ...SESSION_GRANT_PARAMETERS, scope: [...SIGN_IN_SCOPES, ...BROWSE_SCOPES] };
    case 'pickFile':
      // Google opens its picker only if drive.file is the sole scope. No refresh token is
      // requested: Google keeps 100 per user, and would evict the session's to make room.
      return {
        scope: DRIVE_FILE_SCOPE,
        trigger_onepick: true,
        mimetypes: FORM_MIME_TYPE,
        ...(formId && { file_ids: formId }),
      };
  }
}

export function createOAuthRouter(dependencies: AppDependencies): PublicRouter {
  const { PUBLIC_URL, EXTRA_REDIRECT_URIS } = dependencies.settings;
  const allowedRedirectUris = [PUBLIC_URL + APP_LINK_PATH, ...EXTRA_REDIRECT_URIS];
  const router = createPublicRouter();

  router.openapi(authorizeRoute, async (context) => {
    const query = context.req.valid('query');
    if (!allowedRedirectUris.includes(query.redirect_uri)) {
      throw new ApiError('invalid_request', 'redirect_uri is not on the allow list');
    }
    const state = { appRedirectUri: query.redirect_uri, appState: query.state };
    const consentUrl = createOAuthClient(dependencies).generateAuthUrl({
      ...getAccessParameters(query.access, query.form_id),
      ...(query.login_hint && { login_hint: query.login_hint }),
      // Without it, a second sign-in gets no refresh token and the picker does not open.
      prompt: 'consent',
      code_challenge: query.code_challenge,
      code_challenge_method: CodeChallengeMethod.S256,
      state: await signState(dependencies, state),
    });
    return context.redirect(consentUrl);
  });

  router.openapi(callbackRoute, async (context) => {
    const { state, code, error = 'server_error' } = context.req.valid('query');
    const { appRedirectUri, appState } = await verifyState(dependencies, state);
    const appUrl = new URL(appRedirectUri);
    if (code) {
      appUrl.searchParams.set('code', code);
    } else {
      appUrl.searchParams.set('error', error);
    }
    appUrl.searchParams.set('state', appState);
    return context.redirect(appUrl);
  });

  return router;
}
