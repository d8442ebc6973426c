import { type IdParams, idParamsSchema } from '@dispatch/common/api/fields';
import {
  type HotlineOrderRequest,
  hotlineOrderRequestSchema,
  type HotlineRequest,
  hotlineRequestSchema,
  type OfficeNumbers,
  officeNumbersSchema,
} from '@dispatch/common/api/hotlines';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context';
import {
  readHotlineDirectory,
  removeHotline,
  reorderHotlines,
  saveHotline,
  saveOfficeNumbers,
} from './hotline-service';

/** Every route responds with the whole directory. */
export function registerHotlineRoutes(app: FastifyInstance, context: ServerContext): void {
  const config = { roles: ['dispatcher'] } as const;

  app.get('/hotlines', { config: { roles: 'public' } }, () =>
    readHotlineDirectory(context.database),
  );

  // The client chooses the id, so that a repeated request adds no second hotline.
  app.put<{ Params: IdParams; Body: HotlineRequest }>(
    '/hotlines/:id',
    { config, schema: { params: idParamsSchema, body: hotlineRequestSchema } },
    ({ caller, params, body }) => saveHotline(context, caller.id, params.id, body),
  );

  app.delete<{ Params: IdParams }>(
    '/hotlines/:id',
    { config, schema: { params: idParamsSchema } },
    ({ caller, params }) => removeHotline(context, caller.id, params.id),
  );

  app.put<{ Body: HotlineOrderRequest }>(
    '/hotlines/order',
    { config, schema: { body: hotlineOrderRequestSchema } },
    ({ caller, body }) => reorderHotlines(context, caller.id, body.ids),
  );

  app.put<{ Body: OfficeNumbers }>(
    '/office-numbers',
    { config, schema: { body: officeNumbersSchema } },
    ({ caller, body }) => saveOfficeNumbers(context, caller.id, body),
  );
}
