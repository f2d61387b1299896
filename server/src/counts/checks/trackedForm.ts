import { type ErrorCode, hasErrorCode } from '../../http/apiError';
import type { CallPriority } from '../budget/quota';
import type { FormKey } from '../formKey';
import type { CancelTimer } from '../timerClock';
import type { CountSnapshot } from './countSnapshot';

export const ALERT_INTERVAL_MS = 60_000;
const LIVE_INTERVAL_MS = 5_000;
export const LIVE_LEASE_MS = 15_000;

/** Retrying cannot fix these; the user has to sign in, grant access or choose another form. */
const PERMANENT_ERROR_CODES: ErrorCode[] = [
  'unauthorized',
  'missing_scope',
  'file_access_required',
  'forbidden',
  'not_found',
];

/** The in-memory state that decides when a form's next check is due. */
export class TrackedForm {
  snapshot: CountSnapshot | undefined;
  cancelScheduledCheck: CancelTimer | undefined;
  cancelLeaseTimer: CancelTimer | undefined;
  private readonly leaseExpiryBySessionId = new Map<string, number>();
  // Each session has its own Google grant, so one device can lose access while another keeps it.
  private readonly errorCodeBySessionId = new Map<string, ErrorCode>();
  private lastAttemptAt = 0;
  private notifiedAt = 0;
  private failureCount = 0;

  constructor(readonly key: FormKey) {}

  getPriority(now: number): CallPriority {
    const isLive = this.notifiedAt > this.lastAttemptAt || this.listLiveSessionIds(now).length > 0;
    return isLive ? 'live' : 'alert';
  }

  getDueAt(now: number): number {
    const intervalMs = this.getPriority(now) === 'live' ? LIVE_INTERVAL_MS : ALERT_INTERVAL_MS;
    const backoffFactor = 2 ** Math.max(0, this.failureCount - 1);
    return this.lastAttemptAt + Math.min(intervalMs * backoffFactor, ALERT_INTERVAL_MS);
  }

  getErrorCode(sessionId: string): ErrorCode | undefined {
    return this.errorCodeBySessionId.get(sessionId);
  }

  hasFreshSnapshot(now: number): boolean {
    return this.snapshot !== undefined && now - this.snapshot.checkedAt < LIVE_INTERVAL_MS;
  }

  listLiveSessionIds(now: number): string[] {
    return [...this.leaseExpiryBySessionId]
      .filter(([, expiresAt]) => expiresAt > now)
      .map(([sessionId]) => sessionId);
  }

  renewLiveLease(sessionId: string, now: number): void {
    this.leaseExpiryBySessionId.set(sessionId, now + LIVE_LEASE_MS);
  }

  recordNotification(now: number): void {
    this.notifiedAt = now;
  }

  /** Returns whether the session had an error. */
  clearError(sessionId: string): boolean {
    return this.errorCodeBySessionId.delete(sessionId);
  }

  recordSnapshot(snapshot: CountSnapshot): void {
    this.snapshot = snapshot;
    this.lastAttemptAt = snapshot.checkedAt;
    this.failureCount = 0;
  }

  recordFailure(sessionId: string, error: unknown, now: number): void {
    // The budget backs off after a 429, and the form stays due.
    if (hasErrorCode(error, 'rate_limited')) {
      return;
    }
    this.lastAttemptAt = now;
    if (hasErrorCode(error, ...PERMANENT_ERROR_CODES)) {
      this.errorCodeBySessionId.set(sessionId, error.code);
    } else {
      this.failureCount += 1;
    }
  }
}
