import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';

interface SummaryCardProps {
  /** Shown above the title: the grid that a row belongs to. */
  groupTitle?: string;
  title: string;
  detail: string;
  children: ReactNode;
}

export function SummaryCard({
  groupTitle,
  title,
  detail,
  children,
}: SummaryCardProps): ReactElement {
  return (
    <Card testID="responses-summary-card" style={styles.card}>
      <View>
        {groupTitle !== undefined && (
          <Text variant="chip" color="primary" numberOfLines={2} style={styles.groupTitle}>
            {groupTitle}
          </Text>
        )}
        <Text role="heading" variant="cardTitle" numberOfLines={6}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  groupTitle: { marginBottom: 2 },
});
