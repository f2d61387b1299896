import { useStore } from 'zustand';

import { useAccountServices } from '../../context/AccountContext';
import type { ApiErrorCode } from '../../domain/errorCodes';

/** Why the server has stopped checking the form's count, or `null`. */
export function useCheckErrorCode(localId: string): ApiErrorCode | null {
  const { alerts } = useAccountServices();
  return useStore(alerts.statusStore, ({ checkErrorCodes }) => checkErrorCodes[localId] ?? null);
}
