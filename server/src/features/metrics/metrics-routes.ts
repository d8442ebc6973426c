import { timingSafeEqual } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { prometheusContentType } from 'prom-client';
import { ApiError } from '../../http/api-error';
import { readBearerToken } from '../../http/route-access';
import type { ServerContext } from '../../server-context';
import { hashToken } from '../auth/session-service';
import { createMetricsCollector } from './metrics-collector';

/** Without METRICS_TOKEN there is no route, and nothing is measured. */
export function registerMetricsRoutes(app: FastifyInstance, context: ServerContext): void {
  const { METRICS_TOKEN } = context.settings;
  if (!METRICS_TOKEN) return;
  const collectMetrics = createMetricsCollector(app, context);

  app.get('/metrics', { config: { roles: 'public' } }, async (request, reply) => {
    if (!timingSafeEqual(hashToken(readBearerToken(request)), hashToken(METRICS_TOKEN))) {
      throw new ApiError('unauthenticated', 'The bearer token is not METRICS_TOKEN');
    }
    const metrics = await collectMetrics();
    return reply.type(prometheusContentType).send(metrics);
  });
}
