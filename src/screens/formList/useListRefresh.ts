import { useQuery } from '@tanstack/react-query';

import { useAccountServices } from '../../context/AccountContext';
import type { AppErrorCode } from '../../domain/errorCodes';
import { getErrorCode } from '../../lib/getErrorCode';

const LIST_STALE_TIME_MS = 60_000;

export interface ListRefresh {
  /** The first refresh since launch is in flight. */
  isLoading: boolean;
  errorCode: AppErrorCode | null;
  refreshList: () => Promise<unknown>;
}

/** Refreshes the local list from Drive at launch, on reconnect and on return to the app. */
export function useListRefresh(): ListRefresh {
  const { forms } = useAccountServices();
  const { isLoading, error, refetch } = useQuery({
    queryKey: ['formList'],
    queryFn: () => forms.refreshList().then(() => null),
    staleTime: LIST_STALE_TIME_MS,
    // A paused query would leave the pull-to-refresh spinner running while offline.
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
  });
  return {
    isLoading,
    errorCode: error && getErrorCode(error),
    refreshList: () => refetch({ throwOnError: true }),
  };
}
