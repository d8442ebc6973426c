import type { AlertContent } from '@dispatch/common/api/alerts';
import { type Insertable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import type { Database, Tables } from '../../database/database';
import type { AlertRow } from '../../database/tables/alert-tables';

const MAX_PAST_ALERT_COUNT = 30;

type AlertColumns = Tables['alerts'];

export interface ListedAlertRow extends Omit<
  AlertRow,
  'villageCodes' | 'createdBy' | 'createdAt' | 'updatedAt'
> {
  villageCount: number;
  isHomeAffected: boolean;
}

/** Serializes dispatchers' changes and every process's feed import. Readers are not blocked. */
export async function lockAlerts(transaction: Database): Promise<void> {
  await sql`lock table alerts in share row exclusive mode`.execute(transaction);
}

function selectAlerts(
  database: Database,
  homeVillageCode: string | null,
): SelectQueryBuilder<Tables, 'alerts', ListedAlertRow> {
  return database
    .selectFrom('alerts')
    .select(['id', 'status', 'title', 'body', 'severity', 'expiresAt', 'publishedAt'])
    .select(['centerLat', 'centerLng', 'radiusKm', 'polygons'])
    .select(['sourceName', 'replacesAlertId', 'withdrawalReason'])
    .select([
      sql<number>`cardinality(village_codes)`.as('villageCount'),
      sql<boolean>`(village_codes && (
        select array[code, successor_code] from villages where code = ${homeVillageCode}
      )) is true`.as('isHomeAffected'),
    ]);
}

/** Newest first. */
export function listUnexpiredAlerts(
  database: Database,
  status: 'draft' | 'published',
  homeVillageCode: string | null,
  now: Date,
): Promise<ListedAlertRow[]> {
  return selectAlerts(database, homeVillageCode)
    .where('status', '=', status)
    .where('expiresAt', '>', now)
    .orderBy(status === 'draft' ? 'createdAt' : 'publishedAt', 'desc')
    .execute();
}

export function listPastAlerts(
  database: Database,
  homeVillageCode: string | null,
  now: Date,
): Promise<ListedAlertRow[]> {
  return selectAlerts(database, homeVillageCode)
    .where((where) => where('status', '=', 'withdrawn').or('expiresAt', '<=', now))
    .orderBy('expiresAt', 'desc')
    .limit(MAX_PAST_ALERT_COUNT)
    .execute();
}

export function getListedAlert(
  database: Database,
  id: string,
  homeVillageCode: string | null,
): Promise<ListedAlertRow> {
  return selectAlerts(database, homeVillageCode).where('id', '=', id).executeTakeFirstOrThrow();
}

export function findAlert(database: Database, id: string): Promise<AlertRow | undefined> {
  return database.selectFrom('alerts').selectAll().where('id', '=', id).executeTakeFirst();
}

export function toContentColumns(
  content: AlertContent,
): Pick<Insertable<AlertColumns>, keyof AlertContent> {
  return {
    title: content.title,
    body: content.body,
    severity: content.severity,
    centerLat: content.centerLat,
    centerLng: content.centerLng,
    radiusKm: content.radiusKm,
    polygons: content.polygons && JSON.stringify(content.polygons),
    expiresAt: new Date(content.expiresAt),
  };
}

export function insertAlert(
  database: Database,
  values: Insertable<AlertColumns>,
): Promise<AlertRow> {
  return database.insertInto('alerts').values(values).returningAll().executeTakeFirstOrThrow();
}

export async function updateAlert(
  database: Database,
  id: string,
  values: Updateable<AlertColumns>,
): Promise<void> {
  await database.updateTable('alerts').set(values).where('id', '=', id).execute();
}
