import { z } from '@hono/zod-openapi';

/**
 * Documents the known values but accepts any string, so a value that Google adds breaks no form.
 * Each of Google's enums has an `_UNSPECIFIED` value, which means that the field is not set.
 */
export function defineOpenEnum(knownValues: string[]): z.ZodOptional<z.ZodString> {
  return z
    .string()
    .openapi({ enum: knownValues })
    .optional()
    .overwrite((value) => (value?.endsWith('_UNSPECIFIED') ? undefined : value));
}
