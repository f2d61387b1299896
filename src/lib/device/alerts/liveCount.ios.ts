import { createLiveActivity, type LiveActivity } from 'expo-widgets';

import {
  buildActivityProps,
  LiveCountActivity,
  type LiveCountActivityProps,
} from './LiveCountActivity';
import type { LiveCount } from './types';

// expo-widgets throws this when Live Activities are off in the system settings.
const ACTIVITIES_DISABLED_ERROR_CODE = 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';

/** One Live Activity per form. The system keeps them across launches, so this holds no state. */
export function createLiveCount(): LiveCount {
  const activityFactory = createLiveActivity('LiveCount', LiveCountActivity);

  function findActivity(liveCountId: string): LiveActivity<LiveCountActivityProps> | undefined {
    return activityFactory.getInstances().find((activity) => activity.getId() === liveCountId);
  }

  return {
    keepsAppRunning: false,
    async start(content) {
      try {
        const staleDate = new Date(content.staleAt);
        return activityFactory.start(buildActivityProps(content), content.url, staleDate).getId();
      } catch (error) {
        if (isActivitiesDisabledError(error)) {
          return null;
        }
        throw error;
      }
    },
    async update(liveCountId, content) {
      const staleDate = new Date(content.staleAt);
      await findActivity(liveCountId)?.update(buildActivityProps(content), staleDate);
    },
    async end(liveCountId) {
      await findActivity(liveCountId)?.end('immediate');
    },
    listRunningIds: async () => activityFactory.getInstances().map((activity) => activity.getId()),
  };
}

function isActivitiesDisabledError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === ACTIVITIES_DISABLED_ERROR_CODE;
}
