import type { Facility } from '@dispatch/common/api/places';
import type { PublicIncident } from '@dispatch/common/api/public-map';
import { DAY_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../app-context';
import { listFacilities, listPublicIncidents } from '../services/api/public-map-endpoints';
import { PROVINCE_KEY } from '../services/query-keys';
import { useStoredQuery } from './use-stored-query';

/** Polled while visible: a citizen's socket carries no event of another's incident. */
export function usePublicIncidents(isVisible: boolean): UseQueryResult<PublicIncident[]> {
  const { api } = useServices();
  return useStoredQuery({
    queryKey: ['public-incidents'],
    queryFn: async () => (await listPublicIncidents(api)).items,
    scope: 'account',
    enabled: isVisible,
    refetchInterval: 30 * SECOND_MS,
  });
}

export function useHospitals(): UseQueryResult<Facility[]> {
  const { api } = useServices();
  return useStoredQuery({
    queryKey: [PROVINCE_KEY, 'hospitals'],
    queryFn: async () =>
      (await listFacilities(api)).items.filter(({ kind }) => kind === 'hospital'),
    scope: 'public',
    staleTime: DAY_MS,
  });
}
