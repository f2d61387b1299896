import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { Tone } from '../../../config/colors';
import { SPACING } from '../../../config/layout';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { formatNumber } from '../../../i18n/format';
import { formatPercent } from '../labels';
import { HorizontalBar } from './HorizontalBar';

interface BarRowProps {
  label: string;
  percent: number;
  count: number;
  tone: Tone;
  accessibilityLabel: string;
  icon?: IconName;
  note?: string;
}

export function BarRow({
  label,
  percent,
  count,
  tone,
  accessibilityLabel,
  icon,
  note,
}: BarRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View
      accessible
      role="img"
      aria-label={note ? `${accessibilityLabel}. ${note}` : accessibilityLabel}
      style={styles.row}
    >
      <View style={[styles.texts, hasLargeText && styles.wrappedTexts]}>
        <View style={[styles.labelGroup, hasLargeText && styles.fullWidthLabel]}>
          <Text numberOfLines={6} style={styles.label}>
            {label}
          </Text>
          {icon && <Icon name={icon} size={17} color={tone} />}
        </View>
        <Text variant="control">{formatPercent(percent)}</Text>
        <Text variant="caption" color="textSecondary" style={styles.count}>
          {formatNumber(count)}
        </Text>
      </View>
      <HorizontalBar fraction={percent / 100} tone={tone} />
      {note !== undefined && (
        <Text variant="chip" weight="regular" color="textSecondary">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
  texts: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappedTexts: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  labelGroup: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  fullWidthLabel: { minWidth: '100%' },
  label: { flexShrink: 1, minWidth: 0, fontSize: 14 },
  count: { minWidth: 30, textAlign: 'right' },
});
