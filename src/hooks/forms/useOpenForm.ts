import { useEffect } from 'react';

import { useAccountServices } from '../../context/AccountContext';

/** Refreshes the form on mount, on reconnect and on return to the app. */
export function useOpenForm(localId: string): void {
  const { forms } = useAccountServices();
  useEffect(() => forms.openForm(localId), [forms, localId]);
}
