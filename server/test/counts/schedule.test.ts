import { describe, expect, it } from 'vitest';

import { countEarlyRepeats, getIntervals, getPeakCallsPerMinute } from './support/callStatistics';
import { buildFormIds, CountSimulation } from './support/countSimulation';
import { MINUTE_MS, SECOND_MS } from './support/simulatedClock';

describe('check schedule', () => {
  it('checks a registered form every 60 s', async () => {
    const simulation = new CountSimulation();
    await simulation.registerForm(simulation.createDevice(), 'form');

    await simulation.clock.advanceTime(3.5 * MINUTE_MS);

    expect(getIntervals(simulation.listCheckTimes())).toEqual([60_000, 60_000, 60_000]);
  });

  it('checks an unregistered form every 5 s while polls name it', async () => {
    const simulation = new CountSimulation();

    await simulation.pollRepeatedly(simulation.createDevice(), ['form'], 22 * SECOND_MS);

    expect(getIntervals(simulation.listCheckTimes())).toEqual([5_000, 5_000, 5_000, 5_000]);
  });

  it('returns the count in the first poll that names a form', async () => {
    const simulation = new CountSimulation();
    simulation.gateway.submitResponses('form', 3);
    const now = new Date(simulation.clock.now()).toISOString();

    const counts = await simulation.pollCounts(simulation.createDevice(), ['form', 'form']);

    expect(counts).toEqual([
      {
        formId: 'form',
        total: 3,
        checkedAt: now,
        lastSubmittedAt: now,
        recentArrivals: [0, 0, 0, 0, 0, 0, 0, 0, 0, 3],
      },
    ]);
  });

  it('drops an unregistered form 15 s after the last poll that named it', async () => {
    const simulation = new CountSimulation();
    await simulation.pollCounts(simulation.createDevice('user'), ['form']);

    await simulation.clock.advanceTime(5 * MINUTE_MS);

    expect(getIntervals(simulation.listCheckTimes())).toEqual([5_000, 5_000]);
    expect(
      simulation.services.scheduler.findForm({ userSub: 'user', formId: 'form' }),
    ).toBeUndefined();
  });

  it('returns a registered form to 60 s when polls stop naming it', async () => {
    const simulation = new CountSimulation();
    const device = simulation.createDevice();
    await simulation.registerForm(device, 'form');

    await simulation.pollCounts(device, ['form']);
    await simulation.clock.advanceTime(2.5 * MINUTE_MS);

    expect(getIntervals(simulation.listCheckTimes())).toEqual([5_000, 5_000, 60_000, 60_000]);
  });

  it('does not schedule a form that was only counted once', async () => {
    const simulation = new CountSimulation();
    const { session } = simulation.createDevice();

    await simulation.services.scheduler.checkFormNow({ ...session, formId: 'form' });
    await simulation.clock.advanceTime(5 * MINUTE_MS);

    expect(simulation.listCheckTimes()).toHaveLength(1);
  });

  it('stops checking a form when its last registration is deleted', async () => {
    const simulation = new CountSimulation();
    const { registrationId } = await simulation.registerForm(
      simulation.createDevice('user'),
      'form',
    );

    await simulation.services.registrationService.deleteRegistration('user', registrationId);
    await simulation.clock.advanceTime(5 * MINUTE_MS);

    expect(simulation.listCheckTimes()).toHaveLength(1);
  });

  it('makes no call after stop', async () => {
    const simulation = new CountSimulation();
    simulation.seedRegistrations(simulation.createDevice(), buildFormIds(50));
    simulation.restartServices();
    await simulation.clock.advanceTime(SECOND_MS);
    const callCount = simulation.gateway.calls.length;

    simulation.services.stop();
    await simulation.clock.advanceTime(5 * MINUTE_MS);

    expect(simulation.gateway.calls).toHaveLength(callCount);
  });

  it("shares one check among a user's devices and none among users", async () => {
    const simulation = new CountSimulation();
    for (const userSub of ['owner', 'owner', 'editor']) {
      simulation.seedRegistrations(simulation.createDevice(userSub), ['form']);
    }

    simulation.restartServices();
    await simulation.clock.advanceTime(30 * SECOND_MS);

    expect(simulation.gateway.calls.map((call) => call.userSub).sort()).toEqual([
      'editor',
      'owner',
    ]);
  });
});

describe('check schedule beyond the budget', () => {
  const budgetLimits = { projectCallsPerMinute: 100, userCallsPerMinute: 40 };

  function seedAlertForms(simulation: CountSimulation, formCounts: number[]) {
    for (const [index, formCount] of formCounts.entries()) {
      const userSub = `user-${index}`;
      simulation.seedRegistrations(
        simulation.createDevice(userSub),
        buildFormIds(formCount, userSub),
      );
    }
    simulation.restartServices();
  }

  it("slows one user's 20 live forms evenly to under 8 s", async () => {
    const simulation = new CountSimulation();
    const formIds = buildFormIds(20);

    await simulation.pollRepeatedly(simulation.createDevice(), formIds, 3 * MINUTE_MS);

    // The first checks start together, so the first interval is the one that spreads them out.
    const intervals = formIds.flatMap((formId) =>
      getIntervals(simulation.listCheckTimes(formId)).slice(1),
    );
    expect(Math.min(...intervals)).toBeGreaterThan(7 * SECOND_MS);
    expect(Math.max(...intervals)).toBeLessThan(8 * SECOND_MS);
    expect(getPeakCallsPerMinute(simulation.listCheckTimes())).toBeLessThanOrEqual(180);
  });

  it('cancels queued live checks when polls stop naming their forms', async () => {
    const simulation = new CountSimulation({ budgetLimits });
    const startTime = simulation.clock.now();

    await simulation.pollCounts(simulation.createDevice(), buildFormIds(50));
    await simulation.clock.advanceTime(5 * MINUTE_MS);

    expect(Math.max(...simulation.listCheckTimes()) - startTime).toBeLessThan(15 * SECOND_MS);
  });

  it('checks each alert-only form once before any twice', async () => {
    const simulation = new CountSimulation({ budgetLimits });
    seedAlertForms(simulation, [1, 9, 30, 50, 50, 60]);

    await simulation.clock.advanceTime(5 * MINUTE_MS);

    expect(
      countEarlyRepeats(
        simulation.gateway.calls.map((call) => call.formId),
        200,
      ),
    ).toBe(0);
  });

  it('counts every page against the budget', async () => {
    const simulation = new CountSimulation({ budgetLimits });
    const device = simulation.createDevice();
    await simulation.registerForm(device, 'form');
    simulation.gateway.pageSize = 1;
    simulation.gateway.submitResponses('form', 100);

    await simulation.clock.advanceTime(5 * MINUTE_MS);

    expect(getPeakCallsPerMinute(simulation.listCheckTimes())).toBeLessThanOrEqual(40);
    expect(await simulation.pollCounts(device)).toMatchObject([{ total: 100 }]);
  });

  it('moves a queued alert-only form ahead of the backlog when it becomes live', async () => {
    const simulation = new CountSimulation({ budgetLimits });
    seedAlertForms(simulation, [100, 100, 100, 100]);
    await simulation.clock.advanceTime(SECOND_MS);

    await simulation.pollRepeatedly(simulation.createDevice('user-3'), ['user-3-99'], MINUTE_MS);

    expect(simulation.listCheckTimes('user-3-99').length).toBeGreaterThanOrEqual(10);
  });

  it("still checks a user's alert-only form when live forms use all of the user's quota", async () => {
    const simulation = new CountSimulation();
    const device = simulation.createDevice();
    await simulation.registerForm(device, 'alert-form');

    await simulation.pollRepeatedly(device, buildFormIds(50), 3.5 * MINUTE_MS);

    expect(simulation.listCheckTimes('alert-form')).toHaveLength(4);
  });
});
