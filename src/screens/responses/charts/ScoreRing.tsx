import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { useColors } from '../../../context/ThemeContext';
import { useAnimatedFraction } from './useAnimatedFraction';

const DIAMETER = 60;
const STROKE_WIDTH = 7;
const RING_RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Decorative, for a gradient card that also states the score. */
export function ScoreRing({ fraction }: { fraction: number }): ReactElement {
  const colors = useColors();
  const animatedFraction = useAnimatedFraction(clamp(fraction, 0, 1));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: (1 - animatedFraction.get()) * CIRCUMFERENCE,
  }));
  return (
    <View aria-hidden>
      <Svg width={DIAMETER} height={DIAMETER}>
        <G
          transform={`translate(${DIAMETER / 2} ${DIAMETER / 2}) rotate(-90)`}
          fill="none"
          strokeWidth={STROKE_WIDTH}
        >
          <Circle r={RING_RADIUS} stroke={colors.onGradientContainer} />
          {fraction > 0 && (
            <AnimatedCircle
              animatedProps={animatedProps}
              r={RING_RADIUS}
              stroke={colors.onGradientSuccess}
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              strokeLinecap="round"
            />
          )}
        </G>
      </Svg>
    </View>
  );
}
