import { isEqual } from 'es-toolkit';

import type { FormCount } from '../alerts/formCount';
import type { FormResponse } from '../forms/types';

/**
 * An edit moves `lastSubmittedTime`, so answer texts need no comparison, which would dominate a
 * refresh. Regrading does not move it.
 */
export function isSameResponse(cached: FormResponse | undefined, fetched: FormResponse): boolean {
  const cachedAnswers = cached?.answers ?? {};
  const fetchedAnswers = Object.entries(fetched.answers ?? {});
  return (
    cached?.lastSubmittedTime === fetched.lastSubmittedTime &&
    cached.totalScore === fetched.totalScore &&
    Object.keys(cachedAnswers).length === fetchedAnswers.length &&
    fetchedAnswers.every(([questionId, { grade }]) =>
      isEqual(cachedAnswers[questionId]?.grade, grade),
    )
  );
}

/**
 * How many more responses the cache holds than the server counted; negative if it holds fewer.
 * Responses that arrived after the count are no disagreement.
 */
export function getTotalDifference(responses: readonly FormResponse[], count: FormCount): number {
  if (responses.length <= count.total) {
    return responses.length - count.total;
  }
  const countedUntil = count.lastSubmittedAt ?? count.checkedAt;
  const countedResponses = responses.filter(
    ({ createTime }) => Date.parse(createTime) <= countedUntil,
  );
  return Math.max(countedResponses.length - count.total, 0);
}
