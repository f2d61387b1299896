import { type ReactElement, useEffect, useRef } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATION_MS } from '../config/layout';
import { formatNumber } from '../i18n/format';
import { Text, type TextProps } from './Text';

const SLIDE_DISTANCE = 14;

interface AnimatedCountProps extends Omit<TextProps, 'children'> {
  count: number;
}

/** A number that slides in each time it changes. */
export function AnimatedCount({ count, ...textProps }: AnimatedCountProps): ReactElement {
  const previousCountRef = useRef(count);
  const progress = useSharedValue(1);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  useEffect(() => {
    if (previousCountRef.current !== count) {
      previousCountRef.current = count;
      progress.set(0);
      progress.set(withTiming(1, { duration: DURATION_MS.normal }));
    }
  }, [count, progress]);

  return (
    <Animated.View style={slideStyle}>
      <Text variant="count" maxFontSizeMultiplier={1.4} {...textProps}>
        {formatNumber(count)}
      </Text>
    </Animated.View>
  );
}
