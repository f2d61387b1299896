import type { MiddlewareHandler } from 'hono';

import { ApiError } from '../http/apiError';
import type { AppEnv } from '../http/createRouter';
import type { SessionDependencies } from './sessionDependencies';

const BEARER_HEADER_PATTERN = /^Bearer +(\S+)$/i;

export function loadSession({
  sessionStore,
  credentials,
}: SessionDependencies): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    const token = context.req.header('Authorization')?.match(BEARER_HEADER_PATTERN)?.[1];
    const session = token ? sessionStore.resumeSession(token) : undefined;
    if (session) {
      context.set('session', session);
      context.set('google', credentials.getGoogleClients(session.sessionId));
    }
    await next();
  };
}

export function requireSession(): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    if (!context.var.session) {
      context.header('WWW-Authenticate', 'Bearer');
      throw new ApiError('unauthorized', 'The bearer token is missing, expired or signed out');
    }
    await next();
  };
}
