import type { Incident } from '@dispatch/common/api/incidents';
import { type Bounds, getDistanceM, toCoordinates } from '@dispatch/common/domain/coordinates';
import { findPrimaryAssignment } from '@dispatch/common/domain/incident-progress';
import { type ReactNode, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSuggestedUnits } from '../../queries/assignment-queries';
import { useIncident, useOpenIncidents } from '../../queries/incident-queries';
import { useProvince } from '../../queries/province-queries';
import { useRoute } from '../../queries/dispatch-queries';
import { useUnits } from '../../queries/unit-queries';
import { MOTION_DURATION_MS } from '../../ui/tokens';
import { createIncidentMarker } from '../incident/incident-appearance';
import { createReporterMarkers } from '../incident/reporter-position';
import { useRemainingRoute } from '../incident/use-remaining-route';
import { getBounds } from '../map/map-bounds';
import type { MapMarker } from '../map/map-overlays';
import type { MapCamera } from '../map/map-view-props';
import { ProvinceMap } from '../map/province-map';
import type { QueueSelectionProps } from '../queue/queue-props';
import { isUnacknowledged } from '../queue/queue-sections';
import { createFleetMarker } from '../units/unit-markers';

/** Without a selection there is no assignment, so no route to this point is requested. */
const NO_PIN = { lat: 0, lng: 0 };
const MIN_ICON_DISTANCE_M = 1000;
const CAMERA_PADDING = { top: 72, right: 56, bottom: 72, left: 56 };

/** Moves only when `subject` changes, so a moving unit never takes the map from the dispatcher. */
function useSubjectCamera(subject: string, bounds: Bounds | undefined): MapCamera | undefined {
  const durationMs = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  const [state, setState] = useState<{ subject: string; camera: MapCamera }>();
  if (bounds && state?.subject !== subject)
    setState({ subject, camera: { bounds, padding: CAMERA_PADDING, durationMs } });
  return state?.camera;
}

/**
 * An incident is a dot unless it is unacknowledged or urgent and no other icon is near it, which
 * keeps 40 reports of one landslide readable.
 */
function createQueueMarkers(
  incidents: Incident[],
  selection: Incident | undefined,
): { dots: MapMarker[]; icons: MapMarker[] } {
  const dots: MapMarker[] = [];
  const icons: MapMarker[] = selection
    ? [{ ...createIncidentMarker(selection), hasHalo: true }]
    : [];
  for (const incident of incidents.filter(({ id }) => id !== selection?.id)) {
    const marker = createIncidentMarker(incident);
    const hasIcon =
      (isUnacknowledged(incident) || incident.triage?.isUrgent) &&
      icons.every((icon) => getDistanceM(icon, marker) > MIN_ICON_DISTANCE_M);
    if (hasIcon) icons.unshift(marker);
    else dots.push({ ...marker, icon: undefined });
  }
  return { dots, icons };
}

/** Every open incident and unit on duty, with the route of the assigned or best unit to the selection. */
export function DeskMap({ selectedId, onOpenIncident }: QueueSelectionProps): ReactNode {
  const { data: province } = useProvince();
  const { data: incidents = [] } = useOpenIncidents();
  const { data: units = [] } = useUnits();
  const { data: detail } = useIncident(selectedId);
  const openSelection = incidents.find(({ id }) => id === selectedId);
  const selection = openSelection ?? detail;
  const needsUnit = openSelection?.unitId === null && !openSelection.isLinked;
  const suggestion = useSuggestedUnits(needsUnit ? selectedId : undefined).data?.[0];
  const unit = units.find(({ id }) => id === (selection?.unitId ?? suggestion?.unit.id));
  const origin = unit && createFleetMarker(unit);
  const { data: suggestedRoute } = useRoute(
    suggestion?.estimate.hasRoadRoute ? origin : undefined,
    selection,
  );
  const assignedRoute = useRemainingRoute(
    findPrimaryAssignment(detail?.assignments ?? []),
    selection ?? NO_PIN,
  );
  const route = suggestedRoute?.geometry?.coordinates ?? assignedRoute;
  const camera = useSubjectCamera(
    [selection?.id, selection?.lat, unit?.id, route.length > 0].join(),
    selection
      ? getBounds([selection, origin ?? selection, ...route.map(toCoordinates)])
      : province?.bounds,
  );

  const { dots, icons } = createQueueMarkers(incidents, selection);
  // Later markers are drawn on top, so a unit never covers a new request.
  const markers = [
    ...dots,
    ...units.filter(({ availability }) => availability !== 'offline').map(createFleetMarker),
    ...icons,
    ...createReporterMarkers(detail?.reporterPosition),
  ];

  return (
    <ProvinceMap
      camera={camera}
      markers={markers}
      route={route}
      onPress={(_coordinates, features) => {
        const markerIds = features.map((feature) => feature.properties?.markerId);
        const incidentId =
          markerIds.find((markerId) => incidents.some(({ id }) => id === markerId)) ??
          units.find(({ id }) => markerIds.includes(id))?.activeIncidentId;
        if (incidentId) onOpenIncident(incidentId);
      }}
    />
  );
}
