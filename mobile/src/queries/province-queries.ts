import type { ProvinceSummary, Village } from '@dispatch/common/api/province';
import { type Coordinates, isInsideBounds } from '@dispatch/common/domain/coordinates';
import { DAY_MS, HOUR_MS } from '@dispatch/common/domain/durations';
import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../app-context';
import { getProvince, listVillages, lookUpVillage } from '../services/api/province-endpoints';
import { PROVINCE_KEY } from '../services/query-keys';
import type { ColorScheme } from '../ui/tokens';
import { useStoredQuery } from './use-stored-query';

export function useProvince(): UseQueryResult<ProvinceSummary> {
  const { api } = useServices();
  return useStoredQuery({
    queryKey: [PROVINCE_KEY, 'summary'],
    queryFn: () => getProvince(api),
    scope: 'public',
    staleTime: HOUR_MS,
  });
}

export function useVillages(): UseQueryResult<Village[]> {
  const { api } = useServices();
  return useStoredQuery({
    queryKey: [PROVINCE_KEY, 'villages'],
    queryFn: async () => (await listVillages(api)).items,
    scope: 'public',
    staleTime: DAY_MS,
  });
}

export function useMapStyle(colorScheme: ColorScheme): UseQueryResult<StyleSpecification> {
  const { api } = useServices();
  return useStoredQuery({
    queryKey: [PROVINCE_KEY, 'map-style', colorScheme],
    queryFn: () => api.request<StyleSpecification>('GET', `/map/styles/${colorScheme}.json`),
    scope: 'public',
    staleTime: HOUR_MS,
  });
}

/**
 * The data is null outside the province. One request serves about 100 m of movement. Coordinates
 * beyond the province's bounds, such as those of a distant relative, never leave the phone.
 */
export function useVillageLookup(coordinates: Coordinates | null): UseQueryResult<Village | null> {
  const { api } = useServices();
  const bounds = useProvince().data?.bounds;
  return useQuery({
    queryKey: [
      PROVINCE_KEY,
      'village-lookup',
      coordinates?.lat.toFixed(3),
      coordinates?.lng.toFixed(3),
    ],
    queryFn:
      coordinates && bounds
        ? async () => {
            if (!isInsideBounds(coordinates, bounds)) return null;
            return (await lookUpVillage(api, { lat: coordinates.lat, lng: coordinates.lng }))
              .village;
          }
        : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
