import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Each listener receives the current value, and then every change, for the life of the process. */
export interface DeviceStatus {
  addOnlineListener(listener: (isOnline: boolean) => void): void;
  addForegroundListener(listener: (isForeground: boolean) => void): void;
}

export function createDeviceStatus(apiUrl: string): DeviceStatus {
  // By default iOS tests reachability against a third-party host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  // iOS reports no network change to a suspended app.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    addOnlineListener(listener) {
      // `null` means not yet known; sending at once is quicker than waiting for the probe.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
    },
    addForegroundListener(listener) {
      listener(AppState.currentState !== 'background');
      AppState.addEventListener('change', (state) => listener(state !== 'background'));
    },
  };
}
