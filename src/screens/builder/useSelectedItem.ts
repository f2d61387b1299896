import type { Item } from '../../domain/forms/types';
import { findItem } from '../../domain/ops/formContent';
import { useFormState } from '../../hooks/forms/useFormState';
import { useBuilderState } from './BuilderContext';

/** `undefined` if nothing is selected, or if the selected item is no longer in the form. */
export function useSelectedItem(): Item | undefined {
  const itemId = useBuilderState((state) => state.selectedItemId);
  return useFormState((state) => (itemId === null ? undefined : findItem(state.form, itemId)));
}
