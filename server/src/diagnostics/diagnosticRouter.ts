import type { Logger } from 'pino';

import { createPublicRouter, type PublicRouter } from '../http/createRouter';
import { reportDiagnosticRoute } from './diagnosticRoutes';

export function createDiagnosticRouter(logger: Logger): PublicRouter {
  const router = createPublicRouter();

  router.openapi(reportDiagnosticRoute, (context) => {
    logger.warn({ diagnostic: context.req.valid('json') }, 'App reported a failure');
    return context.body(null, 204);
  });

  return router;
}
