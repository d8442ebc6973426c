import type { Database } from '../../database/database';
import type { IncidentRow } from '../../database/tables/incident-tables';

export type PublicIncidentRow = Pick<
  IncidentRow,
  'publicId' | 'type' | 'lat' | 'lng' | 'createdAt'
>;

/** Omits the viewer's own incident. The order is by a random id, so it hides the order of arrival. */
export function listPublicIncidents(
  database: Database,
  viewerId: string,
): Promise<PublicIncidentRow[]> {
  return database
    .selectFrom('incidents')
    .select(['publicId', 'type', 'lat', 'lng', 'createdAt'])
    .where('closedAt', 'is', null)
    .where('isHidden', '=', false)
    .where('primaryIncidentId', 'is', null)
    .where('reporterId', 'is distinct from', viewerId)
    .orderBy('publicId')
    .execute();
}
