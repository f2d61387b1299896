import { getSystemName, getSystemVersion, getVersion } from 'react-native-device-info';

export interface DeviceInfo {
  appVersion: string;
  osName: string;
  osVersion: string;
}

export function getDeviceInfo(): DeviceInfo {
  return { appVersion: getVersion(), osName: getSystemName(), osVersion: getSystemVersion() };
}
