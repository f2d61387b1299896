import { describe, expect, it } from 'vitest';

import type { ErrorCode } from '../../src/http/apiError';
import { getIntervals } from './support/callStatistics';
import { CountSimulation } from './support/countSimulation';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './support/simulatedClock';

async function setUpFailingForm(errorCode: ErrorCode) {
  const simulation = new CountSimulation();
  const device = simulation.createDevice();
  simulation.gateway.submitResponses('form', 2);
  const registration = await simulation.registerForm(device, 'form');
  simulation.failCalls(errorCode);
  await simulation.clock.advanceTime(5.5 * MINUTE_MS);
  return { simulation, device, registration };
}

describe('check failures', () => {
  it.each(['unauthorized', 'missing_scope', 'forbidden', 'not_found'] as const)(
    'stops on %s and reports it with the last count',
    async (errorCode) => {
      const { simulation, device, registration } = await setUpFailingForm(errorCode);

      expect(simulation.listCheckTimes()).toHaveLength(2);
      expect(await simulation.pollCounts(device)).toMatchObject([{ ...registration, errorCode }]);
    },
  );

  it('resumes a stopped form when it is registered again', async () => {
    const { simulation, device } = await setUpFailingForm('forbidden');
    simulation.clearFaults();

    await simulation.registerForm(device, 'form');
    simulation.gateway.submitResponses('form', 1);
    await simulation.clock.advanceTime(MINUTE_MS + SECOND_MS);

    expect(await simulation.pollCounts(device)).toMatchObject([
      { receivedCount: 1, errorCode: undefined },
    ]);
  });

  it('keeps the last count and keeps checking while Google is unavailable', async () => {
    const { simulation, device, registration } = await setUpFailingForm('google_unavailable');

    expect(simulation.listCheckTimes()).toHaveLength(6);
    expect(await simulation.pollCounts(device)).toMatchObject([
      { ...registration, errorCode: undefined },
    ]);
  });

  it('checks a deleted live form only once', async () => {
    const simulation = new CountSimulation();
    simulation.failCalls('not_found');

    await simulation.pollRepeatedly(simulation.createDevice(), ['form'], 3 * MINUTE_MS);

    expect(simulation.listCheckTimes()).toHaveLength(1);
  });

  it('doubles the interval of a failing live form up to 60 s', async () => {
    const simulation = new CountSimulation();
    simulation.failCalls('google_unavailable');

    await simulation.pollRepeatedly(simulation.createDevice(), ['form'], 3 * MINUTE_MS);

    expect(getIntervals(simulation.listCheckTimes())).toEqual([
      5_000, 10_000, 20_000, 40_000, 60_000,
    ]);
  });

  it('backs off exponentially on 429', async () => {
    const simulation = new CountSimulation();
    simulation.failCalls('rate_limited');

    await simulation.pollRepeatedly(simulation.createDevice(), ['form'], 20 * SECOND_MS);

    expect(getIntervals(simulation.listCheckTimes())).toEqual([1_000, 2_000, 4_000, 8_000]);
  });

  it('keeps other forms on schedule while one hangs', async () => {
    const simulation = new CountSimulation();
    simulation.delayCalls(HOUR_MS, (call) => call.formId === 'hanging-form');

    await simulation.pollRepeatedly(
      simulation.createDevice(),
      ['hanging-form', 'form'],
      16 * SECOND_MS,
    );

    expect(getIntervals(simulation.listCheckTimes('form'))).toEqual([5_000, 5_000, 5_000]);
  });

  it('answers a poll within 2 s when the first check of a form hangs', async () => {
    const simulation = new CountSimulation();
    simulation.delayCalls(HOUR_MS, (call) => call.formId === 'hanging-form');
    const startTime = simulation.clock.now();

    const counts = await simulation.pollCounts(simulation.createDevice(), ['hanging-form', 'form']);

    expect(simulation.clock.now() - startTime).toBe(2 * SECOND_MS);
    expect(counts.map((count) => count.total)).toEqual([undefined, 0]);
  });

  it("continues with another device's session when one grant is revoked", async () => {
    const simulation = new CountSimulation();
    const revokedDevice = simulation.createDevice();
    const otherDevice = simulation.createDevice();
    await simulation.registerForm(revokedDevice, 'form');
    await simulation.registerForm(otherDevice, 'form');
    simulation.failCalls(
      'unauthorized',
      (call) => call.sessionId === revokedDevice.session.sessionId,
    );

    simulation.gateway.submitResponses('form', 1);
    await simulation.clock.advanceTime(2.5 * MINUTE_MS);

    expect(await simulation.pollCounts(otherDevice)).toMatchObject([
      { receivedCount: 1, errorCode: undefined },
    ]);
  });
});
