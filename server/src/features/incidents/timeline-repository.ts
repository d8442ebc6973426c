import type { Insertable } from 'kysely';
import type { Database, Insert, Tables } from '../../database/database';
import type { IncidentUpdateRow } from '../../database/tables/incident-tables';
import type { Write } from '../../database/write';
import type { Caller } from '../auth/session-repository';

export interface UpdateRecord extends IncidentUpdateRow {
  authorName: string | null;
  unitName: string | null;
  unitPlate: string | null;
}

export type NewUpdate = Pick<
  Insertable<Tables['incidentUpdates']>,
  'kind' | 'status' | 'reportType' | 'text' | 'visibility' | 'unitId' | 'lat' | 'lng'
> & { createdAt?: Date };

export function buildUpdateInsert(
  { transaction, now }: Write,
  author: Caller,
  incidentId: string,
  { createdAt = now, ...update }: NewUpdate,
): Insert<'incidentUpdates'> {
  return transaction
    .insertInto('incidentUpdates')
    .values({ ...update, incidentId, authorId: author.id, authorRole: author.role, createdAt });
}

export async function appendUpdate(...update: Parameters<typeof buildUpdateInsert>): Promise<void> {
  await buildUpdateInsert(...update).execute();
}

export function listUpdates(database: Database, incidentId: string): Promise<UpdateRecord[]> {
  return database
    .selectFrom('incidentUpdates')
    .leftJoin('users', 'users.id', 'incidentUpdates.authorId')
    .leftJoin('units', 'units.id', 'incidentUpdates.unitId')
    .selectAll('incidentUpdates')
    .select(['users.fullName as authorName', 'units.name as unitName', 'units.plate as unitPlate'])
    .where('incidentId', '=', incidentId)
    .orderBy('sequence')
    .execute();
}
