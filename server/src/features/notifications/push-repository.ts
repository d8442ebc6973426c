import type { Preferences, Role } from '@dispatch/common/api/users';
import { type NotNull, sql } from 'kysely';
import { acquireAdvisoryLock } from '../../database/advisory-lock';
import { type Database, matchAnyId } from '../../database/database';
import type { NotificationRow } from '../../database/tables/notification-tables';

/** One signed-in phone that has a push token. */
export interface PushRecipient extends Preferences {
  userId: string;
  role: Role;
  sessionId: string;
  pushToken: string;
}

/** A phone's token moves to its newest session, so an earlier user's pushes stop reaching it. */
export async function savePushToken(
  database: Database,
  sessionId: string,
  pushToken: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await acquireAdvisoryLock(transaction, pushToken);
    await transaction
      .updateTable('sessions')
      .set({ pushToken: null })
      .where('pushToken', '=', pushToken)
      .where('id', '<>', sessionId)
      .execute();
    await transaction
      .updateTable('sessions')
      .set({ pushToken })
      .where('id', '=', sessionId)
      .execute();
  });
}

export async function deletePushTokens(database: Database, sessionIds: string[]): Promise<void> {
  if (sessionIds.length === 0) return;
  await database
    .updateTable('sessions')
    .set({ pushToken: null })
    .where('id', '=', matchAnyId(sessionIds))
    .execute();
}

export function listPushRecipients(
  database: Database,
  idColumn: 'sessions.userId' | 'sessions.id',
  ids: string[],
): Promise<PushRecipient[]> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['userId', 'role', 'sessions.id as sessionId', 'pushToken'])
    .select(['language', 'isIncidentPushEnabled', 'isAlertPushEnabled'])
    .where(idColumn, '=', matchAnyId(ids))
    .where('pushToken', 'is not', null)
    .$narrowType<{ pushToken: NotNull }>()
    .execute();
}

export async function listResidentSessionIds(
  database: Database,
  villageCodes: string[],
): Promise<string[]> {
  const sessions = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select('sessions.id')
    .where('villageCode', 'in', villageCodes)
    .where('pushToken', 'is not', null)
    .execute();
  return sessions.map(({ id }) => id);
}

/** Omits a notification that a newer one has replaced, so that a retried push is never outdated. */
export function listCurrentNotifications(
  database: Database,
  keys: { userId: string; notificationId: string }[],
): Promise<NotificationRow[]> {
  return database
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', matchAnyId(keys.map(({ userId }) => userId)))
    .where(
      'id',
      'in',
      keys.map(({ notificationId }) => notificationId),
    )
    .where(
      sql<boolean>`not exists (
        select from notifications newer
        where newer.user_id = notifications.user_id
          and newer.id > notifications.id
          and newer.incident_id = notifications.incident_id
          and (
            newer.kind in (notifications.kind, 'assignment_ended')
            or (notifications.kind = 'assignment_ended' and newer.kind = 'assignment_created')
          )
      )`,
    )
    .orderBy('id')
    .execute();
}

export async function isAlertActive(
  database: Database,
  alertId: string,
  now: Date,
): Promise<boolean> {
  const { rows } = await sql`
    select from alerts where id = ${alertId} and status = 'published' and expires_at > ${now}
  `.execute(database);
  return rows.length > 0;
}
