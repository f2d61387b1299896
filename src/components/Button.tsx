import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '../config/colors';
import { RADIUS, SIZE, SPACING } from '../config/layout';
import { useColors } from '../context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'primaryContainer', content: 'primary' },
  neutral: { background: 'neutralContainer', content: 'neutral' },
  danger: { background: 'dangerContainer', content: 'danger' },
  surface: { background: 'surface', content: 'text' },
  surfaceDanger: { background: 'surface', content: 'danger' },
  text: { background: null, content: 'primary' },
} as const satisfies Record<string, { background: ColorName | null; content: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'medium';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background ? { backgroundColor: colors[background] } : styles.withoutBackground,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} color={content} />}
      <Text
        variant={size === 'large' ? 'cardTitle' : 'control'}
        color={content}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: SIZE.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  large: { minHeight: SIZE.button },
  medium: { minHeight: SIZE.touchTarget },
  withoutBackground: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.xs },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
});
