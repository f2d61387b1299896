import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE, SPACING } from '../config/layout';
import { useIsTablet } from '../hooks/useIsTablet';
import { useRefreshControl } from '../hooks/useRefreshControl';

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'renderItem'> {
  renderCard: (item: Item) => ReactElement;
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
}

/** A list of cards with pull to refresh, in two columns on a tablet. */
export function CardList<Item>({
  renderCard,
  emptyState,
  onRefresh,
  ...listProps
}: CardListProps<Item>): ReactElement {
  const isTablet = useIsTablet();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      numColumns={isTablet ? 2 : 1}
      // A card that is added at the top, or moves there, must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.cell}
      ListEmptyComponent={<View style={styles.cell}>{emptyState}</View>}
      renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
      {...listProps}
    />
  );
}

const CELL_PADDING = SPACING.md / 2;

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg - CELL_PADDING,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  header: { paddingHorizontal: CELL_PADDING },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingBottom: SPACING.md },
});
