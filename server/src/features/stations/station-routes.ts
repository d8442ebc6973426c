import { type IdParams, idParamsSchema } from '@dispatch/common/api/fields';
import { type StationRequest, stationSchema } from '@dispatch/common/api/fleet';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context';
import { listStations } from './station-repository';
import { createStation, editStation, removeStation } from './station-service';

export function registerStationRoutes(app: FastifyInstance, context: ServerContext): void {
  app.get('/stations', { config: { roles: ['dispatcher'] } }, async () => ({
    items: await listStations(context.database),
  }));

  app.post<{ Body: StationRequest }>(
    '/stations',
    { config: { roles: ['dispatcher'] }, schema: { body: stationSchema } },
    ({ caller, body }) => createStation(context, caller, body),
  );

  app.put<{ Params: IdParams; Body: StationRequest }>(
    '/stations/:id',
    { config: { roles: ['dispatcher'] }, schema: { params: idParamsSchema, body: stationSchema } },
    ({ caller, params, body }) => editStation(context, caller, params.id, body),
  );

  app.delete<{ Params: IdParams }>(
    '/stations/:id',
    { config: { roles: ['dispatcher'] }, schema: { params: idParamsSchema } },
    async ({ caller, params }) => {
      await removeStation(context, caller, params.id);
      return {};
    },
  );
}
