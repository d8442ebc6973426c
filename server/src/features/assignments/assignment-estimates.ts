import { isDeepStrictEqual } from 'node:util';
import type { TravelEstimate } from '@dispatch/common/api/routes';
import { isStatusAfter } from '@dispatch/common/domain/incident-status';
import type { Database } from '../../database/database';
import type { AssignmentRow, IncidentRow } from '../../database/tables/incident-tables';
import type { Province } from '../../province/province';
import { listIncidents } from '../incidents/incident-repository';
import { estimateUnitTravel } from '../units/unit-estimates';
import { listUnits } from '../units/unit-repository';
import { listActiveAssignments, updateAssignment } from './assignment-repository';

export function isApproaching(assignment: AssignmentRow): boolean {
  return !assignment.endedAt && !isStatusAfter(assignment.status, 'en_route');
}

/** A dispatcher's ETA replaces the computed minutes until its time has passed. */
export function applyDispatcherEta(
  { dispatcherEtaMinutes }: AssignmentRow,
  estimate: TravelEstimate | null,
): TravelEstimate | null {
  if (!estimate || dispatcherEtaMinutes === null) return estimate;
  return { ...estimate, etaMinutes: dispatcherEtaMinutes, etaSource: 'dispatcher' };
}

/** Recomputes the stored estimate of each unit that has yet to reach `incident`. */
export async function refreshEstimates(
  database: Database,
  province: Province,
  incident: IncidentRow,
): Promise<void> {
  const assignments = (await listActiveAssignments(database, [incident.id])).filter(isApproaching);
  if (assignments.length === 0) return;
  const units = await listUnits(
    database,
    assignments.map((assignment) => assignment.unitId),
  );
  const travels = estimateUnitTravel(province, units, incident);
  for (const assignment of assignments) {
    const travel = travels.find(({ unit }) => unit.id === assignment.unitId);
    await updateAssignment(database, assignment.id, { estimate: travel?.estimate ?? null });
  }
}

/** The open incidents for which `refreshEstimates` would store a different estimate. */
export async function listIncidentsWithOutdatedEstimates(
  database: Database,
  province: Province,
): Promise<IncidentRow[]> {
  const [incidents, assignments, units] = await Promise.all([
    listIncidents(database, { state: 'open' }),
    listActiveAssignments(database, 'all'),
    listUnits(database),
  ]);
  const estimatesByUnitId = new Map(
    assignments.filter(isApproaching).map(({ unitId, estimate }) => [unitId, estimate]),
  );
  const approachingUnits = units.filter(({ id }) => estimatesByUnitId.has(id));
  return incidents.filter((incident) =>
    approachingUnits
      .filter((unit) => unit.activeIncidentId === incident.id)
      .flatMap((unit) => estimateUnitTravel(province, [unit], incident))
      .some(({ unit, estimate }) => !isDeepStrictEqual(estimate, estimatesByUnitId.get(unit.id))),
  );
}
