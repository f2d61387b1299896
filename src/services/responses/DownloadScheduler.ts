import type { FormCount } from '../../domain/alerts/formCount';
import { getTotalDifference } from '../../domain/responses/responseChanges';
import { isTransientError } from '../../lib/api/ApiError';
import { getRetryDelayMs } from '../sync/backoff';
import type { DownloadScope } from './downloadResponses';
import type { FormResponses } from './FormResponses';

/** Decides when a form's responses are downloaded, and how many of them. */
export class DownloadScheduler {
  private watcherCount = 0;
  private pendingScope: DownloadScope | null = null;
  private isRunning = false;
  private failedAttemptCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private count: FormCount | null = null;
  /** What the totals still differed by after a full download: the server sees deletions late. */
  private acceptedDifference = 0;

  constructor(private readonly formResponses: FormResponses) {}

  /** Downloads `initialScope`, then follows the count until the result is called. */
  watchCount(initialScope: DownloadScope): () => void {
    this.watcherCount += 1;
    this.failedAttemptCount = 0;
    this.requestDownload(initialScope);
    return () => {
      this.watcherCount -= 1;
      if (this.watcherCount === 0) {
        clearTimeout(this.retryTimer);
      }
    };
  }

  reportCount(count: FormCount): void {
    const previousCount = this.count;
    this.count = count;
    if (previousCount && count.total < previousCount.total) {
      this.requestDownload('all');
    } else if (
      count.total !== previousCount?.total ||
      count.lastSubmittedAt !== previousCount.lastSubmittedAt
    ) {
      this.requestDownload('new');
    }
  }

  private requestDownload(scope: DownloadScope): void {
    this.addPendingScope(scope);
    if (!this.isRunning) {
      void this.runPendingDownloads();
    }
  }

  private addPendingScope(scope: DownloadScope): void {
    this.pendingScope = this.pendingScope === 'all' ? 'all' : scope;
  }

  private async runPendingDownloads(): Promise<void> {
    clearTimeout(this.retryTimer);
    this.isRunning = true;
    while (this.pendingScope !== null && this.watcherCount > 0) {
      const scope = this.pendingScope;
      this.pendingScope = null;
      try {
        await this.formResponses.download(scope);
        if (scope === 'new') {
          await this.reconcileTotals();
        } else {
          this.acceptedDifference = 0;
        }
        this.failedAttemptCount = 0;
      } catch (error) {
        // `formResponses.store` holds the error for the screen.
        this.addPendingScope(scope);
        this.scheduleRetry(error);
        break;
      }
    }
    this.isRunning = false;
  }

  private async reconcileTotals(): Promise<void> {
    const { count, formResponses } = this;
    // A count that changed during the download is compared after the download that it requested.
    if (!count || this.pendingScope !== null) {
      return;
    }
    const difference = getTotalDifference(formResponses.store.getState().responses, count);
    if (difference !== 0 && difference !== this.acceptedDifference) {
      await formResponses.download('all');
    }
    this.acceptedDifference = getTotalDifference(formResponses.store.getState().responses, count);
  }

  private scheduleRetry(error: unknown): void {
    if (isTransientError(error) && this.watcherCount > 0) {
      this.failedAttemptCount += 1;
      const delayMs = getRetryDelayMs(this.failedAttemptCount);
      this.retryTimer = setTimeout(() => this.requestDownload('new'), delayMs);
    }
  }
}
