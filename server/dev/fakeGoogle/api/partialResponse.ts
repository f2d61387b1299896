import { assertArgument } from '../googleApiError';
import { isJsonObject } from '../json';
import { consumeToken, parseList } from './tokenParsing';

type FieldPath = string[];

const INVALID_FIELDS_MESSAGE = 'Invalid field selection in parameter fields';

function parseSelector(tokens: string[]): FieldPath[] {
  const field = tokens.shift() ?? '';
  assertArgument(/^(\w+|\*)$/.test(field), INVALID_FIELDS_MESSAGE);
  if (consumeToken(tokens, '/') || consumeToken(tokens, '.')) {
    return parseSelector(tokens).map((path) => [field, ...path]);
  }
  if (consumeToken(tokens, '(')) {
    const paths = parseSelectorList(tokens);
    assertArgument(consumeToken(tokens, ')'), INVALID_FIELDS_MESSAGE);
    return paths.map((path) => [field, ...path]);
  }
  return [[field]];
}

function parseSelectorList(tokens: string[]): FieldPath[] {
  return parseList(tokens, ',', parseSelector).flat();
}

function projectValue(value: unknown, paths: FieldPath[]): unknown {
  if (paths.some((path) => path.length === 0)) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map((element) => projectValue(element, paths));
  }
  return isJsonObject(value) ? projectObject(value, paths) : undefined;
}

function projectObject(resource: object, paths: FieldPath[]): object {
  return Object.fromEntries(
    Object.entries(resource).flatMap(([field, value]) => {
      const subpaths = paths
        .filter(([firstField]) => firstField === field || firstField === '*')
        .map((path) => path.slice(1));
      return subpaths.length > 0 ? [[field, projectValue(value, subpaths)]] : [];
    }),
  );
}

/** Applies Google's `fields` parameter, as in `nextPageToken,files(id,capabilities/canEdit)`. */
export function selectFields(resource: object, fields: string): object {
  const tokens = [...(fields.match(/\w+|\S/g) ?? [])];
  const paths = parseSelectorList(tokens);
  assertArgument(tokens.length === 0, INVALID_FIELDS_MESSAGE);
  return projectObject(resource, paths);
}
