/** Times are epoch milliseconds. */
export interface FormCount {
  total: number;
  /** When the server read `total` from Google. */
  checkedAt: number;
  /** The latest submission or edit. */
  lastSubmittedAt: number | null;
  /** New responses in equal, recent periods, oldest first. */
  recentArrivals: readonly number[];
}

/** Only a poll reports the optional fields. */
export type CountUpdate = Pick<FormCount, 'total' | 'checkedAt'> & Partial<FormCount>;

const STALE_AFTER_MS = 2 * 60_000;

export function getStaleTime(checkedAt: number): number {
  return checkedAt + STALE_AFTER_MS;
}

export function isCountStale(checkedAt: number, now: number): boolean {
  return now >= getStaleTime(checkedAt);
}

/** Replies can arrive out of order, so an update older than `count` is ignored. */
export function mergeCount(count: FormCount | undefined, update: CountUpdate): FormCount {
  if (count && count.checkedAt > update.checkedAt) {
    return count;
  }
  return {
    total: update.total,
    checkedAt: update.checkedAt,
    lastSubmittedAt: update.lastSubmittedAt ?? count?.lastSubmittedAt ?? null,
    recentArrivals: update.recentArrivals ?? count?.recentArrivals ?? [],
  };
}
