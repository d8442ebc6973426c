import type { Assignment } from '@dispatch/common/api/assignments';
import type { PositionReport } from '@dispatch/common/api/units';
import type { Coordinates, LngLat } from '@dispatch/common/domain/coordinates';
import { useMemo, useState } from 'react';
import { useAssignmentRoute } from '../../queries/route-queries';
import { getRemainingRoute, isRerouteDue } from '../map/remaining-route';

/** The route is fetched once and shortened on the phone, which saves data on weak signal. */
export function useRemainingRoute(assignment: Assignment | undefined, pin: Coordinates): LngLat[] {
  const [reroutePositions, setReroutePositions] = useState<PositionReport[]>([]);
  const { data: route, isPlaceholderData } = useAssignmentRoute(
    assignment?.estimate?.hasRoadRoute ? assignment : undefined,
    pin,
    reroutePositions.at(-1)?.recordedAt,
  );
  const geometry = route?.geometry;
  const position = assignment?.position;
  const remaining = useMemo(
    () => geometry && position && getRemainingRoute(geometry, position),
    [geometry, position],
  );
  const isOffRoute = remaining?.isOffRoute && !isPlaceholderData;
  if (position && isOffRoute && isRerouteDue(reroutePositions, position)) {
    setReroutePositions([...reroutePositions, position]);
  }
  return remaining?.coordinates ?? geometry?.coordinates ?? [];
}
