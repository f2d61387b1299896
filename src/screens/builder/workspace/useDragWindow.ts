import { useState } from 'react';
import {
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** In viewport heights, centred on the viewport. */
const BASE_WINDOW_SIZE = 5;

interface DragWindow {
  windowSize: number;
  scrollOffset: SharedValue<number>;
  onScroll: ScrollHandlerProcessed;
}

/** Widens the list's render window as a drag scrolls it, so that the dragged row stays mounted. */
export function useDragWindow(dragProgress: SharedValue<number>): DragWindow {
  const [windowSize, setWindowSize] = useState(BASE_WINDOW_SIZE);
  const scrollOffset = useSharedValue(0);
  const dragStartOffset = useSharedValue(0);
  const viewportCount = useSharedValue(0);

  const onScroll = useAnimatedScrollHandler(({ contentOffset, layoutMeasurement }) => {
    scrollOffset.set(contentOffset.y);
    if (dragProgress.get() === 0) {
      dragStartOffset.set(contentOffset.y);
    }
    const distance = Math.abs(contentOffset.y - dragStartOffset.get());
    const newViewportCount = distance === 0 ? 0 : Math.round(distance / layoutMeasurement.height);
    if (newViewportCount !== viewportCount.get()) {
      viewportCount.set(newViewportCount);
      scheduleOnRN(setWindowSize, BASE_WINDOW_SIZE + 2 * newViewportCount);
    }
  });

  return { windowSize, scrollOffset, onScroll };
}
