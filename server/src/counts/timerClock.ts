import type { Clock } from '../clock';

export type CancelTimer = () => void;

export interface TimerClock extends Clock {
  setTimer(callback: () => void, delayMs: number): CancelTimer;
}

export function createTimerClock(clock: Clock): TimerClock {
  return {
    now: () => clock.now(),
    setTimer: (callback, delayMs) => {
      // A pending check must not keep the process alive after the server closes.
      const timer = setTimeout(callback, Math.ceil(delayMs)).unref();
      return () => clearTimeout(timer);
    },
  };
}

/** Waits for `promise` for at most `timeoutMs`. Its work continues after the timeout. */
export async function waitWithTimeout(
  clock: TimerClock,
  promise: Promise<unknown>,
  timeoutMs: number,
): Promise<void> {
  await new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(() => resolve(undefined), timeoutMs);
    promise.finally(cancelTimer).then(resolve, reject);
  });
}
