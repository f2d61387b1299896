import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PinchGesture } from 'react-native-gesture-handler';
import {
  type ReorderableListReorderEvent,
  useIsActive,
  useReorderableDrag,
} from 'react-native-reorderable-list';
import { useShallow } from 'zustand/shallow';

import { Button } from '../../../components/Button';
import { SectionLabel } from '../../../components/SectionLabel';
import { SPACING } from '../../../config/layout';
import { getSections } from '../../../domain/forms/sections';
import { useFormState } from '../../../hooks/forms/useFormState';
import { useMoveActions } from '../actions/useMoveActions';
import { useBuilder } from '../BuilderContext';
import { DraggableList } from './DraggableList';
import { FormSummaryCard } from './FormSummaryCard';
import { OutlineRow } from './OutlineRow';

/** One line per section. The first is in the list's header, so no section can be dropped above it. */
export function Outline({ pinchGesture }: { pinchGesture: PinchGesture }): ReactElement {
  const { moveSection } = useMoveActions();
  const sectionIds = useFormState(
    useShallow((state) => getSections(state.form).flatMap((section) => section.sectionId ?? [])),
  );

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    const sectionId = sectionIds[from];
    if (sectionId !== undefined) {
      moveSection(sectionId, to + 1);
    }
  }

  return (
    <DraggableList
      data={sectionIds}
      renderItem={({ item: sectionId }) => <DraggableRow sectionId={sectionId} />}
      onReorder={handleReorder}
      pinchGesture={pinchGesture}
      ListHeaderComponent={OutlineHeader}
    />
  );
}

function DraggableRow({ sectionId }: { sectionId: string }): ReactElement {
  return (
    <OutlineRow
      sectionId={sectionId}
      isDragged={useIsActive()}
      onDragStart={useReorderableDrag()}
    />
  );
}

function OutlineHeader(): ReactElement {
  const { t } = useTranslation();
  const { showCards } = useBuilder();
  return (
    <>
      <FormSummaryCard />
      <View style={styles.labelRow}>
        <SectionLabel>{t('builder.outline.title')}</SectionLabel>
        <Button
          variant="text"
          size="medium"
          label={t('builder.outline.expandAll')}
          onPress={showCards}
        />
      </View>
      <OutlineRow sectionId={null} />
    </>
  );
}

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.md,
  },
});
