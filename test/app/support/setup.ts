import { clearInterval, clearTimeout, setInterval, setTimeout } from 'node:timers';

import { timeoutManager } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  jest.requireActual('react-native-device-info/jest/react-native-device-info-mock'),
);
// These throw on import without their native code. test/lib/device covers their adapters.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('../../../src/lib/device/alerts/alertDevice', () => ({ createAlertDevice: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));

// Jest has no layout, and a list that measures no height renders no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 2_000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ ...measureList(), height: 100 }),
  };
});

// The preset's mock never calls `onDismiss`, as iOS does.
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./NativeModal').NativeModal,
}));

jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => jest.requireActual('./nativeFetch'));
// React Native installs these, which have no streams, in place of Node's.
for (const name of ['Headers', 'Request', 'Response']) {
  Reflect.set(globalThis, name, jest.requireActual('whatwg-fetch')[name]);
}

// The preset's mock resolves with `false`, which would dismiss a snackbar at once.
jest
  .mocked(AccessibilityInfo.getRecommendedTimeoutMillis)
  .mockImplementation(async (timeoutMs) => timeoutMs);

// The query cache's five-minute timers would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// The app runs on real timers and HTTP, so its updates are not confined to `act`.
beforeEach(() => void Reflect.set(globalThis, 'IS_REACT_ACT_ENVIRONMENT', false));

// Hermes lacks these.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Array.prototype, 'toSorted');
