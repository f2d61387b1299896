import { consumeToken, parseList } from '../api/tokenParsing';
import { assertArgument, GoogleApiError } from '../googleApiError';
import type { FileResource } from './fileResource';

type FilePredicate = (file: Pick<FileResource, 'name' | 'mimeType' | 'trashed'>) => boolean;

const INVALID_QUERY_MESSAGE = 'Invalid Value for parameter q';
const TOKEN_PATTERN = /'(?:[^'\\]|\\['\\])*'|!=|\w+|\S/g;

function parseStringLiteral(token: string): string {
  assertArgument(token.length >= 2 && token.startsWith("'"), INVALID_QUERY_MESSAGE);
  return token.slice(1, -1).replace(/\\(['\\])/g, '$1');
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Drive matches word prefixes, so "HelloWorld" contains "hello" but not "world". */
function containsWordPrefixes(name: string, searchText: string): boolean {
  const nameWords = splitWords(name);
  const prefixes = splitWords(searchText);
  if (prefixes.length === 0) {
    return name.includes(searchText);
  }
  return prefixes.every((prefix) => nameWords.some((word) => word.startsWith(prefix)));
}

function parseComparison(tokens: string[]): FilePredicate {
  const [field, operator, operand = ''] = tokens.splice(0, 3);
  if (field === 'name' && operator === 'contains') {
    const searchText = parseStringLiteral(operand);
    return (file) => containsWordPrefixes(file.name, searchText);
  }
  assertArgument(operator === '=' || operator === '!=', INVALID_QUERY_MESSAGE);
  const expectsEquality = operator === '=';
  if (field === 'name' || field === 'mimeType') {
    const value = parseStringLiteral(operand);
    return (file) => (file[field] === value) === expectsEquality;
  }
  if (field === 'trashed' && ['true', 'false'].includes(operand)) {
    return (file) => (String(file.trashed) === operand) === expectsEquality;
  }
  throw new GoogleApiError(400, INVALID_QUERY_MESSAGE);
}

function parseOperand(tokens: string[]): FilePredicate {
  if (!consumeToken(tokens, '(')) {
    return parseComparison(tokens);
  }
  const predicate = parseDisjunction(tokens);
  assertArgument(consumeToken(tokens, ')'), INVALID_QUERY_MESSAGE);
  return predicate;
}

function parseConjunction(tokens: string[]): FilePredicate {
  const predicates = parseList(tokens, 'and', parseOperand);
  return (file) => predicates.every((predicate) => predicate(file));
}

function parseDisjunction(tokens: string[]): FilePredicate {
  const predicates = parseList(tokens, 'or', parseConjunction);
  return (file) => predicates.some((predicate) => predicate(file));
}

/** Parses Drive's `q` on `name`, `mimeType` and `trashed`, with `and`, `or` and parentheses. */
export function parseFileQuery(query: string): FilePredicate {
  const tokens = [...(query.match(TOKEN_PATTERN) ?? [])];
  if (tokens.length === 0) {
    return () => true;
  }
  const predicate = parseDisjunction(tokens);
  assertArgument(tokens.length === 0, INVALID_QUERY_MESSAGE);
  return predicate;
}
