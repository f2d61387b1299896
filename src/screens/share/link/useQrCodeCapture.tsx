import { type ReactElement, useRef } from 'react';
import { Platform, useWindowDimensions, View, type ViewProps } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { QrCode } from '../../../components/sharing/QrCode';
import { createStylesHook } from '../../../context/ThemeContext';

const PNG_SIZE_PX = 1024;

interface QrCodeCapture {
  /** Render it anywhere: it lies outside the screen. */
  captureView: ReactElement<ViewProps>;
  /** Resolves with the PNG in base64. */
  capturePng(): Promise<string>;
}

/** Draws the QR code at exactly the PNG's pixel size, so that the capture is never upscaled. */
export function useQrCodeCapture(url: string): QrCodeCapture {
  const styles = useStyles();
  const viewRef = useRef<View>(null);
  const layoutSize = PNG_SIZE_PX / useWindowDimensions().scale;
  // view-shot takes the output size in points on iOS and in pixels elsewhere. Without a size it
  // takes the view's, which layout rounding can move by a pixel.
  const outputSize = Platform.OS === 'ios' ? layoutSize : PNG_SIZE_PX;

  return {
    captureView: (
      // Android removes a layout-only view from the native tree unless `collapsable` is false.
      <View
        ref={viewRef}
        aria-hidden
        collapsable={false}
        style={[styles.offscreen, { width: layoutSize, height: layoutSize }]}
      >
        <QrCode url={url} size={layoutSize} />
      </View>
    ),
    capturePng: () =>
      captureRef(viewRef, {
        format: 'png',
        result: 'base64',
        width: outputSize,
        height: outputSize,
        // The default iOS method snapshots what is on the screen, and can return a blank image.
        useRenderInContext: true,
      }),
  };
}

const useStyles = createStylesHook((colors) => ({
  // react-native-svg truncates its size to whole points, and the background fills the remainder.
  offscreen: {
    position: 'absolute',
    top: -PNG_SIZE_PX,
    left: -4 * PNG_SIZE_PX,
    backgroundColor: colors.paper,
  },
}));
