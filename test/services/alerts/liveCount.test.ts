import { setUpAlerts } from '../../support/alerts/alertsHarness';

const THREE_MINUTES_MS = 3 * 60_000;

it('starts with the total, its time and a link to the Responses tab', async () => {
  const { harness, form } = await setUpAlerts();
  jest.setSystemTime(new Date(2027, 0, 8, 9, 41));
  form.submitResponses(128);

  await form.turnOnToggle('liveCount');

  expect(harness.listLiveCounts()).toMatchObject([
    {
      title: 'Unit 3',
      totalText: '128',
      caption: expect.stringMatching(/^responses, as of 0?9:41/),
      newCountText: '',
      url: `formfold://forms/${form.localId}/responses`,
      staleAt: new Date(2027, 0, 8, 9, 43).getTime(),
    },
  ]);
});

it('adds up the arrivals since it started', async () => {
  const { harness, form } = await setUpAlerts();
  form.submitResponses(10);
  await form.turnOnToggle('liveCount');

  form.submitResponses(1);
  await harness.waitForPoll();
  form.submitResponses(2);
  await harness.waitForPoll();

  expect(harness.listLiveCounts()).toMatchObject([{ totalText: '13', newCountText: '+3 new' }]);
});

it('stops calling responses new once the app is opened again', async () => {
  const { harness, form } = await setUpAlerts({ keepsAppRunning: true });
  await form.turnOnToggle('liveCount');
  await harness.setConnection({ isForeground: false });
  form.submitResponses();
  await harness.waitForPoll();

  await harness.setConnection({ isForeground: true });

  expect(harness.listLiveCounts()).toMatchObject([{ totalText: '1', newCountText: '' }]);
});

it('keeps the last total and turns stale while offline', async () => {
  const { harness, form } = await setUpAlerts();
  form.submitResponses(7);
  await form.turnOnToggle('liveCount');

  await harness.setConnection({ isOnline: false });
  await jest.advanceTimersByTimeAsync(THREE_MINUTES_MS);

  expect(harness.listLiveCounts()).toMatchObject([{ totalText: '7', isStale: true }]);
});

it('turns stale while the server fails', async () => {
  const { harness, form, server } = await setUpAlerts();
  await form.turnOnToggle('liveCount');

  server.outageErrorCode = 'internal_error';
  await jest.advanceTimersByTimeAsync(THREE_MINUTES_MS);

  expect(harness.listLiveCounts()).toMatchObject([{ isStale: true }]);
});

it('reattaches to the running count after a relaunch', async () => {
  const { harness, form, system } = await setUpAlerts();
  await form.turnOnToggle('liveCount');
  form.submitResponses(2);

  await harness.relaunchApp();

  expect(system.startedLiveCountCount).toBe(1);
  expect(harness.listLiveCounts()).toMatchObject([{ totalText: '2' }]);
});

it('starts one count when it is turned on twice', async () => {
  const { form, system } = await setUpAlerts();

  await Promise.all([form.turnOnToggle('liveCount'), form.turnOnToggle('liveCount')]);

  expect(system.startedLiveCountCount).toBe(1);
});

it('ends with its toggle', async () => {
  const { harness, form } = await setUpAlerts();
  await form.turnOnToggle('liveCount');

  await form.turnOffToggle('liveCount');

  expect(harness.listLiveCounts()).toEqual([]);
  expect(form.getSettings()).toMatchObject({ liveCountId: null, wasLiveCountEnded: false });
});

it('records that the system ended it', async () => {
  const { harness, form, system } = await setUpAlerts();
  await form.turnOnToggle('liveCount');

  system.liveCounts.clear();
  await harness.waitForPoll();

  expect(form.getSettings()).toMatchObject({ liveCountId: null, wasLiveCountEnded: true });
});

it('deletes the registration after the system ended it', async () => {
  const { harness, form, server, system } = await setUpAlerts();
  await form.turnOnToggle('liveCount');

  system.liveCounts.clear();
  await harness.waitForPoll();

  expect(server.registrations.size).toBe(0);
});

it('ends at launch a count whose id was never stored', async () => {
  const { harness, form } = await setUpAlerts();
  await form.turnOnToggle('liveCount');
  const [content] = harness.listLiveCounts();
  await form.turnOffToggle('liveCount');
  await harness.dependencies.device.liveCount.start(content);

  await harness.relaunchApp();

  expect(harness.listLiveCounts()).toEqual([]);
});

it('reports that the system settings forbid it, and leaves no registration', async () => {
  const { harness, form, server, system } = await setUpAlerts();
  system.allowsLiveCounts = false;

  await form.turnOnToggle('liveCount');
  await harness.waitForPoll();

  expect(harness.alerts.statusStore.getState().isLiveCountBlocked).toBe(true);
  expect(server.registrations.size).toBe(0);
});

it('does not start if the app left the foreground during the registration', async () => {
  const { harness, form, server } = await setUpAlerts();
  const deliverReplies = server.holdReplies();
  const turningOn = form.turnOnToggle('liveCount');

  await harness.setConnection({ isForeground: false });
  deliverReplies();
  await turningOn;

  expect(harness.listLiveCounts()).toEqual([]);
  expect(form.getSettings()).toMatchObject({ wasLiveCountEnded: true });
});

it('shortens a long title without splitting a character', async () => {
  const { harness } = await setUpAlerts();
  const form = await harness.addForm(`a${'🧪'.repeat(140)}`);

  await form.turnOnToggle('liveCount');

  expect(harness.listLiveCounts()).toMatchObject([{ title: `a${'🧪'.repeat(99)}` }]);
});
