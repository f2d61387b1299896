import type { StoreApi } from 'zustand';

import { useAccountServices } from '../../../context/AccountContext';
import { useFormLocalId } from '../../../context/FormContext';
import type { FormState } from '../../../services/forms/types';

/** For event handlers that read the open form without re-rendering on each of its edits. */
export function useFormStore(): StoreApi<FormState> {
  return useAccountServices().forms.getFormStore(useFormLocalId());
}
