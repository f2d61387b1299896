import { buildAlert } from './alertContent';
import { type AlertsContext, findForm, storeCount } from './alertsContext';
import type { LiveCountManager } from './LiveCountManager';

/** Turns the channel's events into notifications, stored counts and error badges. */
export function subscribeToChannel(context: AlertsContext, liveCounts: LiveCountManager): void {
  const { channel, device, settings, statusStore } = context;

  channel.onEvent(async ({ formId, newCount, ...count }) => {
    const form = findForm(context, 'formId', formId);
    if (!form) {
      return;
    }
    liveCounts.addNewCount(form.localId, newCount);
    if (newCount > 0 && settings.getValue(form.localId)?.isAlertOn) {
      await device.notifications.showAlert(buildAlert(form, newCount));
    }
    await storeCount(context, form.localId, count);
  });

  channel.onCheckStatus(({ formId, errorCode }) => {
    const form = findForm(context, 'formId', formId);
    if (form) {
      statusStore.setState(({ checkErrorCodes }) => ({
        checkErrorCodes: { ...checkErrorCodes, [form.localId]: errorCode },
      }));
    }
  });
}
