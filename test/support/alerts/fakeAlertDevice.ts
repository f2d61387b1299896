import type {
  AlertDevice,
  LiveCountContent,
  NotificationPermission,
  ResponseAlert,
} from '../../../src/lib/device/alerts/types';

/** An `AlertDevice`, and the state of the operating system behind it. */
export function createFakeAlertDevice({ keepsAppRunning = false } = {}) {
  const system = {
    permission: 'undetermined' as NotificationPermission,
    allowsLiveCounts: true,
    isBackgroundPollEnabled: false,
    alerts: [] as ResponseAlert[],
    liveCounts: new Map<string, LiveCountContent>(),
    startedLiveCountCount: 0,
  };

  const device: AlertDevice = {
    notifications: {
      getPermission: async () => system.permission,
      async requestPermission() {
        system.permission = system.permission === 'denied' ? 'denied' : 'granted';
        return system.permission === 'granted';
      },
      showAlert: async (alert) => void system.alerts.push(alert),
      dismissAlerts: async () => void (system.alerts = []),
      addTapListener: () => () => {},
    },
    liveCount: {
      keepsAppRunning,
      async start(content) {
        if (!system.allowsLiveCounts) {
          return null;
        }
        const liveCountId = `live-count-${++system.startedLiveCountCount}`;
        system.liveCounts.set(liveCountId, content);
        return liveCountId;
      },
      update: async (liveCountId, content) => void system.liveCounts.set(liveCountId, content),
      end: async (liveCountId) => void system.liveCounts.delete(liveCountId),
      listRunningIds: async () => [...system.liveCounts.keys()],
    },
    setBackgroundPollEnabled: async (isEnabled) =>
      void (system.isBackgroundPollEnabled = isEnabled),
    openSystemSettings: jest.fn(async () => {}),
  };

  return { system, device };
}
