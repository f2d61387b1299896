import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile, type IconTileProps } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { SPACING } from '../../config/layout';

interface PrivacySectionProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  title: string;
  points: readonly string[];
}

export function PrivacySection({ icon, tone, title, points }: PrivacySectionProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} size="medium" />
        <Text role="heading" variant="cardTitle" style={styles.fill}>
          {title}
        </Text>
      </View>
      {points.map((point) => (
        <View key={point} style={styles.point}>
          <Text aria-hidden color={tone}>
            •
          </Text>
          <Text color="textSecondary" style={styles.fill}>
            {point}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xs },
  point: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
});
