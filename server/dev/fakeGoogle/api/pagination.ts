import { assertArgument } from '../googleApiError';
import { hashText } from '../seededRandom';

interface PageRequest {
  query: Record<string, string>;
  defaultPageSize: number;
  /** Makes pages shorter than the caller asked for, as Google may. */
  maxPageSize: number;
  /** A `pageToken` is valid only with the `listKey` that it was issued for. */
  listKey: string;
}

interface Page<Element> {
  elements: Element[];
  nextPageToken?: string;
}

export function getPage<Element>(elements: Element[], request: PageRequest): Page<Element> {
  const { query, defaultPageSize, maxPageSize, listKey } = request;
  const requestedPageSize = Number(query.pageSize ?? defaultPageSize);
  assertArgument(
    Number.isInteger(requestedPageSize) && requestedPageSize > 0,
    'pageSize must be a positive integer',
  );
  const tokenPrefix = `~${hashText(listKey)}+/=`;
  const pageToken = query.pageToken || `${tokenPrefix}0`;
  const startIndex = Number(pageToken.slice(tokenPrefix.length));
  assertArgument(
    pageToken.startsWith(tokenPrefix) && Number.isInteger(startIndex),
    'pageToken is invalid or belongs to a request with other parameters',
  );
  const endIndex = startIndex + Math.min(requestedPageSize, maxPageSize);
  return {
    elements: elements.slice(startIndex, endIndex),
    nextPageToken: endIndex < elements.length ? `${tokenPrefix}${endIndex}` : undefined,
  };
}
