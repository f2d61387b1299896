import { useRef, useState } from 'react';

import { useOverlays } from '../context/OverlayContext';

type AsyncAction<Arguments extends unknown[]> = [
  runAction: (...actionArguments: Arguments) => void,
  isRunning: boolean,
];

/**
 * Turns an async function into an event handler that ignores calls while it runs. A rejection goes
 * to `onError`, by default a snackbar.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  onError?: (error: unknown) => void,
): AsyncAction<Arguments> {
  const { showError } = useOverlays();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false);

  function runAction(...actionArguments: Arguments): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    action(...actionArguments)
      .catch(onError ?? showError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return [runAction, isRunning];
}
