import { isQuestionItem } from '../questions';
import type { Form } from '../types';
import { findSection } from './sectionStructure';

/**
 * Counts the questions that deleting `itemId` (an item or a whole section) removes from `baseForm`.
 * A question that Google does not hold yet cannot have answers.
 */
export function countSyncedQuestions(form: Form, baseForm: Form, itemId: string): number {
  const sectionItems = findSection(form, itemId)?.items ?? [];
  const deletedIds = new Set([itemId, ...sectionItems.map((item) => item.itemId)]);
  return baseForm.items.filter((item) => deletedIds.has(item.itemId) && isQuestionItem(item))
    .length;
}
