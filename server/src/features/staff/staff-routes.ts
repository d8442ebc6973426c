import { type IdParams, idParamsSchema } from '@dispatch/common/api/fields';
import {
  type AddStaffRequest,
  addStaffSchema,
  type RoleRequest,
  roleSchema,
} from '@dispatch/common/api/staff';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context';
import { serializeUser } from '../users/user-serializer';
import { listStaff } from './staff-repository';
import { addStaffMember, changeRole } from './staff-service';

export function registerStaffRoutes(app: FastifyInstance, context: ServerContext): void {
  const config = { roles: ['dispatcher'] } as const;

  app.get('/staff', { config }, async () => ({ items: await listStaff(context.database) }));

  app.post<{ Body: AddStaffRequest }>(
    '/staff',
    { config, schema: { body: addStaffSchema } },
    async ({ caller, body }) => serializeUser(await addStaffMember(context, caller, body)),
  );

  app.put<{ Params: IdParams; Body: RoleRequest }>(
    '/users/:id/role',
    { config, schema: { params: idParamsSchema, body: roleSchema } },
    async ({ caller, params, body }) =>
      serializeUser(await changeRole(context, caller, params.id, body.role)),
  );
}
