import {
  type ReporterPosition,
  reporterPositionSchema,
} from '@dispatch/common/api/reporter-positions';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context';
import { readSharingPhase, recordReporterPosition } from './reporter-position-service';

export function registerReporterPositionRoutes(app: FastifyInstance, context: ServerContext): void {
  app.get('/me/location-sharing', { config: { roles: ['citizen'] } }, ({ caller }) =>
    readSharingPhase(context.database, caller),
  );

  app.put<{ Body: ReporterPosition }>(
    '/me/position',
    { config: { roles: ['citizen'] }, schema: { body: reporterPositionSchema } },
    ({ caller, body }) => recordReporterPosition(context, caller, body),
  );
}
