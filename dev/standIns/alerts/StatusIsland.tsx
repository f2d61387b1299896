import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Logo } from '../../../src/components/Logo';
import { Text } from '../../../src/components/Text';
import { Touchable } from '../../../src/components/Touchable';
import { COLORS } from '../../../src/config/colors';
import { RADIUS, SIZE, SPACING } from '../../../src/config/layout';
import { type SystemStore, tapForm } from './systemStore';

interface StatusIslandProps {
  store: SystemStore;
  isCompact?: boolean;
}

/** Shows the live count that started last. */
export function StatusIsland({ store, isCompact = false }: StatusIslandProps): ReactElement | null {
  const content = useStore(store, ({ liveCounts }) => Object.values(liveCounts).at(-1));
  if (!content) {
    return null;
  }
  return (
    <Touchable
      aria-label={`Status island: ${content.shortTotalText}`}
      onPress={() => tapForm(store, content.localId)}
      style={[styles.island, !isCompact && styles.wideIsland]}
    >
      <Logo size={22} />
      <Text variant="control" color={content.isStale ? 'textSecondary' : 'primary'}>
        {content.shortTotalText}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  island: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    height: SIZE.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.dark.backdrop,
  },
  wideIsland: { width: 176 },
});
