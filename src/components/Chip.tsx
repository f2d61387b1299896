import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Tone } from '../config/colors';
import { RADIUS, SPACING } from '../config/layout';
import { useColors } from '../context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  tone?: Tone | 'onGradient';
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, tone = 'neutral', icon, style }: ChipProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Container`] }, style]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="chip" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
