import { useState } from 'react';

import type { Item } from '../../domain/forms/types';
import { findItem } from '../../domain/ops/formContent';
import { useFormState } from '../../hooks/forms/useFormState';
import { useBuilderState } from './BuilderContext';

/** `undefined` if nothing is selected, or if the selected item is no longer in the form. */
export function useSelectedItem(isEnabled = true): Item | undefined {
  const itemId = useBuilderState((state) => (isEnabled ? state.selectedItemId : null));
  return useFormState((state) => (itemId === null ? undefined : findItem(state.form, itemId)));
}

/** Follows the selected item only while `isMenuOpen`, so that typing re-renders no closed menu. */
export function useMenuSubject(isMenuOpen: boolean): Item | undefined {
  const selectedItem = useSelectedItem(isMenuOpen);
  const [subject, setSubject] = useState(selectedItem);
  if (isMenuOpen && selectedItem !== subject) {
    setSubject(selectedItem);
  }
  return subject;
}
