import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Rect, type RectProps } from 'react-native-svg';

import type { ColorName } from '../../../config/colors';
import { useColors } from '../../../context/ThemeContext';
import { useAnimatedFraction } from './useAnimatedFraction';

/** The height of an empty column, which marks its position on the axis. */
export const MIN_COLUMN_HEIGHT = 3;
const COLUMN_WIDTH_RATIO = 0.84;
const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface ColumnChartProps {
  counts: readonly number[];
  height: number;
  cornerRadius: number;
  color: ColorName;
}

/** Equal columns, with the tallest emphasised. Decorative: its parent carries the labels. */
export function ColumnChart({
  counts,
  height,
  cornerRadius,
  color,
}: ColumnChartProps): ReactElement {
  const colors = useColors();
  const maxCount = Math.max(1, ...counts);
  const slotPercent = 100 / counts.length;
  return (
    <View aria-hidden>
      <Svg width="100%" height={height}>
        {counts.map((count, index) => (
          <Column
            key={index}
            fraction={count / maxCount}
            chartHeight={height}
            x={`${slotPercent * (index + (1 - COLUMN_WIDTH_RATIO) / 2)}%`}
            width={`${slotPercent * COLUMN_WIDTH_RATIO}%`}
            // The lower corners fall outside the chart, which leaves the base square.
            height={height + cornerRadius}
            rx={cornerRadius}
            fill={colors[color]}
            fillOpacity={getOpacity(count, maxCount)}
          />
        ))}
      </Svg>
    </View>
  );
}

interface ColumnProps extends RectProps {
  fraction: number;
  chartHeight: number;
}

function Column({ fraction, chartHeight, ...rectProps }: ColumnProps): ReactElement {
  const animatedFraction = useAnimatedFraction(fraction);
  const animatedProps = useAnimatedProps(() => ({
    y: (1 - animatedFraction.get()) * (chartHeight - MIN_COLUMN_HEIGHT),
  }));
  return <AnimatedRect animatedProps={animatedProps} {...rectProps} />;
}

function getOpacity(count: number, maxCount: number): number {
  if (count === 0) {
    return 0.16;
  }
  return count === maxCount ? 1 : 0.45;
}
