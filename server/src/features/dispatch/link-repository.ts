import { acquireAdvisoryLock } from '../../database/advisory-lock';
import { type Database, matchAnyId } from '../../database/database';
import { type IncidentRecord, selectIncidents } from '../incidents/incident-repository';

/** Taken before locking several open incidents, so that two dispatchers cannot deadlock. */
export async function acquireLinkLock(transaction: Database): Promise<void> {
  await acquireAdvisoryLock(transaction, 'incident_links');
}

function lockOpenIncidentsBy(
  transaction: Database,
  column: 'id' | 'primaryIncidentId',
  ids: string[],
): Promise<IncidentRecord[]> {
  return selectIncidents(transaction)
    .where(column, '=', matchAnyId(ids))
    .where('closedAt', 'is', null)
    .orderBy('number')
    .forNoKeyUpdate()
    .execute();
}

/** Omits closed incidents and unknown ids. */
export function lockOpenIncidents(transaction: Database, ids: string[]): Promise<IncidentRecord[]> {
  return lockOpenIncidentsBy(transaction, 'id', ids);
}

/** The open reports that are linked to any of `primaryIds`. */
export function lockLinkedReports(
  transaction: Database,
  primaryIds: string[],
): Promise<IncidentRecord[]> {
  return lockOpenIncidentsBy(transaction, 'primaryIncidentId', primaryIds);
}
