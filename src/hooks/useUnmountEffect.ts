import { useEffect, useEffectEvent } from 'react';

/** Calls the `onUnmount` of the last render. */
export function useUnmountEffect(onUnmount: () => void): void {
  const handleUnmount = useEffectEvent(onUnmount);
  useEffect(() => () => handleUnmount(), []);
}
