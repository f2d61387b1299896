import { Semaphore } from 'async-mutex';
import { retry } from 'es-toolkit';

import { hasErrorCode, isTransientError } from '../../lib/api/ApiError';
import { canReachServer } from '../connectionStore';
import { type AlertsContext, findForm, storeCount } from './alertsContext';

export interface RefreshOptions {
  /** A form whose count was checked or requested more recently is skipped. */
  maxAgeMs?: number;
  /** Drops the requests that have not started. */
  signal?: AbortSignal;
}

// The server's per-user budget is shared with the Responses screen.
const MAX_CONCURRENT_REQUEST_COUNT = 3;
const RATE_LIMIT_RETRY_OPTIONS = {
  retries: 2,
  delay: 2_000,
  shouldRetry: (error: unknown): boolean => hasErrorCode(error, 'rate_limited'),
};

/** Fetches counts once, for forms that no poll covers. */
export class CountRefresher {
  private readonly semaphore = new Semaphore(MAX_CONCURRENT_REQUEST_COUNT);
  private readonly requestTimes = new Map<string, number>();

  constructor(private readonly context: AlertsContext) {}

  async refreshCounts(localIds: readonly string[], options: RefreshOptions = {}): Promise<void> {
    await Promise.all(
      localIds.map((localId) =>
        this.semaphore.runExclusive(() => this.refreshCount(localId, options)),
      ),
    );
  }

  private async refreshCount(localId: string, options: RefreshOptions): Promise<void> {
    const { countsApi, diagnostics } = this.context;
    const formId = findForm(this.context, 'localId', localId)?.formId;
    if (!formId || !this.shouldRefresh(localId, options)) {
      return;
    }
    this.requestTimes.set(localId, Date.now());
    try {
      const count = await retry(() => countsApi.getResponseCount(formId), RATE_LIMIT_RETRY_OPTIONS);
      await storeCount(this.context, localId, count);
    } catch (error) {
      if (isTransientError(error)) {
        this.requestTimes.delete(localId);
        throw error;
      }
      // One deleted or view-only form must not fail the refresh of the whole list.
      diagnostics.reportFailure('sync', error);
    }
  }

  private shouldRefresh(localId: string, { maxAgeMs, signal }: RefreshOptions): boolean {
    const { connectionStore, counts } = this.context;
    if (signal?.aborted || !canReachServer(connectionStore.getState())) {
      return false;
    }
    const checkedAt = counts.getValue(localId)?.checkedAt ?? 0;
    const requestedAt = this.requestTimes.get(localId) ?? 0;
    return maxAgeMs === undefined || Date.now() - Math.max(checkedAt, requestedAt) >= maxAgeMs;
  }
}
