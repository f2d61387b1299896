import { memo, type ReactElement, useRef } from 'react';
import { type FlatList, View } from 'react-native';
import type { PinchGesture } from 'react-native-gesture-handler';
import type { ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { useShallow } from 'zustand/shallow';

import { hasMultipleSections } from '../../../domain/forms/structureEdits/positions';
import { useFormItem } from '../../../hooks/forms/useFormItem';
import { useFormState } from '../../../hooks/forms/useFormState';
import { useMoveActions } from '../actions/useMoveActions';
import { ItemCard } from '../cards/ItemCard';
import { DraggableList } from './DraggableList';
import { FormSummaryCard } from './FormSummaryCard';
import { AppendButton, EmptyForm } from './ListEnd';
import { RejectionNotice } from './RejectionNotice';
import { SectionHeader } from './SectionHeader';
import { useRowLayout } from './useRowLayout';
import { useScrollTarget } from './useScrollTarget';

const INITIAL_ROW_COUNT = 5;

/** Subscribes only to the order of the items. Each row subscribes to its own item. */
export function ItemList({ pinchGesture }: { pinchGesture: PinchGesture }): ReactElement {
  const itemIds = useFormState(useShallow((state) => state.form.items.map((item) => item.itemId)));
  const listRef = useRef<FlatList<string>>(null);
  const rowLayout = useRowLayout(itemIds);
  const { hasSkippedRows, getItemLayout, setHeaderHeight, setRowHeight } = rowLayout;
  const { moveItemToIndex } = useMoveActions();
  useScrollTarget(listRef, itemIds, rowLayout);

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    const itemId = itemIds[from];
    if (itemId !== undefined) {
      moveItemToIndex(itemId, to);
    }
  }

  return (
    <DraggableList
      ref={listRef}
      testID="builder-list"
      data={itemIds}
      renderItem={({ item: itemId }) => (
        <View onLayout={({ nativeEvent }) => setRowHeight(itemId, nativeEvent.layout.height)}>
          <ItemRow itemId={itemId} />
        </View>
      )}
      getItemLayout={getItemLayout}
      shouldAnchorScroll={hasSkippedRows}
      onReorder={handleReorder}
      pinchGesture={pinchGesture}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
          <ListHeader />
        </View>
      }
      ListEmptyComponent={EmptyForm}
      ListFooterComponent={itemIds.length > 0 ? AppendButton : null}
    />
  );
}

const ItemRow = memo(function ItemRow({ itemId }: { itemId: string }): ReactElement | null {
  const item = useFormItem(itemId);
  if (!item) {
    return null;
  }
  return (
    <>
      {item.pageBreakItem ? <SectionHeader pageBreak={item} /> : <ItemCard item={item} />}
      <RejectionNotice itemId={itemId} />
    </>
  );
});

const ListHeader = memo(function ListHeader(): ReactElement {
  const hasSections = useFormState((state) => hasMultipleSections(state.form));
  return (
    <>
      <FormSummaryCard />
      {hasSections && <SectionHeader pageBreak={null} />}
    </>
  );
});
