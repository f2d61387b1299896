import { StorageError } from '../../db/database';
import { hasErrorCode, isTransientError } from '../../lib/api/ApiError';
import { getErrorCode } from '../../lib/getErrorCode';
import { getRetryDelayMs, MAX_ATTEMPT_COUNT } from './backoff';
import { flushForm, needsFlush } from './flushForm';
import type { FormSession } from './FormSession';
import { isAccessErrorCode } from './syncErrors';

export const FLUSH_DEBOUNCE_MS = 800;

/** Decides when one form's queue is flushed, and what a failed attempt leads to. */
export class FlushScheduler {
  private readonly session: FormSession;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failedAttemptCount = 0;

  constructor(session: FormSession) {
    this.session = session;
  }

  /** Debounced, except in the background, where timers stop. It never shortens a retry's delay. */
  scheduleFlush(): void {
    if (this.isRetryScheduled) {
      return;
    }
    if (this.session.dependencies.connectionStore.getState().isForeground) {
      this.startTimer(FLUSH_DEBOUNCE_MS);
    } else {
      void this.runFlush();
    }
  }

  /** Resets the backoff and flushes now. Never rejects. */
  restartFlush(): Promise<void> {
    this.failedAttemptCount = 0;
    return this.runFlush();
  }

  cancelTimer(): void {
    clearTimeout(this.timer);
    if (this.isRetryScheduled) {
      this.session.setStatus({ nextRetryAt: null });
    }
  }

  private get isRetryScheduled(): boolean {
    return this.session.store.getState().nextRetryAt !== null;
  }

  private startTimer(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.session.isStopped) {
      this.timer = setTimeout(() => void this.runFlush(), delayMs);
    }
  }

  private async runFlush(): Promise<void> {
    const { session } = this;
    this.cancelTimer();
    await session.lock
      .runExclusive(async () => {
        // A flush that held the lock in the meantime has failed.
        if (!this.isRetryScheduled) {
          await this.attemptFlush().catch((error: unknown) => this.handleFailure(error));
        }
      })
      .catch((error: unknown) => session.reportFailure(error));
  }

  private async attemptFlush(): Promise<void> {
    const { session } = this;
    const { errorCode } = session.record;
    // An access error stays until a fetch succeeds.
    if (errorCode !== null && !isAccessErrorCode(errorCode)) {
      this.failedAttemptCount = 0;
      await session.updateRecord({ errorCode: null });
    }
    if (!session.canReachServer || !needsFlush(session)) {
      return;
    }
    session.setStatus({ isSyncing: true });
    try {
      await flushForm(session);
      this.failedAttemptCount = 0;
    } finally {
      session.setStatus({ isSyncing: false });
    }
  }

  private async handleFailure(error: unknown): Promise<void> {
    const { session } = this;
    session.reportFailure(error);
    // Reconnecting or signing in restarts the flush, so waiting for either uses no attempts.
    if (!session.canReachServer) {
      return;
    }
    this.failedAttemptCount += 1;
    if (isRetryable(error) && this.failedAttemptCount < MAX_ATTEMPT_COUNT) {
      const delayMs = getRetryDelayMs(this.failedAttemptCount);
      this.startTimer(delayMs);
      session.setStatus({ nextRetryAt: Date.now() + delayMs });
    } else {
      await session.updateRecord({ errorCode: getErrorCode(error) });
    }
  }
}

/** A 401 that did not expire the session was the reply to a token that has since been replaced. */
function isRetryable(error: unknown): boolean {
  return (
    isTransientError(error) || error instanceof StorageError || hasErrorCode(error, 'unauthorized')
  );
}
