import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Tone } from '../config/colors';
import { RADIUS, SPACING } from '../config/layout';
import { useColors } from '../context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  /** Usually a medium text `Button`. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  message,
  tone = 'warning',
  action,
  style,
}: BannerProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Container`];
  return (
    <View role="status" aria-live="polite" style={[styles.banner, { backgroundColor }, style]}>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="caption" color={tone} style={styles.message}>
        {message}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
  },
  // With large text the action moves to its own line.
  message: { flexGrow: 1, flexBasis: 170, paddingVertical: 10 },
});
