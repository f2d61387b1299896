import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../config/layout';
import { createStylesHook } from '../../context/ThemeContext';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface PlaceholderFieldProps {
  icon: IconName;
  label: string;
}

/** A static depiction of a control that cannot be used here. */
export function PlaceholderField({ icon, label }: PlaceholderFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name={icon} size={18} />
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceMuted,
  },
  label: { flexShrink: 1 },
}));
