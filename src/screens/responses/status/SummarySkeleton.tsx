import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { RADIUS, SIZE, SPACING } from '../../../config/layout';

const BAR_WIDTHS_BY_CARD = [
  ['35%', '85%', '20%'],
  ['70%', '45%', '55%'],
] as const;

export function SummarySkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={SIZE.touchTarget} borderRadius={RADIUS.field} />
      <SkeletonBlock height={140} borderRadius={RADIUS.headerCard} />
      {BAR_WIDTHS_BY_CARD.map((barWidths, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock width="60%" height={16} />
          {barWidths.map((width) => (
            <SkeletonBlock key={width} width={width} />
          ))}
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
});
