import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useOverlays } from '../../context/OverlayContext';
import { useFormState } from '../../hooks/forms/useFormState';
import type { SheetControl } from '../../hooks/useSheet';

/** Longer than the interval between one sheet closing and its callback opening the next. */
const OPEN_DELAY_MS = 150;

/** Opens the Conflict sheet once per conflict, when no modal or keyboard is open, and closes it. */
export function useConflictPrompt({ isOpen, open, close }: SheetControl): void {
  const { t } = useTranslation();
  const { store, showSnackbar, dismissSnackbar } = useOverlays();
  const hasConflict = useFormState((state) => state.syncState === 'conflict');
  const hasModal = useStore(
    store,
    (state) =>
      state.hostIds.length > 1 || state.confirmation !== null || state.systemModalCount > 0,
  );
  // In a tablet's pane, a keystroke could otherwise land on Reapply.
  const isUserBusy = useKeyboardState((state) => state.isVisible) || hasModal;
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
      // These end an offer to undo and a field's draft, which either choice would make stale.
      dismissSnackbar();
      Keyboard.dismiss();
    }
  }, [hasConflict, isOpen, close, dismissSnackbar]);

  useEffect(() => {
    if (!hasConflict || !isFocused || hasOpenedRef.current) {
      return undefined;
    }
    if (isUserBusy) {
      showSnackbar({ message: t('sync.conflict.waiting') });
      return undefined;
    }
    const timer = setTimeout(open, OPEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasConflict, isFocused, isUserBusy, open, showSnackbar, t]);
}
