import { type IdParams, idParamsSchema, type List } from '@dispatch/common/api/fields';
import { coordinatesSchema } from '@dispatch/common/api/province';
import {
  type CloseRoadRequest,
  closeRoadSchema,
  type RoadClosure,
  type RoadSectionLookup,
} from '@dispatch/common/api/road-closures';
import { ROLES } from '@dispatch/common/api/users';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context';
import { listActiveClosures } from './road-closure-repository';
import { serializeClosure, serializeRoadSection } from './road-closure-serializer';
import { closeRoad, reopenRoad } from './road-closure-service';
import { startRoadClosureSync } from './road-closure-sync';

export function registerRoadClosureRoutes(app: FastifyInstance, context: ServerContext): void {
  const { database, province, clock } = context;
  const { syncClosures, stop } = startRoadClosureSync(context);
  app.addHook('onReady', async () => syncClosures());
  app.addHook('preClose', async () => stop());

  app.get('/road-closures', { config: { roles: ROLES } }, async (): Promise<List<RoadClosure>> => {
    const closures = await listActiveClosures(database, clock.now());
    return { items: closures.map((closure) => serializeClosure(province, closure)) };
  });

  app.get<{ Querystring: Coordinates }>(
    '/roads/lookup',
    { config: { roles: ['dispatcher'] }, schema: { querystring: coordinatesSchema } },
    ({ query }): RoadSectionLookup => {
      const section = province.findRoadSection(query);
      return { section: section && serializeRoadSection(province, section) };
    },
  );

  app.post<{ Body: CloseRoadRequest }>(
    '/road-closures',
    { config: { roles: ['dispatcher'] }, schema: { body: closeRoadSchema } },
    async ({ caller, body }) => {
      const closure = await closeRoad(context, caller, body);
      await syncClosures();
      return serializeClosure(province, closure);
    },
  );

  app.delete<{ Params: IdParams }>(
    '/road-closures/:id',
    { config: { roles: ['dispatcher'] }, schema: { params: idParamsSchema } },
    async ({ caller, params }) => {
      await reopenRoad(context, caller, params.id);
      await syncClosures();
      return {};
    },
  );
}
