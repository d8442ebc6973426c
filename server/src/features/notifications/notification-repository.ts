import { INBOX_SIZE } from '@dispatch/common/api/notifications';
import { type Insertable, sql } from 'kysely';
import type { Database, Tables } from '../../database/database';
import type {
  NotificationRow,
  VillageNotificationRow,
} from '../../database/tables/notification-tables';

export type NotificationContent = Pick<
  Insertable<Tables['notifications']>,
  'kind' | 'incidentId' | 'status'
>;

export async function insertNotifications(
  database: Database,
  userIds: string[],
  content: NotificationContent,
  createdAt: Date,
): Promise<NotificationRow[]> {
  if (userIds.length === 0) return [];
  return database
    .insertInto('notifications')
    .values(userIds.map((userId) => ({ ...content, userId, createdAt })))
    .returningAll()
    .execute();
}

/** Returns the id that the rows share. `villageCodes` must not be empty. */
export async function insertVillageNotifications(
  database: Database,
  villageCodes: string[],
  alertId: string,
  createdAt: Date,
): Promise<string> {
  const { id } = await database
    .selectNoFrom(sql<string>`nextval('notification_ids')`.as('id'))
    .executeTakeFirstOrThrow();
  await database
    .insertInto('villageNotifications')
    .columns(['id', 'villageCode', 'alertId', 'createdAt'])
    .expression(sql`select ${id}, unnest(${villageCodes}::text[]), ${alertId}, ${createdAt}`)
    .execute();
  return id;
}

export function listNotifications(
  database: Database,
  userId: string,
  afterId: string,
): Promise<NotificationRow[]> {
  return database
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '>', afterId)
    .orderBy('id', 'desc')
    .limit(INBOX_SIZE)
    .execute();
}

/** The alerts for the user's village since the account was created. */
export function listVillageNotifications(
  database: Database,
  { id: userId, villageCode }: { id: string; villageCode: string | null },
  afterId: string,
): Promise<VillageNotificationRow[]> {
  const signedUpAt = database.selectFrom('users').select('createdAt').where('id', '=', userId);
  return database
    .selectFrom('villageNotifications')
    .selectAll()
    .where('villageCode', '=', villageCode)
    .where('id', '>', afterId)
    .where('createdAt', '>=', signedUpAt)
    .orderBy('id', 'desc')
    .limit(INBOX_SIZE)
    .execute();
}

export async function getLastReadId(database: Database, userId: string): Promise<string> {
  const mark = await database
    .selectFrom('inboxReadMarks')
    .select('lastReadId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return mark?.lastReadId ?? '0';
}

/** The mark never moves back, and never passes the newest id that exists. */
export async function advanceLastReadId(
  database: Database,
  userId: string,
  lastReadId: string,
): Promise<void> {
  await database
    .insertInto('inboxReadMarks')
    .values({
      userId,
      lastReadId: sql`least(${lastReadId}, (select last_value from notification_ids))`,
    })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({
        lastReadId: sql`greatest(inbox_read_marks.last_read_id, excluded.last_read_id)`,
      }),
    )
    .execute();
}
