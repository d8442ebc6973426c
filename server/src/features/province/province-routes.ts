import {
  coordinatesSchema,
  type ProvinceSummary,
  type VillageLookup,
} from '@dispatch/common/api/province';
import { type RouteQuery, routeQuerySchema } from '@dispatch/common/api/routes';
import { ROLES, STAFF_ROLES } from '@dispatch/common/api/users';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import type { FastifyInstance } from 'fastify';
import { DateTime } from 'luxon';
import type { ServerContext } from '../../server-context';

export function registerProvinceRoutes(app: FastifyInstance, context: ServerContext): void {
  const { province, settings, clock } = context;

  app.get('/province', { config: { roles: 'public' } }, (): ProvinceSummary => ({
    name: province.name,
    bounds: province.bounds,
    attribution: province.attribution,
    utcOffsetMinutes: DateTime.fromJSDate(clock.now(), { zone: settings.TIME_ZONE }).offset,
  }));

  app.get('/villages', { config: { roles: 'public' } }, () => ({ items: province.villages }));

  app.get<{ Querystring: Coordinates }>(
    '/villages/lookup',
    { config: { roles: ROLES }, schema: { querystring: coordinatesSchema } },
    ({ query }): VillageLookup => ({ village: province.findVillage(query) }),
  );

  app.get<{ Querystring: RouteQuery }>(
    '/route',
    { config: { roles: STAFF_ROLES }, schema: { querystring: routeQuerySchema } },
    ({ query }) =>
      province.findRoute(
        { lat: query.originLat, lng: query.originLng },
        { lat: query.destinationLat, lng: query.destinationLng },
      ),
  );
}
