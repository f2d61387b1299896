import { chainEdits, deleteItem, moveItem } from '../../ops/edits';
import type { FormEdit } from '../../ops/types';
import { getSections, type Section } from '../sections';
import type { Form } from '../types';

export function findSection(form: Form, sectionId: string): Section | undefined {
  return getSections(form).find((section) => section.sectionId === sectionId);
}

/** The `itemId` after which an item is appended to `section`; `null` for an empty first section. */
export function getSectionEndId(section: Section): string | null {
  return section.items.at(-1)?.itemId ?? section.sectionId;
}

/** Deletes the section with its items. Branches to it are reset to "next section". */
export function deleteSection(sectionId: string): FormEdit {
  return (form) => {
    const items = findSection(form, sectionId)?.items ?? [];
    return chainEdits(...items.map((item) => deleteItem(item.itemId)), deleteItem(sectionId))(form);
  };
}

/** Deletes only the page break, so that the section's items join the previous section. */
export function mergeSection(sectionId: string): FormEdit {
  return deleteItem(sectionId);
}

/**
 * Moves the section with its items. `targetIndex` is its index in `getSections` after the move, and
 * is at least 1: the first section has no page break to move.
 */
export function moveSection(sectionId: string, targetIndex: number): FormEdit {
  return (form) => {
    const section = findSection(form, sectionId);
    const precedingSection = getSections(form)
      .filter((candidate) => candidate.sectionId !== sectionId)
      .slice(0, Math.max(1, targetIndex))
      .at(-1);
    if (!section || !precedingSection) {
      return [];
    }
    const itemIds = [sectionId, ...section.items.map((item) => item.itemId)];
    const moves = itemIds.map((itemId, index) =>
      moveItem(itemId, itemIds[index - 1] ?? getSectionEndId(precedingSection)),
    );
    return chainEdits(...moves)(form);
  };
}
