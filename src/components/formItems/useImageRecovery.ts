import { useEffect, useRef, useState } from 'react';

import { useAccountServices } from '../../context/AccountContext';
import { useFormLocalId } from '../../context/FormContext';
import { useServices } from '../../context/ServicesContext';
import { useCanReachServer } from '../../hooks/useConnection';

interface ImageRecovery {
  hasFailed: boolean;
  reportFailure(): void;
  reportSuccess(): void;
}

/** Google's image URLs expire, so a failed download refreshes the open form to get new ones. */
export function useImageRecovery(uri: string | undefined): ImageRecovery {
  const { diagnostics } = useServices();
  const { forms } = useAccountServices();
  const localId = useFormLocalId();
  const canReachServer = useCanReachServer();
  // A new URL or a change of connection starts a new attempt.
  const attemptKey = `${canReachServer} ${uri}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const hasFailed = failedAttemptKey === attemptKey;
  // Every refresh returns new URLs, so an image that never loads would refresh without end.
  const hasRefreshedRef = useRef(false);

  useEffect(() => {
    if (hasFailed && canReachServer && !hasRefreshedRef.current) {
      hasRefreshedRef.current = true;
      forms
        .refreshForm(localId)
        .catch((error: unknown) => diagnostics.reportFailure('sync', error));
    }
  }, [hasFailed, canReachServer, forms, localId, diagnostics]);

  return {
    hasFailed,
    reportFailure: () => setFailedAttemptKey(attemptKey),
    reportSuccess: () => {
      hasRefreshedRef.current = false;
    },
  };
}
