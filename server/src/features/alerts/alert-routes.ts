import {
  alertAreaSchema,
  type AlertReach,
  type AlertRequest,
  alertRequestSchema,
} from '@dispatch/common/api/alerts';
import { type IdParams, idParamsSchema } from '@dispatch/common/api/fields';
import { ROLES } from '@dispatch/common/api/users';
import {
  type AlertArea,
  createPolygonArea,
  getAreaRings,
} from '@dispatch/common/domain/alert-area';
import type { FastifyInstance } from 'fastify';
import { readSnapshot } from '../../database/database';
import type { ServerContext } from '../../server-context';
import { getListedAlert, listPastAlerts, listUnexpiredAlerts } from './alert-repository';
import { serializeAlert, serializeManagedAlert } from './alert-serializer';
import { saveAlert, withdrawAlert } from './alert-service';

export function registerAlertRoutes(app: FastifyInstance, context: ServerContext): void {
  const { database, clock, province } = context;
  const config = { roles: ['dispatcher'] } as const;

  app.get('/alerts', { config: { roles: ROLES } }, async ({ caller }) => {
    const alerts = await listUnexpiredAlerts(
      database,
      'published',
      caller.villageCode,
      clock.now(),
    );
    return { items: alerts.map(serializeAlert) };
  });

  app.get('/alerts/managed', { config }, async ({ caller: { villageCode } }) => {
    const now = clock.now();
    // One snapshot, so that an alert whose status is changing is listed exactly once.
    const alerts = await readSnapshot(database, async (snapshot) => [
      ...(await listUnexpiredAlerts(snapshot, 'draft', villageCode, now)),
      ...(await listUnexpiredAlerts(snapshot, 'published', villageCode, now)),
      ...(await listPastAlerts(snapshot, villageCode, now)),
    ]);
    return { items: alerts.map(serializeManagedAlert) };
  });

  app.get('/alerts/province-area', { config }, async () => createPolygonArea(province.outline));

  app.post<{ Body: AlertArea }>(
    '/alerts/reach',
    { config, schema: { body: alertAreaSchema } },
    async ({ body }): Promise<AlertReach> => {
      const villages = province.listTouchedVillages(getAreaRings(body));
      const municipalities = new Set(villages.map((village) => village.municipality));
      return { villageCount: villages.length, municipalities: [...municipalities].sort() };
    },
  );

  // The client chooses the id, so that a repeated request notifies nobody twice.
  app.put<{ Params: IdParams; Body: AlertRequest }>(
    '/alerts/:id',
    { config, schema: { params: idParamsSchema, body: alertRequestSchema } },
    async ({ caller, params, body }) => {
      await saveAlert(context, caller.id, params.id, body);
      return serializeManagedAlert(await getListedAlert(database, params.id, caller.villageCode));
    },
  );

  app.post<{ Params: IdParams }>(
    '/alerts/:id/withdrawal',
    { config, schema: { params: idParamsSchema } },
    async ({ caller, params }) => {
      await withdrawAlert(context, caller.id, params.id);
      return serializeManagedAlert(await getListedAlert(database, params.id, caller.villageCode));
    },
  );
}
