import { useCallback } from 'react';

import { createItem } from '../../../domain/forms/itemEdits/createItem';
import type { QuestionType } from '../../../domain/forms/itemTypes';
import type { Item } from '../../../domain/forms/types';
import { ITEM_DEFAULTS } from './itemDefaults';

/** The returned function creates an item with new ids and labels in the app's language. */
export function useItemFactory(): (type: QuestionType | 'section') => Item {
  return useCallback((type) => createItem(type, ITEM_DEFAULTS), []);
}
