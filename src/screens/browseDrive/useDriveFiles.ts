import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';

import { useAccountServices } from '../../context/AccountContext';
import type { DriveFile } from '../../domain/forms/types';
import { createDriveApi, type DriveFileFilter, type DriveFilePage } from '../../lib/api/driveApi';

export type DriveFilesQuery = UseInfiniteQueryResult<DriveFile[]>;

/** The forms in Drive that match `filter`, most recently changed first. */
export function useDriveFiles(filter: DriveFileFilter, isEnabled: boolean): DriveFilesQuery {
  const { apiClient } = useAccountServices();
  return useInfiniteQuery({
    queryKey: ['driveFiles', filter],
    queryFn: ({ pageParam }) => createDriveApi(apiClient).listFiles(filter, pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextPageToken,
    select: selectFiles,
    // Refetches when the tab regains focus, and not while it is hidden.
    enabled: useIsFocused() && isEnabled,
  });
}

/** A file that is edited between two requests can move, and so appear on two pages. */
function selectFiles({ pages }: InfiniteData<DriveFilePage>): DriveFile[] {
  return uniqBy(
    pages.flatMap((page) => page.files),
    (file) => file.formId,
  );
}
