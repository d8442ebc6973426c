import type { Incident } from '@dispatch/common/api/incidents';
import { useInfiniteQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../app-context';
import { listIncidents } from '../services/api/incident-endpoints';
import { INCIDENT_LIST_KEY } from '../services/query-keys';
import { useStoredQuery } from './use-stored-query';

export interface IncidentHistory {
  /** Newest first. Undefined until the first page has loaded. */
  incidents: Incident[] | undefined;
  firstPageQuery: UseQueryResult<unknown>;
  hasOlderPage: boolean;
  isFetchingOlderPage: boolean;
  olderPageError: Error | null;
  fetchOlderPage(): void;
}

/**
 * The first page is stored and kept current while `isVisible`. Older pages hold only closed
 * incidents, so each is fetched once.
 */
export function useIncidentHistory({ isVisible }: { isVisible: boolean }): IncidentHistory {
  const { api } = useServices();
  const firstPageQuery = useStoredQuery({
    queryKey: [INCIDENT_LIST_KEY, 'history'],
    queryFn: () => listIncidents(api, { state: 'all' }),
    scope: 'account',
    enabled: isVisible,
  });
  const firstPage = firstPageQuery.data;
  const olderPagesQuery = useInfiniteQuery({
    queryKey: ['older-incidents', firstPage?.nextCursor],
    queryFn: ({ pageParam }) => listIncidents(api, { state: 'all', cursor: pageParam }),
    initialPageParam: firstPage?.nextCursor ?? undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
  });
  const pages = firstPage && [firstPage, ...(olderPagesQuery.data?.pages ?? [])];
  const hasOlderPage = Boolean(pages?.at(-1)?.nextCursor);
  return {
    incidents: pages?.flatMap((page) => page.items),
    firstPageQuery,
    hasOlderPage,
    isFetchingOlderPage: olderPagesQuery.isFetching,
    olderPageError: olderPagesQuery.error,
    fetchOlderPage() {
      if (hasOlderPage) void olderPagesQuery.fetchNextPage({ cancelRefetch: false });
    },
  };
}
