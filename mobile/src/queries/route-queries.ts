import type { Assignment } from '@dispatch/common/api/assignments';
import type { Timestamp } from '@dispatch/common/api/fields';
import type { Route } from '@dispatch/common/api/routes';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import { SECOND_MS } from '@dispatch/common/domain/durations';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../app-context';
import { getAssignmentRoute } from '../services/api/assignment-endpoints';
import { useRoadClosures } from './road-closure-queries';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

/**
 * A route is the largest response of tracking, so neither events nor polling refetch it. Its key
 * holds everything that changes it; `reroutedAt` is the time at which the unit left the last route.
 */
export function useAssignmentRoute(
  assignment: Assignment | undefined,
  { lat, lng }: Coordinates,
  reroutedAt: Timestamp | undefined,
): UseQueryResult<Route> {
  const { api } = useServices();
  const closureIds = useRoadClosures().closures.map((closure) => closure.id);
  const { id, status, destination } = assignment ?? {};
  return useQuery({
    queryKey: ['route', id, { status, destination, lat, lng, closureIds, reroutedAt }],
    queryFn: id ? () => getAssignmentRoute(api, id) : skipToken,
    staleTime: 'static',
    placeholderData: (route, query) => (query?.queryKey[1] === id ? route : undefined),
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });
}
