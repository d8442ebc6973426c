import type { Incident, IncidentDetail } from '@dispatch/common/api/incidents';
import { isClosedStatus } from '@dispatch/common/domain/incident-status';
import { type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useServices, useUser } from '../app-context';
import { getIncident, listIncidents } from '../services/api/incident-endpoints';
import { INCIDENT_KEY, INCIDENT_LIST_KEY } from '../services/query-keys';
import {
  getRefetchDelayMs,
  OPEN_INCIDENT_REFETCH_INTERVAL_MS,
  STAFF_REFETCH_INTERVAL_MS,
} from './refetch-intervals';
import { useStoredQuery } from './use-stored-query';

export async function invalidateIncident(queryClient: QueryClient, id: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: [INCIDENT_LIST_KEY] }),
    queryClient.invalidateQueries({ queryKey: [INCIDENT_KEY, id] }),
  ]);
}

/** A dispatcher's queue, or a citizen's one open incident. */
export function useOpenIncidents(): UseQueryResult<Incident[]> {
  const { api } = useServices();
  const isDispatcher = useUser()?.role === 'dispatcher';
  const isFocused = useIsFocused();
  return useStoredQuery({
    queryKey: [INCIDENT_LIST_KEY, 'open'],
    queryFn: async () => (await listIncidents(api, { state: 'open' })).items,
    scope: 'account',
    refetchInterval({ state }) {
      if (isDispatcher) return STAFF_REFETCH_INTERVAL_MS;
      return isFocused && Boolean(state.data?.length) && OPEN_INCIDENT_REFETCH_INTERVAL_MS;
    },
    // During a surge the queue is large and refetches for every event.
    minWriteIntervalMs: isDispatcher ? STAFF_REFETCH_INTERVAL_MS : 0,
  });
}

export function useIncident(id: string | undefined): UseQueryResult<IncidentDetail> {
  const { api } = useServices();
  const isFocused = useIsFocused();
  return useStoredQuery({
    queryKey: [INCIDENT_KEY, id],
    queryFn: () => getIncident(api, String(id)),
    enabled: id !== undefined,
    scope: 'account',
    refetchInterval: ({ state }) =>
      !isFocused || (state.data && isClosedStatus(state.data.status))
        ? false
        : getRefetchDelayMs(state, OPEN_INCIDENT_REFETCH_INTERVAL_MS),
  });
}
