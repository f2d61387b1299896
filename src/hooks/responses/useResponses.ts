import { useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccountServices } from '../../context/AccountContext';
import { useFormLocalId } from '../../context/FormContext';
import { canReachServer } from '../../services/connectionStore';
import type { DownloadScope } from '../../services/responses/downloadResponses';
import type { ResponsesState } from '../../services/responses/responsesState';
import { useCountWatch } from '../alerts/useCountWatch';
import { useFormCount } from '../alerts/useFormCount';
import { useFormState } from '../forms/useFormState';
import { useConnection } from '../useConnection';

/**
 * The open form's cached responses, kept live while the calling screen is its navigator's current
 * route. `initialScope` is downloaded when it becomes so, on reconnect and on return to the app.
 */
export function useResponses(initialScope: DownloadScope): ResponsesState {
  const { responses } = useAccountServices();
  const localId = useFormLocalId();
  const connection = useConnection();
  const existsAtGoogle = useFormState((state) => state.formId !== null);
  const { key } = useRoute();
  // Unlike focus, this stays true under a pushed screen, so going back repeats no full download.
  const isCurrentRoute = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const canDownload =
    isCurrentRoute && existsAtGoogle && connection.isForeground && canReachServer(connection);
  const count = useFormCount(localId);

  useCountWatch(localId);
  useEffect(() => responses.openResponses(localId), [responses, localId]);
  useEffect(() => {
    if (count) {
      responses.reportCount(localId, count);
    }
  }, [responses, localId, count]);
  useEffect(
    () => (canDownload ? responses.watchResponses(localId, initialScope) : undefined),
    [responses, localId, initialScope, canDownload],
  );

  return useStore(responses.getStore(localId));
}
