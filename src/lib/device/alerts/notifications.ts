import * as ExpoNotifications from 'expo-notifications';

import { i18n } from '../../../i18n';
import type { NotificationPermission, Notifications, ResponseAlert } from './types';

const CHANNEL_ID = 'response-alerts';
// Android silently drops new notifications once an app has 25 to 50 on display.
const MAX_DISPLAYED_ALERT_COUNT = 20;

export function createNotifications(): Notifications {
  // Without a handler, a notification posted in the foreground is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission,
    requestPermission,
    showAlert,
    dismissAlerts: ExpoNotifications.dismissAllNotificationsAsync,
    addTapListener,
  };
}

async function getPermission(): Promise<NotificationPermission> {
  // `status` is of no use here: Android 13 reports `denied` before the first prompt.
  const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<boolean> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('liveCount.toggles.alerts'),
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
  // On Android even a needless request pauses the app, and a live count needs the foreground.
  if ((await getPermission()) === 'granted') {
    return true;
  }
  const { granted } = await ExpoNotifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return granted;
}

async function showAlert({ localId, title, body }: ResponseAlert): Promise<void> {
  await ExpoNotifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { localId } },
    trigger: { channelId: CHANNEL_ID },
  });
  await dismissOldestAlerts();
}

async function dismissOldestAlerts(): Promise<void> {
  const notifications = await ExpoNotifications.getPresentedNotificationsAsync();
  const oldestAlerts = notifications
    .filter((notification) => getLocalId(notification) !== null)
    .sort((left, right) => right.date - left.date)
    .slice(MAX_DISPLAYED_ALERT_COUNT);
  for (const { request } of oldestAlerts) {
    await ExpoNotifications.dismissNotificationAsync(request.identifier);
  }
}

function addTapListener(listener: (localId: string) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
    const localId = response && getLocalId(response.notification);
    if (localId !== null) {
      // Otherwise the next sign-in would receive this tap again.
      ExpoNotifications.clearLastNotificationResponse();
      listener(localId);
    }
  }
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(ExpoNotifications.getLastNotificationResponse());
  return () => subscription.remove();
}

function getLocalId({ request }: ExpoNotifications.Notification): string | null {
  const localId = request.content.data?.localId;
  return typeof localId === 'string' ? localId : null;
}
