import { DEFAULT_ALERT_SETTINGS, hasToggleOn } from '../../../src/domain/alerts/alertSettings';
import { ApiError } from '../../../src/lib/api/ApiError';
import { setUpAlerts } from '../../support/alerts/alertsHarness';

describe('permission', () => {
  it.each(['alerts', 'liveCount'] as const)(
    'registers nothing for %s when denied',
    async (name) => {
      const { harness, form, server, system } = await setUpAlerts();
      system.permission = 'denied';

      await form.turnOnToggle(name);
      await harness.waitForPoll();

      expect(server.calls).toEqual([]);
      expect(harness.alerts.statusStore.getState().isPermissionDenied).toBe(true);
    },
  );

  it('notices on resume that it was granted in the system settings', async () => {
    const { harness, form, system } = await setUpAlerts();
    system.permission = 'denied';
    await form.turnOnToggle('alerts');

    await harness.setConnection({ isForeground: false });
    system.permission = 'granted';
    await harness.setConnection({ isForeground: true });

    expect(harness.alerts.statusStore.getState().isPermissionDenied).toBe(false);
  });

  it.each(['denied', 'undetermined'] as const)(
    'unregisters when it reverts to %s',
    async (permission) => {
      const { harness, form, server, system } = await setUpAlerts();
      await form.turnOnToggle('alerts');

      system.permission = permission;
      await harness.relaunchApp();
      await harness.waitForPoll();

      expect(form.getSettings()).toEqual(DEFAULT_ALERT_SETTINGS);
      expect(server.registrations.size).toBe(0);
    },
  );
});

describe('registration', () => {
  it('leaves the toggle off when the server refuses it', async () => {
    const { form, server } = await setUpAlerts();
    server.formErrorCodes.set(form.formId, 'forbidden');

    await expect(form.turnOnToggle('alerts')).rejects.toMatchObject({ code: 'forbidden' });

    expect(hasToggleOn(form.getSettings())).toBe(false);
  });

  it('stays while the other toggle is on', async () => {
    const { harness, form, server } = await setUpAlerts();
    await form.turnOnToggle('alerts');
    await form.turnOnToggle('liveCount');

    await form.turnOffToggle('alerts');
    await harness.waitForPoll();

    expect(server.registrations.size).toBe(1);
  });

  it('stays when one toggle turns off while the other is turning on', async () => {
    const { harness, form, server } = await setUpAlerts();
    await form.turnOnToggle('liveCount');

    await Promise.all([form.turnOnToggle('alerts'), form.turnOffToggle('liveCount')]);
    await harness.waitForPoll();

    expect(server.registrations.size).toBe(1);
  });

  it('is deleted after a relaunch when its toggle was turned off offline', async () => {
    const { harness, form, server } = await setUpAlerts();
    await form.turnOnToggle('alerts');
    server.outageErrorCode = 'network_unreachable';
    await harness.setConnection({ isOnline: false });
    await form.turnOffToggle('alerts');

    server.outageErrorCode = null;
    await harness.relaunchApp();

    expect(server.registrations.size).toBe(0);
  });

  it('turns off without waiting for a poll in flight', async () => {
    const { harness, form, server } = await setUpAlerts();
    await form.turnOnToggle('alerts');
    const deliverReplies = server.holdReplies();
    form.submitResponses();
    await harness.waitForPoll();

    await form.turnOffToggle('alerts');
    deliverReplies();
    await harness.waitForPoll();

    expect(harness.listAlertBodies()).toEqual([]);
    expect(server.registrations.size).toBe(0);
  });

  it('is deleted by a later poll when its reply was lost', async () => {
    const { harness, form, server } = await setUpAlerts();
    server.beforeReply = () => Promise.reject(new ApiError('network_timeout', 'lost reply'));
    await expect(form.turnOnToggle('alerts')).rejects.toThrow('lost reply');

    server.beforeReply = null;
    harness.alerts.watchForm(form.localId);
    await harness.waitForPoll();

    expect(server.registrations.size).toBe(0);
  });

  it('is restored after an expired session reconnects', async () => {
    const { harness, form, server } = await setUpAlerts();
    await form.turnOnToggle('alerts');
    form.submitResponses(2);
    await harness.waitForPoll();
    await harness.setConnection({ isSessionExpired: true });
    server.registrations.clear();

    await harness.setConnection({ isSessionExpired: false });
    form.submitResponses();
    await harness.waitForPoll();

    expect(harness.listAlertBodies()).toEqual(['2 new responses', '1 new response']);
  });

  it('is not requested again after the server refused to restore it', async () => {
    const { harness, form, server } = await setUpAlerts();
    await form.turnOnToggle('liveCount');
    server.registrations.clear();
    server.formErrorCodes.set(form.formId, 'not_found');

    await harness.waitForPoll();

    expect(server.listArguments('createRegistration')).toHaveLength(2);
    expect(form.getCheckErrorCode()).toBe('not_found');
  });
});

describe('removing a form', () => {
  it('ends its live count and deletes its registration', async () => {
    const { harness, form, server } = await setUpAlerts();
    const otherForm = await harness.addForm('Feedback');
    await form.turnOnToggle('liveCount');
    await otherForm.turnOnToggle('liveCount');

    await harness.forms.removeForm(form.localId);
    await harness.waitForPoll();

    expect(harness.listLiveCounts()).toMatchObject([{ title: 'Feedback' }]);
    expect([...server.registrations.keys()]).toEqual([otherForm.formId]);
    expect(harness.dependencies.diagnostics.reportFailure).not.toHaveBeenCalled();
  });
});

describe('close', () => {
  it('clears the lock screen and the background poll with no request', async () => {
    const { harness, form, server, system } = await setUpAlerts();
    await form.turnOnToggle('alerts');
    await form.turnOnToggle('liveCount');
    form.submitResponses();
    await harness.waitForPoll();
    server.calls.length = 0;

    await harness.alerts.close();
    await harness.waitForPoll();

    expect(system).toMatchObject({
      alerts: [],
      liveCounts: new Map(),
      isBackgroundPollEnabled: false,
    });
    expect(server.calls).toEqual([]);
  });

  it('leaves the toggles off at the next sign-in', async () => {
    const { harness, form } = await setUpAlerts();
    await form.turnOnToggle('alerts');
    await form.turnOnToggle('liveCount');

    await harness.alerts.close();
    await harness.relaunchApp();

    expect(form.getSettings()).toEqual(DEFAULT_ALERT_SETTINGS);
  });

  it('cancels a live count whose registration is in flight', async () => {
    const { harness, form, server } = await setUpAlerts();
    const deliverReplies = server.holdReplies();
    const turningOn = form.turnOnToggle('liveCount');

    await harness.alerts.close();
    deliverReplies();
    await turningOn;

    expect(harness.listLiveCounts()).toEqual([]);
  });
});
