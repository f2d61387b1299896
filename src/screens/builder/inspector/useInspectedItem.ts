import { useState } from 'react';

import type { Item } from '../../../domain/forms/types';
import { useFormItem } from '../../../hooks/forms/useFormItem';

/** Keeps the last item after it is deselected or deleted, so that a closing sheet stays filled. */
export function useInspectedItem(itemId: string | null): Item | undefined {
  const item = useFormItem(itemId ?? '');
  const [lastItem, setLastItem] = useState(item);
  if (item && item !== lastItem) {
    setLastItem(item);
  }
  return item ?? lastItem;
}
