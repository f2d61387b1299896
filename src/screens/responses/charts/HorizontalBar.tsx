import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import type { Tone } from '../../../config/colors';
import { useColors } from '../../../context/ThemeContext';
import { useAnimatedFraction } from './useAnimatedFraction';

const BAR_HEIGHT = 10;
const AnimatedRect = Animated.createAnimatedComponent(Rect);

/** Decorative: its parent carries the accessibility label. */
export function HorizontalBar({ fraction, tone }: { fraction: number; tone: Tone }): ReactElement {
  const colors = useColors();
  const [trackWidth, setTrackWidth] = useState(0);
  const animatedFraction = useAnimatedFraction(fraction);
  const minWidth = fraction > 0 ? BAR_HEIGHT : 0;
  const animatedProps = useAnimatedProps(() => ({
    width: Math.max(animatedFraction.get() * trackWidth, minWidth),
  }));

  return (
    <View aria-hidden onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.surfaceMuted} />
        <AnimatedRect
          animatedProps={animatedProps}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={colors[tone]}
        />
      </Svg>
    </View>
  );
}
