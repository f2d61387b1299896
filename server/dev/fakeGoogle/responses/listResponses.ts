import type { FileCall } from '../api/defineMethod';
import { getPage } from '../api/pagination';
import { assertArgument } from '../googleApiError';
import type { FormResponse } from './responseSchemas';

const MAX_PAGE_SIZE = 5_000;
const FILTER_PATTERN = /^timestamp (>=?) (\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{1,9})?Z)$/;

/** Pads the fraction to nanoseconds, so that timestamps of any precision compare as strings. */
function normalizeTimestamp(timestamp: string): string {
  const [seconds = '', fraction = ''] = timestamp.replace('Z', '').split('.');
  return `${seconds}.${fraction.padEnd(9, '0')}`;
}

function parseFilter(filter: string): (response: FormResponse) => boolean {
  if (filter === '') {
    return () => true;
  }
  const [, operator, timestamp] = FILTER_PATTERN.exec(filter) ?? [];
  assertArgument(timestamp, `Invalid filter: ${filter}`);
  const lowerBound = normalizeTimestamp(timestamp);
  return ({ lastSubmittedTime }) => {
    const submittedTime = normalizeTimestamp(lastSubmittedTime);
    return operator === '>' ? submittedTime > lowerBound : submittedTime >= lowerBound;
  };
}

export function listResponses({ grant, file, query }: FileCall): object {
  const { filter = '' } = query;
  // Response ids are random, so this order is stable but unrelated to submission time.
  const responses = [...file.responsesById.values()]
    .filter(parseFilter(filter))
    .sort((first, second) => (first.responseId < second.responseId ? -1 : 1));
  const { elements, nextPageToken } = getPage(responses, {
    query,
    defaultPageSize: MAX_PAGE_SIZE,
    maxPageSize: grant.account.settings.responsesPageSize ?? MAX_PAGE_SIZE,
    listKey: `${file.formId}/${filter}`,
  });
  return { responses: elements.length > 0 ? elements : undefined, nextPageToken };
}
