import { type IdParams, idParamsSchema } from '@dispatch/common/api/fields';
import {
  type DutyRequest,
  dutySchema,
  type UnitRequest,
  unitSchema,
} from '@dispatch/common/api/fleet';
import { type PositionsRequest, positionsSchema } from '@dispatch/common/api/units';
import { STAFF_ROLES } from '@dispatch/common/api/users';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context';
import { recordPositions } from './position-service';
import { readTrail } from './trail-service';
import { suggestUnits } from './unit-estimates';
import { listUnits } from './unit-repository';
import { serializeUnit } from './unit-serializer';
import { changeDuty, createUnit, editUnit, retireUnit } from './unit-service';

export function registerUnitRoutes(app: FastifyInstance, context: ServerContext): void {
  app.get('/units', { config: { roles: ['dispatcher'] } }, async () => {
    const units = await listUnits(context.database);
    return { items: units.map(serializeUnit) };
  });

  app.post<{ Body: UnitRequest }>(
    '/units',
    { config: { roles: ['dispatcher'] }, schema: { body: unitSchema } },
    async ({ caller, body }) => serializeUnit(await createUnit(context, caller, body)),
  );

  app.put<{ Params: IdParams; Body: UnitRequest }>(
    '/units/:id',
    { config: { roles: ['dispatcher'] }, schema: { params: idParamsSchema, body: unitSchema } },
    async ({ caller, params, body }) =>
      serializeUnit(await editUnit(context, caller, params.id, body)),
  );

  app.delete<{ Params: IdParams }>(
    '/units/:id',
    { config: { roles: ['dispatcher'] }, schema: { params: idParamsSchema } },
    async ({ caller, params }) => {
      await retireUnit(context, caller, params.id);
      return {};
    },
  );

  app.put<{ Params: IdParams; Body: DutyRequest }>(
    '/units/:id/duty',
    { config: { roles: STAFF_ROLES }, schema: { params: idParamsSchema, body: dutySchema } },
    async ({ caller, params, body }) =>
      serializeUnit(await changeDuty(context, caller, params.id, body.isOnDuty)),
  );

  app.post<{ Params: IdParams; Body: PositionsRequest }>(
    '/units/:id/positions',
    { config: { roles: ['responder'] }, schema: { params: idParamsSchema, body: positionsSchema } },
    ({ caller, params, body }) => recordPositions(context, caller, params.id, body.positions),
  );

  app.get<{ Params: IdParams }>(
    '/units/:id/trail',
    { config: { roles: ['dispatcher'] }, schema: { params: idParamsSchema } },
    ({ params }) => readTrail(context, params.id),
  );

  app.get<{ Params: IdParams }>(
    '/incidents/:id/suggested-units',
    { config: { roles: ['dispatcher'] }, schema: { params: idParamsSchema } },
    async ({ params }) => ({ items: await suggestUnits(context, params.id) }),
  );
}
