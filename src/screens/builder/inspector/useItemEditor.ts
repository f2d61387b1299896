import { useCallback } from 'react';

import { useOverlays } from '../../../context/OverlayContext';
import type { Item } from '../../../domain/forms/types';
import { updateItem } from '../../../domain/ops/edits';
import { useEditForm } from '../../../hooks/forms/useEditForm';

/** `editItem(setTitle, 'Name')` applies `setTitle(item, 'Name')` to the item's latest version. */
export type ItemEditor = <Arguments extends unknown[]>(
  itemEdit: (item: Item, ...editArguments: Arguments) => Item,
  ...editArguments: NoInfer<Arguments>
) => void;

export function useItemEditor({ itemId }: Item): ItemEditor {
  const editForm = useEditForm();
  const { showError } = useOverlays();
  return useCallback(
    (itemEdit, ...editArguments) => {
      editForm(updateItem(itemId, (item) => itemEdit(item, ...editArguments))).catch(showError);
    },
    [editForm, itemId, showError],
  );
}
