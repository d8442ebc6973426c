import type { UnitTrail } from '@dispatch/common/api/fleet';
import type { Station, Unit } from '@dispatch/common/api/units';
import { MINUTE_MS } from '@dispatch/common/domain/durations';
import {
  skipToken,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useServices } from '../app-context';
import type { ApiClient } from '../services/api/api-client';
import { getUnitTrail, listStations, listUnits } from '../services/api/fleet-endpoints';
import { CREW_STATE_KEY, UNITS_KEY, UNIT_LIST_KEY } from '../services/query-keys';
import { getRefetchDelayMs } from './refetch-intervals';
import { useInvalidatingMutation } from './use-invalidating-mutation';
import { useStoredQuery } from './use-stored-query';

/** Position events keep the result current between refetches. */
export function useUnits(): UseQueryResult<Unit[]> {
  const { api } = useServices();
  return useStoredQuery({
    queryKey: UNIT_LIST_KEY,
    queryFn: async () => (await listUnits(api)).items,
    scope: 'account',
    refetchInterval: ({ state }) => getRefetchDelayMs(state, MINUTE_MS),
    // A covered screen stays mounted, and would render for every position of every unit.
    subscribed: useIsFocused(),
  });
}

export function useStations(): UseQueryResult<Station[]> {
  const { api } = useServices();
  return useStoredQuery({
    queryKey: [UNITS_KEY, 'stations'],
    queryFn: async () => (await listStations(api)).items,
    scope: 'account',
  });
}

export function useUnitTrail(unitId: string | undefined): UseQueryResult<UnitTrail> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['unit-trail', unitId],
    queryFn: unitId ? () => getUnitTrail(api, unitId) : skipToken,
    refetchInterval: MINUTE_MS,
    subscribed: useIsFocused(),
  });
}

/** A change to a unit or station. It is never queued, and is pending until the lists show it. */
export function useFleetMutation<Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, Error, Variables> {
  return useInvalidatingMutation([UNITS_KEY, CREW_STATE_KEY], sendRequest);
}
