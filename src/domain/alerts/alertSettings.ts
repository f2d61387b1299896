/** One form's toggles. */
export interface AlertSettings {
  isAlertOn: boolean;
  /** The id that `LiveCount.start` returned; `null` while the live count is off. */
  liveCountId: string | null;
  /** The last live count was ended outside the app: by the system, or from the lock screen. */
  wasLiveCountEnded: boolean;
}

export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  isAlertOn: false,
  liveCountId: null,
  wasLiveCountEnded: false,
};

export function isLiveCountOn(settings: AlertSettings = DEFAULT_ALERT_SETTINGS): boolean {
  return settings.liveCountId !== null;
}

export function hasToggleOn(settings: AlertSettings = DEFAULT_ALERT_SETTINGS): boolean {
  return settings.isAlertOn || isLiveCountOn(settings);
}

/** The one state to show for a form whose toggles are collapsed. */
export function getAlertState(
  settings: AlertSettings,
  hasCheckError: boolean,
): 'error' | 'live' | 'ended' | 'alerts' | 'off' {
  if (hasCheckError && hasToggleOn(settings)) {
    return 'error';
  }
  if (isLiveCountOn(settings)) {
    return 'live';
  }
  if (settings.wasLiveCountEnded) {
    return 'ended';
  }
  return settings.isAlertOn ? 'alerts' : 'off';
}
