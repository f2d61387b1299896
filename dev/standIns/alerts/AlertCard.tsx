import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '../../../src/components/Logo';
import { Text } from '../../../src/components/Text';
import { Touchable } from '../../../src/components/Touchable';
import { COLORS } from '../../../src/config/colors';
import { RADIUS, SPACING } from '../../../src/config/layout';
import type { ResponseAlert } from '../../../src/lib/device/alerts/types';
import { type SystemStore, tapForm } from './systemStore';

interface AlertCardProps {
  store: SystemStore;
  alert: ResponseAlert;
  isCompact?: boolean;
}

export function AlertCard({ store, alert, isCompact = false }: AlertCardProps): ReactElement {
  return (
    <Touchable
      testID="system-alert"
      onPress={() => tapForm(store, alert.localId)}
      style={[styles.card, isCompact && styles.compactCard]}
    >
      <Logo size={isCompact ? 28 : 38} />
      <View style={styles.labels}>
        <Text variant="control" color="onGradient" numberOfLines={1}>
          {alert.title}
        </Text>
        <Text variant={isCompact ? 'caption' : 'body'} color="onGradient" numberOfLines={1}>
          {alert.body}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.headerCard,
    backgroundColor: COLORS.dark.onGradientContainer,
  },
  compactCard: {
    flex: 1,
    maxWidth: 360,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  labels: { flex: 1 },
});
