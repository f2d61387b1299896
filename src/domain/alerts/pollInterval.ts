const FAST_POLL_INTERVAL_MS = 2_000;
export const SLOW_POLL_INTERVAL_MS = 15_000;

export interface PollConditions {
  isServerReachable: boolean;
  isForeground: boolean;
  /** Whether a running live count lets the app execute in the background. */
  keepsAppRunning: boolean;
  hasLiveCount: boolean;
  hasWatchedForm: boolean;
  hasRegistration: boolean;
}

/** `null` means that no poll is scheduled. */
export function getPollIntervalMs(conditions: PollConditions): number | null {
  const { isServerReachable, isForeground, keepsAppRunning, hasLiveCount } = conditions;
  if (!isForeground && !(hasLiveCount && keepsAppRunning)) {
    return null;
  }
  if (!isServerReachable) {
    // No request is sent, but a live count must still turn stale.
    return hasLiveCount ? SLOW_POLL_INTERVAL_MS : null;
  }
  if (hasLiveCount || conditions.hasWatchedForm) {
    return FAST_POLL_INTERVAL_MS;
  }
  return conditions.hasRegistration ? SLOW_POLL_INTERVAL_MS : null;
}
