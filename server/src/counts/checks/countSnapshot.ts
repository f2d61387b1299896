import type { ResponseListing } from './responseLister';

export interface CountSnapshot {
  total: number;
  checkedAt: number;
  lastSubmittedAt: number | undefined;
  recentArrivals: number[];
}

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const BUCKET_COUNT = 10;
const SHORT_BUCKET_WIDTHS_MS = [MINUTE_MS / 2, 2 * MINUTE_MS, 10 * MINUTE_MS, 60 * MINUTE_MS];
const MIN_CHARTED_ARRIVAL_COUNT = 10;

/**
 * Counts arrivals in ten equal buckets, oldest first. A classroom fills a form in minutes and a
 * survey in days, so the width is the smallest one that shows ten arrivals, or all recent ones.
 */
export function bucketArrivals(arrivalAgesMs: readonly number[]): number[] {
  const recentAgesMs = arrivalAgesMs.filter((ageMs) => ageMs < BUCKET_COUNT * DAY_MS);
  const countArrivals = (minAgeMs: number, maxAgeMs: number): number =>
    recentAgesMs.filter((ageMs) => ageMs >= minAgeMs && ageMs < maxAgeMs).length;
  const minCount = Math.min(MIN_CHARTED_ARRIVAL_COUNT, recentAgesMs.length);
  const bucketWidthMs =
    SHORT_BUCKET_WIDTHS_MS.find(
      (widthMs) => countArrivals(0, BUCKET_COUNT * widthMs) >= minCount,
    ) ?? DAY_MS;
  return Array.from({ length: BUCKET_COUNT }, (_, index) =>
    countArrivals(index * bucketWidthMs, (index + 1) * bucketWidthMs),
  ).reverse();
}

export function buildSnapshot({ responses, checkedAt }: ResponseListing): CountSnapshot {
  const lastSubmittedAt = responses.reduce(
    (latestTime, response) => Math.max(latestTime, response.lastSubmittedTime),
    0,
  );
  // createTime is later than checkedAt for a response submitted during the check.
  const arrivalAgesMs = responses.map(({ createTime }) => Math.max(0, checkedAt - createTime));
  return {
    total: responses.length,
    checkedAt,
    lastSubmittedAt: responses.length > 0 ? lastSubmittedAt : undefined,
    recentArrivals: bucketArrivals(arrivalAgesMs),
  };
}
