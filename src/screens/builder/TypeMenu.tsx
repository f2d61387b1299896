import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { getShortItemTitle } from '../../components/formItems/getItemTitle';
import { ItemTypeIcon } from '../../components/ItemTypeIcon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../config/layout';
import { useOverlays } from '../../context/OverlayContext';
import { createImageItem, createItem } from '../../domain/forms/itemEdits/createItem';
import type { Item } from '../../domain/forms/types';
import { appendItems, insertItem } from '../../domain/ops/edits';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { SheetControl } from '../../hooks/useSheet';
import { useBuilder, useBuilderState } from './BuilderContext';
import { useImagePicker } from './inspector/image/useImagePicker';
import { ITEM_DEFAULTS } from './inspector/itemDefaults';
import { useMenuSubject } from './useSelectedItem';

const MENU_TYPES = [
  'radio',
  'checkbox',
  'dropdown',
  'shortText',
  'paragraph',
  'radioGrid',
  'scale',
  'rating',
  'date',
  'time',
  'image',
  'section',
] as const;

type MenuType = (typeof MENU_TYPES)[number];

/** Inserts an item after the selected one, or at the end, and opens its Inspector. */
export function TypeMenu({ control }: { control: SheetControl }): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { showError } = useOverlays();
  const { store, revealItem, openInspector } = useBuilder();
  const { pickImage, cropSheet } = useImagePicker();
  const editForm = useEditForm();
  const isOutlineShown = useBuilderState((state) => state.isOutlineShown);
  const selectedItem = useMenuSubject(control.isOpen);
  // In the outline, an item after a selected page break would split its section unseen.
  const precedingItem = isOutlineShown ? undefined : selectedItem;
  const position = precedingItem
    ? t('builder.add.after', { title: getShortItemTitle(precedingItem) })
    : t('builder.add.atEnd');

  async function createMenuItem(type: MenuType): Promise<Item | null> {
    if (type !== 'image') {
      return createItem(type, ITEM_DEFAULTS);
    }
    const sourceUri = await pickImage();
    return sourceUri === null ? null : createImageItem(sourceUri);
  }

  async function addItem(type: MenuType): Promise<void> {
    const item = await createMenuItem(type);
    if (!item) {
      return;
    }
    const edit = precedingItem ? insertItem(item, precedingItem.itemId) : appendItems([item]);
    editForm(edit).catch(showError);
    revealItem(item.itemId);
    store.setState({
      shouldFocusTitle: type !== 'image',
      isOutlineShown: isOutlineShown && type === 'section',
    });
    openInspector();
  }

  return (
    <>
      <BottomSheet
        control={control}
        title={t('builder.add.title')}
        subtitle={position}
        closeButton="close"
      >
        <View style={styles.grid}>
          {MENU_TYPES.map((type) => (
            <Touchable
              key={type}
              onPress={() => control.close(() => addItem(type).catch(showError))}
              style={[styles.entry, hasLargeText && styles.wideEntry]}
            >
              <ItemTypeIcon itemType={type} size="large" />
              <Text variant="caption" style={styles.label}>
                {type === 'radioGrid' ? t('builder.add.grid') : t(`common.itemType.${type}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      </BottomSheet>
      {cropSheet}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  entry: { width: '33.3%', alignItems: 'center', gap: 6, paddingVertical: SPACING.sm },
  wideEntry: { width: '50%' },
  label: { textAlign: 'center' },
});
