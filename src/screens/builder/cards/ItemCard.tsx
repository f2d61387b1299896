import { type ReactElement, useCallback } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { getItemTitle } from '../../../components/formItems/getItemTitle';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SHADOW, SPACING } from '../../../config/layout';
import { useOverlays } from '../../../context/OverlayContext';
import { createStylesHook } from '../../../context/ThemeContext';
import { canSetRequired } from '../../../domain/forms/itemEdits/capabilities';
import { setRequired } from '../../../domain/forms/itemEdits/questionEdits';
import { isItemRequired } from '../../../domain/forms/questions';
import type { Item } from '../../../domain/forms/types';
import { updateItem } from '../../../domain/ops/edits';
import { useEditForm } from '../../../hooks/forms/useEditForm';
import { useFormState } from '../../../hooks/forms/useFormState';
import { useBuilder, useBuilderState } from '../BuilderContext';
import { LONG_PRESS_DELAY_MS } from '../workspace/DraggableList';
import { DragHandle } from '../workspace/DragHandle';
import { CardContent } from './CardContent';
import { RequiredUnderlay } from './RequiredUnderlay';
import { useCardAccessibility } from './useCardAccessibility';
import { useSwipeRight } from './useSwipeRight';

const BORDER_WIDTH = 2;

export function ItemCard({ item }: { item: Item }): ReactElement {
  const styles = useStyles();
  const canEdit = useFormState((state) => state.canEdit);
  return (
    <View testID="builder-card" style={styles.row}>
      {canEdit ? (
        <EditableCard item={item} />
      ) : (
        <View style={[styles.card, styles.content]}>
          <CardContent item={item} hasDragHandle={false} />
        </View>
      )}
    </View>
  );
}

function EditableCard({ item }: { item: Item }): ReactElement {
  const { itemId } = item;
  const styles = useStyles();
  const { selectItem, openInspector } = useBuilder();
  const { showError } = useOverlays();
  const editForm = useEditForm();
  const isSelected = useBuilderState((state) => state.selectedItemId === itemId);
  const isDragged = useIsActive();
  const startDrag = useReorderableDrag();

  const toggleRequired = useCallback(() => {
    const edit = updateItem(itemId, (current) => setRequired(current, !isItemRequired(current)));
    editForm(edit).catch(showError);
  }, [editForm, itemId, showError]);

  const swipe = useSwipeRight(toggleRequired, canSetRequired(item) && !isDragged);
  const accessibilityProps = useCardAccessibility(item, toggleRequired);

  function handlePress(): void {
    selectItem(itemId);
    openInspector();
  }

  return (
    <>
      {swipe.isSwiping && <RequiredUnderlay item={item} progress={swipe.progress} />}
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <Animated.View
          style={[
            styles.card,
            isSelected && styles.selected,
            isDragged && styles.dragged,
            swipe.style,
          ]}
        >
          <Touchable
            {...accessibilityProps}
            // The card follows the pointer, so the end of a swipe could count as a press.
            disabled={swipe.isSwiping}
            onPress={handlePress}
            onLongPress={startDrag}
            delayLongPress={LONG_PRESS_DELAY_MS}
            style={styles.content}
          >
            <CardContent item={item} hasDragHandle />
          </Touchable>
          <DragHandle itemId={itemId} title={getItemTitle(item)} style={styles.handle} />
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { marginBottom: SPACING.md },
  card: {
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
  selected: { borderColor: colors.primary },
  dragged: { borderColor: colors.border, boxShadow: SHADOW.raised },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg - BORDER_WIDTH,
    paddingVertical: SPACING.md,
  },
  handle: { position: 'absolute', top: SPACING.xs, right: SPACING.xs - BORDER_WIDTH },
}));
