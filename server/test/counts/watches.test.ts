import { describe, expect, it } from 'vitest';

import { getIntervals } from './support/callStatistics';
import { buildFormIds, CountSimulation } from './support/countSimulation';
import { DAY_MS, HOUR_MS, SECOND_MS } from './support/simulatedClock';

const pubsub = { topicName: 'projects/test/topics/forms', serviceAccountEmail: 'push@example.com' };

function setUpWatches() {
  const simulation = new CountSimulation({ pubsub });
  const { clock, gateway, services } = simulation;
  const { registrationService, scheduler } = services;
  return {
    simulation,
    clock,
    gateway,
    registrationService,
    scheduler,
    device: simulation.createDevice('user'),
  };
}

describe('watches', () => {
  it('makes no watch call without a topic', async () => {
    const simulation = new CountSimulation();

    await simulation.registerForm(simulation.createDevice(), 'form');

    expect(simulation.gateway.calls.map((call) => call.method)).toEqual(['listResponseTimes']);
  });

  it("stores one watch on all of a user's registrations of a form", async () => {
    const { simulation, clock, gateway, device } = setUpWatches();

    await simulation.registerForm(device, 'form');
    await simulation.registerForm(simulation.createDevice('user'), 'form');

    const columns = {
      watchId: gateway.watchesByFormId.get('form')?.id,
      watchExpiresAt: clock.now() + 7 * DAY_MS,
    };
    expect(simulation.services.store.listByFormId('form')).toMatchObject([columns, columns]);
    expect(gateway.listCalls('createWatch')).toHaveLength(1);
  });

  it('renews a watch once a day', async () => {
    const { simulation, clock, gateway, device } = setUpWatches();
    const startTime = clock.now();
    await simulation.registerForm(device, 'form');

    await clock.advanceTime(2 * DAY_MS + 2 * HOUR_MS);

    expect(gateway.listCalls('renewWatch').map((call) => call.time - startTime)).toEqual([
      DAY_MS,
      2 * DAY_MS,
    ]);
  });

  it('replaces a watch that expired while the server was down', async () => {
    const { simulation, clock, gateway, device } = setUpWatches();
    await simulation.registerForm(device, 'form');
    simulation.services.stop();
    await clock.advanceTime(8 * DAY_MS);

    simulation.restartServices();
    await clock.advanceTime(SECOND_MS);

    expect(gateway.listCalls('createWatch')).toHaveLength(2);
    expect(gateway.hasActiveWatch('form')).toBe(true);
  });

  it('registers a form whose watch is refused, and retries the watch within an hour', async () => {
    const { simulation, clock, gateway, device } = setUpWatches();
    simulation.failCalls('google_unavailable', (call) => call.method === 'createWatch');
    await simulation.registerForm(device, 'form');
    simulation.clearFaults();

    await clock.advanceTime(HOUR_MS + SECOND_MS);

    expect(gateway.hasActiveWatch('form')).toBe(true);
  });

  it('spaces watch calls one second apart', async () => {
    const { simulation, clock, gateway, device } = setUpWatches();
    simulation.seedRegistrations(device, buildFormIds(3));

    simulation.restartServices();
    await clock.advanceTime(10 * SECOND_MS);

    expect(getIntervals(gateway.listCalls('createWatch').map((call) => call.time))).toEqual([
      1_000, 1_000,
    ]);
  });

  it('does not renew the watch of a form whose checks have stopped', async () => {
    const { simulation, clock, gateway, device } = setUpWatches();
    await simulation.registerForm(device, 'form');
    simulation.failCalls('not_found', (call) => call.method === 'listResponseTimes');

    await clock.advanceTime(DAY_MS + 2 * HOUR_MS);

    expect(gateway.listCalls('renewWatch')).toEqual([]);
  });

  it('deletes a watch with the last registration', async () => {
    const { simulation, gateway, registrationService, device } = setUpWatches();
    const { registrationId } = await simulation.registerForm(device, 'form');

    await registrationService.deleteRegistration('user', registrationId);

    expect(gateway.listCalls('deleteWatch')).toMatchObject([{ formId: 'form' }]);
  });

  it("keeps a watch that another device's registration uses", async () => {
    const { simulation, gateway, registrationService, device } = setUpWatches();
    await simulation.registerForm(device, 'form');
    const { registrationId } = await simulation.registerForm(
      simulation.createDevice('user'),
      'form',
    );

    await registrationService.deleteRegistration('user', registrationId);

    expect(gateway.hasActiveWatch('form')).toBe(true);
  });

  it('deletes a watch whose registration was deleted while it was being created', async () => {
    const { simulation, clock, gateway, registrationService, device } = setUpWatches();
    simulation.delayCalls(SECOND_MS, (call) => call.method === 'createWatch');
    const { registrationId } = await simulation.registerForm(device, 'form');

    await registrationService.deleteRegistration('user', registrationId);
    await clock.advanceTime(2 * SECOND_MS);

    expect(gateway.listCalls('createWatch')).toHaveLength(1);
    expect(gateway.hasActiveWatch('form')).toBe(false);
  });

  it('releases a session within 3 s when the watch deletion hangs', async () => {
    const { simulation, clock, registrationService, device } = setUpWatches();
    await simulation.registerForm(device, 'form');
    simulation.delayCalls(HOUR_MS);
    const startTime = clock.now();

    await clock.runUntilSettled(registrationService.releaseSession(device.session.sessionId));

    expect(clock.now() - startTime).toBe(3 * SECOND_MS);
  });

  it('checks a notified form once, however often the message is delivered', async () => {
    const { simulation, clock, scheduler, device } = setUpWatches();
    await simulation.registerForm(device, 'form');
    await clock.advanceTime(20 * SECOND_MS);

    scheduler.markFormDue({ userSub: 'user', formId: 'form' });
    scheduler.markFormDue({ userSub: 'user', formId: 'form' });
    await clock.advanceTime(70 * SECOND_MS);

    expect(getIntervals(simulation.listCheckTimes())).toEqual([20_000, 60_000]);
  });
});
