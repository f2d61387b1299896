import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useOverlays } from '../../context/OverlayContext';
import { useFormState } from '../../hooks/forms/useFormState';
import type { SheetControl } from '../../hooks/useSheet';

/** Longer than the interval between one sheet closing and its callback opening the next. */
const OPEN_DELAY_MS = 150;

/** Opens the Conflict sheet once per conflict, when no other modal is open, and closes it after. */
export function useConflictPrompt({ isOpen, open, close }: SheetControl): void {
  const { t } = useTranslation();
  const { store, showSnackbar, dismissSnackbar } = useOverlays();
  const hasConflict = useFormState((state) => state.syncState === 'conflict');
  const hasModal = useStore(
    store,
    (state) =>
      state.hostIds.length > 1 || state.confirmation !== null || state.systemModalCount > 0,
  );
  const isFocused = useIsFocused();
  const hasOpenedRef = useRef(false);

  useEffect(() => {
    if (!hasConflict) {
      hasOpenedRef.current = false;
      if (isOpen) {
        close();
      }
    } else if (isOpen) {
      hasOpenedRef.current = true;
      // This ends an offer to undo, whose ops either choice would replace.
      dismissSnackbar();
    }
  }, [hasConflict, isOpen, close, dismissSnackbar]);

  useEffect(() => {
    if (!hasConflict || !isFocused || hasOpenedRef.current) {
      return undefined;
    }
    if (hasModal) {
      showSnackbar({ message: t('sync.conflict.waiting') });
      return undefined;
    }
    const timer = setTimeout(open, OPEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasConflict, isFocused, hasModal, open, showSnackbar, t]);
}
