import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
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
 * The open form's cached responses, kept live while the calling screen is focused. `focusScope` is
 * downloaded on focus, on reconnect and on return to the app.
 */
export function useResponses(focusScope: DownloadScope): ResponsesState {
  const { responses } = useAccountServices();
  const localId = useFormLocalId();
  const connection = useConnection();
  const existsAtGoogle = useFormState((state) => state.formId !== null);
  const canDownload = existsAtGoogle && connection.isForeground && canReachServer(connection);
  const count = useFormCount(localId);

  useCountWatch(localId);
  useEffect(() => responses.openResponses(localId), [responses, localId]);
  useEffect(() => {
    if (count) {
      responses.reportCount(localId, count);
    }
  }, [responses, localId, count]);
  useFocusEffect(
    useCallback(
      () => (canDownload ? responses.watchResponses(localId, focusScope) : undefined),
      [responses, localId, focusScope, canDownload],
    ),
  );

  return useStore(responses.getStore(localId));
}
