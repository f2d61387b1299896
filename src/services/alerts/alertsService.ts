import type { StoreApi } from 'zustand/vanilla';

import type { AlertSettings } from '../../domain/alerts/alertSettings';
import type { FormCount } from '../../domain/alerts/formCount';
import type { ApiClient } from '../../lib/api/apiClient';
import { createCountsApi } from '../../lib/api/countsApi';
import { type AlertsDependencies, type AlertStatus, loadAlertsContext } from './alertsContext';
import { CountRefresher, type RefreshOptions } from './CountRefresher';
import { LiveCountManager } from './LiveCountManager';
import { openPollingChannel } from './PollingChannel';
import { PollScheduler } from './PollScheduler';
import { subscribeToChannel } from './subscribeToChannel';
import { ToggleManager, type ToggleName } from './ToggleManager';

/** Response counts, alerts and live counts of one account. The maps are keyed by `localId`. */
export interface AlertsService {
  countStore: StoreApi<ReadonlyMap<string, FormCount>>;
  settingsStore: StoreApi<ReadonlyMap<string, AlertSettings>>;
  statusStore: StoreApi<AlertStatus>;
  /**
   * Turning on rejects if the server refuses; a refusal by the system shows in `statusStore`.
   * Turning off needs no network.
   */
  setToggle(localId: string, toggleName: ToggleName, isOn: boolean): Promise<void>;
  /** Keeps the form on the fast schedule until the result is called. */
  watchForm(localId: string): () => void;
  /** Rejects only on a transient failure. */
  refreshCounts(localIds: readonly string[], options?: RefreshOptions): Promise<void>;
  /** One poll, for the background task. Resolves after its alerts are shown. */
  pollCounts(): Promise<void>;
  /** For sign-out: turns every toggle off and dismisses the alerts. Needs no network. */
  close(): Promise<void>;
}

interface AlertsServiceOptions extends Omit<AlertsDependencies, 'channel' | 'countsApi'> {
  apiClient: ApiClient;
  installationId: string;
}

/** Starts the service on the polling channel. It waits for SQLite only. */
export async function createAlertsService({
  apiClient,
  installationId,
  ...dependencies
}: AlertsServiceOptions): Promise<AlertsService> {
  const countsApi = createCountsApi(apiClient, installationId);
  const channel = await openPollingChannel(dependencies, countsApi);
  return startAlertsService({ ...dependencies, channel, countsApi });
}

export async function startAlertsService(dependencies: AlertsDependencies): Promise<AlertsService> {
  const { connectionStore, device, diagnostics, forms } = dependencies;
  const context = await loadAlertsContext(dependencies);
  const liveCounts = new LiveCountManager(context);
  const toggles = new ToggleManager(context, liveCounts);
  const scheduler = new PollScheduler(context, updateDevice);
  const refresher = new CountRefresher(context);

  function reportFailure(error: unknown): void {
    diagnostics.reportFailure('sync', error);
  }

  /** A live count that the system has ended leaves an unused registration, hence this order. */
  async function updateDevice(): Promise<void> {
    await liveCounts.reconcileCounts();
    await toggles.unregisterUnusedForms();
    await scheduler.updateBackgroundPoll();
  }

  function handleResume(): void {
    liveCounts.resetNewCounts();
    toggles.refreshPermission().then(updateDevice).catch(reportFailure);
  }

  subscribeToChannel(context, liveCounts);
  const unsubscribeFromForms = forms.listStore.subscribe((list, previousList) => {
    if (list.summaries.length < previousList.summaries.length) {
      toggles.turnOffRemovedForms().then(() => scheduler.restartPolling(), reportFailure);
    }
  });
  const unsubscribeFromConnection = connectionStore.subscribe((connection, previousConnection) => {
    if (connection.isForeground && !previousConnection.isForeground) {
      handleResume();
    }
    scheduler.restartPolling();
  });
  handleResume();
  scheduler.restartPolling();

  return {
    countStore: context.counts.store,
    settingsStore: context.settings.store,
    statusStore: context.statusStore,
    async setToggle(localId, toggleName, isOn) {
      await (isOn
        ? toggles.turnOnToggle(localId, toggleName)
        : toggles.turnOffToggle(localId, toggleName));
      scheduler.restartPolling();
      // The toggle has changed, so this failure must not be shown as a refusal.
      await scheduler.updateBackgroundPoll().catch(reportFailure);
    },
    watchForm: (localId) => scheduler.watchForm(localId),
    refreshCounts: (localIds, options) => refresher.refreshCounts(localIds, options),
    pollCounts: () => scheduler.pollCounts(),
    async close() {
      unsubscribeFromForms();
      unsubscribeFromConnection();
      scheduler.stopPolling();
      await toggles.turnOffAllForms();
      await device.notifications.dismissAlerts();
      await scheduler.updateBackgroundPoll();
    },
  };
}
