import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS } from '../../../config/layout';

const ACTIVATION_DISTANCE = 12;
const PAGE_TURN_DISTANCE = 80;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_DURATION_SECONDS = 0.15;
const OVERSCROLL_RATIO = 0.25;
const TIMING = { duration: DURATION_MS.normal };

export interface PagerPage {
  key: string;
  /** -1, 0 or 1, relative to the current page. */
  offset: number;
  content: ReactElement;
}

interface PagerProps {
  /** The current page and its neighbours. */
  pages: readonly PagerPage[];
  /** The sum of all steps taken. Pages slide when it changes, and are swapped in place otherwise. */
  stepCount: number;
  onStep: (offset: number) => void;
}

/** Unlike a paged list, it has no scroll offset for an inserted or deleted page to invalidate. */
export function Pager({ pages, stepCount, onStep }: PagerProps): ReactElement {
  const [width, setWidth] = useState(0);
  const position = useSharedValue(stepCount);
  const hasPrevious = pages.some(({ offset }) => offset < 0);
  const hasNext = pages.some(({ offset }) => offset > 0);

  useEffect(() => {
    position.set(withTiming(stepCount, TIMING));
  }, [position, stepCount]);

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const canStep = translationX < 0 ? hasNext : hasPrevious;
      position.set(stepCount - (translationX / width) * (canStep ? 1 : OVERSCROLL_RATIO));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const offset = translationX < 0 ? 1 : -1;
      const canStep = translationX < 0 ? hasNext : hasPrevious;
      const distance = -offset * (translationX + velocityX * FLICK_DURATION_SECONDS);
      const shouldStep = isCompleted && canStep && distance > PAGE_TURN_DISTANCE;
      position.set(withTiming(shouldStep ? stepCount + offset : stepCount, TIMING));
      if (shouldStep) {
        scheduleOnRN(onStep, offset);
      }
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View
        testID="responses-pager"
        style={styles.pager}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {pages
          .filter(({ offset }) => offset === 0 || width > 0)
          .map((page) => (
            <PageFrame
              key={page.key}
              page={page}
              pagePosition={stepCount + page.offset}
              position={position}
              width={width}
            />
          ))}
      </View>
    </GestureDetector>
  );
}

interface PageFrameProps {
  page: PagerPage;
  pagePosition: number;
  position: SharedValue<number>;
  width: number;
}

function PageFrame({ page, pagePosition, position, width }: PageFrameProps): ReactElement {
  const isCurrent = page.offset === 0;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pagePosition - position.get()) * width }],
  }));
  return (
    <Animated.View
      testID={isCurrent ? 'responses-current-page' : 'responses-adjacent-page'}
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, slideStyle]}
    >
      {page.content}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});
