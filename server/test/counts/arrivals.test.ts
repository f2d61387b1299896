import { describe, expect, it } from 'vitest';

import { bucketArrivals } from '../../src/counts/checks/countSnapshot';
import { CountSimulation } from './support/countSimulation';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './support/simulatedClock';

async function setUpRegisteredForm(existingResponseCount = 0) {
  const simulation = new CountSimulation();
  const { clock, gateway } = simulation;
  const device = simulation.createDevice();
  gateway.submitResponses('form', existingResponseCount);
  await simulation.registerForm(device, 'form');
  const pollAfterNextCheck = async () => {
    await clock.advanceTime(MINUTE_MS + 5 * SECOND_MS);
    return (await simulation.pollCounts(device))[0];
  };
  return { simulation, clock, gateway, device, pollAfterNextCheck };
}

describe('arrival counting', () => {
  it('counts each of two submissions once', async () => {
    const { gateway, pollAfterNextCheck } = await setUpRegisteredForm();

    gateway.submitResponses('form', 1);
    expect(await pollAfterNextCheck()).toMatchObject({ total: 1, receivedCount: 1 });
    gateway.submitResponses('form', 1);
    expect(await pollAfterNextCheck()).toMatchObject({ total: 2, receivedCount: 2 });
    expect(await pollAfterNextCheck()).toMatchObject({ total: 2, receivedCount: 2 });
  });

  it('does not count responses that predate the registration', async () => {
    const { pollAfterNextCheck } = await setUpRegisteredForm(4);

    expect(await pollAfterNextCheck()).toMatchObject({ total: 4, receivedCount: 0 });
  });

  it('reports an edit in lastSubmittedAt and not as an arrival', async () => {
    const { clock, gateway, pollAfterNextCheck } = await setUpRegisteredForm(1);
    await clock.advanceTime(5 * MINUTE_MS);
    const editTime = clock.now();

    gateway.getResponses('form').forEach((response) => (response.lastSubmittedTime = editTime));

    expect(await pollAfterNextCheck()).toMatchObject({
      total: 1,
      receivedCount: 0,
      lastSubmittedAt: new Date(editTime).toISOString(),
    });
  });

  it('counts a newest response that is on page two', async () => {
    const { gateway, pollAfterNextCheck } = await setUpRegisteredForm(2);
    gateway.pageSize = 2;

    gateway.submitResponses('form', 1);

    expect(await pollAfterNextCheck()).toMatchObject({ total: 3, receivedCount: 1 });
  });

  it('counts a response that is listed on two pages once', async () => {
    const { gateway, pollAfterNextCheck } = await setUpRegisteredForm();
    gateway.pageSize = 1;
    gateway.submitResponses('form', 1);

    gateway.getResponses('form').push(...gateway.getResponses('form'));

    expect(await pollAfterNextCheck()).toMatchObject({ total: 1, receivedCount: 1 });
  });

  it('lowers the total by 1 and counts 2 arrivals when 3 are deleted and 2 arrive', async () => {
    const { gateway, pollAfterNextCheck } = await setUpRegisteredForm(5);

    gateway.getResponses('form').splice(-3);
    gateway.submitResponses('form', 2);

    expect(await pollAfterNextCheck()).toMatchObject({ total: 4, receivedCount: 2 });
  });

  it('does not recount older responses after the newest one is deleted', async () => {
    const { gateway, pollAfterNextCheck } = await setUpRegisteredForm(3);
    await pollAfterNextCheck();
    gateway.submitResponses('form', 1);
    await pollAfterNextCheck();

    gateway.getResponses('form').pop();

    expect(await pollAfterNextCheck()).toMatchObject({ total: 3, receivedCount: 1 });
  });

  it.each([0, 2 * SECOND_MS])(
    'counts a response created %i ms before the last counted one',
    async (offsetMs) => {
      const { clock, gateway, pollAfterNextCheck } = await setUpRegisteredForm();
      const createTime = clock.now() + 10 * SECOND_MS;
      gateway.submitResponses('form', 1, createTime);
      await pollAfterNextCheck();

      gateway.submitResponses('form', 1, createTime - offsetMs);

      expect(await pollAfterNextCheck()).toMatchObject({ total: 2, receivedCount: 2 });
    },
  );

  it('neither loses nor repeats arrivals across a restart', async () => {
    const { simulation, gateway, pollAfterNextCheck } = await setUpRegisteredForm(1);
    gateway.submitResponses('form', 2);
    await pollAfterNextCheck();
    gateway.submitResponses('form', 3);

    simulation.restartServices();

    expect(await pollAfterNextCheck()).toMatchObject({ total: 6, receivedCount: 5 });
  });

  it("counts from each device's own registration", async () => {
    const { simulation, gateway, pollAfterNextCheck } = await setUpRegisteredForm();
    const secondDevice = simulation.createDevice();
    gateway.submitResponses('form', 2);
    await simulation.registerForm(secondDevice, 'form');

    gateway.submitResponses('form', 1);

    expect(await pollAfterNextCheck()).toMatchObject({ total: 3, receivedCount: 3 });
    expect(await simulation.pollCounts(secondDevice)).toMatchObject([
      { total: 3, receivedCount: 1 },
    ]);
  });

  it('ignores a slow check that finishes after a newer one', async () => {
    const { simulation, clock, gateway, device } = await setUpRegisteredForm();
    simulation.delayCalls(10 * SECOND_MS);
    await clock.advanceTime(MINUTE_MS + SECOND_MS);
    simulation.clearFaults();
    gateway.submitResponses('form', 1);

    await simulation.registerForm(device, 'form');
    await clock.advanceTime(20 * SECOND_MS);

    expect(await simulation.pollCounts(device)).toMatchObject([{ total: 1, receivedCount: 1 }]);
  });
});

describe('bucketArrivals', () => {
  it('puts a burst of arrivals in 30 s buckets, oldest first', () => {
    const agesMs = [0, 29, 30, 299].map((seconds) => seconds * SECOND_MS);

    expect(bucketArrivals(agesMs)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 1, 2]);
  });

  it('widens the buckets to days for sparse arrivals', () => {
    const agesMs = [HOUR_MS, 2 * DAY_MS, 2.5 * DAY_MS, 30 * DAY_MS];

    expect(bucketArrivals(agesMs)).toEqual([0, 0, 0, 0, 0, 0, 0, 2, 0, 1]);
  });

  it('keeps the buckets short when ten arrivals are recent', () => {
    const agesMs = [...Array<number>(10).fill(MINUTE_MS), 3 * DAY_MS];

    expect(bucketArrivals(agesMs)).toEqual([0, 0, 0, 0, 0, 0, 0, 10, 0, 0]);
  });
});
