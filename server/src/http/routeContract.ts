import { z } from '@hono/zod-openapi';

import { apiErrorSchema } from './apiError';

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

export function defineJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function defineJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> & { description: string } {
  return { description, content: { 'application/json': { schema } } };
}

export const errorResponses = { default: defineJsonResponse(apiErrorSchema, 'An error.') };

/** Ids become path segments of Google URLs, so only Google's id alphabet is accepted. */
export const googleIdSchema = z.string().regex(/^[\w-]{1,128}$/);

export const formParamsSchema = z.object({ formId: googleIdSchema });

export const pageTokenSchema = z.string().max(2048);
