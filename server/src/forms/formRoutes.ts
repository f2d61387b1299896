import { createRoute } from '@hono/zod-openapi';

import {
  defineJsonBody,
  defineJsonResponse,
  errorResponses,
  formParamsSchema,
} from '../http/routeContract';
import { batchResultSchema, batchUpdateSchema } from './schemas/batchSchemas';
import { createFormRequestSchema, formSchema, publishStateSchema } from './schemas/formSchemas';

export const createFormRoute = createRoute({
  method: 'post',
  path: '/forms',
  summary: 'Create an unpublished form. A retry returns the form of the first attempt',
  request: { body: defineJsonBody(createFormRequestSchema) },
  responses: { 201: defineJsonResponse(formSchema, 'The form.'), ...errorResponses },
});

export const getFormRoute = createRoute({
  method: 'get',
  path: '/forms/{formId}',
  summary: 'Get a form, including fields that this document does not list',
  request: { params: formParamsSchema },
  responses: { 200: defineJsonResponse(formSchema, 'The form.'), ...errorResponses },
});

export const batchUpdateRoute = createRoute({
  method: 'post',
  path: '/forms/{formId}/batch-update',
  summary: 'Apply requests atomically, if the form is at requiredRevisionId',
  request: { params: formParamsSchema, body: defineJsonBody(batchUpdateSchema) },
  responses: {
    200: defineJsonResponse(batchResultSchema, 'Applied. The form can be at a later revision.'),
    ...errorResponses,
  },
});

export const setPublishStateRoute = createRoute({
  method: 'put',
  path: '/forms/{formId}/publish-state',
  summary: 'Set the publish state. Unpublishing also stops accepting responses',
  request: { params: formParamsSchema, body: defineJsonBody(publishStateSchema) },
  responses: { 200: defineJsonResponse(publishStateSchema, "Google's state."), ...errorResponses },
});
