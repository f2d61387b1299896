import { type ReactElement, useEffect, useId } from 'react';
import { useStore } from 'zustand';

import { useOverlays } from '../../context/OverlayContext';
import { ConfirmationDialog } from './ConfirmationDialog';
import { Snackbar } from './Snackbar';

interface OverlayHostProps {
  /** The height at the bottom edge that the snackbar must stay above. */
  bottomInset: number;
}

/**
 * Shows the snackbar and the confirmation dialog. The root and each open sheet mount a host, and
 * only the top one renders: a sheet covers the root, and iOS presents a second modal only from
 * inside the first.
 */
export function OverlayHost({ bottomInset }: OverlayHostProps): ReactElement | null {
  const hostId = useId();
  const { store } = useOverlays();
  const { snackbar, confirmation, hostIds, floatingButton } = useStore(store);

  useEffect(() => {
    store.setState((state) => ({ hostIds: [...state.hostIds, hostId] }));
    return () =>
      store.setState((state) => ({ hostIds: state.hostIds.filter((id) => id !== hostId) }));
  }, [store, hostId]);

  if (hostIds.at(-1) !== hostId) {
    return null;
  }
  const isRootHost = hostIds.length === 1;
  return (
    <>
      {snackbar && (
        <Snackbar
          request={snackbar}
          bottomInset={bottomInset}
          floatingButton={isRootHost ? floatingButton : null}
        />
      )}
      {confirmation && <ConfirmationDialog {...confirmation} />}
    </>
  );
}
