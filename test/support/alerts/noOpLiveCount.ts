import type { LiveCount } from '../../../src/lib/device/alerts/types';

/** For tests that do not concern the lock screen. */
export const noOpLiveCount: LiveCount = {
  keepsAppRunning: false,
  start: async () => null,
  update: async () => {},
  end: async () => {},
  listRunningIds: async () => [],
};
