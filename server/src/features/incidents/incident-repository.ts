import type { VillageName } from '@dispatch/common/api/province';
import type { AssignmentStatus, IncidentStatus } from '@dispatch/common/domain/incident-status';
import { type Insertable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import type { Database, Tables } from '../../database/database';
import type { IncidentRow } from '../../database/tables/incident-tables';
import { createNotFoundError } from '../../http/api-error';

export interface IncidentRecord extends IncidentRow {
  village: VillageName | null;
  mediaCount: number;
  reporterName: string | null;
  reporterPhone: string | null;
  handlerName: string | null;
  primaryIncident: {
    id: string;
    number: number;
    status: IncidentStatus;
    assignmentStatuses: AssignmentStatus[];
  } | null;
}

// PostgreSQL scans a table this small without its index, and the limit stops it at the match.
const VILLAGE_COLUMN = sql<VillageName | null>`(
  select json_build_object('code', code, 'name', name, 'municipality', municipality)
  from villages where code = incidents.village_code limit 1
)`.as('village');

const RECORD_COLUMNS = [
  VILLAGE_COLUMN,
  sql<number>`(
    select count(*)::integer from media where incident_id = incidents.id and upload_state = 'done'
  )`.as('mediaCount'),
  sql<string | null>`(select full_name from users where id = reporter_id)`.as('reporterName'),
  sql<string | null>`(select phone from users where id = reporter_id)`.as('reporterPhone'),
  sql<string | null>`(select full_name from users where id = handler_id)`.as('handlerName'),
  sql<IncidentRecord['primaryIncident']>`case when primary_incident_id is not null then (
    select json_build_object(
      'id', id, 'number', number, 'status', status,
      'assignmentStatuses', array(
        select status from assignments where incident_id = primaries.id and ended_at is null
      )
    )
    from incidents primaries where id = incidents.primary_incident_id
  ) end`.as('primaryIncident'),
];

export function selectIncidents(
  database: Database,
): SelectQueryBuilder<Tables, 'incidents', IncidentRecord> {
  return database.selectFrom('incidents').selectAll().select(RECORD_COLUMNS);
}

export function getIncident(database: Database, id: string): Promise<IncidentRecord> {
  return selectIncidents(database)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Incident', id));
}

export function lockIncident(transaction: Database, id: string): Promise<IncidentRecord> {
  return selectIncidents(transaction)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Incident', id));
}

export async function hasOpenIncident(database: Database, reporterId: string): Promise<boolean> {
  const incident = await database
    .selectFrom('incidents')
    .select('id')
    .where('reporterId', '=', reporterId)
    .where('closedAt', 'is', null)
    .executeTakeFirst();
  return incident !== undefined;
}

export function lockOpenIncident(
  transaction: Database,
  reporterId: string,
): Promise<IncidentRow | undefined> {
  return transaction
    .selectFrom('incidents')
    .selectAll()
    .where('reporterId', '=', reporterId)
    .where('closedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export interface IncidentFilter {
  state: 'open' | 'closed' | 'all';
  id?: string;
  reporterId?: string;
  beforeNumber?: number;
  limit?: number;
}

/** Open incidents are listed oldest first, as a queue; other lists are newest first. */
export function listIncidents(
  database: Database,
  filter: IncidentFilter,
): Promise<IncidentRecord[]> {
  let query = selectIncidents(database).orderBy('number', filter.state === 'open' ? 'asc' : 'desc');
  if (filter.state === 'open') query = query.where('closedAt', 'is', null);
  if (filter.state === 'closed') query = query.where('closedAt', 'is not', null);
  if (filter.id) query = query.where('id', '=', filter.id);
  if (filter.reporterId) query = query.where('reporterId', '=', filter.reporterId);
  if (filter.beforeNumber) query = query.where('number', '<', filter.beforeNumber);
  if (filter.limit) query = query.limit(filter.limit);
  return query.execute();
}

/** The open reports that are linked to `primaryIncidentId`, oldest first. */
export function listLinkedReports(
  database: Database,
  primaryIncidentId: string,
): Promise<IncidentRecord[]> {
  return selectIncidents(database)
    .where('primaryIncidentId', '=', primaryIncidentId)
    .where('closedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('number')
    .execute();
}

/** The result serves the reporter's own view, which has no use for the joined names. */
export async function insertIncident(
  database: Database,
  values: Insertable<Tables['incidents']>,
): Promise<IncidentRecord> {
  const incident = await database
    .insertInto('incidents')
    .values(values)
    .returningAll()
    .returning(VILLAGE_COLUMN)
    .executeTakeFirstOrThrow();
  return {
    ...incident,
    mediaCount: 0,
    reporterName: null,
    reporterPhone: null,
    handlerName: null,
    primaryIncident: null,
  };
}

export async function updateIncident(
  database: Database,
  id: string,
  values: Updateable<Tables['incidents']>,
): Promise<void> {
  await database.updateTable('incidents').set(values).where('id', '=', id).execute();
}
