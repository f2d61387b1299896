import { createRoute, z } from '@hono/zod-openapi';

import { errorResponses } from '../http/routeContract';

export const getImageRoute = createRoute({
  method: 'get',
  path: '/images/{imageToken}',
  summary: 'Serve an uploaded image to Google while its batch runs',
  security: [],
  request: { params: z.object({ imageToken: z.string().max(128) }) },
  responses: { 200: { description: 'The image bytes.' }, ...errorResponses },
});
