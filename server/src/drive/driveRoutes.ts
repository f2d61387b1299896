import { createRoute, z } from '@hono/zod-openapi';

import { titleSchema } from '../forms/schemas/formSchemas';
import {
  defineJsonBody,
  defineJsonResponse,
  errorResponses,
  formParamsSchema,
} from '../http/routeContract';
import { driveFilePageSchema, driveFileQuerySchema, driveFileSchema } from './driveSchemas';

const fileNameBody = defineJsonBody(z.object({ name: titleSchema }));
const fileResponse = defineJsonResponse(driveFileSchema, "The file's metadata.");

export const listFilesRoute = createRoute({
  method: 'get',
  path: '/drive/files',
  summary: 'List forms by last change, with shared drives and without the trash',
  request: { query: driveFileQuerySchema },
  responses: {
    200: defineJsonResponse(driveFilePageSchema, 'A page, which can be empty but not the last.'),
    ...errorResponses,
  },
});

export const getFileRoute = createRoute({
  method: 'get',
  path: '/drive/files/{formId}',
  summary: "Get a form's Drive metadata",
  request: { params: formParamsSchema },
  responses: { 200: fileResponse, ...errorResponses },
});

export const renameFileRoute = createRoute({
  method: 'patch',
  path: '/drive/files/{formId}',
  summary: "Rename a form's Drive file",
  request: { params: formParamsSchema, body: fileNameBody },
  responses: { 200: fileResponse, ...errorResponses },
});

export const copyFileRoute = createRoute({
  method: 'post',
  path: '/drive/files/{formId}/copy',
  summary: 'Copy a form, without its responses',
  request: { params: formParamsSchema, body: fileNameBody },
  responses: { 201: fileResponse, ...errorResponses },
});
