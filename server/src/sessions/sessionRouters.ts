import { BROWSE_SCOPES, EDIT_SCOPES } from '../google/googleScopes';
import { ApiError } from '../http/apiError';
import {
  type AuthenticatedRouter,
  createAuthenticatedRouter,
  createPublicRouter,
  type PublicRouter,
} from '../http/createRouter';
import { createOAuthClient, exchangeCode } from '../oauth/googleOAuth';
import { assertFilePicked, assertScopesGranted } from './grantChecks';
import type { SessionDependencies } from './sessionDependencies';
import {
  createGrantRoute,
  createSessionRoute,
  deleteSessionRoute,
  getSessionRoute,
} from './sessionRoutes';

export function createSignInRouter(dependencies: SessionDependencies): PublicRouter {
  const { settings, sessionStore, credentials } = dependencies;
  const router = createPublicRouter();

  router.openapi(createSessionRoute, async (context) => {
    const deadline = AbortSignal.timeout(settings.GOOGLE_TIMEOUT_MS);
    const oauthClient = createOAuthClient(dependencies, deadline);
    const grant = await exchangeCode(oauthClient, context.req.valid('json'));
    assertScopesGranted(grant, EDIT_SCOPES);
    const { token, session } = sessionStore.createSession(await credentials.adoptGrant(grant));
    return context.json({ token, account: session.account }, 201);
  });

  return router;
}

export function createSessionRouter(dependencies: SessionDependencies): AuthenticatedRouter {
  const { googleEndpoints, sessionStore, credentials, endSession } = dependencies;
  const router = createAuthenticatedRouter();

  router.openapi(getSessionRoute, (context) =>
    context.json({ account: context.var.session.account }, 200),
  );

  router.openapi(deleteSessionRoute, async (context) => {
    await endSession(context.var.session.sessionId);
    return context.body(null, 204);
  });

  router.openapi(createGrantRoute, async (context) => {
    const { access, formId, ...authorizationCode } = context.req.valid('json');
    const { session, google } = context.var;
    const oauthClient = createOAuthClient(dependencies, google.deadline);

    if (access === 'pickFile') {
      if (!formId) {
        throw new ApiError('invalid_request', 'formId is required when access is pickFile');
      }
      const pickerGrant = await exchangeCode(oauthClient, authorizationCode);
      await assertFilePicked(google, googleEndpoints, pickerGrant, formId);
      return context.json({ account: session.account }, 200);
    }

    const grant = await exchangeCode(oauthClient, authorizationCode);
    if (grant.user?.sub !== session.account.sub) {
      throw new ApiError('account_mismatch', "The grant is for another account than the session's");
    }
    assertScopesGranted(grant, [...EDIT_SCOPES, ...BROWSE_SCOPES]);
    const storedGrant = await credentials.adoptGrant(grant);
    const { account } = sessionStore.updateGrant(session.sessionId, storedGrant);
    return context.json({ account }, 200);
  });

  return router;
}
