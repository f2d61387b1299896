import { describe, expect, it } from 'vitest';

import { CallBudget, type CallRequest } from '../../src/counts/budget/callBudget';
import { CALL_PRIORITIES } from '../../src/counts/budget/quota';
import { ApiError } from '../../src/http/apiError';
import { getIntervals, getPeakCallsPerMinute } from './support/callStatistics';
import { MINUTE_MS, SECOND_MS, SimulatedClock } from './support/simulatedClock';

function setUpBudget(projectCallsPerMinute = 450, userCallsPerMinute = 180) {
  const clock = new SimulatedClock();
  const budget = new CallBudget(clock, { projectCallsPerMinute, userCallsPerMinute });
  const calls: (CallRequest & { time: number })[] = [];
  const runCall = (request: CallRequest, error?: Error) =>
    budget.runCall(request, async () => {
      calls.push({ ...request, time: clock.now() });
      if (error) {
        throw error;
      }
    });
  const enqueueCalls = (count: number, request: CallRequest, error?: Error) =>
    Promise.allSettled(Array.from({ length: count }, () => runCall(request, error)));
  return { clock, calls, runCall, enqueueCalls };
}

const interactiveRequest = { userSub: 'user', priority: 'interactive' } as const;
const liveRequest = { userSub: 'user', priority: 'live' } as const;
const alertRequest = { userSub: 'user', priority: 'alert' } as const;
const throttleError = new ApiError('rate_limited', 'Quota exceeded');

describe('CallBudget', () => {
  it.each([
    { userCount: 1, projectLimit: 450, userLimit: 180 },
    { userCount: 4, projectLimit: 450, userLimit: 180 },
    { userCount: 3, projectLimit: 17, userLimit: 10 },
  ])(
    'keeps $userCount users within $projectLimit calls a minute and $userLimit each',
    async ({ userCount, projectLimit, userLimit }) => {
      const { clock, calls, enqueueCalls } = setUpBudget(projectLimit, userLimit);
      const userSubs = Array.from({ length: userCount }, (_, index) => `user-${index}`);

      for (let round = 0; round < 12; round++) {
        for (const userSub of userSubs) {
          CALL_PRIORITIES.forEach((priority) => enqueueCalls(25, { userSub, priority }));
        }
        await clock.advanceTime(13 * SECOND_MS);
      }

      const userPeaks = userSubs.map((userSub) =>
        getPeakCallsPerMinute(
          calls.filter((call) => call.userSub === userSub).map((call) => call.time),
        ),
      );
      const projectPeak = getPeakCallsPerMinute(calls.map((call) => call.time));
      expect(Math.max(...userPeaks)).toBeLessThanOrEqual(userLimit);
      expect(projectPeak).toBeLessThanOrEqual(projectLimit);
      expect(projectPeak).toBeGreaterThan(0.9 * Math.min(projectLimit, userCount * userLimit));
    },
  );

  it('serves interactive calls, then live forms, then alert-only forms', async () => {
    const { clock, calls, runCall, enqueueCalls } = setUpBudget();
    await enqueueCalls(2, alertRequest);

    await clock.runUntilSettled(
      Promise.all(
        [alertRequest, liveRequest, interactiveRequest].map((request) => runCall(request)),
      ),
    );

    expect(calls.slice(2).map((call) => call.priority)).toEqual(['interactive', 'live', 'alert']);
  });

  it('starts an interactive call at once despite a backlog of checks', async () => {
    const { clock, runCall, enqueueCalls } = setUpBudget();
    void enqueueCalls(500, liveRequest);
    await clock.advanceTime(90 * SECOND_MS);
    const startTime = clock.now();

    await clock.runUntilSettled(runCall(interactiveRequest));

    expect(clock.now()).toBe(startTime);
  });

  it.each(['live', 'alert'] as const)(
    'gives %s calls a share under constant interactive load',
    async (priority) => {
      const { clock, calls, enqueueCalls } = setUpBudget();
      void enqueueCalls(200, liveRequest);
      void enqueueCalls(200, alertRequest);

      for (let second = 0; second < 60; second++) {
        void enqueueCalls(10, interactiveRequest);
        await clock.advanceTime(SECOND_MS);
      }

      expect(calls.filter((call) => call.priority === priority).length).toBeGreaterThanOrEqual(15);
    },
  );

  it('rejects an interactive call that gets no budget within 3 s, and never sends it', async () => {
    const { clock, calls, runCall, enqueueCalls } = setUpBudget(10, 10);
    await enqueueCalls(3, interactiveRequest);
    const startTime = clock.now();

    await expect(clock.runUntilSettled(runCall(interactiveRequest))).rejects.toMatchObject({
      code: 'rate_limited',
    });

    expect(clock.now() - startTime).toBe(3 * SECOND_MS);
    await clock.advanceTime(2 * MINUTE_MS);
    expect(calls).toHaveLength(3);
  });

  it("does not make a user wait behind another user's backlog", async () => {
    const { clock, runCall, enqueueCalls } = setUpBudget();
    void enqueueCalls(500, alertRequest);
    const startTime = clock.now();

    await clock.runUntilSettled(runCall({ userSub: 'other-user', priority: 'alert' }));

    expect(clock.now() - startTime).toBeLessThan(SECOND_MS);
  });

  it("pauses other users for at most 2 s after one user's repeated 429s", async () => {
    const { clock, runCall, enqueueCalls } = setUpBudget();
    await clock.runUntilSettled(enqueueCalls(8, liveRequest, throttleError));
    const startTime = clock.now();

    await clock.runUntilSettled(runCall({ userSub: 'other-user', priority: 'live' }));

    expect(clock.now() - startTime).toBe(2 * SECOND_MS);
  });

  it('resets the backoff after a successful call', async () => {
    const { clock, calls, enqueueCalls } = setUpBudget();

    for (const error of [throttleError, throttleError, undefined, throttleError, undefined]) {
      await clock.runUntilSettled(enqueueCalls(1, liveRequest, error));
    }

    expect(getIntervals(calls.map((call) => call.time))).toEqual([1_000, 2_000, 0, 1_000]);
  });
});
