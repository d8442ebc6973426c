import type { List } from '@dispatch/common/api/fields';
import {
  type Facility,
  type Place,
  type PlaceQuery,
  placeQuerySchema,
} from '@dispatch/common/api/places';
import { ROLES, STAFF_ROLES } from '@dispatch/common/api/users';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context';

export function registerPlaceRoutes(app: FastifyInstance, { province }: ServerContext): void {
  app.get('/facilities', { config: { roles: ROLES } }, (): List<Facility> => ({
    items: province.facilities,
  }));

  app.get<{ Querystring: PlaceQuery }>(
    '/places',
    { config: { roles: STAFF_ROLES }, schema: { querystring: placeQuerySchema } },
    ({ query }): List<Place> => ({ items: province.searchPlaces(query.query) }),
  );
}
