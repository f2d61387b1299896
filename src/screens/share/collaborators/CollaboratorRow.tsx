import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Chip, type ChipProps } from '../../../components/Chip';
import { Divider } from '../../../components/Divider';
import { Text } from '../../../components/Text';
import type { Tone } from '../../../config/colors';
import { SIZE, SPACING } from '../../../config/layout';

interface CollaboratorRowProps {
  name: string;
  detail?: string;
  failureMessage?: string;
  avatarTone: Tone;
  chip?: ChipProps;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** The chip and the controls sit below the name, which leaves a long address the row's width. */
export function CollaboratorRow({
  name,
  detail,
  failureMessage,
  avatarTone,
  chip,
  children,
}: CollaboratorRowProps): ReactElement {
  return (
    <>
      <Divider />
      <View testID="share-collaborator" style={styles.row}>
        <Avatar name={name} tone={avatarTone} />
        <View style={styles.fill}>
          <Text variant="label">{name}</Text>
          <View style={styles.details}>
            {chip && <Chip {...chip} style={styles.chip} />}
            <Text variant="caption" color="textSecondary" style={styles.detail}>
              {detail}
            </Text>
            {children}
          </View>
          {failureMessage !== undefined && (
            <Text variant="caption" color="textSecondary" style={styles.failure}>
              {failureMessage}
            </Text>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingTop: SPACING.md },
  fill: { flex: 1 },
  // The touch targets are taller than their text, so this line overlaps its neighbours.
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
    minHeight: SIZE.touchTarget,
    marginTop: -SPACING.sm,
  },
  detail: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm },
  chip: { paddingVertical: 2, paddingHorizontal: SPACING.sm },
  failure: { marginTop: -SPACING.xs, marginBottom: SPACING.md },
});
