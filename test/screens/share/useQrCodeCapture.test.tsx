import { renderHook } from '@testing-library/react-native';
import { Dimensions, Platform, StyleSheet } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { useQrCodeCapture } from '../../../src/screens/share/link/useQrCodeCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 2, 512],
  ['ios', 3, 1024 / 3],
  ['android', 2.625, 1024],
] as const)(
  'on %s at pixel ratio %d, lays out 1024 px and passes view-shot the size %d',
  async (platform, scale, expectedSize) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, scale, fontScale: 1 });
    const { result } = renderHook(() => useQrCodeCapture('https://example.com'));

    await result.current.capturePng();

    expect(StyleSheet.flatten(result.current.captureView.props.style).width).toBe(1024 / scale);
    expect(captureRef).toHaveBeenLastCalledWith(
      expect.anything(),
      expect.objectContaining({ width: expectedSize, height: expectedSize }),
    );
  },
);
