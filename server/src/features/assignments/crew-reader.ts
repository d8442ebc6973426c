import type { CrewState } from '@dispatch/common/api/assignments';
import type { HospitalOption } from '@dispatch/common/api/crew';
import type { Route } from '@dispatch/common/api/routes';
import { type Database, readSnapshot } from '../../database/database';
import { createNotFoundError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import type { Caller } from '../auth/session-repository';
import { canSeeIncident } from '../incidents/incident-access';
import { readIncidentDetail } from '../incidents/incident-reader';
import { getIncident, type IncidentRecord } from '../incidents/incident-repository';
import { findUnitRoute, getUnitOrigin } from '../units/unit-estimates';
import { findCrewUnitId, getUnit } from '../units/unit-repository';
import { serializeUnit } from '../units/unit-serializer';
import { type AssignmentRecord, getAssignment } from './assignment-repository';

/** The phone stores these routes, so that they show without signal. */
const HOSPITAL_ROUTE_COUNT = 3;

async function queryCrewState(context: ServerContext, caller: Caller): Promise<CrewState> {
  const unitId = await findCrewUnitId(context.database, caller.id);
  if (!unitId) return { unit: null, assignment: null, incident: null };
  const unit = serializeUnit(await getUnit(context.database, unitId));
  if (!unit.activeIncidentId) return { unit, assignment: null, incident: null };
  const incident = await readIncidentDetail(context, caller, unit.activeIncidentId);
  const assignment = incident.assignments.find((candidate) => candidate.unitId === unitId) ?? null;
  return { unit, assignment, incident };
}

/** One snapshot, so that an assignment that ends between two queries causes no 404. */
export function readCrewState(context: ServerContext, caller: Caller): Promise<CrewState> {
  return readSnapshot(context.database, (database) =>
    queryCrewState({ ...context, database }, caller),
  );
}

/** For the unit's own crew, who learn from it why an assignment has ended. */
export async function getCrewAssignment(
  database: Database,
  caller: Caller,
  id: string,
): Promise<AssignmentRecord> {
  const assignment = await getAssignment(database, id);
  if ((await findCrewUnitId(database, caller.id)) === assignment.unitId) return assignment;
  throw createNotFoundError('Assignment', id);
}

async function getVisibleAssignment(
  database: Database,
  caller: Caller,
  id: string,
): Promise<{ assignment: AssignmentRecord; incident: IncidentRecord }> {
  const assignment = await getAssignment(database, id);
  const incident = await getIncident(database, assignment.incidentId);
  if (assignment.endedAt || !(await canSeeIncident(database, caller, incident))) {
    throw createNotFoundError('Assignment', id);
  }
  return { assignment, incident };
}

/** From the unit to the incident, or to the hospital once there is one. */
export async function readAssignmentRoute(
  { database, province }: ServerContext,
  caller: Caller,
  id: string,
): Promise<Route> {
  const { assignment, incident } = await getVisibleAssignment(database, caller, id);
  const unit = await getUnit(database, assignment.unitId);
  return findUnitRoute(province, getUnitOrigin(unit), assignment.destination ?? incident);
}

/** The nearest to the incident by road is first. */
export async function readHospitalOptions(
  { database, province }: ServerContext,
  caller: Caller,
  id: string,
): Promise<HospitalOption[]> {
  const { assignment, incident } = await getVisibleAssignment(database, caller, id);
  const origin = { kind: assignment.unitKind, lat: incident.lat, lng: incident.lng };
  return province.rankHospitals(incident).map(({ hospital, estimate }, index) => ({
    destination: { name: hospital.name, lat: hospital.lat, lng: hospital.lng },
    route:
      index < HOSPITAL_ROUTE_COUNT
        ? findUnitRoute(province, origin, hospital)
        : { ...estimate, geometry: null },
  }));
}
