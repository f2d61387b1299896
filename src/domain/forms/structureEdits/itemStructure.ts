import { insertItem, moveItem } from '../../ops/edits';
import { findItem } from '../../ops/formContent';
import type { FormEdit } from '../../ops/types';
import { generateId } from '../generateId';
import { canDuplicateItem } from '../itemEdits/capabilities';
import { copyItem } from '../itemEdits/createItem';
import { getSections } from '../sections';
import { getSectionEndId } from './sectionStructure';

/** Inserts the copy after the original. */
export function duplicateItem(
  itemId: string,
  copyItemId: string,
  generateQuestionId: () => string = generateId,
): FormEdit {
  return (form) => {
    const item = findItem(form, itemId);
    if (!item || !canDuplicateItem(item)) {
      return [];
    }
    return insertItem(copyItem(item, copyItemId, generateQuestionId), itemId)(form);
  };
}

/** `targetIndex` is the item's index in `form.items` after the move, clamped to that list. */
export function moveItemToIndex(itemId: string, targetIndex: number): FormEdit {
  return (form) => {
    const precedingItems = form.items
      .filter((item) => item.itemId !== itemId)
      .slice(0, Math.max(0, targetIndex));
    return moveItem(itemId, precedingItems.at(-1)?.itemId ?? null)(form);
  };
}

/** Moves the item to the end of the section. `sectionId` is `null` for the first section. */
export function moveItemToSection(itemId: string, sectionId: string | null): FormEdit {
  return (form) => {
    const section = getSections(form).find((candidate) => candidate.sectionId === sectionId);
    return section ? moveItem(itemId, getSectionEndId(section))(form) : [];
  };
}
