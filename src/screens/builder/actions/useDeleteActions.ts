import { useTranslation } from 'react-i18next';

import { useFormLocalId } from '../../../context/FormContext';
import { useOverlays } from '../../../context/OverlayContext';
import { isQuestionItem } from '../../../domain/forms/questions';
import { countSyncedQuestions } from '../../../domain/forms/structureEdits/countSyncedQuestions';
import {
  deleteSection,
  findSection,
  mergeSection,
} from '../../../domain/forms/structureEdits/sectionStructure';
import type { Item } from '../../../domain/forms/types';
import { deleteItem } from '../../../domain/ops/edits';
import { useCountRefresh } from '../../../hooks/alerts/useCountRefresh';
import { useResponseWarning } from '../inspector/useResponseWarning';
import { useFormStore } from './useFormStore';
import { useUndoableEdit } from './useUndoableEdit';

interface DeleteActions {
  /** Asks only if answers can be lost. */
  confirmDeletion(item: Item): Promise<boolean>;
  /** Deleting a page break deletes its whole section. */
  deleteWithUndo(item: Item): void;
  mergeWithUndo(sectionId: string): void;
}

export function useDeleteActions(): DeleteActions {
  const { t } = useTranslation();
  const { requestConfirmation } = useOverlays();
  const formStore = useFormStore();
  const editWithUndo = useUndoableEdit();
  const responseWarning = useResponseWarning();
  // A cached count of 0 could be out of date, and would hide the warning.
  useCountRefresh([useFormLocalId()]);

  async function confirmDeletion(item: Item): Promise<boolean> {
    const { form, baseForm } = formStore.getState();
    const questionCount = countSyncedQuestions(form, baseForm, item.itemId);
    if (questionCount === 0 || responseWarning === null) {
      return true;
    }
    const kind = item.pageBreakItem ? 'section' : 'question';
    const loss = t(`builder.deleteWarning.${kind}Loss`, { count: questionCount });
    return requestConfirmation({
      title: t(`builder.deleteWarning.${kind}Title`),
      message: `${responseWarning} ${loss}`,
      confirmLabel: t('builder.deleteWarning.confirm'),
      isDestructive: true,
    });
  }

  function deleteWithUndo(item: Item): void {
    const section = findSection(formStore.getState().form, item.itemId);
    if (section) {
      const count = section.items.length;
      editWithUndo(deleteSection(item.itemId), t('builder.result.sectionDeleted', { count }));
    } else {
      const kind = isQuestionItem(item) ? 'question' : 'item';
      editWithUndo(deleteItem(item.itemId), t(`builder.result.deleted.${kind}`));
    }
  }

  return {
    confirmDeletion,
    deleteWithUndo,
    mergeWithUndo: (sectionId) =>
      editWithUndo(mergeSection(sectionId), t('builder.result.sectionMerged')),
  };
}
