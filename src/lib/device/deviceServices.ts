import { openDatabaseAsync } from 'expo-sqlite';
import type { ComponentType } from 'react';
import { Linking } from 'react-native';

import type { Environment } from '../../config/environment';
import type { SqlConnection } from '../../db/database';
import { getActionTimeoutMs } from './actionTimeout';
import { type AlertDevice, createAlertDevice } from './alerts/alertDevice';
import { type AuthBrowser, createAuthBrowser } from './authBrowser';
import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';
import { type DeviceInfo, getDeviceInfo } from './deviceInfo';
import { createDeviceStatus, type DeviceStatus } from './deviceStatus';
import { fileSharing, type FileSharing } from './fileSharing';
import { photoLibrary, type PhotoLibrary } from './photoLibrary';
import { secureStore, type SecureStore } from './secureStore';
import { setSystemAppearance } from './systemAppearance';

/** Everything that the entry point hands to the app. */
export interface DeviceServices {
  apiUrl: string;
  info: DeviceInfo;
  status: DeviceStatus;
  secureStore: SecureStore;
  authBrowser: AuthBrowser;
  fileSharing: FileSharing;
  photoLibrary: PhotoLibrary;
  alerts: AlertDevice;
  DateTimeField: ComponentType<DateTimeFieldProps>;
  getActionTimeoutMs: typeof getActionTimeoutMs;
  openSqlConnection(databaseName: string): Promise<SqlConnection>;
  openUrl(url: string): Promise<void>;
  setAppearance: typeof setSystemAppearance;
}

export function createDeviceServices(environment: Environment): DeviceServices {
  return {
    apiUrl: environment.apiUrl,
    info: getDeviceInfo(),
    status: createDeviceStatus(environment.apiUrl),
    secureStore,
    authBrowser: createAuthBrowser(environment),
    fileSharing,
    photoLibrary,
    alerts: createAlertDevice(),
    DateTimeField,
    getActionTimeoutMs,
    openSqlConnection: openDatabaseAsync,
    openUrl: (url) => Linking.openURL(url),
    setAppearance: setSystemAppearance,
  };
}
