import type { QueryKey } from '@tanstack/react-query';

type Resource = 'answerDefaults' | 'invitations' | 'publishStatus' | 'sharing';

export function getQueryKey(resource: Resource, localId: string): QueryKey {
  return [resource, localId];
}

/** For a query that reads SQLite, which works offline and changes only through this app. */
export const LOCAL_QUERY_OPTIONS = { networkMode: 'always', staleTime: Infinity } as const;
