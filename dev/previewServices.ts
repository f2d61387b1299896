import { noop } from 'es-toolkit';
import { openDatabaseAsync } from 'expo-sqlite';

import packageJson from '../package.json';
import { createAuthBrowser } from '../src/lib/device/authBrowser';
import type { DeviceServices } from '../src/lib/device/deviceServices';
import { createDeviceStatus } from '../src/lib/device/deviceStatus';
import { createPreviewAlertDevice } from './standIns/alerts/alertDevice';
import { PreviewDateTimeField } from './standIns/DateTimeField';
import { previewFileSharing } from './standIns/fileSharing';
import { previewPhotoLibrary } from './standIns/photoLibrary';
import { previewSecureStore } from './standIns/secureStore';

export const SIGN_IN_PATH = '/sign-in';

const API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8787';
const FAKE_GOOGLE_URL = process.env.EXPO_PUBLIC_FAKE_GOOGLE_URL ?? 'http://localhost:8788';

/** The real adapters where a browser can run them, and stand-ins for the rest. */
export function createPreviewServices(): DeviceServices {
  return {
    apiUrl: API_URL,
    info: { appVersion: packageJson.version, osName: 'unknown', osVersion: 'unknown' },
    status: createDeviceStatus(API_URL),
    secureStore: previewSecureStore,
    authBrowser: createAuthBrowser({
      apiUrl: API_URL,
      signInRedirectUri: `${window.location.origin}${SIGN_IN_PATH}`,
    }),
    fileSharing: previewFileSharing,
    photoLibrary: previewPhotoLibrary,
    alerts: createPreviewAlertDevice(),
    DateTimeField: PreviewDateTimeField,
    // A page cannot detect a screen reader.
    getActionTimeoutMs: async (timeoutMs) => timeoutMs,
    openSqlConnection: openDatabaseAsync,
    async openUrl(url) {
      window.open(url.replace('https://docs.google.com', FAKE_GOOGLE_URL), '_blank', 'noopener');
    },
    // A page has no system views to recolour.
    setAppearance: noop,
  };
}
