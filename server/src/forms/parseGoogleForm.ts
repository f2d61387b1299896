import type { forms_v1 } from '@googleapis/forms';
import { z } from '@hono/zod-openapi';

import { type Form, formSchema, infoSchema } from './schemas/formSchemas';
import { itemSchema } from './schemas/itemSchemas';
import { questionSchema } from './schemas/questionSchemas';

const { itemId, title, description } = itemSchema.shape;
const { questionId, required, grading } = questionSchema.shape;

/**
 * An item that fails `itemSchema`, such as a scale with no `high` or a new choice type, keeps its
 * index, text and ids and loses its type. The app shows it as unsupported.
 */
const unsupportedItemSchema = z.object({
  itemId,
  title,
  description,
  questionItem: z
    .object({ question: z.object({ questionId, required, grading }) })
    .optional()
    .catch(undefined),
  questionGroupItem: z
    .object({ questions: z.array(questionSchema) })
    .optional()
    .catch(undefined),
});

const googleFormSchema = formSchema.extend({
  revisionId: z.string().default(''),
  info: infoSchema.default({}),
  items: z.array(itemSchema.or(unsupportedItemSchema)).default([]),
});

export function parseGoogleForm(googleForm: forms_v1.Schema$Form): Form {
  return googleFormSchema.parse(googleForm);
}
