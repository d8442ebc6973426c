import type { Assignment, CrewState } from '@dispatch/common/api/assignments';
import type { ReporterPositionEvent, UnitPositionEvent } from '@dispatch/common/api/events';
import type { Timestamp } from '@dispatch/common/api/fields';
import type { IncidentDetail } from '@dispatch/common/api/incidents';
import type { Unit } from '@dispatch/common/api/units';
import { isStatusAfter } from '@dispatch/common/domain/incident-status';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { CREW_STATE_KEY, INCIDENT_KEY, UNIT_LIST_KEY } from '../services/query-keys';

interface Dated {
  recordedAt: Timestamp;
}

function isNewer(position: Dated, heldPosition: Dated | null | undefined): boolean {
  return !heldPosition || position.recordedAt > heldPosition.recordedAt;
}

function updateQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  const query = queryClient.getQueryCache().find({ queryKey });
  if (!query) return;
  const applyUpdate = (): unknown =>
    queryClient.setQueryData<Data>(queryKey, (data) => data && update(data), {
      updatedAt: query.state.dataUpdatedAt,
    });
  applyUpdate();

  if (query.state.fetchStatus === 'fetching') {
    // The response in flight may predate the event. The query reports its own failure.
    void query.promise?.then(applyUpdate, () => undefined);
  }
}

export function applyUnitPosition(
  queryClient: QueryClient,
  { incidentId, position, estimate }: UnitPositionEvent,
): void {
  function updateUnit(unit: Unit): Unit {
    return unit.id === position.unitId && isNewer(position, unit.position)
      ? { ...unit, position }
      : unit;
  }
  function updateAssignment(assignment: Assignment): Assignment {
    const isMatch = assignment.unitId === position.unitId && assignment.incidentId === incidentId;
    return isMatch && isNewer(position, assignment.position)
      ? { ...assignment, position, estimate }
      : assignment;
  }

  updateQueryData<Unit[]>(queryClient, UNIT_LIST_KEY, (units) => units.map(updateUnit));
  updateQueryData<IncidentDetail>(queryClient, [INCIDENT_KEY, incidentId], (incident) => ({
    ...incident,
    assignments: incident.assignments.map(updateAssignment),
  }));
  updateQueryData<CrewState>(queryClient, [CREW_STATE_KEY], (state) => ({
    ...state,
    unit: state.unit && updateUnit(state.unit),
    assignment: state.assignment && updateAssignment(state.assignment),
  }));
}

export function applyReporterPosition(
  queryClient: QueryClient,
  { incidentId, position }: ReporterPositionEvent,
): void {
  function updateIncident(incident: IncidentDetail): IncidentDetail {
    const isShared = incident.id === incidentId && !isStatusAfter(incident.status, 'en_route');
    return isShared && isNewer(position, incident.reporterPosition)
      ? { ...incident, reporterPosition: position }
      : incident;
  }

  updateQueryData(queryClient, [INCIDENT_KEY, incidentId], updateIncident);
  updateQueryData<CrewState>(queryClient, [CREW_STATE_KEY], (state) => ({
    ...state,
    incident: state.incident && updateIncident(state.incident),
  }));
}
