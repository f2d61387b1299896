import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { SPACING } from '../../../config/layout';
import type { Timeline, TimelineUnit } from '../../../domain/responses/timeline';
import { DATE_REFRESH_INTERVAL_MS } from '../../../hooks/responses/useSubmittedTime';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useNow } from '../../../hooks/useNow';
import { formatDate, formatDateTime } from '../../../i18n/format';
import { ColumnChart } from './ColumnChart';

/** Responses over time, for a gradient card. */
export function TimelineChart({ timeline: { unit, bins } }: { timeline: Timeline }): ReactElement {
  const { t } = useTranslation();
  const now = useNow(DATE_REFRESH_INTERVAL_MS);
  const height = useIsTablet() ? 64 : 44;
  const counts = bins.map(({ count }) => count);
  const labelledBins = bins.map(({ startTime, count }) => ({
    time: formatStartTime(unit, startTime, now),
    count,
  }));
  const unitLabel = t(`responses.timeline.unit.${unit}`);
  const binDescriptions = labelledBins
    .filter(({ count }) => count > 0)
    .map((bin) => t('responses.timeline.bin', bin));

  return (
    <View
      accessible
      role="img"
      aria-label={t('responses.timeline.label', {
        unit: unitLabel,
        bins: binDescriptions.join('; '),
      })}
      style={styles.chart}
    >
      <AxisLabel
        text={t('responses.timeline.peak', { count: Math.max(...counts), unit: unitLabel })}
      />
      <ColumnChart counts={counts} height={height} cornerRadius={3} color="onGradient" />
      <View style={styles.axis}>
        <AxisLabel text={labelledBins[0]?.time} />
        <AxisLabel text={labelledBins.at(-1)?.time} />
      </View>
    </View>
  );
}

function AxisLabel({ text }: { text: string | undefined }): ReactElement {
  return (
    <Text variant="chip" weight="regular" color="onGradient" style={styles.axisLabel}>
      {text}
    </Text>
  );
}

function formatStartTime(unit: TimelineUnit, startTime: number, now: number): string {
  switch (unit) {
    case 'year':
      return format(startTime, 'yyyy');
    case 'month':
      return format(startTime, 'MMM yyyy');
    case 'week':
    case 'day':
      return formatDate(startTime, now);
    default:
      return formatDateTime(startTime, now);
  }
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  axisLabel: { flexShrink: 1 },
});
