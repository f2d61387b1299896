import { createRoute, z } from '@hono/zod-openapi';

import {
  defineJsonBody,
  defineJsonResponse,
  errorResponses,
  formParamsSchema,
  googleIdSchema,
} from '../http/routeContract';
import { editorSchema, sharingSchema } from './sharingSchemas';

const sharingResponse = defineJsonResponse(sharingSchema, 'Who can respond and who can edit.');
const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const getSharingRoute = createRoute({
  method: 'get',
  path: '/forms/{formId}/sharing',
  summary: 'Get responder access and editors',
  request: { params: formParamsSchema },
  responses: { 200: sharingResponse, ...errorResponses },
});

export const setResponderAccessRoute = createRoute({
  method: 'put',
  path: '/forms/{formId}/responder-access',
  summary: 'Allow or disallow responses from anyone with the link',
  request: {
    params: formParamsSchema,
    body: defineJsonBody(z.object({ isOpenToAnyone: z.boolean() })),
  },
  responses: { 200: sharingResponse, ...errorResponses },
});

export const addEditorRoute = createRoute({
  method: 'post',
  path: '/forms/{formId}/editors',
  summary: 'Invite an editor by e-mail',
  request: { params: formParamsSchema, body: defineJsonBody(z.object({ email: emailSchema })) },
  responses: { 201: defineJsonResponse(editorSchema, 'The editor.'), ...errorResponses },
});

export const removeEditorRoute = createRoute({
  method: 'delete',
  path: '/forms/{formId}/editors/{permissionId}',
  summary: 'Remove an editor',
  request: { params: formParamsSchema.extend({ permissionId: googleIdSchema }) },
  responses: { 204: { description: 'Removed.' }, ...errorResponses },
});
