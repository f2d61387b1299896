import { generateId } from '../../../domain/forms/generateId';
import type { ItemDefaults } from '../../../domain/forms/itemEdits/createItem';
import type { ListName } from '../../../domain/forms/itemEdits/labels';
import { i18n } from '../../../i18n';

export function formatDefaultLabel(listName: ListName, entryNumber: number): string {
  return i18n.t(`inspector.list.${listName}.entry`, { number: entryNumber });
}

export const ITEM_DEFAULTS: ItemDefaults = { formatDefaultLabel, createId: generateId };
