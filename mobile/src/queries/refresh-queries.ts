import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';

/** Holds the queries that are being refreshed, and whether each needs one more fetch. */
const needsFetchByQuery = new WeakMap<Query, boolean>();

async function refreshQuery(queryClient: QueryClient, query: Query): Promise<void> {
  const isRefreshing = needsFetchByQuery.has(query);
  needsFetchByQuery.set(query, true);
  if (isRefreshing) return;
  const fetchOrJoin = (): Promise<void> =>
    queryClient.invalidateQueries(
      { queryKey: query.queryKey, exact: true },
      { cancelRefetch: false },
    );
  // A fetch in flight may have read its data before the change.
  if (query.state.fetchStatus === 'fetching') await fetchOrJoin();
  while (needsFetchByQuery.get(query)) {
    needsFetchByQuery.set(query, false);
    await fetchOrJoin();
  }
  needsFetchByQuery.delete(query);
}

/**
 * Refetches without cancelling a fetch in flight: any number of calls during one fetch cause one
 * more. Cancelling would leave a query without new data for as long as a burst of events lasts.
 */
export function refreshQueries(queryClient: QueryClient, filters: QueryFilters): void {
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    void refreshQuery(queryClient, query);
  }
}
