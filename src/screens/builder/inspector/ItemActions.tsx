import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Button } from '../../../components/Button';
import { SPACING } from '../../../config/layout';
import { canDuplicateItem } from '../../../domain/forms/itemEdits/capabilities';
import type { Item } from '../../../domain/forms/types';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { Hint } from './fields/Hint';
import type { InspectorProps } from './inspectorProps';

interface ItemActionsProps extends Pick<
  InspectorProps,
  'onDuplicate' | 'onDelete' | 'onMergeSection'
> {
  item: Item;
}

export function ItemActions({
  item,
  onDuplicate,
  onDelete,
  onMergeSection,
}: ItemActionsProps): ReactElement {
  const { t } = useTranslation();
  const [duplicateItem] = useAsyncAction(async () => {
    // The blur saves a number that is still being typed, so that the copy has it.
    await KeyboardController.dismiss();
    onDuplicate(item.itemId);
  });
  const deleteButtonProps = {
    variant: 'danger',
    size: 'medium',
    icon: 'trash-outline',
    onPress: (): void => onDelete(item.itemId),
  } as const;

  if (item.pageBreakItem) {
    return (
      <View style={styles.column}>
        <Hint>{t('inspector.mergeSectionHint')}</Hint>
        <Button
          variant="neutral"
          size="medium"
          icon="git-merge-outline"
          label={t('inspector.mergeSection')}
          onPress={() => onMergeSection(item.itemId)}
        />
        <Button {...deleteButtonProps} label={t('inspector.deleteSection')} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {canDuplicateItem(item) && (
        <Button
          variant="neutral"
          size="medium"
          icon="copy-outline"
          label={t('inspector.duplicate')}
          onPress={duplicateItem}
          style={styles.rowButton}
        />
      )}
      <Button {...deleteButtonProps} label={t('inspector.delete')} style={styles.rowButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: 10 },
  rowButton: { flex: 1 },
});
