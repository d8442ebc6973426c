import { type RawBuilder, sql } from 'kysely';
import { type Database, matchAnyId } from '../../database/database';
import type { UserRow } from '../../database/tables/account-tables';
import type { IncidentRow } from '../../database/tables/incident-tables';

/** Users who asked for deletion and have no open request from the app. */
export function listDueDeletions(database: Database): Promise<{ id: string }[]> {
  return database
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', 'is not', null)
    .where(
      sql<boolean>`not exists (
        select from incidents where reporter_id = users.id and closed_at is null
      )`,
    )
    .execute();
}

/** Undefined when the request was withdrawn, or another process has carried it out. */
export function lockUserToDelete(transaction: Database, id: string): Promise<UserRow | undefined> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .where('deletionRequestedAt', 'is not', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** The user's requests from the app, and the calls that dispatchers logged from their number. */
export function listOwnIncidents(
  transaction: Database,
  { id, phone }: UserRow,
): Promise<Pick<IncidentRow, 'id' | 'closedAt'>[]> {
  return transaction
    .selectFrom('incidents')
    .select(['id', 'closedAt'])
    .where(sql<boolean>`reporter_id = ${id} or (contact_phone = ${phone} and channel <> 'app')`)
    .execute();
}

async function deleteJobs(transaction: Database, condition: RawBuilder<unknown>): Promise<void> {
  await sql`delete from pgboss.job where ${condition}`.execute(transaction);
  await sql`delete from pgboss.archive where ${condition}`.execute(transaction);
}

/** Staff notes go as well, because they can name the reporter. */
export async function anonymizeIncidents(transaction: Database, ids: string[]): Promise<void> {
  // Outside the province there is no village, and a tenth of a degree is about 11 km.
  const getCoarseCoordinate = (column: 'lat' | 'lng'): RawBuilder<number> => sql`coalesce(
    (select ${sql.ref(`villages.${column}`)} from villages where code = incidents.village_code),
    round(${sql.ref(`incidents.${column}`)}::numeric, 1)
  )`;
  await transaction
    .updateTable('incidents')
    .set({
      contactName: null,
      contactPhone: null,
      description: null,
      lat: getCoarseCoordinate('lat'),
      lng: getCoarseCoordinate('lng'),
      accuracyM: null,
      locationSource: 'village_centroid',
    })
    .where('id', '=', matchAnyId(ids))
    .execute();
  await transaction
    .updateTable('incidentUpdates')
    .set({ text: null, lat: null, lng: null })
    .where('incidentId', '=', matchAnyId(ids))
    .execute();
  // An estimate's route ends at the incident's exact location.
  await transaction
    .updateTable('assignments')
    .set({ estimate: null })
    .where('incidentId', '=', matchAnyId(ids))
    .execute();
  await deleteJobs(transaction, sql`data ->> 'incidentId' = any(${ids}::text[])`);
}

/** Foreign keys remove or detach everything else that names the user's id. */
export async function deleteUserRows(transaction: Database, { id, phone }: UserRow): Promise<void> {
  await transaction
    .updateTable('incidents')
    .set({ contactName: null, contactPhone: null })
    .where('contactPhone', '=', phone)
    .where('closedAt', 'is not', null)
    .execute();
  await deleteJobs(transaction, sql`data ->> 'userId' = ${id} or data ->> 'phone' = ${phone}`);
  await transaction.deleteFrom('users').where('id', '=', id).execute();
}
