import { setImmediate as flushPromises } from 'node:timers/promises';

import type { CancelTimer, TimerClock } from '../../../src/counts/timerClock';

interface Timer {
  dueAt: number;
  callback: (() => void) | undefined;
}

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export class SimulatedClock implements TimerClock {
  private currentTime = Date.UTC(2027, 0, 1);
  /** Latest first, so the next timer is the last element. */
  private readonly timers: Timer[] = [];

  now(): number {
    return this.currentTime;
  }

  setTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer: Timer = { dueAt: this.currentTime + Math.ceil(delayMs), callback };
    const index = this.timers.findLastIndex(({ dueAt }) => dueAt > timer.dueAt) + 1;
    this.timers.splice(index, 0, timer);
    return () => {
      timer.callback = undefined;
    };
  }

  /** Runs the timers that are due within `durationMs`, and the promise callbacks after each. */
  async advanceTime(durationMs: number): Promise<void> {
    await this.runUntilSettled(this.createDelay(durationMs));
  }

  createDelay(delayMs: number): Promise<void> {
    return new Promise((resolve) => this.setTimer(resolve, delayMs));
  }

  /** Advances time only as far as `promise` needs. */
  async runUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
    const state = { isSettled: false };
    void Promise.allSettled([promise]).then(() => (state.isSettled = true));
    await flushPromises();
    while (!state.isSettled) {
      const timer = this.timers.pop();
      if (timer === undefined) {
        throw new Error('promise is pending and no timer is set');
      }
      this.currentTime = timer.dueAt;
      timer.callback?.();
      await flushPromises();
    }
    return promise;
  }
}
