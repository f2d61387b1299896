import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '../../../components/Text';
import type { Tone } from '../../../config/colors';
import { abbreviateCount } from '../../../domain/alerts/abbreviateCount';
import { formatNumber } from '../../../i18n/format';
import { ColumnChart, MIN_COLUMN_HEIGHT } from './ColumnChart';
import { useAnimatedFraction } from './useAnimatedFraction';

const CHART_HEIGHT = 76;
const LABEL_HEIGHT = 22;
const MAX_LABEL_SCALE = 1.2;
/** With more bins than this, a column is too narrow for a count in the thousands. */
const MAX_WIDE_BIN_COUNT = 6;

export interface HistogramBin {
  label: string;
  count: number;
  accessibilityLabel: string;
}

export function Histogram({
  bins,
  tone,
}: {
  bins: readonly HistogramBin[];
  tone: Tone;
}): ReactElement {
  const counts = bins.map(({ count }) => count);
  const maxCount = Math.max(1, ...counts);
  const isWide = bins.length <= MAX_WIDE_BIN_COUNT;
  return (
    <View style={styles.chart}>
      <ColumnChart
        counts={counts}
        height={CHART_HEIGHT}
        cornerRadius={isWide ? 8 : 5}
        color={tone}
      />
      <View style={[StyleSheet.absoluteFill, styles.labels]}>
        {bins.map((bin) => (
          <BinLabels key={bin.label} bin={bin} fraction={bin.count / maxCount} isWide={isWide} />
        ))}
      </View>
    </View>
  );
}

interface BinLabelsProps {
  bin: HistogramBin;
  fraction: number;
  isWide: boolean;
}

function BinLabels({ bin, fraction, isWide }: BinLabelsProps): ReactElement {
  const animatedFraction = useAnimatedFraction(fraction);
  const countStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - animatedFraction.get()) * (CHART_HEIGHT - MIN_COLUMN_HEIGHT) }],
  }));
  return (
    <View accessible role="img" aria-label={bin.accessibilityLabel} style={styles.bin}>
      <Animated.View style={[styles.count, countStyle]}>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={[styles.label, !isWide && styles.narrowCount]}
        >
          {isWide ? formatNumber(bin.count) : abbreviateCount(bin.count)}
        </Text>
      </Animated.View>
      <Text
        variant="chip"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {bin.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: LABEL_HEIGHT },
  labels: { flexDirection: 'row' },
  bin: { flex: 1, justifyContent: 'space-between' },
  count: { marginHorizontal: -6 },
  narrowCount: { fontSize: 11 },
  label: { textAlign: 'center' },
});
