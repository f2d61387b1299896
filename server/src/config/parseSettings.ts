import type { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** Throws an error that names each missing or invalid variable. An empty value counts as unset. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const trimmedEntries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(trimmedEntries), {
    error: (issue) => (issue.input === undefined ? 'not set' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new Error(['Invalid environment variables:', ...lines].join('\n'));
  }
  return result.data;
}
