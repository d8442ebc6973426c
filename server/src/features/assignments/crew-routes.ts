import {
  type CrewStatusRequest,
  crewStatusSchema,
  type DeclineRequest,
  declineSchema,
} from '@dispatch/common/api/crew';
import { type IdParams, idParamsSchema } from '@dispatch/common/api/fields';
import { ROLES, STAFF_ROLES } from '@dispatch/common/api/users';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context';
import { serializeAssignment } from './assignment-serializer';
import {
  getCrewAssignment,
  readAssignmentRoute,
  readCrewState,
  readHospitalOptions,
} from './crew-reader';
import { changeAssignmentStatus, declineAssignment } from './crew-service';
import { recordReceipt } from './receipt-service';

export function registerCrewRoutes(app: FastifyInstance, context: ServerContext): void {
  app.get('/me/crew-state', { config: { roles: ['responder'] } }, ({ caller }) =>
    readCrewState(context, caller),
  );

  app.get<{ Params: IdParams }>(
    '/assignments/:id',
    { config: { roles: ['responder'] }, schema: { params: idParamsSchema } },
    async ({ caller, params }) =>
      serializeAssignment(
        await getCrewAssignment(context.database, caller, params.id),
        caller.role,
      ),
  );

  app.post<{ Params: IdParams }>(
    '/assignments/:id/receipt',
    { config: { roles: ['responder'] }, schema: { params: idParamsSchema } },
    async ({ caller, params }) =>
      serializeAssignment(await recordReceipt(context, caller, params.id), caller.role),
  );

  app.post<{ Params: IdParams; Body: CrewStatusRequest }>(
    '/assignments/:id/status',
    { config: { roles: STAFF_ROLES }, schema: { params: idParamsSchema, body: crewStatusSchema } },
    async ({ caller, params, body }) =>
      serializeAssignment(
        await changeAssignmentStatus(context, caller, params.id, body),
        caller.role,
      ),
  );

  app.post<{ Params: IdParams; Body: DeclineRequest }>(
    '/assignments/:id/decline',
    { config: { roles: ['responder'] }, schema: { params: idParamsSchema, body: declineSchema } },
    async ({ caller, params, body }) =>
      serializeAssignment(
        await declineAssignment(context, caller, params.id, body.reason),
        caller.role,
      ),
  );

  app.get<{ Params: IdParams }>(
    '/assignments/:id/route',
    { config: { roles: ROLES }, schema: { params: idParamsSchema } },
    ({ caller, params }) => readAssignmentRoute(context, caller, params.id),
  );

  app.get<{ Params: IdParams }>(
    '/assignments/:id/hospitals',
    { config: { roles: STAFF_ROLES }, schema: { params: idParamsSchema } },
    async ({ caller, params }) => ({
      items: await readHospitalOptions(context, caller, params.id),
    }),
  );
}
