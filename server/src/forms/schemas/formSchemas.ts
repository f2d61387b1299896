import { z } from '@hono/zod-openapi';

import { defineOpenEnum } from './defineOpenEnum';
import { itemSchema } from './itemSchemas';

const MAX_TITLE_LENGTH = 300;

/** Google refuses a title with a line break, so pasted whitespace is collapsed first. */
export const titleSchema = z
  .string()
  .overwrite((title) => title.replace(/\s+/g, ' ').trim())
  .min(1)
  .max(MAX_TITLE_LENGTH);

export const infoSchema = z
  .looseObject({
    title: z.string().optional(),
    description: z.string().optional(),
    documentTitle: z.string().optional(),
  })
  .openapi('Info');

const emailCollectionTypeSchema = defineOpenEnum(['DO_NOT_COLLECT', 'VERIFIED', 'RESPONDER_INPUT']);

export const formSettingsSchema = z
  .looseObject({
    quizSettings: z.looseObject({ isQuiz: z.boolean().optional() }).optional(),
    emailCollectionType: emailCollectionTypeSchema,
  })
  .openapi('FormSettings');

const publishFlags = { isPublished: z.boolean(), isAcceptingResponses: z.boolean() };

export const publishStateSchema = z.object(publishFlags).openapi('PublishState');

const publishSettingsSchema = z
  .looseObject({ publishState: z.looseObject(publishFlags).partial().optional() })
  .openapi('PublishSettings');

/** Google omits an empty list. The default restores it, so clients can rely on `required`. */
export const formSchema = z
  .looseObject({
    formId: z.string(),
    revisionId: z.string().describe('Empty if Google withholds it. No batch can then be sent.'),
    info: infoSchema,
    settings: formSettingsSchema.optional(),
    items: z.array(itemSchema).default([]),
    responderUri: z.string().optional(),
    linkedSheetId: z.string().optional(),
    publishSettings: publishSettingsSchema.optional(),
  })
  .openapi('Form', { required: ['formId', 'revisionId', 'info', 'items'] });

export const createFormRequestSchema = z.object({
  title: titleSchema,
  localId: z.uuid().describe('Stored as documentTitle, where a retry finds it.'),
  isRetry: z.boolean(),
});

export type Form = z.infer<typeof formSchema>;
export type PublishState = z.infer<typeof publishStateSchema>;
export type CreateFormRequest = z.infer<typeof createFormRequestSchema>;
