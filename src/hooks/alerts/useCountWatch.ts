import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAccountServices } from '../../context/AccountContext';

/** Keeps the form's count on the fast schedule while the calling screen is focused. */
export function useCountWatch(localId: string): void {
  const { alerts } = useAccountServices();
  useFocusEffect(useCallback(() => alerts.watchForm(localId), [alerts, localId]));
}
