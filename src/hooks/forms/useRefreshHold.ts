import { useEffect } from 'react';

import { useAccountServices } from '../../context/AccountContext';
import { useFormLocalId } from '../../context/FormContext';

/** Keeps remote changes out of the open form while the calling component is mounted. */
export function useRefreshHold(): void {
  const { forms } = useAccountServices();
  const localId = useFormLocalId();
  useEffect(() => forms.holdRefreshes(localId), [forms, localId]);
}
