import { z } from '@hono/zod-openapi';

import { formSchema, formSettingsSchema, infoSchema } from './formSchemas';
import { itemSchema } from './itemSchemas';

const locationSchema = z.object({ index: z.int().min(0) }).openapi('Location');

const batchRequestSchema = z
  .strictObject({
    updateFormInfo: z.object({ info: infoSchema, updateMask: z.string() }),
    updateSettings: z.object({ settings: formSettingsSchema, updateMask: z.string() }),
    createItem: z.object({ item: itemSchema, location: locationSchema }),
    updateItem: z.object({ item: itemSchema, location: locationSchema, updateMask: z.string() }),
    moveItem: z.object({ originalLocation: locationSchema, newLocation: locationSchema }),
    deleteItem: z.object({ location: locationSchema }),
  })
  .partial()
  .refine((request) => Object.keys(request).length === 1, 'expected exactly one request kind')
  .openapi('BatchRequest');

const batchImageSchema = z
  .object({
    requestIndex: z.int().min(0).describe('A createItem or updateItem request with an imageItem.'),
    base64: z.string().describe('A JPEG, PNG or GIF file.'),
  })
  .openapi('BatchImage');

export const batchUpdateSchema = z
  .object({
    requiredRevisionId: z.string().min(1).max(512),
    requests: z.array(batchRequestSchema).min(1),
    images: z.array(batchImageSchema).optional(),
  })
  .openapi('BatchUpdate');

export const batchResultSchema = z
  .object({
    revisionId: z.string().describe('The revision that this batch produced.'),
    form: formSchema.optional(),
  })
  .openapi('BatchResult');

export type BatchRequest = z.infer<typeof batchRequestSchema>;
export type BatchImage = z.infer<typeof batchImageSchema>;
export type BatchUpdate = z.infer<typeof batchUpdateSchema>;
export type BatchResult = z.infer<typeof batchResultSchema>;
