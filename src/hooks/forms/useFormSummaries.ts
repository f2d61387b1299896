import { useStore } from 'zustand';

import { useAccountServices } from '../../context/AccountContext';
import type { FormSummary } from '../../services/forms/types';

/** The account's forms, most recently edited first. */
export function useFormSummaries(): readonly FormSummary[] {
  const { forms } = useAccountServices();
  return useStore(forms.listStore, (state) => state.summaries);
}
