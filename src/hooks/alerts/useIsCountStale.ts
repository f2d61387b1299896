import { isCountStale } from '../../domain/alerts/formCount';
import { useNow } from '../useNow';

const STALENESS_CHECK_INTERVAL_MS = 10_000;

/** A count that was never checked is stale too. */
export function useIsCountStale(checkedAt: number | undefined): boolean {
  const now = useNow(STALENESS_CHECK_INTERVAL_MS);
  return checkedAt === undefined || isCountStale(checkedAt, now);
}
