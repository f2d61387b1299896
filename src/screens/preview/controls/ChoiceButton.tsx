import type { ReactElement, ReactNode } from 'react';

import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SIZE, SPACING } from '../../../config/layout';
import { createStylesHook } from '../../../context/ThemeContext';

interface ChoiceButtonProps {
  role: 'radio' | 'checkbox';
  label: string;
  isChecked: boolean;
  onPress: () => void;
  /** Without it the label is centred, and the button shares its row equally. */
  icon?: IconName;
  children?: ReactNode;
}

export function ChoiceButton({
  role,
  label,
  isChecked,
  onPress,
  icon,
  children,
}: ChoiceButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.button, icon ? styles.withIcon : styles.centered, isChecked && styles.checked]}
    >
      {icon && <Icon name={icon} color={isChecked ? 'primary' : 'textSecondary'} />}
      <Text weight={isChecked && !icon ? 'bold' : 'regular'} style={icon && styles.label}>
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
  },
  withIcon: { maxWidth: '100%', paddingHorizontal: SPACING.md },
  centered: { flex: 1, justifyContent: 'center' },
  checked: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  label: { flexGrow: 1, flexShrink: 1 },
}));
