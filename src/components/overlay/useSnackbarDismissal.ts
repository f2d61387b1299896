import { useEffect, useState } from 'react';

import { type SnackbarRequest, useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';

const DEFAULT_TIMEOUT_MS = 5_000;

/** Dismisses the snackbar after its timeout, which for an action follows the system's settings. */
export function useSnackbarDismissal(request: SnackbarRequest): void {
  const { dismissSnackbar } = useOverlays();
  const { connectionStore, device } = useServices();
  const [actionTimeoutMs, setActionTimeoutMs] = useState(DEFAULT_TIMEOUT_MS);
  const timeoutMs = request.action ? actionTimeoutMs : DEFAULT_TIMEOUT_MS;

  useEffect(() => {
    void device.getActionTimeoutMs(DEFAULT_TIMEOUT_MS).then(setActionTimeoutMs);
  }, [device]);

  useEffect(() => {
    const timer = setTimeout(dismissSnackbar, timeoutMs);
    return () => clearTimeout(timer);
  }, [request, timeoutMs, dismissSnackbar]);

  // Timers stop in the background, and an offer to undo keeps its edit from being sent.
  useEffect(
    () =>
      connectionStore.subscribe(({ isForeground }) => {
        if (!isForeground && request.onDismiss) {
          dismissSnackbar();
        }
      }),
    [connectionStore, request, dismissSnackbar],
  );
}
