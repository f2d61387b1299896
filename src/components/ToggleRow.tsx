import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATION_MS, RADIUS } from '../config/layout';
import { createStylesHook, useColors } from '../context/ThemeContext';
import { ListRow, type ListRowProps } from './ListRow';

interface ToggleRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'subtitleColor' | 'leading'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

/** The whole row is the switch, for touch and for screen readers. */
export function ToggleRow({
  value,
  onValueChange,
  isDisabled = false,
  isBusy = false,
  ...rowProps
}: ToggleRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, THUMB_TIMING) }],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onValueChange(!value)}
      trailing={
        <>
          {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
          <View style={[styles.track, value && styles.trackOn, isDisabled && styles.disabled]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        </>
      }
    />
  );
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: DURATION_MS.fast };
const TRACK_PADDING = 3;

const useStyles = createStylesHook((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlOff,
  },
  trackOn: { backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.paper,
  },
}));
