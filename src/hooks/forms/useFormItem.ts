import type { Item } from '../../domain/forms/types';
import { findItem } from '../../domain/ops/formContent';
import { useFormState } from './useFormState';

/** Re-renders only when this item changes. */
export function useFormItem(itemId: string): Item | undefined {
  return useFormState((state) => findItem(state.form, itemId));
}
