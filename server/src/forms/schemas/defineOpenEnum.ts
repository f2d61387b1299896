import { z } from '@hono/zod-openapi';

/** Documents the known values but accepts any string, so a value that Google adds breaks no form. */
export function defineOpenEnum(knownValues: string[]): z.ZodString {
  return z.string().openapi({ enum: knownValues });
}
