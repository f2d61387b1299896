import { createRoute, z } from '@hono/zod-openapi';

import { defineJsonBody, defineJsonResponse, errorResponses } from '../http/routeContract';
import { accountSchema, authorizationCodeSchema, grantRequestSchema } from './sessionSchemas';

const accountResponse = defineJsonResponse(z.object({ account: accountSchema }), 'The account.');

export const createSessionRoute = createRoute({
  method: 'post',
  path: '/session',
  summary: 'Exchange an authorization code for a session token',
  security: [],
  request: { body: defineJsonBody(authorizationCodeSchema) },
  responses: {
    201: defineJsonResponse(z.object({ token: z.string(), account: accountSchema }), 'Signed in.'),
    ...errorResponses,
  },
});

export const getSessionRoute = createRoute({
  method: 'get',
  path: '/session',
  summary: "Get the session's account",
  responses: { 200: accountResponse, ...errorResponses },
});

export const deleteSessionRoute = createRoute({
  method: 'delete',
  path: '/session',
  summary: 'Delete the session and its registrations',
  responses: { 204: { description: 'Signed out.' }, ...errorResponses },
});

export const createGrantRoute = createRoute({
  method: 'post',
  path: '/session/grants',
  summary: 'Add Browse access, or access to one picked file. The session survives a refusal',
  request: { body: defineJsonBody(grantRequestSchema) },
  responses: { 200: accountResponse, ...errorResponses },
});
