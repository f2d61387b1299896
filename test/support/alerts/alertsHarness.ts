import { SLOW_POLL_INTERVAL_MS } from '../../../src/domain/alerts/pollInterval';
import { startAlertsService } from '../../../src/services/alerts/alertsService';
import { openPollingChannel } from '../../../src/services/alerts/PollingChannel';
import type { ToggleName } from '../../../src/services/alerts/ToggleManager';
import { createFormsHarness } from '../formsHarness';
import { createConnectionStore } from '../../../src/services/connectionStore';
import { createFakeAlertDevice } from './fakeAlertDevice';
import { FakeCountsServer } from './FakeCountsServer';

/** The real alerts service and polling channel on real SQLite. */
async function createAlertsHarness(deviceOptions?: { keepsAppRunning: boolean }) {
  const formsHarness = await createFormsHarness();
  const { database, forms } = formsHarness;
  const { system, device } = createFakeAlertDevice(deviceOptions);
  const server = new FakeCountsServer();
  const diagnostics = { reportFailure: jest.fn() };
  const dependencies = {
    accountSub: 'account-1',
    database,
    diagnostics,
    forms,
    device,
    countsApi: server,
  };

  async function launchApp(isForeground = true) {
    const connectionStore = createConnectionStore({ isForeground });
    const channel = await openPollingChannel(dependencies, server);
    const alerts = await startAlertsService({ ...dependencies, connectionStore, channel });
    await jest.advanceTimersByTimeAsync(0);
    return { connectionStore, alerts };
  }

  const harness = {
    ...(await launchApp()),
    dependencies,
    forms,
    server,
    system,

    /** Abandons the service, as a killed process would, and starts another on the same database. */
    async relaunchApp({ isForeground = true } = {}) {
      jest.clearAllTimers();
      Object.assign(harness, await launchApp(isForeground));
    },

    async setConnection(changes: Parameters<typeof createConnectionStore>[0] = {}) {
      harness.connectionStore.setState(changes);
      await jest.advanceTimersByTimeAsync(0);
    },

    waitForPoll: () => jest.advanceTimersByTimeAsync(SLOW_POLL_INTERVAL_MS),
    listAlertBodies: () => system.alerts.map((alert) => alert.body),
    listLiveCounts: () => [...system.liveCounts.values()],

    async addForm(title = 'Unit 3') {
      const { localId, formId } = await formsHarness.addSyncedForm({ info: { title } });
      return {
        localId,
        formId,
        turnOnToggle: (toggleName: ToggleName) =>
          harness.alerts.setToggle(localId, toggleName, true),
        turnOffToggle: (toggleName: ToggleName) =>
          harness.alerts.setToggle(localId, toggleName, false),
        submitResponses: (responseCount = 1) => server.submitResponses(formId, responseCount),
        getTotal: () => harness.alerts.countStore.getState().get(localId)?.total,
        getSettings: () => harness.alerts.settingsStore.getState().get(localId),
        getCheckErrorCode: () => harness.alerts.statusStore.getState().checkErrorCodes[localId],
      };
    },
  };
  return harness;
}

/** Starts Jest's fake timers afresh, and a harness with one form. */
export async function setUpAlerts(deviceOptions?: { keepsAppRunning: boolean }) {
  jest.useFakeTimers();
  const harness = await createAlertsHarness(deviceOptions);
  return { harness, form: await harness.addForm(), server: harness.server, system: harness.system };
}
