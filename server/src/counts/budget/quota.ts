/** Highest first. */
export const CALL_PRIORITIES = ['interactive', 'live', 'alert'] as const;

export type CallPriority = (typeof CALL_PRIORITIES)[number];

// One second over Google's minute, because network delay varies from call to call.
export const QUOTA_WINDOW_MS = 61_000;

const RESERVE_FRACTION = 0.1;
const MAX_SKIPPED_CALL_COUNT = 9;
const BASE_BACKOFF_MS = 1_000;

/**
 * Allows at most `callsPerMinute` calls in any sliding window. Nine tenths of them are evenly
 * paced, so that overload slows checks down and never stalls them. The rest is a reserve that
 * interactive calls can use at once.
 */
export class Quota {
  private readonly reserveSize: number;
  private readonly paceIntervalMs: number;
  private readonly skippedCallCounts = { interactive: 0, live: 0, alert: 0 };
  private reserveCallTimes: number[] = [];
  private nextPacedCallAt = 0;
  private backoffUntil = 0;
  private throttleCount = 0;

  constructor(
    callsPerMinute: number,
    private readonly maxBackoffMs: number,
  ) {
    this.reserveSize = Math.ceil(callsPerMinute * RESERVE_FRACTION);
    // The catch-up in recordCall can add one call to a window.
    this.paceIntervalMs = QUOTA_WINDOW_MS / (callsPerMinute - this.reserveSize - 1);
  }

  getAvailableAt(priority: CallPriority): number {
    const reserveAvailableAt = priority === 'interactive' ? this.getReserveAvailableAt() : Infinity;
    return Math.max(this.backoffUntil, Math.min(this.nextPacedCallAt, reserveAvailableAt));
  }

  isStarved(priority: CallPriority): boolean {
    return this.skippedCallCounts[priority] >= MAX_SKIPPED_CALL_COUNT;
  }

  /** True when a new Quota would behave the same. */
  isIdle(now: number): boolean {
    return now > Math.max(this.nextPacedCallAt, this.backoffUntil) + QUOTA_WINDOW_MS;
  }

  recordCall(priority: CallPriority, now: number): void {
    if (now >= this.nextPacedCallAt) {
      // A call also waits for the other quota. Catching up by one interval keeps the average pace.
      this.nextPacedCallAt = Math.max(this.nextPacedCallAt + this.paceIntervalMs, now);
    } else {
      this.reserveCallTimes = [...this.reserveCallTimes, now].slice(-this.reserveSize);
    }
    for (const skippedPriority of CALL_PRIORITIES) {
      this.skippedCallCounts[skippedPriority] += 1;
    }
    this.skippedCallCounts[priority] = 0;
  }

  recordThrottle(now: number): void {
    // Calls that were in flight together are refused together; that is one failure.
    if (now < this.backoffUntil) {
      return;
    }
    this.backoffUntil =
      now + Math.min(BASE_BACKOFF_MS * 2 ** this.throttleCount, this.maxBackoffMs);
    this.throttleCount += 1;
  }

  recordSuccess(): void {
    this.throttleCount = 0;
  }

  private getReserveAvailableAt(): number {
    const oldestCallTime = this.reserveCallTimes.at(-this.reserveSize);
    return oldestCallTime === undefined ? 0 : oldestCallTime + QUOTA_WINDOW_MS;
  }
}
