import { createScriptedPushChannel } from '../../../dev/standIns/alerts/scriptedPushChannel';
import { startAlertsService } from '../../../src/services/alerts/alertsService';
import { setUpAlerts } from '../../support/alerts/alertsHarness';
import { noOpLiveCount } from '../../support/alerts/noOpLiveCount';

it('alerts "1 new response" for each of two separate arrivals', async () => {
  const { harness, form } = await setUpAlerts();
  await form.turnOnToggle('alerts');

  form.submitResponses();
  await harness.waitForPoll();
  form.submitResponses();
  await harness.waitForPoll();

  expect(harness.listAlertBodies()).toEqual(['1 new response', '1 new response']);
});

it('shows one alert, with the form’s title, for a batch', async () => {
  const { harness, form, system } = await setUpAlerts();
  await form.turnOnToggle('alerts');

  form.submitResponses(3);
  await harness.waitForPoll();

  expect(system.alerts).toEqual([
    { localId: form.localId, title: 'Unit 3', body: '3 new responses' },
  ]);
});

it('alerts on arrivals while the total falls', async () => {
  const { harness, form, server } = await setUpAlerts();
  form.submitResponses(5);
  await form.turnOnToggle('alerts');

  server.deleteResponses(form.formId, 3);
  form.submitResponses(2);
  await harness.waitForPoll();

  expect(harness.listAlertBodies()).toEqual(['2 new responses']);
  expect(form.getTotal()).toBe(4);
});

it('does not alert on responses that predate the toggle', async () => {
  const { harness, form } = await setUpAlerts();
  form.submitResponses(4);

  await form.turnOnToggle('alerts');
  await harness.waitForPoll();

  expect(harness.listAlertBodies()).toEqual([]);
  expect(form.getTotal()).toBe(4);
});

it('does not alert on responses that arrived while only the live count was on', async () => {
  const { harness, form } = await setUpAlerts();
  await form.turnOnToggle('liveCount');
  form.submitResponses(2);

  await form.turnOnToggle('alerts');
  await harness.waitForPoll();

  expect(harness.listAlertBodies()).toEqual([]);
});

it('does not alert on responses that arrived while an undeleted registration was off', async () => {
  const { harness, form } = await setUpAlerts();
  await form.turnOnToggle('alerts');
  await form.turnOffToggle('alerts');
  form.submitResponses(2);

  await form.turnOnToggle('alerts');
  await harness.waitForPoll();

  expect(harness.listAlertBodies()).toEqual([]);
});

it('loses no alert when the live count starts between two polls', async () => {
  const { harness, form } = await setUpAlerts();
  await form.turnOnToggle('alerts');
  form.submitResponses(2);

  await form.turnOnToggle('liveCount');
  await harness.waitForPoll();

  expect(harness.listAlertBodies()).toEqual(['2 new responses']);
});

it('alerts once when polls overlap', async () => {
  const { harness, form } = await setUpAlerts();
  await form.turnOnToggle('alerts');
  form.submitResponses();

  await Promise.all([harness.alerts.pollCounts(), harness.alerts.pollCounts()]);

  expect(harness.listAlertBodies()).toEqual(['1 new response']);
});

it('does not repeat an alert after a relaunch', async () => {
  const { harness, form } = await setUpAlerts();
  await form.turnOnToggle('alerts');
  form.submitResponses();
  await harness.waitForPoll();

  await harness.relaunchApp();
  await harness.waitForPoll();

  expect(harness.listAlertBodies()).toEqual(['1 new response']);
});

it('does not repeat an alert when the app is killed while showing it', async () => {
  const { harness, form } = await setUpAlerts();
  await form.turnOnToggle('alerts');
  const showAlert = jest
    .spyOn(harness.dependencies.device.notifications, 'showAlert')
    .mockReturnValueOnce(new Promise(() => {}));
  form.submitResponses();
  await harness.waitForPoll();

  await harness.relaunchApp();
  await harness.waitForPoll();

  expect(showAlert).toHaveBeenCalledTimes(1);
});

it('defers an alert whose count could not be stored', async () => {
  const { harness, form } = await setUpAlerts();
  await form.turnOnToggle('alerts');
  jest
    .spyOn(harness.dependencies.database, 'runTransaction')
    .mockRejectedValueOnce(new Error('disk full'));
  form.submitResponses();

  await expect(harness.alerts.pollCounts()).rejects.toThrow('disk full');
  await harness.alerts.pollCounts();

  expect(harness.listAlertBodies()).toEqual(['1 new response']);
});

it('has shown the alert when the background task’s poll resolves', async () => {
  const { harness, form } = await setUpAlerts();
  await form.turnOnToggle('alerts');
  await harness.relaunchApp({ isForeground: false });
  form.submitResponses(2);

  await harness.alerts.pollCounts();

  expect(harness.listAlertBodies()).toEqual(['2 new responses']);
});

it('alerts on the events of a scripted channel', async () => {
  const { harness, form } = await setUpAlerts();
  const { formId, localId } = form;
  const alerts = await startAlertsService({
    ...harness.dependencies,
    connectionStore: harness.connectionStore,
    device: { ...harness.dependencies.device, liveCount: noOpLiveCount },
    channel: createScriptedPushChannel([
      { formId, newCount: 1, total: 1 },
      { formId, newCount: 0, total: 1 },
      { formId, newCount: 3, total: 4 },
    ]),
  });

  await alerts.setToggle(localId, 'alerts', true);
  await harness.waitForPoll();
  await harness.waitForPoll();

  expect(harness.listAlertBodies()).toEqual(['1 new response', '3 new responses']);
  expect(alerts.countStore.getState().get(localId)?.total).toBe(4);
});
