import type {
  CloseRoadRequest,
  LocatedRoadSection,
  RoadClosure,
} from '@dispatch/common/api/road-closures';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import {
  skipToken,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices, useUser } from '../app-context';
import {
  closeRoad,
  listRoadClosures,
  lookUpRoadSection,
  reopenRoad,
} from '../services/api/road-closure-endpoints';
import { PROVINCE_KEY, ROAD_CLOSURES_KEY } from '../services/query-keys';
import { useInvalidatingMutation } from './use-invalidating-mutation';
import { useStoredQuery } from './use-stored-query';

/** `closures` omits those that have ended, which a result stored before going offline still holds. */
export function useRoadClosures(): {
  query: UseQueryResult<RoadClosure[]>;
  closures: RoadClosure[];
} {
  const { api, clock } = useServices();
  const query = useStoredQuery({
    queryKey: [ROAD_CLOSURES_KEY],
    queryFn: async () => (await listRoadClosures(api)).items,
    scope: 'public',
    enabled: Boolean(useUser()),
  });
  const nowMs = clock.getTimeMs();
  const closures = query.data?.filter((closure) => Date.parse(closure.closedUntil) > nowMs) ?? [];
  return { query, closures };
}

/** The data is null when no road is near `tap`. */
export function useRoadSection(tap: Coordinates | null): UseQueryResult<LocatedRoadSection | null> {
  const { api } = useServices();
  return useQuery({
    queryKey: [PROVINCE_KEY, 'road-section', tap],
    queryFn: tap ? async () => (await lookUpRoadSection(api, tap)).section : skipToken,
  });
}

export function useCloseRoad(): UseMutationResult<RoadClosure, Error, CloseRoadRequest> {
  return useInvalidatingMutation([ROAD_CLOSURES_KEY], closeRoad);
}

export function useReopenRoad(): UseMutationResult<void, Error, string> {
  return useInvalidatingMutation([ROAD_CLOSURES_KEY], reopenRoad);
}
