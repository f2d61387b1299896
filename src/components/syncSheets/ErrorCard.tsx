import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../config/layout';
import { createStylesHook } from '../../context/ThemeContext';
import { Button, type ButtonProps } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface ErrorCardProps {
  title: string;
  message: string;
  actions?: readonly ButtonProps[];
}

export function ErrorCard({ title, message, actions }: ErrorCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View accessible style={styles.header}>
        <Icon name="alert-circle" size={24} color="danger" />
        <View style={styles.labels}>
          <Text variant="label" weight="semiBold" color="danger">
            {title}
          </Text>
          <Text variant="caption" color="danger">
            {message}
          </Text>
        </View>
      </View>
      {actions && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button
              key={action.label}
              variant="surface"
              size="medium"
              style={styles.action}
              {...action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.button,
    backgroundColor: colors.dangerContainer,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  labels: { flex: 1 },
  actions: { flexDirection: 'row', gap: 10 },
  action: { flex: 1 },
}));
