import { MINUTE_MS } from '@dispatch/common/domain/durations';
import type { Query, QueryClient } from '@tanstack/react-query';
import { INCIDENT_KEY, PROVINCE_KEY } from '../services/query-keys';
import { refreshQueries } from './refresh-queries';

export const SLOW_POLLING_INTERVAL_MS = 2 * MINUTE_MS;

function isLive({ queryKey, state }: Query): boolean {
  return queryKey[0] !== PROVINCE_KEY || state.status === 'error';
}

function isPollDue({ queryKey, state }: Query): boolean {
  if (queryKey[0] === INCIDENT_KEY || state.status === 'error') return true;
  return Date.now() - state.dataUpdatedAt >= SLOW_POLLING_INTERVAL_MS;
}

export function refetchLiveQueries(queryClient: QueryClient): void {
  refreshQueries(queryClient, { predicate: isLive });
}

/** A socket is mostly down on weak signal, where other requests would delay the incident's. */
export function pollCitizenQueries(queryClient: QueryClient): void {
  refreshQueries(queryClient, { predicate: (query) => isLive(query) && isPollDue(query) });
}
