import { type RefObject, useEffect, useRef } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useBuilder, useBuilderState } from '../BuilderContext';

const ATTEMPT_INTERVAL_MS = 80;

type ScrollHandlers = Pick<FlatListProps<string>, 'onScrollToIndexFailed' | 'onTouchStart'>;

/**
 * Scrolls the list to `scrollTargetId`. Rows differ in height, so the list knows an offset only
 * once it has laid that row out: each failed attempt advances to the last measured row.
 */
export function useScrollTarget(
  listRef: RefObject<FlatList<string> | null>,
  itemIds: readonly string[],
): ScrollHandlers {
  const { store } = useBuilder();
  const scrollTargetId = useBuilderState((state) => state.scrollTargetId);
  const index = scrollTargetId === null ? -1 : itemIds.indexOf(scrollTargetId);
  // The selected row is centred between its neighbours. A section from the outline goes to the top.
  const viewPosition = useBuilderState((state) =>
    state.scrollTargetId !== null && state.selectedItemId === state.scrollTargetId ? 0.5 : 0,
  );
  const animated = !useReducedMotion();
  const hasFailedRef = useRef(false);

  useEffect(() => {
    if (index === -1) {
      return undefined;
    }
    const timer = setInterval(() => {
      hasFailedRef.current = false;
      listRef.current?.scrollToIndex({ index, animated, viewPosition });
      if (!hasFailedRef.current) {
        store.setState({ scrollTargetId: null });
      }
    }, ATTEMPT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [listRef, store, index, animated, viewPosition]);

  return {
    onScrollToIndexFailed: ({ averageItemLength, highestMeasuredFrameIndex }) => {
      hasFailedRef.current = true;
      const offset = averageItemLength * (highestMeasuredFrameIndex + 1);
      listRef.current?.scrollToOffset({ offset, animated: false });
    },
    onTouchStart: () => store.setState({ scrollTargetId: null }),
  };
}
