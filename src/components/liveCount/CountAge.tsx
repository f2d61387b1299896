import { isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/layout';
import { useIsCountStale } from '../../hooks/alerts/useIsCountStale';
import { useNow } from '../../hooks/useNow';
import { formatClockTime, formatDate } from '../../i18n/format';
import { Icon } from '../Icon';
import { Text } from '../Text';

const DATE_CHECK_INTERVAL_MS = 60_000;

/** For a gradient: "as of 9:41", marked as out of date once the count is stale. */
export function CountAge({ checkedAt }: { checkedAt: number }): ReactElement {
  const { t } = useTranslation();
  const now = useNow(DATE_CHECK_INTERVAL_MS);
  const isStale = useIsCountStale(checkedAt);
  const age = t(isSameDay(checkedAt, now) ? 'liveCount.asOf' : 'liveCount.asOfDate', {
    date: formatDate(checkedAt, now),
    time: formatClockTime(checkedAt),
  });

  return (
    <View style={styles.row}>
      {isStale && <Icon name="time-outline" size={14} color="onGradientSecondary" />}
      <Text variant="caption" color="onGradientSecondary" style={styles.text}>
        {isStale ? t('liveCount.outOfDate', { age }) : age}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
