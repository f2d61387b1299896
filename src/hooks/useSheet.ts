import { useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface SheetControl {
  isOpen: boolean;
  open(): void;
  /**
   * `onClosed` runs after the closing animation. Open the next sheet or navigate there, because iOS
   * presents one modal at a time.
   */
  close(onClosed?: () => void): void;
  /** Called by `BottomSheet`. */
  handleHidden(): void;
}

export function useSheet(): SheetControl {
  const [isOpen, setIsOpen] = useState(false);
  const onClosedRef = useRef<() => void>(undefined);

  const open = useCallback(() => setIsOpen(true), []);

  const close = useCallback((onClosed?: () => void) => {
    // A second tap during the closing animation must not cancel the first tap's action.
    onClosedRef.current ??= onClosed;
    Keyboard.dismiss();
    setIsOpen(false);
  }, []);

  const handleHidden = useCallback(() => {
    const onClosed = onClosedRef.current;
    onClosedRef.current = undefined;
    onClosed?.();
  }, []);

  return useMemo(
    () => ({ isOpen, open, close, handleHidden }),
    [isOpen, open, close, handleHidden],
  );
}
