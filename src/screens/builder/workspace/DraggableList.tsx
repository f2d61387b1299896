import {
  createContext,
  type ReactElement,
  type RefObject,
  useCallback,
  useMemo,
  useState,
} from 'react';
import {
  type AnimatableNumericValue,
  type AnimatableStringValue,
  type FlatList,
  StyleSheet,
} from 'react-native';
import { Gesture, type PanGesture, type PinchGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import ReorderableList, {
  type ReorderableListCellAnimations,
  type ReorderableListProps,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import {
  DURATION_MS,
  FLOATING_BUTTON_CLEARANCE,
  READABLE_COLUMN,
  SIZE,
  SPACING,
} from '../../../config/layout';
import { playHaptic } from '../../../lib/haptics';
import { useDragWindow } from './useDragWindow';
import { useScrollAnchor } from './useScrollAnchor';

export const LONG_PRESS_DELAY_MS = 350;
const PAN_ACTIVATION_DISTANCE = 10;
const AUTOSCROLL_EDGE_FRACTION = 0.14;
const DRAG_SCALE_INCREASE = 0.02;
const DRAG_ROTATION_DEGREES = -1.2;
const DRAG_TIMING = { duration: DURATION_MS.fast };

/** The gesture that moves the dragged row. A row's own drag gestures must run with it. */
export const ListPanContext = createContext<PanGesture | null>(null);

interface DraggableListProps extends ReorderableListProps<string> {
  /** The pinch around the list. */
  pinchGesture: PinchGesture;
  shouldAnchorScroll?: boolean;
  ref?: RefObject<FlatList<string> | null>;
}

/** A virtualized list of item ids whose rows start a drag with `DragHandle`. */
export function DraggableList({
  pinchGesture,
  shouldAnchorScroll = false,
  ...listProps
}: DraggableListProps): ReactElement {
  const [isDragging, setIsDragging] = useState(false);
  const dragProgress = useSharedValue(0);
  const { scrollOffset, ...dragWindow } = useDragWindow(dragProgress);
  const scrollAnchor = useScrollAnchor({
    isEnabled: shouldAnchorScroll && !isDragging,
    itemIds: listProps.data,
    listRef: listProps.ref,
    scrollOffset,
  });
  const scale = useDerivedValue<AnimatableNumericValue>(
    () => 1 + DRAG_SCALE_INCREASE * dragProgress.get(),
  );
  const rotate = useDerivedValue<AnimatableStringValue>(
    () => `${DRAG_ROTATION_DEGREES * dragProgress.get()}deg`,
  );
  const cellAnimations = useMemo<ReorderableListCellAnimations>(
    () => ({ opacity: 1, transform: [{ scale }, { rotate }] }),
    [scale, rotate],
  );

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .maxPointers(1)
        .activeOffsetY([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
        .simultaneousWithExternalGesture(pinchGesture),
    [pinchGesture],
  );

  const handleDragStart = useCallback(() => {
    'worklet';
    dragProgress.set(withTiming(1, DRAG_TIMING));
    scheduleOnRN(setIsDragging, true);
    scheduleOnRN(playHaptic, 'dragStart');
  }, [dragProgress]);

  const handleDragEnd = useCallback(() => {
    'worklet';
    dragProgress.set(withTiming(0, DRAG_TIMING, () => scheduleOnRN(setIsDragging, false)));
    scheduleOnRN(playHaptic, 'drop');
  }, [dragProgress]);

  return (
    <ListPanContext value={panGesture}>
      <ReorderableList
        keyExtractor={getRowKey}
        panGesture={panGesture}
        cellAnimations={cellAnimations}
        onDragStart={handleDragStart}
        onDragEnd={handleDragEnd}
        animationDuration={DRAG_TIMING.duration}
        maintainVisibleContentPosition={scrollAnchor}
        autoscrollThreshold={AUTOSCROLL_EDGE_FRACTION}
        shouldUpdateActiveItem
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...dragWindow}
        {...listProps}
      />
    </ListPanContext>
  );
}

function getRowKey(itemId: string): string {
  return itemId;
}

const styles = StyleSheet.create({
  content: {
    ...READABLE_COLUMN,
    maxWidth: SIZE.tabletBreakpoint,
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
