import { createRoute, z } from '@hono/zod-openapi';

import { errorCodeSchema } from '../http/apiError';
import { defineJsonBody, errorResponses } from '../http/routeContract';

const versionSchema = z.string().regex(/^(\d{1,5}(\.\d{1,5}){0,3}|unknown)$/);

const diagnosticReportSchema = z
  .strictObject({
    area: z.enum(['sync', 'sharing', 'crash']),
    errorCode: z.enum([
      ...errorCodeSchema.options,
      'network_unreachable',
      'network_timeout',
      'storage_failed',
      'unexpected_error',
    ]),
    anonymousId: z.uuid(),
    appVersion: versionSchema,
    osName: z.string().regex(/^(iOS|iPadOS|Android|unknown)$/),
    osVersion: versionSchema,
  })
  .openapi('DiagnosticReport');

export const reportDiagnosticRoute = createRoute({
  method: 'post',
  path: '/diagnostics',
  summary: 'Log a failure. Takes no token, so a report cannot be tied to an account',
  security: [],
  request: { body: defineJsonBody(diagnosticReportSchema) },
  responses: { 204: { description: 'Logged.' }, ...errorResponses },
});
