import { createRoute, z } from '@hono/zod-openapi';

import {
  defineJsonBody,
  defineJsonResponse,
  errorResponses,
  formParamsSchema,
} from '../http/routeContract';
import {
  formCountSchema,
  pollRequestSchema,
  registrationRequestSchema,
  registrationSchema,
  responseCountSchema,
  responsePageSchema,
  responseQuerySchema,
} from './countSchemas';

const pubsubPushSchema = z.object({
  message: z.object({ attributes: z.object({ formId: z.string().optional() }).optional() }),
});

export const createRegistrationRoute = createRoute({
  method: 'post',
  path: '/registrations',
  summary: 'Check a form every 60 s. A repeat returns the same registration and resumes its checks',
  request: { body: defineJsonBody(registrationRequestSchema) },
  responses: {
    200: defineJsonResponse(registrationSchema, 'The registration.'),
    ...errorResponses,
  },
});

export const deleteRegistrationRoute = createRoute({
  method: 'delete',
  path: '/registrations/{registrationId}',
  summary: "Delete one of the account's registrations",
  request: { params: z.object({ registrationId: z.uuid() }) },
  responses: {
    204: { description: 'The account has no such registration now.' },
    ...errorResponses,
  },
});

export const pollCountsRoute = createRoute({
  method: 'post',
  path: '/counts/poll',
  summary: "Get the counts of the installation's registered forms and of liveFormIds",
  request: { body: defineJsonBody(pollRequestSchema) },
  responses: {
    200: defineJsonResponse(z.object({ counts: z.array(formCountSchema) }), 'One count per form.'),
    ...errorResponses,
  },
});

export const getResponseCountRoute = createRoute({
  method: 'get',
  path: '/forms/{formId}/response-count',
  summary: "Count a form's responses now",
  request: { params: formParamsSchema },
  responses: { 200: defineJsonResponse(responseCountSchema, 'The count.'), ...errorResponses },
});

export const listResponsesRoute = createRoute({
  method: 'get',
  path: '/forms/{formId}/responses',
  summary: "Get one page of a form's responses, in arbitrary order",
  request: { params: formParamsSchema, query: responseQuerySchema },
  responses: { 200: defineJsonResponse(responsePageSchema, 'The page.'), ...errorResponses },
});

export const receiveNotificationRoute = createRoute({
  method: 'post',
  path: '/pubsub/notifications',
  summary: "Pub/Sub push endpoint. Takes Google's JWT as the bearer token",
  security: [],
  request: { body: defineJsonBody(pubsubPushSchema) },
  responses: { 204: { description: 'Acknowledged.' }, ...errorResponses },
});
