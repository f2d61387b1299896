import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useOverlays } from '../context/OverlayContext';

/** Keeps the snackbar above the calling tab navigator's bar while that navigator is focused. */
export function useTabBarRegistration(): void {
  const { store } = useOverlays();
  useFocusEffect(
    useCallback(() => {
      store.setState((state) => ({ tabBarCount: state.tabBarCount + 1 }));
      return () => store.setState((state) => ({ tabBarCount: state.tabBarCount - 1 }));
    }, [store]),
  );
}
