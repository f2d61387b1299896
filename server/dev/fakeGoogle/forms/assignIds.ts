import { assertArgument } from '../googleApiError';
import { formatHexId, generateInteger, type Random } from '../seededRandom';
import { listQuestions } from './formQueries';
import type { Item } from './formSchemas';

const ID_PATTERN = /^[0-7][0-9a-f]{7}$/;
const MAX_ID = 0x7fffffff;

function hasId(item: Item, id: string): boolean {
  return item.itemId === id || listQuestions(item).some(({ questionId }) => questionId === id);
}

/** Validates the ids of `item` and generates its blank ones. Items and questions share a namespace. */
export function assignIds(item: Item, otherItems: Item[], random: Random): void {
  const assignedIds = new Set<string>();

  function resolveId(providedId: string | undefined): string {
    const id = providedId ?? formatHexId(generateInteger(random, 0, MAX_ID));
    assertArgument(ID_PATTERN.test(id), `Invalid ID: ${id}`);
    assertArgument(
      !assignedIds.has(id) && !otherItems.some((otherItem) => hasId(otherItem, id)),
      `Invalid ID: ${id} is already used in the form`,
    );
    assignedIds.add(id);
    return id;
  }

  item.itemId = resolveId(item.itemId);
  for (const question of listQuestions(item)) {
    question.questionId = resolveId(question.questionId);
  }
}
