import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useFormLocalId } from '../../context/FormContext';
import type { Sharing } from '../../domain/sharing/types';
import { useFormState } from '../forms/useFormState';
import { getQueryKey } from './queryKeys';
import { useSharingCall } from './useSharingCall';

const STALE_TIME_MS = 10_000;

/** Who can respond to and edit the open form. Drive lists permissions to editors only. */
export function useSharing(): UseQueryResult<Sharing> {
  const runCall = useSharingCall();
  return useQuery({
    queryKey: getQueryKey('sharing', useFormLocalId()),
    queryFn: () => runCall((api, formId) => api.getSharing(formId)),
    enabled: useFormState((state) => state.formId !== null && state.canEdit),
    staleTime: STALE_TIME_MS,
    // A component that mounts to show the error must not start the request again.
    retryOnMount: false,
  });
}
