import { createRoute, z } from '@hono/zod-openapi';

import { defineJsonResponse, errorResponses } from '../http/routeContract';

export const getHealthRoute = createRoute({
  method: 'get',
  path: '/health',
  summary: 'Check that the server and its database respond',
  security: [],
  responses: {
    200: defineJsonResponse(z.object({ status: z.literal('ok') }), 'Healthy.'),
    ...errorResponses,
  },
});
