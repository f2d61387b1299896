import { type RefObject, useDeferredValue, useLayoutEffect } from 'react';
import { type FlatList, Platform, type ScrollViewProps } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

interface ScrollAnchorOptions {
  isEnabled: boolean;
  itemIds: readonly string[];
  listRef: RefObject<FlatList<string> | null> | undefined;
  scrollOffset: SharedValue<number>;
}

/** Keeps the first visible row still while rows above it change height. */
export function useScrollAnchor({
  isEnabled,
  itemIds,
  listRef,
  scrollOffset,
}: ScrollAnchorOptions): ScrollViewProps['maintainVisibleContentPosition'] {
  // The list must not follow its anchor in the render that moves or removes that row.
  const isOrderChanging = useDeferredValue(itemIds) !== itemIds;
  const isAnchored = isEnabled && !isOrderChanging;

  useLayoutEffect(() => {
    // When anchoring resumes, iOS scrolls by the distance that the previous anchor has moved.
    if (isAnchored && Platform.OS === 'ios') {
      listRef?.current?.scrollToOffset({ offset: scrollOffset.get(), animated: false });
    }
  }, [isAnchored, listRef, scrollOffset]);

  return isAnchored ? { minIndexForVisible: 0 } : undefined;
}
