import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../config/colors';
import { SPACING } from '../config/layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Without it the row is static, and `trailing` may hold its own controls. */
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  subtitleColor = 'textSecondary',
  leading,
  trailing,
  onPress,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.labels}>
        <Text
          variant="label"
          color={touchableProps.disabled ? 'textSecondary' : titleColor}
          numberOfLines={3}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={[styles.row, style]} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.sm,
  },
  labels: { flex: 1 },
});
