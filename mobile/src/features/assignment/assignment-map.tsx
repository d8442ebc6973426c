import {
  type Coordinates,
  type LngLat,
  toCoordinates,
  toLngLat,
} from '@dispatch/common/domain/coordinates';
import type { ReactNode } from 'react';
import { createIncidentMarker } from '../incident/incident-appearance';
import { createReporterMarkers } from '../incident/reporter-position';
import { createLinkedReportMarkers } from '../incident/scene-markers';
import { getBounds } from '../map/map-bounds';
import type { MapMarker } from '../map/map-overlays';
import { ProvinceMap } from '../map/province-map';
import { useAnimatedPosition } from '../map/use-animated-position';
import type { ActiveAssignment } from './use-active-assignment';

interface AssignmentMapProps extends ActiveAssignment {
  position: Coordinates;
  /** Starts at `position`. */
  route: LngLat[];
  topInset: number;
  bottomInset: number;
}

export function AssignmentMap({
  assignment,
  incident,
  position,
  route,
  ...insets
}: AssignmentMapProps): ReactNode {
  const { destination, unitId } = assignment;
  const { lat, lng } = useAnimatedPosition(position) ?? position;
  const sceneMarkers: MapMarker[] = [
    ...createLinkedReportMarkers(incident),
    ...createReporterMarkers(incident.reporterPosition),
    { ...createIncidentMarker(incident), hasHalo: !destination },
  ];
  const hospitalMarkers: MapMarker[] = destination
    ? [{ ...destination, id: 'destination', tone: 'success', icon: 'hospital', hasHalo: true }]
    : [];
  const targets = destination ? hospitalMarkers : sceneMarkers;
  return (
    <ProvinceMap
      {...insets}
      bounds={getBounds([position, ...targets, ...route.map(toCoordinates)])}
      route={[toLngLat({ lat, lng }), ...route]}
      markers={[
        ...sceneMarkers,
        ...hospitalMarkers,
        { id: unitId, lat, lng, tone: 'progress', icon: 'navigation-2' },
      ]}
    />
  );
}
