import { useStore } from 'zustand';

import { useAccountServices } from '../../context/AccountContext';
import type { FormCount } from '../../domain/alerts/formCount';

/** The last known count, or `null` if none was ever fetched. It fetches nothing itself. */
export function useFormCount(localId: string): FormCount | null {
  const { alerts } = useAccountServices();
  return useStore(alerts.countStore, (counts) => counts.get(localId) ?? null);
}
