import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS } from '../../../config/layout';
import { useBuilder, useBuilderState } from '../BuilderContext';
import { ItemList } from './ItemList';
import { Outline } from './Outline';

const COLLAPSE_SCALE = 0.8;
const EXPAND_SCALE = 1.25;

/** The cards, or their outline. A pinch switches between the two. */
export const Workspace = memo(function Workspace(): ReactElement {
  const { showOutline, showCards } = useBuilder();
  const isOutlineShown = useBuilderState((state) => state.isOutlineShown);
  const pinchScale = useSharedValue(1);
  const pinchStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(pinchScale.get(), [0.5, 1, 2], [0.9, 1, 1.04], 'clamp') }],
  }));

  const pinchGesture = useMemo(
    () =>
      Gesture.Pinch()
        // Android's list would otherwise start to scroll first, which cancels the pinch.
        .onTouchesMove((event, stateManager) => {
          if (event.numberOfTouches === 2 && event.state !== State.ACTIVE) {
            stateManager.activate();
          }
        })
        .onUpdate((event) => pinchScale.set(event.scale))
        .onEnd(() => {
          if (pinchScale.get() < COLLAPSE_SCALE) {
            scheduleOnRN(showOutline);
          } else if (pinchScale.get() > EXPAND_SCALE) {
            scheduleOnRN(showCards);
          }
          pinchScale.set(withTiming(1, { duration: DURATION_MS.normal }));
        }),
    [pinchScale, showOutline, showCards],
  );

  return (
    <GestureDetector gesture={pinchGesture} touchAction="pan-y">
      <Animated.View testID="builder-workspace" style={[styles.workspace, pinchStyle]}>
        {isOutlineShown ? (
          <Outline pinchGesture={pinchGesture} />
        ) : (
          <ItemList pinchGesture={pinchGesture} />
        )}
      </Animated.View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  workspace: { flex: 1 },
});
