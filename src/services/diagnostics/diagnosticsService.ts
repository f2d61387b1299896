import { noop } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';

import type { Preferences } from '../../db/preferencesRepository';
import type { components } from '../../generated/api';
import type { ApiClient } from '../../lib/api/apiClient';
import type { DeviceInfo } from '../../lib/device/deviceInfo';
import { getErrorCode } from '../../lib/getErrorCode';
import type { ConnectionStore } from '../connectionStore';

type DiagnosticArea = components['schemas']['DiagnosticReport']['area'];

export interface DiagnosticsService {
  /** Reports only the error's code. Never throws, and sends nothing while diagnostics are off. */
  reportFailure(area: DiagnosticArea, error: unknown): void;
}

interface DiagnosticsDependencies {
  /** Must send no session token, so that a report cannot be tied to an account. */
  apiClient: ApiClient;
  deviceInfo: DeviceInfo;
  preferencesStore: StoreApi<Preferences>;
  connectionStore: ConnectionStore;
}

const RATE_WINDOW_MS = 10 * 60_000;
const MAX_REPORTS_PER_WINDOW = 5;
const OS_NAMES = ['iOS', 'iPadOS', 'Android'];

export function createDiagnosticsService({
  apiClient,
  deviceInfo,
  preferencesStore,
  connectionStore,
}: DiagnosticsDependencies): DiagnosticsService {
  let recentReports: { key: string; sentAt: number }[] = [];

  /** Allows each `key` once per window, so that a retry loop is one report. */
  function reserveReport(key: string): boolean {
    const now = Date.now();
    recentReports = recentReports.filter(({ sentAt }) => now - sentAt < RATE_WINDOW_MS);
    const isRepeat = recentReports.some((report) => report.key === key);
    if (isRepeat || recentReports.length >= MAX_REPORTS_PER_WINDOW) {
      return false;
    }
    recentReports.push({ key, sentAt: now });
    return true;
  }

  return {
    reportFailure(area, error) {
      const { isDiagnosticsEnabled, diagnosticsId } = preferencesStore.getState();
      const errorCode = getErrorCode(error);
      const canSend = isDiagnosticsEnabled && connectionStore.getState().isOnline;
      if (!canSend || !reserveReport(`${area}:${errorCode}`)) {
        return;
      }
      const body = {
        area,
        errorCode,
        anonymousId: diagnosticsId,
        ...sanitizeDeviceInfo(deviceInfo),
      };
      // An undelivered report is dropped: there is no other channel to report that on.
      apiClient.POST('/diagnostics', { body }).catch(noop);
    },
  };
}

/** A vendor or beta build can put any text in these fields, and the server admits none. */
function sanitizeDeviceInfo({ appVersion, osName, osVersion }: DeviceInfo): DeviceInfo {
  return {
    appVersion: parseVersion(appVersion),
    osName: OS_NAMES.includes(osName) ? osName : 'unknown',
    osVersion: parseVersion(osVersion),
  };
}

function parseVersion(text: string): string {
  return /^\d{1,5}(\.\d{1,5}){0,3}/.exec(text)?.[0] ?? 'unknown';
}
