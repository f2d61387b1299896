import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { RADIUS, SPACING } from '../../../config/layout';
import { createStylesHook } from '../../../context/ThemeContext';
import type { ScoreSummary } from '../../../domain/responses/quizInsights';
import { formatNumber } from '../../../i18n/format';
import { Histogram } from '../charts/Histogram';
import { formatAverage } from '../labels';
import { SummaryCard } from './SummaryCard';

export function ScoresCard({ scores }: { scores: ScoreSummary }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const statistics = [
    { label: t('responses.quiz.average'), value: formatAverage(scores.average) },
    { label: t('responses.quiz.median'), value: formatNumber(scores.median) },
    { label: t('responses.quiz.range'), value: formatRange(scores.lowest, scores.highest) },
  ];
  const bins = scores.bins.map(({ low, high, count }) => {
    const range = formatRange(low, high);
    const responseCount = t('responses.responseCount', { count });
    return {
      label: range,
      count,
      accessibilityLabel: t('responses.quiz.binLabel', { range, responseCount }),
    };
  });

  return (
    <SummaryCard
      title={t('responses.quiz.scores')}
      detail={t('responses.quiz.outOf', { count: scores.maxScore })}
    >
      <View style={styles.statistics}>
        {statistics.map(({ label, value }) => (
          <View key={label} accessible style={styles.statistic}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text variant="heading">{value}</Text>
          </View>
        ))}
      </View>
      <Histogram bins={bins} tone="teal" />
    </SummaryCard>
  );
}

function formatRange(low: number, high: number): string {
  return low === high ? formatNumber(low) : `${formatNumber(low)}–${formatNumber(high)}`;
}

const useStyles = createStylesHook((colors) => ({
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  statistic: {
    flexGrow: 1,
    minWidth: 84,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
