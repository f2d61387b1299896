import { useTranslation } from 'react-i18next';

import { isQuestionItem } from '../../../domain/forms/questions';
import {
  moveItemToIndex,
  moveItemToSection,
} from '../../../domain/forms/structureEdits/itemStructure';
import { moveSection } from '../../../domain/forms/structureEdits/sectionStructure';
import { findItem } from '../../../domain/ops/formContent';
import type { FormEdit } from '../../../domain/ops/types';
import { useFormStore } from './useFormStore';
import { useUndoableEdit } from './useUndoableEdit';

interface MoveActions {
  moveItemToIndex(itemId: string, targetIndex: number): void;
  moveItemToSection(itemId: string, sectionId: string | null): void;
  moveSection(sectionId: string, targetIndex: number): void;
}

/** Each move offers Undo. */
export function useMoveActions(): MoveActions {
  const { t } = useTranslation();
  const formStore = useFormStore();
  const editWithUndo = useUndoableEdit();

  function applyItemMove(itemId: string, edit: FormEdit): void {
    const item = findItem(formStore.getState().form, itemId);
    const kind = item && isQuestionItem(item) ? 'question' : 'item';
    editWithUndo(edit, t(`builder.result.moved.${kind}`));
  }

  return {
    moveItemToIndex: (itemId, index) => applyItemMove(itemId, moveItemToIndex(itemId, index)),
    moveItemToSection: (itemId, sectionId) =>
      applyItemMove(itemId, moveItemToSection(itemId, sectionId)),
    moveSection: (sectionId, index) =>
      editWithUndo(moveSection(sectionId, index), t('builder.result.moved.section')),
  };
}
