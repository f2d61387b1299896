import { z } from 'zod';

import { assertArgument } from '../googleApiError';
import { deleteDefaultFields, isJsonObject, type JsonObject } from '../json';
import { ITEM_KINDS, QUESTION_KINDS } from './formSchemas';

const ONEOF_GROUPS: string[][] = [ITEM_KINDS, QUESTION_KINDS];

function hasPath(schema: unknown, [field, ...remainingFields]: string[]): boolean {
  if (field === undefined) {
    return true;
  }
  const message = schema instanceof z.ZodOptional ? schema.unwrap() : schema;
  return (
    message instanceof z.ZodObject &&
    Object.hasOwn(message.shape, field) &&
    hasPath(message.shape[field], remainingFields)
  );
}

export function parseFieldMask(schema: z.ZodObject, updateMask: string | undefined): string[] {
  assertArgument(updateMask, 'updateMask is required');
  if (updateMask === '*') {
    return Object.keys(schema.shape);
  }
  const paths = updateMask.split(',');
  for (const path of paths) {
    assertArgument(hasPath(schema, path.split('.')), `Invalid field mask path: ${path}`);
  }
  return paths;
}

function copyPath(
  target: unknown,
  source: unknown,
  [field, ...remainingFields]: string[],
): unknown {
  if (field === undefined || (target === undefined && source === undefined)) {
    return source;
  }
  const result: JsonObject = isJsonObject(target) ? { ...target } : {};
  const sourceValue = isJsonObject(source) ? source[field] : undefined;
  const value = copyPath(result[field], sourceValue, remainingFields);
  if (sourceValue !== undefined) {
    for (const member of ONEOF_GROUPS.find((group) => group.includes(field)) ?? []) {
      result[member] = undefined;
    }
  }
  result[field] = value;
  return result;
}

/**
 * Returns a copy of `target` with the fields at `paths` taken from `source`. A field that `source`
 * lacks is cleared, a list is replaced whole, and setting a oneof member clears the other members.
 */
export function applyFieldMask<Message>(
  schema: z.ZodType<Message>,
  target: Message,
  source: Message,
  paths: string[],
): Message {
  const result = schema.parse(
    paths.reduce<unknown>((merged, path) => copyPath(merged, source, path.split('.')), target),
  );
  deleteDefaultFields(result);
  return result;
}
