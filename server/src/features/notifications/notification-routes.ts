import {
  type InboxQuery,
  inboxQuerySchema,
  type PushTokenRequest,
  pushTokenSchema,
  type ReadMarkRequest,
  readMarkSchema,
} from '@dispatch/common/api/notifications';
import { ROLES } from '@dispatch/common/api/users';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context';
import { readInbox } from './inbox-service';
import { advanceLastReadId } from './notification-repository';
import { savePushToken } from './push-repository';

export function registerNotificationRoutes(
  app: FastifyInstance,
  { database }: ServerContext,
): void {
  app.get<{ Querystring: InboxQuery }>(
    '/me/notifications',
    { config: { roles: ROLES }, schema: { querystring: inboxQuerySchema } },
    ({ caller, query }) => readInbox(database, caller, query.afterId),
  );

  app.put<{ Body: ReadMarkRequest }>(
    '/me/notifications/read-mark',
    { config: { roles: ROLES }, schema: { body: readMarkSchema } },
    async ({ caller, body }) => {
      await advanceLastReadId(database, caller.id, body.lastReadId);
      return {};
    },
  );

  app.put<{ Body: PushTokenRequest }>(
    '/me/push-token',
    { config: { roles: ROLES }, schema: { body: pushTokenSchema } },
    async ({ caller, body }) => {
      await savePushToken(database, caller.sessionId, body.pushToken);
      return {};
    },
  );
}
