import { setUpAlerts } from '../../support/alerts/alertsHarness';
import type { FakeCountsServer } from '../../support/alerts/FakeCountsServer';

async function countPollsInOneMinute(server: FakeCountsServer) {
  await jest.advanceTimersByTimeAsync(0);
  server.calls.length = 0;
  await jest.advanceTimersByTimeAsync(60_000);
  return server.listArguments('pollCounts').length;
}

it('sends no request and holds no timer with nothing to poll', async () => {
  const { server } = await setUpAlerts();

  expect(await countPollsInOneMinute(server)).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

it.each([
  { toggleName: 'alerts', isForeground: true, keepsAppRunning: false, expectedCount: 4 },
  { toggleName: 'liveCount', isForeground: true, keepsAppRunning: false, expectedCount: 30 },
  { toggleName: 'alerts', isForeground: false, keepsAppRunning: true, expectedCount: 0 },
  { toggleName: 'liveCount', isForeground: false, keepsAppRunning: false, expectedCount: 0 },
  { toggleName: 'liveCount', isForeground: false, keepsAppRunning: true, expectedCount: 30 },
] as const)(
  'polls $expectedCount times a minute for $toggleName (isForeground $isForeground, keepsAppRunning $keepsAppRunning)',
  async ({ toggleName, isForeground, keepsAppRunning, expectedCount }) => {
    const { harness, form, server } = await setUpAlerts({ keepsAppRunning });
    await form.turnOnToggle(toggleName);

    await harness.setConnection({ isForeground });

    expect(await countPollsInOneMinute(server)).toBe(expectedCount);
  },
);

it('counts a watched form with no registration or permission', async () => {
  const { harness, form, server, system } = await setUpAlerts();
  form.submitResponses(3);

  harness.alerts.watchForm(form.localId);

  expect(await countPollsInOneMinute(server)).toBe(30);
  expect(form.getTotal()).toBe(3);
  expect(server.registrations.size).toBe(0);
  expect(system.permission).toBe('undetermined');
});

it('polls until the last watch of a form ends', async () => {
  const { harness, form, server } = await setUpAlerts();
  const endFirstWatch = harness.alerts.watchForm(form.localId);
  const endSecondWatch = harness.alerts.watchForm(form.localId);

  endFirstWatch();
  expect(await countPollsInOneMinute(server)).toBe(30);
  endSecondWatch();
  expect(await countPollsInOneMinute(server)).toBe(0);
});

it('takes a watched form off the fast schedule in the background', async () => {
  const { harness, form, server } = await setUpAlerts({ keepsAppRunning: true });
  const watchedForm = await harness.addForm('Feedback');
  harness.alerts.watchForm(watchedForm.localId);
  await form.turnOnToggle('liveCount');

  await harness.setConnection({ isForeground: false });

  expect(server.listArguments('pollCounts').at(-1)).toEqual([form.formId]);
});

it('alerts on every form in the background while one live count keeps the app running', async () => {
  const { harness, form } = await setUpAlerts({ keepsAppRunning: true });
  const otherForm = await harness.addForm('Feedback');
  await form.turnOnToggle('liveCount');
  await otherForm.turnOnToggle('alerts');
  await harness.setConnection({ isForeground: false });

  otherForm.submitResponses();
  await harness.waitForPoll();

  expect(harness.listAlertBodies()).toEqual(['1 new response']);
});

it('polls at once on resume', async () => {
  const { harness, form } = await setUpAlerts();
  await form.turnOnToggle('alerts');
  await harness.setConnection({ isForeground: false });
  form.submitResponses();

  await harness.setConnection({ isForeground: true });

  expect(form.getTotal()).toBe(1);
});

it.each([{ isOnline: false }, { isSessionExpired: true }])(
  'sends no poll with %o',
  async (state) => {
    const { harness, form, server } = await setUpAlerts();
    await form.turnOnToggle('liveCount');

    await harness.setConnection(state);

    expect(await countPollsInOneMinute(server)).toBe(0);
  },
);

it('backs off to one poll in 30 s during an outage', async () => {
  const { form, server } = await setUpAlerts();
  await form.turnOnToggle('liveCount');

  server.outageErrorCode = 'internal_error';
  await jest.advanceTimersByTimeAsync(10 * 60_000);

  expect(await countPollsInOneMinute(server)).toBe(2);
});

it('reports an outage once', async () => {
  const { harness, form, server } = await setUpAlerts();
  await form.turnOnToggle('liveCount');

  server.outageErrorCode = 'internal_error';
  await jest.advanceTimersByTimeAsync(60_000);

  expect(harness.dependencies.diagnostics.reportFailure).toHaveBeenCalledTimes(1);
});

it('catches up after an outage', async () => {
  const { harness, form, server } = await setUpAlerts();
  await form.turnOnToggle('alerts');
  server.outageErrorCode = 'network_timeout';
  form.submitResponses(2);
  await jest.advanceTimersByTimeAsync(60_000);

  server.outageErrorCode = null;
  await jest.advanceTimersByTimeAsync(30_000);

  expect(harness.listAlertBodies()).toEqual(['2 new responses']);
});

it('launches with the stored count while the server does not reply', async () => {
  const { harness, form, server } = await setUpAlerts();
  form.submitResponses(5);
  await form.turnOnToggle('alerts');
  server.holdReplies();

  await harness.relaunchApp();

  expect(form.getTotal()).toBe(5);
});

it('enables the background poll only while a form is registered', async () => {
  const { harness, form, system } = await setUpAlerts();

  await form.turnOnToggle('alerts');
  expect(system.isBackgroundPollEnabled).toBe(true);
  await form.turnOffToggle('alerts');
  await harness.waitForPoll();
  expect(system.isBackgroundPollEnabled).toBe(false);
});
