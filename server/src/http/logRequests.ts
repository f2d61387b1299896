import type { MiddlewareHandler } from 'hono';
import { matchedRoutes } from 'hono/route';
import type { Logger } from 'pino';

import { ApiError } from './apiError';

/** Logs the route pattern and never the URL, which holds ids, codes and search terms. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    const { error } = context;
    const entry = {
      method: context.req.method,
      route: matchedRoutes(context).find((route) => route.method !== 'ALL')?.path,
      status: context.res.status,
      errorCode: error instanceof ApiError ? error.code : undefined,
      durationMs: Math.round(performance.now() - startTime),
    };
    if (entry.status === 500) {
      logger.error({ ...entry, error }, 'Request failed');
    } else if (entry.status > 500) {
      logger.warn(entry, 'Google call failed');
    } else {
      logger.info(entry, 'Request completed');
    }
  };
}
