import { type AuthenticatedRouter, createAuthenticatedRouter } from '../http/createRouter';
import type { Session } from '../sessions/sessionSchemas';
import { pollCounts } from './checks/pollCounts';
import * as routes from './countRoutes';
import type { CountServices } from './countServices';
import type { UserSession } from './formKey';
import { listResponsePage } from './listResponsePage';

function convertToUserSession({ sessionId, account }: Session): UserSession {
  return { sessionId, userSub: account.sub };
}

export function createCountRouter(services: CountServices): AuthenticatedRouter {
  const { budget, registrationService, scheduler } = services;
  const router = createAuthenticatedRouter();

  router.openapi(routes.createRegistrationRoute, async (context) => {
    const session = convertToUserSession(context.var.session);
    const registration = await registrationService.registerForm(session, context.req.valid('json'));
    return context.json(registration, 200);
  });

  router.openapi(routes.deleteRegistrationRoute, async (context) => {
    const { registrationId } = context.req.valid('param');
    await registrationService.deleteRegistration(context.var.session.account.sub, registrationId);
    return context.body(null, 204);
  });

  router.openapi(routes.pollCountsRoute, async (context) => {
    const session = convertToUserSession(context.var.session);
    const counts = await pollCounts(services, session, context.req.valid('json'));
    return context.json({ counts }, 200);
  });

  router.openapi(routes.getResponseCountRoute, async (context) => {
    const form = { ...convertToUserSession(context.var.session), ...context.req.valid('param') };
    const { responses, checkedAt } = await scheduler.checkFormNow(form);
    const count = { total: responses.length, checkedAt: new Date(checkedAt).toISOString() };
    return context.json(count, 200);
  });

  router.openapi(routes.listResponsesRoute, async (context) => {
    const form = { ...convertToUserSession(context.var.session), ...context.req.valid('param') };
    const page = await budget.runCall({ userSub: form.userSub, priority: 'interactive' }, () =>
      listResponsePage(context.var.google, form.formId, context.req.valid('query')),
    );
    scheduler.resumeForm(form);
    return context.json(page, 200);
  });

  return router;
}
