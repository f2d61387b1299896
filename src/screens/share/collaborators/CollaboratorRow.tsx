import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Chip, type ChipProps } from '../../../components/Chip';
import { Divider } from '../../../components/Divider';
import { Text } from '../../../components/Text';
import type { Tone } from '../../../config/colors';
import { SPACING } from '../../../config/layout';

interface CollaboratorRowProps {
  name: string;
  detail: string;
  avatarTone: Tone;
  chip?: ChipProps;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** The chip sits below the name, which leaves a long address the row's width. */
export function CollaboratorRow({
  name,
  detail,
  avatarTone,
  chip,
  children,
}: CollaboratorRowProps): ReactElement {
  return (
    <>
      <Divider />
      <View testID="share-collaborator" style={styles.row}>
        <Avatar name={name} tone={avatarTone} />
        <View style={styles.labels}>
          <Text variant="label">{name}</Text>
          <View style={styles.details}>
            {chip && <Chip {...chip} style={styles.chip} />}
            <Text variant="caption" color="textSecondary" style={styles.detail}>
              {detail}
            </Text>
          </View>
        </View>
        <View style={styles.controls}>{children}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  labels: { flex: 1, gap: 2, marginLeft: SPACING.md, marginRight: SPACING.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  detail: { flexShrink: 1 },
  chip: { paddingVertical: 2, paddingHorizontal: SPACING.sm },
  controls: { flexDirection: 'row', alignItems: 'center' },
});
