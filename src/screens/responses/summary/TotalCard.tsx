import { round } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnimatedCount } from '../../../components/AnimatedCount';
import { GradientCard } from '../../../components/GradientCard';
import { CountAge } from '../../../components/liveCount/CountAge';
import { LiveChip } from '../../../components/liveCount/LiveChip';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../config/layout';
import { useFormLocalId } from '../../../context/FormContext';
import type { ResponseSummary } from '../../../domain/responses/summarizeResponses';
import { useFormCount } from '../../../hooks/alerts/useFormCount';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { TimelineChart } from '../charts/TimelineChart';
import { formatScore } from '../labels';

export function TotalCard({ summary }: { summary: ResponseSummary }): ReactElement {
  const { t } = useTranslation();
  const localId = useFormLocalId();
  const count = useFormCount(localId);
  const isTablet = useIsTablet();
  const { total, scores, timeline } = summary;
  return (
    <GradientCard style={[styles.card, isTablet && styles.wideCard]}>
      <View style={[styles.overview, isTablet && styles.wideColumn]}>
        <View style={styles.status}>
          <LiveChip localId={localId} />
          {/* The time of a count with another total does not apply to these responses. */}
          {count?.total === total && <CountAge checkedAt={count.checkedAt} />}
        </View>
        <View style={styles.figures}>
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
        </View>
      </View>
      <View style={isTablet && styles.wideColumn}>
        <TimelineChart timeline={timeline} />
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  wideCard: { flexDirection: 'row', alignItems: 'center', gap: 2 * SPACING.xl },
  wideColumn: { flex: 1 },
  overview: { gap: SPACING.xs },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.xxl,
  },
  average: { gap: 2 },
});
