import type { Assignment } from '@dispatch/common/api/assignments';
import type { Incident } from '@dispatch/common/api/incidents';
import { toCoordinates, toLngLat } from '@dispatch/common/domain/coordinates';
import { findPrimaryAssignment } from '@dispatch/common/domain/incident-progress';
import { isClosedStatus } from '@dispatch/common/domain/incident-status';
import type { ComponentProps, ReactNode } from 'react';
import { getBounds } from '../map/map-bounds';
import type { MapMarker } from '../map/map-overlays';
import { ProvinceMap } from '../map/province-map';
import { useAnimatedPosition } from '../map/use-animated-position';
import { createIncidentMarker, createUnitMarker } from './incident-appearance';
import { useRemainingRoute } from './use-remaining-route';

interface IncidentMapProps extends Omit<ComponentProps<typeof ProvinceMap>, 'route' | 'bounds'> {
  incident: Incident;
  /** The unit whose route is drawn. Defaults to the primary one. */
  assignment?: Assignment;
}

/** An incident with its assigned units, and the route of one of them. */
export function IncidentMap({
  incident,
  assignment = findPrimaryAssignment(incident.assignments),
  markers = [],
  ...mapProps
}: IncidentMapProps): ReactNode {
  const route = useRemainingRoute(assignment, incident);
  const position = useAnimatedPosition(assignment?.position);
  const unitMarkers = incident.assignments.flatMap((candidate) => {
    const markerPosition = candidate.id === assignment?.id ? position : candidate.position;
    return markerPosition ? [createUnitMarker(candidate, markerPosition)] : [];
  });
  // Before a unit's first fix, its route starts at its station.
  const stationMarkers: MapMarker[] =
    route[0] && !assignment?.position
      ? [{ ...toCoordinates(route[0]), id: 'station', tone: 'neutral', icon: 'warehouse' }]
      : [];
  return (
    <ProvinceMap
      {...mapProps}
      bounds={getBounds([incident, assignment?.position ?? incident, ...route.map(toCoordinates)])}
      route={position && route.length > 0 ? [toLngLat(position), ...route] : route}
      markers={[
        ...stationMarkers,
        ...markers,
        { ...createIncidentMarker(incident), hasHalo: !isClosedStatus(incident.status) },
        ...unitMarkers,
      ]}
    />
  );
}
