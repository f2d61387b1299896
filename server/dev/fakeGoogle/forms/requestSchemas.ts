import { z } from 'zod';

import {
  defineMessage,
  infoSchema,
  itemSchema,
  publishSettingsSchema,
  settingsSchema,
  type Form,
} from './formSchemas';

const locationSchema = defineMessage({ index: z.int32() });

export const batchRequestSchema = defineMessage({
  updateFormInfo: defineMessage({ info: infoSchema, updateMask: z.string() }),
  updateSettings: defineMessage({ settings: settingsSchema, updateMask: z.string() }),
  createItem: defineMessage({ item: itemSchema, location: locationSchema }),
  updateItem: defineMessage({ item: itemSchema, location: locationSchema, updateMask: z.string() }),
  moveItem: defineMessage({ originalLocation: locationSchema, newLocation: locationSchema }),
  deleteItem: defineMessage({ location: locationSchema }),
});

export const batchUpdateBodySchema = defineMessage({
  requests: z.array(batchRequestSchema),
  writeControl: defineMessage({ requiredRevisionId: z.string() }),
  includeFormInResponse: z.boolean(),
});

export const publishSettingsBodySchema = defineMessage({
  publishSettings: publishSettingsSchema,
  updateMask: z.enum(['publishState', 'publish_state', '*']),
});

export type Location = z.infer<typeof locationSchema>;
export type BatchRequest = z.infer<typeof batchRequestSchema>;
export type RequestOfKind<Kind extends keyof BatchRequest> = NonNullable<BatchRequest[Kind]>;

export interface BatchReply {
  createItem?: { itemId?: string; questionId?: string[] };
}

export interface BatchUpdateResponse {
  replies: BatchReply[];
  writeControl: { requiredRevisionId: string };
  form?: Form;
}
