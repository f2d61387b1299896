import { noop, withTimeout } from 'es-toolkit';
import BackgroundService from 'react-native-background-actions';

import { LiveCountNotification } from '../../../../modules/live-count-notification';
import { COLORS } from '../../../config/colors';
import { i18n } from '../../../i18n';
import type { LiveCount, LiveCountContent } from './types';

// The service holds a wake lock, and Google Play counts two hours of that a day as excessive.
const MAX_DURATION_MS = 60 * 60_000;
const SERVICE_START_TIMEOUT_MS = 10_000;
// The drawable that the expo-notifications plugin generates.
const ICON_NAME = 'notification_icon';

/**
 * All live counts share one foreground service and its notification. The service keeps this
 * JavaScript runtime alive, so the counts need no storage. A count's id is its form's `localId`.
 */
export function createLiveCount(): LiveCount {
  const runningCounts = new Map<string, { content: LiveCountContent; endsAt: number }>();

  async function updateService(): Promise<void> {
    const contents = [...runningCounts.values()].map(({ content }) => content);
    const newestContent = contents.pop();
    if (newestContent) {
      await showNotification(newestContent, contents);
    } else {
      await BackgroundService.stop();
    }
  }

  async function endLiveCount(liveCountId: string): Promise<void> {
    if (runningCounts.delete(liveCountId)) {
      await updateService();
    }
  }

  /** The library does not report that the system or the Stop action has stopped its service. */
  async function endFinishedCounts(): Promise<void> {
    for (const [liveCountId, { endsAt }] of runningCounts) {
      if (Date.now() >= endsAt || !(await LiveCountNotification.isServiceRunning())) {
        await endLiveCount(liveCountId);
      }
    }
  }

  return {
    keepsAppRunning: true,
    async start(content) {
      await endFinishedCounts();
      if (runningCounts.size === 0) {
        // A service that may not start stops itself without running the task.
        await withTimeout(startService, SERVICE_START_TIMEOUT_MS);
      }
      runningCounts.set(content.localId, { content, endsAt: Date.now() + MAX_DURATION_MS });
      await updateService();
      return content.localId;
    },
    async update(liveCountId, content) {
      const runningCount = runningCounts.get(liveCountId);
      if (runningCount) {
        runningCount.content = content;
        await updateService();
      }
    },
    end: endLiveCount,
    async listRunningIds() {
      await endFinishedCounts();
      return [...runningCounts.keys()];
    },
  };
}

/** Resolves once the service runs. Its task only keeps timers firing, until `stop` ends it. */
function startService(): Promise<void> {
  return new Promise((resolve, reject) => {
    function runTask(): Promise<void> {
      resolve();
      return new Promise(noop);
    }
    BackgroundService.start(runTask, {
      taskName: 'LiveCount',
      taskTitle: i18n.t('liveCount.lockScreen.serviceTitle'),
      taskDesc: i18n.t('liveCount.lockScreen.serviceDescription'),
      taskIcon: { name: ICON_NAME, type: 'drawable' },
      color: COLORS.light.brand,
      foregroundServiceType: ['dataSync'],
    }).catch(reject);
  });
}

/** `content` has the title, the chip and the tap; each other count adds a line. */
function showNotification(
  content: LiveCountContent,
  otherContents: readonly LiveCountContent[],
): Promise<void> {
  const otherLines = otherContents.map((other) => `${other.title}: ${describeCount(other)}`);
  return LiveCountNotification.showNotification({
    title: content.title,
    text: [describeCount(content), ...otherLines].join('\n'),
    chipText: content.isStale ? `${content.shortTotalText}?` : content.shortTotalText,
    url: content.url,
    iconName: ICON_NAME,
    color: COLORS.light.brand,
    channelName: i18n.t('liveCount.toggles.liveCount'),
    stopLabel: i18n.t('liveCount.lockScreen.stop'),
  });
}

function describeCount(content: LiveCountContent): string {
  const status = content.isStale ? content.staleText : content.newCountText;
  return [`${content.totalText} ${content.caption}`, status].filter(Boolean).join(' · ');
}
