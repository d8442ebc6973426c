import { type AssignUnitRequest, assignUnitSchema } from '@dispatch/common/api/assignments';
import { type IdParams, idParamsSchema } from '@dispatch/common/api/fields';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context';
import { serializeAssignment } from './assignment-serializer';
import { assignUnit, releaseUnit } from './assignment-service';

export function registerAssignmentRoutes(app: FastifyInstance, context: ServerContext): void {
  app.post<{ Params: IdParams; Body: AssignUnitRequest }>(
    '/incidents/:id/assignments',
    {
      config: { roles: ['dispatcher'] },
      schema: { params: idParamsSchema, body: assignUnitSchema },
    },
    async ({ caller, params, body }) =>
      serializeAssignment(await assignUnit(context, caller, params.id, body), caller.role),
  );

  app.post<{ Params: IdParams }>(
    '/assignments/:id/release',
    { config: { roles: ['dispatcher'] }, schema: { params: idParamsSchema } },
    async ({ caller, params }) =>
      serializeAssignment(await releaseUnit(context, caller, params.id), caller.role),
  );
}
