import type { List } from '@dispatch/common/api/fields';
import type { IncidentListQuery } from '@dispatch/common/api/incident-requests';
import type { Incident, IncidentDetail, Reporter } from '@dispatch/common/api/incidents';
import { DateTime } from 'luxon';
import type { Database } from '../../database/database';
import type { ServerContext } from '../../server-context';
import {
  type AssignmentRecord,
  findCrewAssignment,
  listActiveAssignments,
} from '../assignments/assignment-repository';
import type { Caller } from '../auth/session-repository';
import { listMedia } from '../media/media-repository';
import { serializeMedia } from '../media/media-serializer';
import { findReporterPosition } from '../reporter-positions/reporter-position-repository';
import { getUser } from '../users/user-repository';
import { countFalseAlarms } from '../verification/false-alarms';
import { getVisibleIncident } from './incident-access';
import {
  getIncident,
  type IncidentFilter,
  type IncidentRecord,
  listIncidents,
  listLinkedReports,
} from './incident-repository';
import { serializeIncident, serializeLinkedReport, serializeTimeline } from './incident-serializer';
import { listUpdates } from './timeline-repository';

const PAGE_SIZE = 50;

/** For the response to a write, which has already authorized `caller`. */
export async function readIncident(
  database: Database,
  caller: Caller,
  id: string,
): Promise<Incident> {
  const incident = await getIncident(database, id);
  return serializeIncident(incident, await listActiveAssignments(database, [id]), caller.role);
}

function serializeIncidents(
  incidents: IncidentRecord[],
  assignments: AssignmentRecord[],
  caller: Caller,
): Incident[] {
  const groups = new Map<string, AssignmentRecord[]>();
  for (const assignment of assignments) {
    groups.set(assignment.incidentId, [...(groups.get(assignment.incidentId) ?? []), assignment]);
  }
  return incidents.map((incident) =>
    serializeIncident(incident, groups.get(incident.id) ?? [], caller.role),
  );
}

/** The queue holds every active assignment, so neither query waits for the other. */
async function readQueue(database: Database, caller: Caller): Promise<List<Incident>> {
  const [incidents, assignments] = await Promise.all([
    listIncidents(database, { state: 'open' }),
    listActiveAssignments(database, 'all'),
  ]);
  return { items: serializeIncidents(incidents, assignments, caller) };
}

/** The list of open incidents is never paged: a dispatcher must see all of them. */
export async function readIncidentList(
  database: Database,
  caller: Caller,
  { state = caller.role === 'citizen' ? 'all' : 'open', cursor }: IncidentListQuery,
): Promise<List<Incident>> {
  if (caller.role === 'dispatcher' && state === 'open') return readQueue(database, caller);
  const filter: IncidentFilter =
    state === 'open' ? { state } : { state, limit: PAGE_SIZE, beforeNumber: Number(cursor ?? 0) };
  if (caller.role === 'citizen') filter.reporterId = caller.id;
  if (caller.role === 'responder') {
    const assignment = await findCrewAssignment(database, caller.id);
    if (!assignment) return { items: [] };
    filter.id = assignment.incidentId;
  }
  const incidents = await listIncidents(database, filter);
  const assignments = await listActiveAssignments(
    database,
    incidents.map((incident) => incident.id),
  );
  const items = serializeIncidents(incidents, assignments, caller);
  return {
    items,
    nextCursor: items.length === filter.limit ? String(items.at(-1)?.number) : undefined,
  };
}

async function readReporter(
  { database, clock, settings }: ServerContext,
  caller: Caller,
  reporterId: string | null,
): Promise<Reporter | null> {
  if (!reporterId) return null;
  const { fullName, birthdate, phone, emergencyContactPhone, verification } = await getUser(
    database,
    reporterId,
  );
  const now = clock.now();
  const zone = settings.TIME_ZONE;
  const age = birthdate
    ? Math.floor(
        DateTime.fromJSDate(now, { zone }).diff(DateTime.fromISO(birthdate, { zone }), 'years')
          .years,
      )
    : null;
  const reporter = { fullName, age, phone, emergencyContactPhone };
  if (caller.role !== 'dispatcher') return reporter;
  const falseAlarmCount = await countFalseAlarms(database, settings.SERVER_SECRET, phone, now);
  return { ...reporter, verification, falseAlarmCount };
}

export async function readIncidentDetail(
  context: ServerContext,
  caller: Caller,
  id: string,
): Promise<IncidentDetail> {
  const { database } = context;
  const incident = await getVisibleIncident(database, caller, id);
  const [assignments, updates, media, reporter, linkedReports] = await Promise.all([
    listActiveAssignments(database, [id]),
    listUpdates(database, id),
    listMedia(database, id),
    caller.role === 'citizen' ? undefined : readReporter(context, caller, incident.reporterId),
    caller.role === 'citizen' ? undefined : listLinkedReports(database, id),
  ]);
  return {
    ...serializeIncident(incident, assignments, caller.role),
    locatedAt: incident.locatedAt.toISOString(),
    isReporterAtScene: incident.isReporterAtScene,
    contactName: incident.contactName,
    contactPhone: incident.contactPhone,
    updates: serializeTimeline(updates, caller.role),
    media: media.map(serializeMedia),
    reporter,
    linkedReports: linkedReports?.map(serializeLinkedReport),
    reporterPosition:
      caller.role === 'citizen' ? undefined : await findReporterPosition(database, id),
  };
}
