import type { CrewState } from '@dispatch/common/api/assignments';
import type { SuggestedUnit } from '@dispatch/common/api/units';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useServices } from '../app-context';
import { getCrewState } from '../services/api/assignment-endpoints';
import { listSuggestedUnits } from '../services/api/fleet-endpoints';
import { CREW_STATE_KEY, UNITS_KEY } from '../services/query-keys';
import { getRefetchDelayMs, STAFF_REFETCH_INTERVAL_MS } from './refetch-intervals';
import { useStoredQuery } from './use-stored-query';

export function useCrewState(): UseQueryResult<CrewState> {
  const { api } = useServices();
  return useStoredQuery({
    queryKey: [CREW_STATE_KEY],
    queryFn: () => getCrewState(api),
    scope: 'account',
    refetchInterval: ({ state }) => getRefetchDelayMs(state, STAFF_REFETCH_INTERVAL_MS),
  });
}

export function useSuggestedUnits(incidentId: string | undefined): UseQueryResult<SuggestedUnit[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: [UNITS_KEY, 'suggested', incidentId],
    queryFn: incidentId ? async () => (await listSuggestedUnits(api, incidentId)).items : skipToken,
    refetchInterval: useIsFocused() && STAFF_REFETCH_INTERVAL_MS,
  });
}
