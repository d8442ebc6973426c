import { type Inbox, keepNewestNotifications } from '@dispatch/common/api/notifications';
import { isKindForRole } from '@dispatch/common/domain/notification-rules';
import type { Database } from '../../database/database';
import type { Caller } from '../auth/session-repository';
import {
  getLastReadId,
  listNotifications,
  listVillageNotifications,
} from './notification-repository';
import { serializeAlertNotification, serializeNotification } from './notification-serializer';

/** The caller's notifications merged with their village's alerts, without those of a former role. */
export async function readInbox(
  database: Database,
  caller: Caller,
  afterId: string,
): Promise<Inbox> {
  const personalRows = await listNotifications(database, caller.id, afterId);
  const villageRows = await listVillageNotifications(database, caller, afterId);
  const notifications = [
    ...personalRows.map(serializeNotification),
    ...villageRows.map(serializeAlertNotification),
  ].filter(({ kind }) => isKindForRole(kind, caller.role));
  return {
    items: keepNewestNotifications(notifications),
    lastReadId: await getLastReadId(database, caller.id),
  };
}
