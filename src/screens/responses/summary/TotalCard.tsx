import { round } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnimatedCount } from '../../../components/AnimatedCount';
import { GradientCard } from '../../../components/GradientCard';
import { LiveChip } from '../../../components/liveCount/LiveChip';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../config/layout';
import { useFormLocalId } from '../../../context/FormContext';
import type { ResponseSummary } from '../../../domain/responses/summarizeResponses';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { TimelineChart } from '../charts/TimelineChart';
import { formatScore } from '../labels';

export function TotalCard({ summary }: { summary: ResponseSummary }): ReactElement {
  const { t } = useTranslation();
  const localId = useFormLocalId();
  const isTablet = useIsTablet();
  const { total, scores, timeline } = summary;
  return (
    <GradientCard style={[styles.card, isTablet && styles.wideCard]}>
      <View style={[styles.figures, isTablet && styles.wideFigures]}>
        <View accessible testID="responses-total">
          <AnimatedCount count={total} color="onGradient" />
          <Text variant="caption" color="onGradientSecondary">
            {t('common.responseUnit', { count: total })}
          </Text>
        </View>
        {scores && (
          <View accessible style={styles.average}>
            <Text variant="heading" color="onGradient">
              {formatScore(round(scores.average, 1), scores.maxScore)}
            </Text>
            <Text variant="caption" color="onGradientSecondary">
              {t('responses.quiz.averageScore')}
            </Text>
          </View>
        )}
        <LiveChip localId={localId} />
      </View>
      <View style={isTablet && styles.wideTimeline}>
        <TimelineChart timeline={timeline} />
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  wideCard: { flexDirection: 'row', alignItems: 'center', gap: 2 * SPACING.xl },
  wideFigures: { flex: 1, alignItems: 'center' },
  wideTimeline: { flex: 1 },
  average: { alignSelf: 'flex-end', gap: 2 },
});
