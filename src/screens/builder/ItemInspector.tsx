import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SPACING } from '../../config/layout';
import { useOverlays } from '../../context/OverlayContext';
import { generateId } from '../../domain/forms/generateId';
import { duplicateItem } from '../../domain/forms/structureEdits/itemStructure';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { useFormState } from '../../hooks/forms/useFormState';
import { useIsTablet } from '../../hooks/useIsTablet';
import type { SheetControl } from '../../hooks/useSheet';
import { useDeleteActions } from './actions/useDeleteActions';
import { useBuilder, useBuilderState } from './BuilderContext';
import { useImagePicker } from './inspector/image/useImagePicker';
import { InspectorPane } from './inspector/InspectorPane';
import type { InspectorProps } from './inspector/inspectorProps';
import { InspectorSheet } from './inspector/InspectorSheet';
import { useSelectedItem } from './useSelectedItem';

/**
 * The Inspector of the selected item: a sheet on a phone and a side pane on a tablet. A rotation
 * unmounts no sheet, because iOS cannot dismiss a modal that presents another.
 */
export function ItemInspector({ control }: { control: SheetControl }): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const hasItems = useFormState((state) => state.form.items.length > 0);
  const isFocused = useIsFocused();
  const { showSnackbar, showError } = useOverlays();
  const { selectItem, revealItem } = useBuilder();
  const { confirmDeletion, deleteWithUndo, mergeWithUndo } = useDeleteActions();
  const { pickImage, cropSheet } = useImagePicker();
  const editForm = useEditForm();
  const item = useSelectedItem();
  const isItemMissing = item === undefined;

  useEffect(() => {
    if (isItemMissing && control.isOpen) {
      control.close();
    }
  }, [isItemMissing, control]);

  /** The sheet closes first, so that the action's result is visible in the list. */
  function runListAction(action: () => void): void {
    if (control.isOpen) {
      control.close(action);
    } else {
      action();
    }
  }

  function addCopy(itemId: string): void {
    const copyItemId = generateId();
    editForm(duplicateItem(itemId, copyItemId)).catch(showError);
    revealItem(copyItemId);
    showSnackbar({ message: t('builder.result.duplicated') });
  }

  async function requestDeletion(): Promise<void> {
    if (item && (await confirmDeletion(item))) {
      runListAction(() => deleteWithUndo(item));
    }
  }

  const inspectorProps: InspectorProps = {
    itemId: useBuilderState((state) => state.selectedItemId),
    shouldFocusTitle: useBuilderState((state) => state.shouldFocusTitle),
    pickImage,
    onDuplicate: (itemId) => runListAction(() => addCopy(itemId)),
    onDelete: () => requestDeletion().catch(showError),
    onMergeSection: (sectionId) => runListAction(() => mergeWithUndo(sectionId)),
    onItemIdChange: selectItem,
  };

  return (
    <>
      <InspectorSheet control={control} {...inspectorProps}>
        {control.isOpen && cropSheet}
      </InspectorSheet>
      {!control.isOpen && cropSheet}
      {isTablet && hasItems && (
        <View style={styles.pane}>
          {/* A mounted Inspector defers refreshes, which the form's other tabs need. */}
          {item && isFocused && !control.isOpen ? (
            <InspectorPane onClose={() => selectItem(null)} {...inspectorProps} />
          ) : (
            <EmptyPane />
          )}
        </View>
      )}
    </>
  );
}

function EmptyPane(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.emptyPane}>
      <ScrollView contentContainerStyle={styles.emptyPaneContent}>
        <EmptyState
          icon="hand-left"
          title={t('builder.noSelection.title')}
          message={t('builder.noSelection.message')}
        />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  pane: {
    width: '38%',
    minWidth: 360,
    maxWidth: 460,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  emptyPane: { flex: 1 },
  emptyPaneContent: { flexGrow: 1 },
});
