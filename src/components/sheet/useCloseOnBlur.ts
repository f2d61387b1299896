import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useOverlays } from '../../context/OverlayContext';
import type { SheetControl } from '../../hooks/useSheet';

/**
 * Closes a visible sheet when an alert or a deep link navigates away from its screen. It waits for
 * the modals above the sheet: iOS would dismiss those instead, and leave the sheet blocking touches.
 */
export function useCloseOnBlur({ isOpen, close }: SheetControl): void {
  const { store } = useOverlays();
  const isFocused = useIsFocused();
  const [hostIndex] = useState(() => store.getState().hostIds.length);
  const isTopModal = useStore(
    store,
    ({ hostIds, systemModalCount }) => hostIds.length <= hostIndex + 1 && systemModalCount === 0,
  );

  useEffect(() => {
    if (isOpen && isTopModal && !isFocused) {
      close();
    }
  }, [isOpen, isTopModal, isFocused, close]);
}
