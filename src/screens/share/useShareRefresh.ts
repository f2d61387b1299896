import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAccountServices } from '../../context/AccountContext';
import { useFormLocalId } from '../../context/FormContext';
import { getQueryKey } from '../../hooks/sharing/queryKeys';

/**
 * Rereads the publish state and permissions whenever the tab gains focus, since a change made in
 * Google Forms moves no revision. Returns the same refresh for a pull.
 */
export function useShareRefresh(): () => Promise<unknown> {
  const { forms } = useAccountServices();
  const queryClient = useQueryClient();
  const localId = useFormLocalId();

  const refetchSharing = useCallback(
    () =>
      queryClient.invalidateQueries(
        { queryKey: getQueryKey('sharing', localId) },
        { cancelRefetch: false },
      ),
    [queryClient, localId],
  );
  useFocusEffect(
    useCallback(() => {
      void refetchSharing();
      return forms.openForm(localId);
    }, [forms, localId, refetchSharing]),
  );

  return () => Promise.all([forms.refreshForm(localId), refetchSharing()]);
}
