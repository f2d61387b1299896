import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono, type z } from '@hono/zod-openapi';
import type { Env } from 'hono';

import type { GoogleClients } from '../google/googleClients';
import type { Session } from '../sessions/sessionSchemas';
import { ApiError } from './apiError';

export interface AuthenticatedEnv {
  Variables: {
    session: Session;
    /** All calls through these clients share the request's deadline. */
    google: GoogleClients;
  };
}

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: Partial<AuthenticatedEnv['Variables']>;
}

export type PublicRouter = OpenAPIHono;
export type AuthenticatedRouter = OpenAPIHono<AuthenticatedEnv>;

const MAX_REPORTED_ISSUE_COUNT = 3;

function formatIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`)
    .join('; ');
}

function createRouter<RouterEnv extends Env>(): OpenAPIHono<RouterEnv> {
  return new OpenAPIHono<RouterEnv>({
    defaultHook: (result) => {
      if (!result.success) {
        throw new ApiError('invalid_request', formatIssues(result.error));
      }
    },
  });
}

export function createPublicRouter(): PublicRouter {
  return createRouter<Env>();
}

/** `createApp` mounts these routers behind the middleware that sets their variables. */
export function createAuthenticatedRouter(): AuthenticatedRouter {
  return createRouter<AuthenticatedEnv>();
}
