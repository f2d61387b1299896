import type { Account } from '../accounts';
import { GoogleApiError } from '../googleApiError';
import type { GoogleState } from '../googleState';
import type { QuotaMetric } from './methods';

const QUOTA_WINDOW_MS = 60_000;

const QUOTAS = {
  read: { name: 'Read requests', projectLimit: 975, userLimit: 390 },
  expensiveRead: { name: 'Expensive read requests', projectLimit: 450, userLimit: 180 },
  write: { name: 'Write requests', projectLimit: 375, userLimit: 150 },
};

function countRecentRequests(accounts: Account[], metric: QuotaMetric): number {
  const windowStartMs = Date.now() - QUOTA_WINDOW_MS;
  return accounts
    .flatMap((account) => account.quotaUsage)
    .filter((usage) => usage.metric === metric && usage.timeMs > windowStartMs).length;
}

/** Only accounts with `isQuotaEnforced` are limited, and only they count towards the project. */
export function consumeQuota(state: GoogleState, account: Account, metric?: QuotaMetric): void {
  if (!metric || !account.settings.isQuotaEnforced) {
    return;
  }
  const { name, projectLimit, userLimit } = QUOTAS[metric];
  const isUserLimited = countRecentRequests([account], metric) >= userLimit;
  const projectRequestCount = countRecentRequests([...state.accountsByEmail.values()], metric);
  if (isUserLimited || projectRequestCount >= projectLimit) {
    const limitName = isUserLimited ? `${name} per minute per user` : `${name} per minute`;
    const message = `Quota exceeded for quota metric '${name}' and limit '${limitName}'.`;
    throw new GoogleApiError(429, message, 'RATE_LIMIT_EXCEEDED');
  }
  account.quotaUsage.push({ metric, timeMs: Date.now() });
}
