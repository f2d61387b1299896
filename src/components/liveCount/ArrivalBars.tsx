import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATION_MS, RADIUS, SPACING } from '../../config/layout';
import { createStylesHook } from '../../context/ThemeContext';

const BAR_WIDTH = 7;
const MAX_BAR_HEIGHT = 44;
const BAR_TIMING = { duration: DURATION_MS.normal };

/** A decorative chart of recent arrivals; the last bar is the current period. */
export function ArrivalBars({ arrivals }: { arrivals: readonly number[] }): ReactElement {
  const styles = useStyles();
  const maxArrivalCount = Math.max(1, ...arrivals);
  return (
    <View aria-hidden style={styles.bars}>
      {arrivals.map((arrivalCount, index) => (
        <Bar
          key={index}
          height={BAR_WIDTH + ((MAX_BAR_HEIGHT - BAR_WIDTH) * arrivalCount) / maxArrivalCount}
          isCurrent={index === arrivals.length - 1}
        />
      ))}
    </View>
  );
}

function Bar({ height, isCurrent }: { height: number; isCurrent: boolean }): ReactElement {
  const styles = useStyles();
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(height, BAR_TIMING) }));
  return <Animated.View style={[styles.bar, !isCurrent && styles.earlierBar, heightStyle]} />;
}

const useStyles = createStylesHook((colors) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs, height: MAX_BAR_HEIGHT },
  bar: { width: BAR_WIDTH, borderRadius: RADIUS.pill, backgroundColor: colors.onGradient },
  earlierBar: { opacity: 0.45 },
}));
