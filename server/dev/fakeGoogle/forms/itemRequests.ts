import { assertArgument } from '../googleApiError';
import { deleteDefaultFields } from '../json';
import type { Random } from '../seededRandom';
import { assignIds } from './assignIds';
import { applyFieldMask, parseFieldMask } from './fieldMask';
import { listOptions, listQuestions } from './formQueries';
import { itemSchema, type FormContent, type Item } from './formSchemas';
import { deleteContentUris, resolveImages, type ResolveImageId } from './itemImages';
import type { BatchReply, Location, RequestOfKind } from './requestSchemas';
import { validateItem, validateRequestItem, validateSameKind } from './validateItem';

export interface BatchContext {
  /** A working copy. Its `items` array is mutable; the items in it are shared and are not. */
  draft: FormContent;
  random: Random;
  resolveImageId: ResolveImageId;
}

// The web editor stores items that the API would reject. These paths stay writable on such items.
const INDEPENDENT_PATHS = ['title', 'description', 'questionItem.question.required'];

function getIndex(location: Location | undefined, maxIndex: number): number {
  const index = location?.index;
  assertArgument(index !== undefined, 'location.index is invalid or was not provided');
  assertArgument(
    index >= 0 && index <= maxIndex,
    `location.index ${index} is outside the range 0 to ${maxIndex}`,
  );
  return index;
}

function locateItem(items: Item[], location: Location | undefined): [index: number, item: Item] {
  const index = getIndex(location, items.length - 1);
  const item = items[index];
  assertArgument(item, `No item at location.index ${index}`);
  return [index, item];
}

function normalizeRequestItem(item: Item | undefined): Item {
  assertArgument(item, 'item is required');
  deleteDefaultFields(item);
  deleteContentUris(item);
  validateRequestItem(item);
  return item;
}

export function createItem(
  { draft, random, resolveImageId }: BatchContext,
  request: RequestOfKind<'createItem'>,
): BatchReply {
  const index = getIndex(request.location, draft.items.length);
  const item = normalizeRequestItem(request.item);
  validateItem(item, draft);
  assignIds(item, draft.items, random);
  resolveImages(item, resolveImageId);
  draft.items.splice(index, 0, item);

  const questionIds = listQuestions(item).flatMap((question) => question.questionId ?? []);
  const reply = { createItem: { itemId: item.itemId, questionId: questionIds } };
  deleteDefaultFields(reply);
  return reply;
}

export function updateItem(
  { draft, random, resolveImageId }: BatchContext,
  request: RequestOfKind<'updateItem'>,
): void {
  const [index, storedItem] = locateItem(draft.items, request.location);
  const paths = parseFieldMask(itemSchema, request.updateMask);
  const requestItem = normalizeRequestItem(request.item);
  validateSameKind(storedItem, requestItem);

  const item = applyFieldMask(itemSchema, storedItem, requestItem, paths);
  if (!paths.every((path) => INDEPENDENT_PATHS.includes(path))) {
    validateItem(item, draft, storedItem);
  }
  const otherItems = draft.items.filter((otherItem) => otherItem !== storedItem);
  assignIds(item, otherItems, random);
  resolveImages(item, resolveImageId);
  draft.items[index] = item;
}

export function moveItem({ items }: FormContent, request: RequestOfKind<'moveItem'>): void {
  const [originalIndex, item] = locateItem(items, request.originalLocation);
  const newIndex = getIndex(request.newLocation, items.length - 1);
  items.splice(originalIndex, 1);
  items.splice(newIndex, 0, item);
}

export function deleteItem({ items }: FormContent, request: RequestOfKind<'deleteItem'>): void {
  const [index, { itemId, pageBreakItem }] = locateItem(items, request.location);
  assertArgument(
    !pageBreakItem || !items.flatMap(listOptions).some((option) => option.goToSectionId === itemId),
    'Invalid Options, the deleted section is still the goToSectionId of an option',
  );
  items.splice(index, 1);
}
