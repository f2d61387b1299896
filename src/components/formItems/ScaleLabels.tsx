import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/layout';
import type { ScaleQuestion } from '../../domain/forms/types';
import { Text } from '../Text';

export function ScaleLabels({ scale }: { scale: ScaleQuestion }): ReactElement | null {
  if (!scale.lowLabel && !scale.highLabel) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textSecondary" style={styles.lowLabel}>
        {scale.lowLabel}
      </Text>
      <Text variant="caption" color="textSecondary" style={styles.highLabel}>
        {scale.highLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.lg },
  lowLabel: { flex: 1 },
  highLabel: { flex: 1, textAlign: 'right' },
});
