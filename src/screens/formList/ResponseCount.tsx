import { isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text, type TextProps } from '../../components/Text';
import { isCountStale } from '../../domain/alerts/formCount';
import { useFormCount } from '../../hooks/alerts/useFormCount';
import { formatClockTime, formatDate, formatNumber } from '../../i18n/format';

// The count shares its row with the title, which needs the width more.
const MAX_COUNT_FONT_SCALE = 1.2;
const CAPTION_PROPS: TextProps = {
  variant: 'chip',
  weight: 'regular',
  color: 'textSecondary',
  maxFontSizeMultiplier: MAX_COUNT_FONT_SCALE,
};

interface ResponseCountProps {
  localId: string;
  now: number;
}

export function ResponseCount({ localId, now }: ResponseCountProps): ReactElement | null {
  const { t } = useTranslation();
  const count = useFormCount(localId);
  if (!count) {
    return null;
  }
  const { total, checkedAt } = count;
  const isStale = isCountStale(checkedAt, now);
  const time = isSameDay(checkedAt, now) ? formatClockTime(checkedAt) : formatDate(checkedAt, now);

  return (
    <View style={styles.count}>
      <Text
        variant="heading"
        color={isStale ? 'textSecondary' : 'text'}
        maxFontSizeMultiplier={MAX_COUNT_FONT_SCALE}
      >
        {formatNumber(total)}
      </Text>
      <Text {...CAPTION_PROPS}>{t('common.responseUnit', { count: total })}</Text>
      <View style={styles.age}>
        {isStale && <Icon name="time-outline" size={12} />}
        <Text {...CAPTION_PROPS}>{t('liveCount.asOf', { time })}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { alignItems: 'flex-end' },
  age: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
