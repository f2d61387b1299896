import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../../../context/OverlayContext';
import { getLabels, type ListName } from '../../../../domain/forms/itemEdits/labels';
import { editList } from '../../../../domain/forms/itemEdits/listEdits';
import { getQuestions } from '../../../../domain/forms/questions';
import type { Item } from '../../../../domain/forms/types';
import { updateItem } from '../../../../domain/ops/edits';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useFormStore } from '../../actions/useFormStore';
import { useUndoableEdit } from '../../actions/useUndoableEdit';
import { useResponseWarning } from '../useResponseWarning';

/** The returned function offers Undo. It first asks about a grid row that may have answers. */
export function useEntryRemoval(item: Item, listName: ListName): (index: number) => void {
  const { t } = useTranslation();
  const { requestConfirmation } = useOverlays();
  const formStore = useFormStore();
  const editWithUndo = useUndoableEdit();
  const responseWarning = useResponseWarning();

  function isSyncedRow(index: number): boolean {
    const rowId = getQuestions(item)[index]?.questionId;
    const syncedQuestions = formStore.getState().baseForm.items.flatMap(getQuestions);
    return listName === 'rows' && syncedQuestions.some(({ questionId }) => questionId === rowId);
  }

  const [removeEntry] = useAsyncAction(async (index: number) => {
    const label = getLabels(item, listName)[index];
    const isConfirmed =
      responseWarning === null ||
      !isSyncedRow(index) ||
      (await requestConfirmation({
        title: t('inspector.list.removeRowTitle', { label }),
        message: `${responseWarning} ${t('inspector.list.removeRowLoss')}`,
        confirmLabel: t('inspector.list.removeRowConfirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      editWithUndo(
        updateItem(item.itemId, (oldItem) =>
          editList(oldItem, listName, { type: 'remove', index }),
        ),
        t('inspector.list.removed', { label }),
      );
    }
  });
  return removeEntry;
}
