import { Hono } from 'hono';

import { createAccount, findAccount, getAccount } from '../accounts';
import { runAccountRequest, type HttpContext, type HttpEnv } from '../api/runAccountRequest';
import type { GoogleState } from '../googleState';
import type { Html } from '../pages/pageLayout';
import { parseAuthorizationRequest } from './authorizationRequest';
import { approveAuthorization, denyAuthorization } from './consent';
import { renderAccountChooser, renderConsentPage, renderPickerPage } from './consentPages';
import { assertOAuthRule } from './oauthError';
import { exportJwks, exportPemKeys } from './signingKey';
import { issueTokenResponse, verifyTokenRequest } from './tokenExchange';
import { revokeGrant } from './tokens';

export const OAUTH_PATHS = {
  authorize: '/o/oauth2/v2/auth',
  token: '/token',
  revoke: '/revoke',
  pemKeys: '/oauth2/v1/certs',
  jwks: '/oauth2/v3/certs',
};

function renderAuthorizationPage(state: GoogleState, url: string): Html {
  const request = parseAuthorizationRequest(state, url);
  const { loginHint = '' } = request;
  const account = findAccount(state, loginHint);
  if (!account) {
    return renderAccountChooser(state, loginHint.includes('@') ? loginHint : undefined);
  }
  return request.isPicker
    ? renderPickerPage(state, request, account)
    : renderConsentPage(request, account);
}

function replaceLoginHint(authorizationUrl: string, loginHint: string): string {
  const url = new URL(authorizationUrl);
  url.searchParams.set('login_hint', loginHint);
  return url.href;
}

/** Performs the action that an authorization page posted, and returns the redirect URL. */
function submitAuthorizationPage(state: GoogleState, url: string, fields: URLSearchParams): string {
  const request = parseAuthorizationRequest(state, url);
  switch (fields.get('action')) {
    case 'cancel':
      return denyAuthorization(request);
    case 'createAccount':
      return replaceLoginHint(url, createAccount(state, {}).email);
    case 'approve': {
      const checkedScopes = request.isPicker ? request.scopes : fields.getAll('scope');
      return approveAuthorization(state, request, {
        account: getAccount(state, request.loginHint ?? ''),
        deniedScopes: request.scopes.filter((scope) => !checkedScopes.includes(scope)),
        pickedFileId: fields.get('fileId') ?? undefined,
      });
    }
    default:
      return replaceLoginHint(url, fields.get('email') ?? '');
  }
}

async function readFormFields(context: HttpContext): Promise<URLSearchParams> {
  return new URLSearchParams(await context.req.text());
}

export function createOAuthRoutes(state: GoogleState): Hono<HttpEnv> {
  return new Hono<HttpEnv>()
    .get(OAUTH_PATHS.authorize, (context) =>
      context.html(renderAuthorizationPage(state, context.req.url)),
    )
    .post(OAUTH_PATHS.authorize, async (context) => {
      const fields = await readFormFields(context);
      return context.redirect(submitAuthorizationPage(state, context.req.url, fields), 303);
    })
    .post(OAUTH_PATHS.token, async (context) => {
      const request = verifyTokenRequest(state, await readFormFields(context));
      return runAccountRequest(context, request.grant.account, { method: 'oauth.token' }, () =>
        issueTokenResponse(state, request),
      );
    })
    .post(OAUTH_PATHS.revoke, async (context) => {
      const token =
        context.req.query('token') ?? (await readFormFields(context)).get('token') ?? '';
      const grant = state.refreshTokens.get(token) ?? state.accessTokens.get(token);
      assertOAuthRule(grant, 'invalid_token', 'Token expired or revoked');
      revokeGrant(state, grant.account);
      return context.json({});
    })
    .get(OAUTH_PATHS.pemKeys, (context) => context.json(exportPemKeys(state.signingKey)))
    .get(OAUTH_PATHS.jwks, (context) => context.json(exportJwks(state.signingKey)));
}
