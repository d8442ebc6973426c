import type { PublicIncident } from '@dispatch/common/api/public-map';
import { ROLES } from '@dispatch/common/api/users';
import { MINUTE_MS } from '@dispatch/common/domain/durations';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context';
import { getCellCenter } from './public-grid';
import { listPublicIncidents, type PublicIncidentRow } from './public-incident-repository';

const TIME_RESOLUTION_MS = 15 * MINUTE_MS;

function serializePublicIncident(incident: PublicIncidentRow): PublicIncident {
  const { lat, lng } = getCellCenter(incident);
  const createdAtMs = incident.createdAt.getTime();
  return {
    id: incident.publicId,
    type: incident.type,
    lat,
    lng,
    reportedAt: new Date(createdAtMs - (createdAtMs % TIME_RESOLUTION_MS)).toISOString(),
  };
}

export function registerPublicMapRoutes(app: FastifyInstance, context: ServerContext): void {
  app.get('/map/incidents', { config: { roles: ROLES } }, async ({ caller }) => {
    const incidents = await listPublicIncidents(context.database, caller.id);
    return { items: incidents.map(serializePublicIncident) };
  });
}
