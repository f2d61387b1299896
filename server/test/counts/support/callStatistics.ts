import { MINUTE_MS } from './simulatedClock';

/** The most calls in any sliding minute. `callTimes` is in ascending order. */
export function getPeakCallsPerMinute(callTimes: readonly number[]): number {
  let windowTimes: number[] = [];
  let peakCallCount = 0;
  for (const callTime of callTimes) {
    windowTimes = [...windowTimes.filter((time) => time >= callTime - MINUTE_MS), callTime];
    peakCallCount = Math.max(peakCallCount, windowTimes.length);
  }
  return peakCallCount;
}

export function getIntervals(times: readonly number[]): number[] {
  return times.slice(1).map((time, index) => time - (times[index] ?? time));
}

/** Counts the forms checked twice before each of `formCount` forms was checked once. */
export function countEarlyRepeats(checkedFormIds: readonly string[], formCount: number): number {
  const seenIds = new Set<string>();
  const repeatedIds = new Set<string>();
  for (const formId of checkedFormIds) {
    (seenIds.has(formId) ? repeatedIds : seenIds).add(formId);
    if (seenIds.size === formCount) {
      return repeatedIds.size;
    }
  }
  throw new Error(`only ${seenIds.size} of ${formCount} forms were checked`);
}
