import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SIZE, SPACING } from '../config/layout';
import { useColors } from '../context/ThemeContext';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;

/** Pulses its children, which have the shape of the content being loaded. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 12,
  borderRadius = 6,
}: SkeletonBlockProps): ReactElement {
  return <View style={{ width, height, borderRadius, backgroundColor: useColors().border }} />;
}

/** A skeleton for a list of cards that each have an icon tile and two lines of text. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock
            width={SIZE.touchTarget}
            height={SIZE.touchTarget}
            borderRadius={RADIUS.field}
          />
          <View style={styles.lines}>
            <SkeletonBlock width="65%" height={14} />
            <SkeletonBlock width="40%" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
