import type { Incident } from '@dispatch/common/api/incidents';
import type { Unit } from '@dispatch/common/api/units';
import { type Bounds, toCoordinates } from '@dispatch/common/domain/coordinates';
import { findPrimaryAssignment } from '@dispatch/common/domain/incident-progress';
import { type ReactNode, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSuggestedUnits } from '../../queries/assignment-queries';
import { useIncident, useOpenIncidents } from '../../queries/incident-queries';
import { useRoute } from '../../queries/dispatch-queries';
import { useUnits } from '../../queries/unit-queries';
import { MOTION_DURATION_MS } from '../../ui/tokens';
import { createIncidentDot, createIncidentMarker } from '../incident/incident-appearance';
import { createReporterMarkers } from '../incident/reporter-position';
import { useRemainingRoute } from '../incident/use-remaining-route';
import { getBounds } from '../map/map-bounds';
import type { MapCamera } from '../map/map-view-props';
import type { QueueSelectionProps } from '../queue/queue-props';
import { isUnacknowledged } from '../queue/queue-sections';
import { DeclutteredMap } from '../units/decluttered-map';
import { createFleetMarker } from '../units/unit-markers';

/** Without a selection there is no assignment, so no route to this point is requested. */
const NO_PIN = { lat: 0, lng: 0 };
/** With more open incidents than this, only new and urgent ones get an icon. */
const MAX_ICON_COUNT = 25;
const CAMERA_PADDING = { top: 72, right: 56, bottom: 72, left: 56 };

/** Moves only when `subject` changes, so a moving unit never takes the map from the dispatcher. */
function useSubjectCamera(subject: string, bounds: Bounds | undefined): MapCamera | undefined {
  const durationMs = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  const [state, setState] = useState<{ subject: string; camera?: MapCamera }>();
  if (state?.subject !== subject)
    setState({ subject, camera: bounds && { bounds, padding: CAMERA_PADDING, durationMs } });
  return state?.camera;
}

function hasPriority(incident: Incident): boolean {
  return isUnacknowledged(incident) || Boolean(incident.triage?.isUrgent);
}

/** Uses the units' stations, because bounds that followed moving units would never rest. */
function getOverviewBounds(incidents: Incident[], units: Unit[]): Bounds | undefined {
  const pins = incidents.filter(({ triage }) => !triage?.isOutsideProvince);
  return pins.length > 0 ? getBounds([...pins, ...units.map((unit) => unit.station)]) : undefined;
}

/** Every open incident and unit on duty, with the route of the assigned or best unit to the selection. */
export function DeskMap({ selectedId, onOpenIncident }: QueueSelectionProps): ReactNode {
  const insets = useSafeAreaInsets();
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
    selection && getBounds([selection, origin ?? selection, ...route.map(toCoordinates)]),
  );

  const otherIncidents = incidents.filter(({ id }) => id !== selection?.id);
  const onDutyUnits = units.filter(({ availability }) => availability !== 'offline');
  // A later icon has priority, so a unit never covers a new request.
  const markers = [
    ...onDutyUnits.filter((other) => other !== unit).map(createFleetMarker),
    ...(origin ? [origin] : []),
    ...otherIncidents
      .filter((incident) => !hasPriority(incident))
      .map(incidents.length > MAX_ICON_COUNT ? createIncidentDot : createIncidentMarker),
    ...otherIncidents.filter(hasPriority).map((incident) => ({
      ...createIncidentMarker(incident),
      hasHalo: isUnacknowledged(incident),
    })),
    ...createReporterMarkers(detail?.reporterPosition),
    ...(selection ? [{ ...createIncidentMarker(selection), hasHalo: true }] : []),
  ];

  return (
    <DeclutteredMap
      bounds={getOverviewBounds(incidents, onDutyUnits)}
      camera={camera}
      topInset={insets.top}
      bottomInset={insets.bottom}
      markers={markers}
      route={route}
      onPress={(_coordinates, features) => {
        const markerIds = features.map((feature) => feature.properties?.markerId);
        const pressedIncidents = incidents.filter(({ id }) => markerIds.includes(id));
        const incidentId =
          (pressedIncidents.findLast(hasPriority) ?? pressedIncidents.at(-1))?.id ??
          units.find(({ id }) => markerIds.includes(id))?.activeIncidentId;
        if (incidentId) onOpenIncident(incidentId);
      }}
    />
  );
}
