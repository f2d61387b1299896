import { type ReactElement, useEffect, useId } from 'react';
import { useStore } from 'zustand';

import { useOverlays } from '../../context/OverlayContext';
import { ConfirmationDialog } from './ConfirmationDialog';
import { Snackbar } from './Snackbar';

interface OverlayHostProps {
  /** Set by a sheet, whose footer the snackbar stays above. */
  sheetFooterHeight?: number;
}

/**
 * Shows the snackbar and the confirmation dialog. The root and each open sheet mount a host, and
 * only the top one renders: a sheet covers the root, and iOS presents a second modal only from
 * inside the first.
 */
export function OverlayHost({ sheetFooterHeight }: OverlayHostProps): ReactElement | null {
  const hostId = useId();
  const { store } = useOverlays();
  const { snackbar, confirmation, hostIds } = useStore(store);

  useEffect(() => {
    store.setState((state) => ({ hostIds: [...state.hostIds, hostId] }));
    return () =>
      store.setState((state) => ({ hostIds: state.hostIds.filter((id) => id !== hostId) }));
  }, [store, hostId]);

  if (hostIds.at(-1) !== hostId) {
    return null;
  }
  return (
    <>
      {snackbar && <Snackbar request={snackbar} sheetFooterHeight={sheetFooterHeight} />}
      {confirmation && <ConfirmationDialog {...confirmation} />}
    </>
  );
}
