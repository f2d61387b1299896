import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';

import { useAccountServices } from '../../context/AccountContext';
import type { DriveFile } from '../../domain/forms/types';
import { createDriveApi, type DriveFilePage } from '../../lib/api/driveApi';

export type DriveFilesQuery = UseInfiniteQueryResult<DriveFile[]>;

/** The forms in Drive whose name matches `search`, most recently changed first. */
export function useDriveFiles(search: string): DriveFilesQuery {
  const { apiClient } = useAccountServices();
  return useInfiniteQuery({
    queryKey: ['driveFiles', search],
    queryFn: ({ pageParam }) =>
      createDriveApi(apiClient).listAllFiles(search, pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextPageToken,
    select: selectFiles,
    // Refetches when the tab regains focus, and not while it is hidden.
    enabled: useIsFocused(),
  });
}

/** A file that is edited between two requests can move, and so appear on two pages. */
function selectFiles({ pages }: InfiniteData<DriveFilePage>): DriveFile[] {
  return uniqBy(
    pages.flatMap((page) => page.files),
    (file) => file.formId,
  );
}
