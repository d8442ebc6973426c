import {
  type Query,
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices, useUser } from '../app-context';
import { openAccountQueries, openPublicQueries } from '../services/stored-queries';

interface StoredQueryOptions<Data> extends Pick<
  UseQueryOptions<Data>,
  'enabled' | 'staleTime' | 'refetchInterval' | 'subscribed'
> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
  /** `account` data is encrypted, and deleted at sign-out. */
  scope: 'public' | 'account';
  /** A write blocks the JavaScript thread. Results within this interval of one are not stored. */
  minWriteIntervalMs?: number;
}

const writeTimesMs = new WeakMap<Query, number>();

function isWriteDue(query: Query, minIntervalMs: number): boolean {
  return performance.now() - (writeTimesMs.get(query) ?? -Infinity) >= minIntervalMs;
}

/** A query whose last result stays on the phone, so that it shows after an offline start. */
export function useStoredQuery<Data>({
  scope,
  minWriteIntervalMs = 0,
  queryFn,
  ...options
}: StoredQueryOptions<Data>): UseQueryResult<Data> {
  const { device, session } = useServices();
  const userId = useUser()?.id;
  const isPublic = scope === 'public';
  const storedQueries = isPublic
    ? openPublicQueries(device)
    : openAccountQueries(device, String(userId));

  return useQuery({
    ...options,
    async queryFn({ client, queryKey }) {
      const data = await queryFn();
      const isSameAccount = userId !== undefined && session.store.getState()?.user.id === userId;
      const query = client.getQueryCache().find({ queryKey });
      if (query && (isPublic || isSameAccount) && isWriteDue(query, minWriteIntervalMs)) {
        storedQueries.writeResult(queryKey, data);
        writeTimesMs.set(query, performance.now());
      }
      return data;
    },
    initialData: () => storedQueries.readResult<Data>(options.queryKey).data,
    initialDataUpdatedAt: () => storedQueries.readResult(options.queryKey).updatedAtMs,
  });
}
