import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/layout';
import { useFormCount } from '../../hooks/alerts/useFormCount';
import { useIsCountStale } from '../../hooks/alerts/useIsCountStale';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { FormSummary } from '../../services/forms/types';
import { AnimatedCount } from '../AnimatedCount';
import { GradientCard } from '../GradientCard';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ArrivalBars } from './ArrivalBars';
import { CountAge } from './CountAge';
import { LiveChip } from './LiveChip';

export function LiveCard({ summary }: { summary: FormSummary }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localId, title } = summary;
  const count = useFormCount(localId);
  const isStale = useIsCountStale(count?.checkedAt);
  const hasLargeText = useHasLargeText();
  if (!count) {
    return null;
  }

  return (
    <Touchable
      testID="form-list-live-card"
      onPress={() => navigation.navigate('Form', { localId, screen: 'Responses' })}
      style={styles.touchable}
    >
      <GradientCard style={styles.card}>
        <View style={styles.header}>
          <LiveChip localId={localId} />
          <Text
            variant="caption"
            color="onGradientSecondary"
            numberOfLines={1}
            style={styles.title}
          >
            {title || t('common.untitledForm')}
          </Text>
        </View>
        <View style={styles.body}>
          <AnimatedCount count={count.total} color="onGradient" />
          <View style={styles.captions}>
            <Text variant="caption" color="onGradientSecondary">
              {t('common.responseUnit', { count: count.total })}
            </Text>
            <CountAge checkedAt={count.checkedAt} />
          </View>
          {!isStale && !hasLargeText && <ArrivalBars arrivals={count.recentArrivals} />}
        </View>
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { marginBottom: SPACING.md },
  card: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
  body: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  captions: { flexGrow: 1, flexBasis: 96 },
});
