import { useMemo, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS } from '../../../config/layout';
import { playHaptic } from '../../../lib/haptics';

const ACTIVATION_DISTANCE = 10;
const THRESHOLD_DISTANCE = 88;
/** The fraction of the pointer's movement that the view follows beyond the threshold. */
const OVERSHOOT_FACTOR = 0.2;

interface SwipeRight {
  gesture: PanGesture;
  style: AnimatedStyle<ViewStyle>;
  /** 0 at rest and 1 at the threshold. */
  progress: SharedValue<number>;
  /** True until the view is back at rest. */
  isSwiping: boolean;
}

/** Calls `onSwipe` when a swipe is released beyond the threshold. The view always slides back. */
export function useSwipeRight(onSwipe: () => void, isEnabled: boolean): SwipeRight {
  const [isSwiping, setIsSwiping] = useState(false);
  const progress = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * THRESHOLD_DISTANCE }],
  }));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isEnabled)
        .maxPointers(1)
        .activeOffsetX(ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setIsSwiping, true))
        .onUpdate((event) => {
          const ratio = Math.max(0, event.translationX / THRESHOLD_DISTANCE);
          if (ratio >= 1 && progress.get() < 1) {
            scheduleOnRN(playHaptic, 'swipeThreshold');
          }
          progress.set(Math.min(ratio, 1 + (ratio - 1) * OVERSHOOT_FACTOR));
        })
        .onEnd((_event, isReleased) => {
          if (isReleased && progress.get() >= 1) {
            scheduleOnRN(onSwipe);
          }
          progress.set(
            withTiming(0, { duration: DURATION_MS.normal }, (isFinished) => {
              if (isFinished) {
                scheduleOnRN(setIsSwiping, false);
              }
            }),
          );
        }),
    [isEnabled, onSwipe, progress],
  );

  return { gesture, style, progress, isSwiping };
}
