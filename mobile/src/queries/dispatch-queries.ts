import type { ClosedIncidentQuery, TriageRequest } from '@dispatch/common/api/dispatch';
import type { Incident } from '@dispatch/common/api/incidents';
import type { Place } from '@dispatch/common/api/places';
import type { Route } from '@dispatch/common/api/routes';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../app-context';
import type { ApiClient } from '../services/api/api-client';
import {
  changeTriage,
  getRoute,
  searchClosedIncidents,
  searchPlaces,
} from '../services/api/dispatch-endpoints';
import { INCIDENT_KEY, INCIDENT_LIST_KEY, PROVINCE_KEY, UNITS_KEY } from '../services/query-keys';

/**
 * A dispatcher's change is never queued: it succeeds now or fails visibly. After a success it is
 * pending until the screen shows the result.
 */
export function useDispatchMutation<Variables = void, Result = unknown>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): UseMutationResult<Result, Error, Variables> {
  const { api, queryClient, device } = useServices();
  const refetchQueries = (): Promise<unknown> =>
    Promise.all(
      [INCIDENT_LIST_KEY, INCIDENT_KEY, UNITS_KEY].map((key) =>
        queryClient.invalidateQueries({ queryKey: [key] }),
      ),
    );
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    async onSuccess(result) {
      device.playHaptic('success');
      await refetchQueries();
      onSuccess?.(result);
    },
    onError() {
      device.playHaptic('error');
      void refetchQueries();
    },
  });
}

export function useChangeTriage(
  incidentId: string,
  onSuccess?: () => void,
): UseMutationResult<Incident, Error, TriageRequest> {
  return useDispatchMutation(
    (api, request: TriageRequest) => changeTriage(api, incidentId, request),
    onSuccess,
  );
}

export function useClosedIncidents(query: ClosedIncidentQuery): UseInfiniteQueryResult<Incident[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: ['closed-incidents', query],
    queryFn: ({ pageParam }) =>
      searchClosedIncidents(api, { ...query, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function usePlaceSearch(text: string): UseQueryResult<Place[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: [PROVINCE_KEY, 'places', text],
    queryFn: async () => (await searchPlaces(api, text)).items,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

export function useRoute(
  origin: Coordinates | undefined,
  destination: Coordinates | undefined,
): UseQueryResult<Route> {
  const { api } = useServices();
  const query = origin &&
    destination && {
      originLat: origin.lat,
      originLng: origin.lng,
      destinationLat: destination.lat,
      destinationLng: destination.lng,
    };
  return useQuery({
    queryKey: [UNITS_KEY, 'suggested', 'route', query],
    queryFn: query ? () => getRoute(api, query) : skipToken,
  });
}
