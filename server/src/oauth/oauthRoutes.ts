import { createRoute, z } from '@hono/zod-openapi';

import { errorResponses, googleIdSchema } from '../http/routeContract';

export const authorizeRoute = createRoute({
  method: 'get',
  path: '/oauth/authorize',
  summary: "Open Google's consent page",
  security: [],
  request: {
    query: z.object({
      access: z.enum(['signIn', 'browse', 'pickFile']),
      code_challenge: z.string().regex(/^[\w-]{43}$/),
      code_challenge_method: z.literal('S256'),
      state: z.string().min(1).max(256),
      redirect_uri: z.string().max(2048),
      login_hint: z.string().max(320).optional(),
      form_id: googleIdSchema.optional(),
    }),
  },
  responses: { 302: { description: 'Redirect to Google.' }, ...errorResponses },
});

export const callbackRoute = createRoute({
  method: 'get',
  path: '/oauth/callback',
  summary: "Forward Google's authorization code or error to the app",
  security: [],
  request: {
    query: z.object({
      state: z.string().max(4096),
      code: z.string().max(2048).optional(),
      error: z.string().max(128).optional(),
    }),
  },
  responses: { 302: { description: "Redirect to the app's redirect_uri." }, ...errorResponses },
});
