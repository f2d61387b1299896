import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { SIZE } from '../../../config/layout';
import { useRequiredContext } from '../../../context/useRequiredContext';
import { useBuilder } from '../BuilderContext';
import { ListPanContext, LONG_PRESS_DELAY_MS } from './DraggableList';

/** Shorter than the distance at which the list starts to scroll. */
const ACTIVATION_DISTANCE = 5;

interface DragHandleProps {
  itemId: string;
  title: string;
  style?: StyleProp<ViewStyle>;
}

/** Dragging it moves its row. A tap opens the move menu, which needs no gesture. */
export function DragHandle({ itemId, title, style }: DragHandleProps): ReactElement {
  const { t } = useTranslation();
  const { selectItem, openMoveMenu } = useBuilder();
  const listPanGesture = useRequiredContext(ListPanContext, 'ListPanContext');
  const startDrag = useReorderableDrag();
  const hasDragged = useSharedValue(false);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .maxPointers(1)
        .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .simultaneousWithExternalGesture(listPanGesture)
        .onBegin(() => hasDragged.set(false))
        .onStart(() => {
          hasDragged.set(true);
          scheduleOnRN(startDrag);
        }),
    [listPanGesture, hasDragged, startDrag],
  );

  function handlePress(): void {
    // The handle follows the pointer, so the end of a drag can also be reported as a press.
    if (!hasDragged.get()) {
      selectItem(itemId);
      openMoveMenu();
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style}>
        <Touchable
          aria-label={t('builder.move.handle', { title })}
          onPress={handlePress}
          onLongPress={startDrag}
          delayLongPress={LONG_PRESS_DELAY_MS}
          style={styles.button}
        >
          <Icon name="reorder-two" size={22} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
