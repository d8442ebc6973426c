import { ROLES } from '@dispatch/common/api/users';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context';
import { serializeUser } from '../users/user-serializer';
import { cancelDeletion, requestDeletion } from './deletion-service';

export function registerDeletionRoutes(app: FastifyInstance, context: ServerContext): void {
  app.delete('/me', { config: { roles: ROLES } }, ({ caller }) => requestDeletion(context, caller));

  app.delete('/me/deletion-request', { config: { roles: ['citizen'] } }, async ({ caller }) =>
    serializeUser(await cancelDeletion(context, caller)),
  );
}
