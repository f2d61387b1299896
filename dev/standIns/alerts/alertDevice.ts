import { asyncNoop, omit } from 'es-toolkit';

import type { AlertDevice, LiveCount, Notifications } from '../../../src/lib/device/alerts/types';
import { mountSystemUi } from './mountSystemUi';
import { createSystemStore, type SystemState, type SystemStore } from './systemStore';

const MAX_ALERT_COUNT = 20;

/** Behaves as Android does, where a live count keeps the app polling, and is drawn as on iOS. */
export function createPreviewAlertDevice(): AlertDevice {
  const store = createSystemStore();
  mountSystemUi(store);
  return {
    notifications: createPreviewNotifications(store),
    liveCount: createPreviewLiveCount(store),
    // A closed page runs nothing.
    setBackgroundPollEnabled: asyncNoop,
    openSystemSettings: async () => store.setState({ openScreen: 'settings' }),
  };
}

function createPreviewNotifications(store: SystemStore): Notifications {
  return {
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      const isGranted = store.getState().permission !== 'denied';
      store.setState({ permission: isGranted ? 'granted' : 'denied' });
      return isGranted;
    },
    showAlert: async (alert) =>
      store.setState(({ alerts }) => ({ alerts: [alert, ...alerts].slice(0, MAX_ALERT_COUNT) })),
    dismissAlerts: async () => store.setState({ alerts: [] }),
    addTapListener(listener) {
      function deliverTap({ tappedLocalId }: SystemState): void {
        if (tappedLocalId !== null) {
          store.setState({ tappedLocalId: null });
          listener(tappedLocalId);
        }
      }
      deliverTap(store.getState());
      return store.subscribe(deliverTap);
    },
  };
}

function createPreviewLiveCount(store: SystemStore): LiveCount {
  return {
    keepsAppRunning: true,
    async start(content) {
      store.setState(({ liveCounts }) => ({
        liveCounts: { ...liveCounts, [content.localId]: content },
      }));
      return content.localId;
    },
    update: async (liveCountId, content) =>
      store.setState(({ liveCounts }) =>
        liveCountId in liveCounts ? { liveCounts: { ...liveCounts, [liveCountId]: content } } : {},
      ),
    end: async (liveCountId) =>
      store.setState(({ liveCounts }) => ({ liveCounts: omit(liveCounts, [liveCountId]) })),
    listRunningIds: async () => Object.keys(store.getState().liveCounts),
  };
}
