import { Linking } from 'react-native';

import { setBackgroundPollEnabled } from './backgroundPoll';
import { createLiveCount } from './liveCount';
import { createNotifications } from './notifications';
import type { AlertDevice } from './types';

export type { AlertDevice };

export function createAlertDevice(): AlertDevice {
  return {
    notifications: createNotifications(),
    liveCount: createLiveCount(),
    setBackgroundPollEnabled,
    openSystemSettings: () => Linking.openSettings(),
  };
}
