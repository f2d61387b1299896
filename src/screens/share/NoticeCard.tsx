import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile, type IconTileProps } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SPACING } from '../../config/layout';

interface NoticeCardProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  title: string;
  message: string;
  action: ButtonProps;
}

/** Stands in for controls that are unavailable: it says why, and offers the next step. */
export function NoticeCard({ icon, tone, title, message, action }: NoticeCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <ListRow
        title={title}
        subtitle={message}
        leading={<IconTile icon={icon} tone={tone} size="medium" />}
        style={styles.row}
      />
      <Button variant="secondary" size="medium" {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { alignItems: 'flex-start', minHeight: 0, paddingVertical: 0 },
});
