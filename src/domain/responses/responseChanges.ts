import { isEqual } from 'es-toolkit';

import type { FormCount } from '../alerts/formCount';
import type { CompactResponse } from './compactResponse';

/**
 * An edit moves `lastSubmittedTime`, so answer texts need no comparison, which would dominate a
 * refresh. Regrading does not move it.
 */
export function isSameResponse(
  cached: CompactResponse | undefined,
  fetched: CompactResponse,
): boolean {
  return (
    cached?.lastSubmittedTime === fetched.lastSubmittedTime &&
    cached.totalScore === fetched.totalScore &&
    Object.keys(cached.answers).length === Object.keys(fetched.answers).length &&
    isEqual(cached.grades, fetched.grades)
  );
}

/**
 * How many more responses the cache holds than the server counted; negative if it holds fewer.
 * Responses that arrived after the count are no disagreement.
 */
export function getTotalDifference(
  responses: readonly CompactResponse[],
  count: FormCount,
): number {
  if (responses.length <= count.total) {
    return responses.length - count.total;
  }
  const countedUntil = count.lastSubmittedAt ?? count.checkedAt;
  const countedResponses = responses.filter(
    ({ createTime }) => Date.parse(createTime) <= countedUntil,
  );
  return Math.max(countedResponses.length - count.total, 0);
}
