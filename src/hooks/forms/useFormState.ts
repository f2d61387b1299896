import { useStore } from 'zustand';

import { useAccountServices } from '../../context/AccountContext';
import { useFormLocalId } from '../../context/FormContext';
import type { FormState } from '../../services/forms/types';

/** Selects from the open form's state. Wrap a selector that builds an object in `useShallow`. */
export function useFormState<Selection>(selector: (state: FormState) => Selection): Selection {
  const { forms } = useAccountServices();
  const localId = useFormLocalId();
  return useStore(forms.getFormStore(localId), selector);
}
