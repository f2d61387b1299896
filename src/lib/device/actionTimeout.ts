import { AccessibilityInfo } from 'react-native';

const SCREEN_READER_TIMEOUT_MS = 30_000;

/** Extends `timeoutMs` for a screen reader, and to Android's "Time to take action" setting. */
export async function getActionTimeoutMs(timeoutMs: number): Promise<number> {
  const hasScreenReader = await AccessibilityInfo.isScreenReaderEnabled();
  return AccessibilityInfo.getRecommendedTimeoutMillis(
    hasScreenReader ? SCREEN_READER_TIMEOUT_MS : timeoutMs,
  );
}
