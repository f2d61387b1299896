import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import { useAccountServices } from '../../context/AccountContext';
import { useFormLocalId } from '../../context/FormContext';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import {
  getPublishStatus,
  PUBLISH_STATES,
  type PublishStatus,
} from '../../domain/sharing/publishStatus';
import { useFormState } from '../forms/useFormState';
import { getQueryKey } from './queryKeys';
import { useSharingCall } from './useSharingCall';

interface PublishControl {
  /** What Google last confirmed. */
  status: PublishStatus | 'legacy';
  /** What this caller asked for, until Google answers. */
  requestedStatus: PublishStatus | null;
  /** A change by any caller is in progress. */
  isChanging: boolean;
  setStatus(status: PublishStatus): void;
}

export function usePublishStatus(): PublishControl {
  const { diagnostics } = useServices();
  const { forms } = useAccountServices();
  const { showError } = useOverlays();
  const queryClient = useQueryClient();
  const localId = useFormLocalId();
  const runCall = useSharingCall();
  const mutationKey = getQueryKey('publishStatus', localId);

  const mutation = useMutation({
    mutationKey,
    async mutationFn(status: PublishStatus) {
      const publishState = await runCall((api, formId) =>
        api.setPublishState(formId, PUBLISH_STATES[status]),
      );
      await forms.setPublishState(localId, publishState);
    },
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: getQueryKey('sharing', localId) });
    },
    onError(error) {
      showError(error);
      // Google may have applied a change whose reply was lost.
      forms
        .refreshForm(localId)
        .catch((refreshError: unknown) => diagnostics.reportFailure('sync', refreshError));
    },
  });

  return {
    status: useFormState((state) => getPublishStatus(state.remoteForm ?? state.form)),
    requestedStatus: mutation.isPending ? mutation.variables : null,
    isChanging: useIsMutating({ mutationKey }) > 0,
    setStatus: mutation.mutate,
  };
}
