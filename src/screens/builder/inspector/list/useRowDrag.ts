import { useLayoutEffect, useMemo } from 'react';
import {
  type DerivedValue,
  measure,
  scrollTo,
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useRequiredContext } from '../../../../context/useRequiredContext';
import { ScrollControlContext } from '../InspectorScrollView';
import { type DragPosition, getDragPosition } from './dragPosition';
import type { KeyedRow } from './keyedRows';

const AUTOSCROLL_EDGE_HEIGHT = 64;
const AUTOSCROLL_POINTS_PER_MS = 0.8;
const MAX_FRAME_DURATION_MS = 50;

interface DragPointer {
  index: number;
  translationY: number;
  absoluteY: number;
  /** How far the content has scrolled during the drag is measured from this offset. */
  initialScrollOffset: number;
}

export interface RowDrag {
  pointer: SharedValue<DragPointer | null>;
  heightByKey: SharedValue<Record<number, number>>;
  scrollOffset: SharedValue<number>;
  position: DerivedValue<DragPosition | null>;
}

/**
 * The drag state of one list. react-native-reorderable-list measures a surrounding scroll view only
 * on layout, which in a sheet is during its opening animation, so its autoscroll cannot be used.
 */
export function useRowDrag(rows: readonly KeyedRow[]): RowDrag {
  const { scrollOffset } = useRequiredContext(ScrollControlContext, 'ScrollControlContext');
  const pointer = useSharedValue<DragPointer | null>(null);
  const heightByKey = useSharedValue<Record<number, number>>({});
  const keys = useMemo(() => rows.map((row) => row.key), [rows]);

  const position = useDerivedValue(() => {
    const drag = pointer.get();
    if (!drag) {
      return null;
    }
    const heights = keys.map((key) => heightByKey.get()[key] ?? 0);
    const scrollDistance = scrollOffset.get() - drag.initialScrollOffset;
    return getDragPosition(heights, drag.index, drag.translationY + scrollDistance);
  });

  // After a drop, the rows keep their translations until they are rendered in the new order.
  useLayoutEffect(() => pointer.set(null), [pointer, rows]);
  useAutoscroll(pointer, position, rows.length);

  return useMemo(
    () => ({ pointer, heightByKey, scrollOffset, position }),
    [pointer, heightByKey, scrollOffset, position],
  );
}

function useAutoscroll(
  pointer: RowDrag['pointer'],
  position: RowDrag['position'],
  rowCount: number,
): void {
  const { scrollRef, scrollOffset } = useRequiredContext(
    ScrollControlContext,
    'ScrollControlContext',
  );

  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const drag = pointer.get();
    const viewport = measure(scrollRef);
    if (!drag || !viewport) {
      return;
    }
    const pointerY = drag.absoluteY - viewport.pageY;
    const direction = pointerY < viewport.height / 2 ? -1 : 1;
    const edgeDistance = Math.max(0, Math.min(pointerY, viewport.height - pointerY));
    const isAtListEnd = position.get()?.targetIndex === (direction < 0 ? 0 : rowCount - 1);
    if (edgeDistance < AUTOSCROLL_EDGE_HEIGHT && !isAtListEnd) {
      const speed = AUTOSCROLL_POINTS_PER_MS * (1 - edgeDistance / AUTOSCROLL_EDGE_HEIGHT);
      const distance = speed * Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS);
      scrollTo(scrollRef, 0, scrollOffset.get() + direction * distance, false);
    }
  }, false);

  useAnimatedReaction(
    () => pointer.get() !== null,
    (isDragging, wasDragging) => {
      if (isDragging !== wasDragging) {
        scheduleOnRN(setActive, isDragging);
      }
    },
  );
}
