import { z } from '@hono/zod-openapi';

import { formResponseSchema } from '../forms/schemas/responseSchemas';
import { errorCodeSchema } from '../http/apiError';
import { googleIdSchema, pageTokenSchema } from '../http/routeContract';

const MAX_LIVE_FORM_COUNT = 50;

const installationIdSchema = z.string().min(1).max(64);
const checkedAtSchema = z.iso.datetime().describe('When the count was read from Google.');
const receivedCountSchema = z
  .int()
  .describe('Responses that arrived since the registration was created. It never falls.');

export const registrationRequestSchema = z.object({
  installationId: installationIdSchema,
  formId: googleIdSchema,
});

export const registrationSchema = z
  .object({
    registrationId: z.string(),
    formId: z.string(),
    total: z.int(),
    receivedCount: receivedCountSchema,
    checkedAt: checkedAtSchema,
  })
  .openapi('Registration');

export const pollRequestSchema = z.object({
  installationId: installationIdSchema,
  liveFormIds: z
    .array(googleIdSchema)
    .max(MAX_LIVE_FORM_COUNT)
    .describe('Forms to check every 5 s for the next 15 s. They need no registration.'),
});

export const formCountSchema = z
  .object({
    formId: z.string(),
    registrationId: z.string().optional(),
    total: z.int().optional(),
    receivedCount: receivedCountSchema.optional(),
    checkedAt: checkedAtSchema.optional(),
    lastSubmittedAt: z.iso.datetime().optional().describe('The latest submission or edit.'),
    recentArrivals: z
      .array(z.int())
      .describe('New responses in ten equal, recent periods, oldest first.'),
    errorCode: errorCodeSchema.optional(),
  })
  .openapi('FormCount', { description: 'errorCode is set when checks of the form have stopped.' });

export const responseCountSchema = z
  .object({ total: z.int(), checkedAt: checkedAtSchema })
  .openapi('ResponseCount');

export const responseQuerySchema = z.object({
  pageToken: pageTokenSchema.optional(),
  submittedSince: z.iso
    .datetime()
    .max(30)
    .optional()
    .describe('Inclusive, in UTC. Send the same value with each pageToken.'),
});

export const responsePageSchema = z
  .object({ responses: z.array(formResponseSchema), nextPageToken: z.string().optional() })
  .openapi('ResponsePage');

export type RegistrationRequest = z.infer<typeof registrationRequestSchema>;
export type Registration = z.infer<typeof registrationSchema>;
export type PollRequest = z.infer<typeof pollRequestSchema>;
export type FormCount = z.infer<typeof formCountSchema>;
export type ResponseCount = z.infer<typeof responseCountSchema>;
export type ResponseQuery = z.infer<typeof responseQuerySchema>;
export type ResponsePage = z.infer<typeof responsePageSchema>;
