import { useStore } from 'zustand';

import { useAccountServices } from '../../context/AccountContext';
import { type AlertSettings, DEFAULT_ALERT_SETTINGS } from '../../domain/alerts/alertSettings';

export function useAlertSettings(localId: string): AlertSettings {
  const { alerts } = useAccountServices();
  return useStore(
    alerts.settingsStore,
    (settings) => settings.get(localId) ?? DEFAULT_ALERT_SETTINGS,
  );
}
