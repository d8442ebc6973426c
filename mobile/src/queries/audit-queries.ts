import type { AuditEntry, AuditScope } from '@dispatch/common/api/audit';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useServices } from '../app-context';
import { listAuditEntries } from '../services/api/audit-endpoints';

export function useAuditLog(scope: AuditScope): UseInfiniteQueryResult<AuditEntry[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: ['audit-log', scope],
    queryFn: ({ pageParam }) => listAuditEntries(api, { scope, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
