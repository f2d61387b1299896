import { type ReactElement, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { SCRIM_OPACITY } from '../../config/colors';
import { DURATION_MS } from '../../config/layout';
import { createStylesHook } from '../../context/ThemeContext';

/** Replaces react-native-modal's backdrop, which resets its opacity to 0 before it fades out. */
export function SheetScrim({ isVisible }: { isVisible: boolean }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isVisible ? SCRIM_OPACITY : 0, { duration: DURATION_MS.normal }));
  }, [isVisible, opacity]);

  return <Animated.View style={[styles.scrim, fadeStyle]} />;
}

const useStyles = createStylesHook((colors) => ({
  // It slides with the sheet, so it is twice the window's height.
  scrim: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: '200%',
    backgroundColor: colors.backdrop,
    pointerEvents: 'none',
  },
}));
