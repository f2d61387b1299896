import { type RefObject, useEffect, useEffectEvent } from 'react';
import type { FlatList } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useBuilder, useBuilderState } from '../BuilderContext';
import type { RowLayout } from './useRowLayout';

const ATTEMPT_INTERVAL_MS = 32;

/** Scrolls to `scrollTargetId`: first to its estimated offset, and once it is measured, exactly. */
export function useScrollTarget(
  listRef: RefObject<FlatList<string> | null>,
  itemIds: readonly string[],
  { isRowMeasured, hasSkippedRows }: RowLayout,
): void {
  const { store } = useBuilder();
  const targetId = useBuilderState((state) => itemIds.find((id) => id === state.scrollTargetId));
  const isMotionReduced = useReducedMotion();

  const scrollToRow = useEffectEvent((itemId: string) => {
    const index = itemIds.indexOf(itemId);
    // A moved row has a height already, but its new neighbours may have none.
    const isMeasured = [itemId, itemIds[index - 1] ?? itemId].every(isRowMeasured);
    listRef.current?.scrollToIndex({
      index,
      animated: isMeasured && !hasSkippedRows && !isMotionReduced,
      // The selected row is centred. A section from the outline goes to the top.
      viewPosition: store.getState().selectedItemId === itemId ? 0.5 : 0,
    });
    if (isMeasured) {
      store.setState({ scrollTargetId: null });
    }
  });

  useEffect(() => {
    if (targetId === undefined) {
      return undefined;
    }
    const timer = setInterval(() => scrollToRow(targetId), ATTEMPT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [targetId]);
}
