import type { CompactResponse } from '../../domain/responses/compactResponse';
import { getSubmittedAt } from '../../domain/responses/responseOrder';
import { formatDateTime } from '../../i18n/format';
import { useNow } from '../useNow';

export const DATE_REFRESH_INTERVAL_MS = 60_000;

/** "Today, 9:38". */
export function useSubmittedTime(response: CompactResponse): string {
  return formatDateTime(getSubmittedAt(response), useNow(DATE_REFRESH_INTERVAL_MS));
}
