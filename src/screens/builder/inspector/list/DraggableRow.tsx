import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../../../components/Icon';
import { DURATION_MS, RADIUS, SIZE, SPACING } from '../../../../config/layout';
import { useColors } from '../../../../context/ThemeContext';
import { playHaptic } from '../../../../lib/haptics';
import { getRowShift } from './dragPosition';
import type { RowDrag } from './useRowDrag';

/** Shorter than the distance at which the scroll view starts to scroll. */
const ACTIVATION_DISTANCE = 4;

interface DraggableRowProps {
  rowKey: number;
  index: number;
  label: string;
  drag: RowDrag;
  onMove: (index: number, targetIndex: number) => void;
  children: ReactNode;
}

export function DraggableRow({
  rowKey,
  index,
  label,
  drag,
  onMove,
  children,
}: DraggableRowProps): ReactElement {
  const { pointer, heightByKey, scrollOffset, position } = drag;
  const { t } = useTranslation();
  const { surface, primaryContainer } = useColors();

  const gesture = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(playHaptic, 'dragStart'))
    .onUpdate(({ translationY, absoluteY }) => {
      const initialScrollOffset = pointer.get()?.initialScrollOffset ?? scrollOffset.get();
      pointer.set({ index, translationY, absoluteY, initialScrollOffset });
    })
    .onEnd((_event, isCompleted) => {
      const targetIndex = position.get()?.targetIndex ?? index;
      scheduleOnRN(playHaptic, 'drop');
      if (isCompleted && targetIndex !== index) {
        scheduleOnRN(onMove, index, targetIndex);
      } else {
        pointer.set(null);
      }
    });

  const dragStyle = useAnimatedStyle(() => {
    const dragPosition = position.get();
    if (dragPosition?.index === index) {
      return {
        zIndex: 1,
        backgroundColor: primaryContainer,
        transform: [{ translateY: dragPosition.offset }],
      };
    }
    const translateY = dragPosition
      ? withTiming(getRowShift(dragPosition, index), { duration: DURATION_MS.fast })
      : 0;
    return { zIndex: 0, backgroundColor: surface, transform: [{ translateY }] };
  });

  function storeHeight(event: LayoutChangeEvent): void {
    const { height } = event.nativeEvent.layout;
    heightByKey.modify((heights) => {
      'worklet';
      return Object.assign(heights, { [rowKey]: height });
    });
  }

  return (
    <Animated.View onLayout={storeHeight} style={[styles.row, dragStyle]}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="button"
          aria-label={t('inspector.list.reorder', { label })}
          accessibilityActions={[
            { name: 'moveUp', label: t('builder.move.up') },
            { name: 'moveDown', label: t('builder.move.down') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(index, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
          }
          style={styles.handle}
        >
          <Icon name="reorder-two" size={22} />
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: SPACING.xs, borderRadius: RADIUS.card },
  handle: {
    width: SIZE.touchTarget,
    height: SIZE.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
