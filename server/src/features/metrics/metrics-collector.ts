import { SECOND_MS } from '@dispatch/common/domain/durations';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { JOB_NAMES } from '../../jobs/job-payloads';
import type { ServerContext } from '../../server-context';
import { createHealthChecker } from '../health/health-checker';
import { summarizeQueue } from './metrics-repository';

const DURATION_BUCKETS_S = [0.005, 0.025, 0.1, 0.5, 2.5, 10];

function measureRequests(app: FastifyInstance, registry: Registry): void {
  const durations = new Histogram({
    name: 'dispatch_http_request_duration_seconds',
    help: 'Duration of HTTP requests.',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_S,
    registers: [registry],
  });
  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    // The route's pattern holds no id or query string.
    const labels = { method, route: routeOptions.url ?? 'unmatched', status: statusCode };
    durations.observe(labels, elapsedTime / SECOND_MS);
  });
}

/** Starts measuring `app`. The result renders the current values in Prometheus's text format. */
export function createMetricsCollector(
  app: FastifyInstance,
  context: ServerContext,
): () => Promise<string> {
  const registry = new Registry();
  const checkHealth = createHealthChecker(context);
  collectDefaultMetrics({ register: registry });
  measureRequests(app, registry);

  const createGauge = (name: string, help: string, labelNames: string[] = []): Gauge =>
    new Gauge({ name: `dispatch_${name}`, help, labelNames, registers: [registry] });
  const databaseUp = createGauge('database_up', '1 when the database answers.');
  const freeBytes = createGauge('media_free_bytes', 'Free space on the media volume.');
  const openSockets = createGauge('open_sockets', 'WebSocket connections of this process.');
  const openIncidents = createGauge('open_incidents', 'Open incidents.');
  const oldestAge = createGauge(
    'oldest_unacknowledged_seconds',
    'Age of the oldest incident that no dispatcher has acknowledged.',
  );
  const pendingJobs = createGauge('pending_jobs', 'Jobs that await an attempt.', ['queue']);

  async function updateDatabaseGauges(): Promise<void> {
    const { openCount, oldestUnacknowledgedAt } = await summarizeQueue(context.database);
    const now = context.clock.now();
    openIncidents.set(openCount);
    oldestAge.set((now.getTime() - (oldestUnacknowledgedAt ?? now).getTime()) / SECOND_MS);
    for (const queue of JOB_NAMES) {
      pendingJobs.set({ queue }, await context.jobQueue.countPendingJobs(queue));
    }
  }

  return async () => {
    const { isDatabaseAvailable, freeDiskBytes } = await checkHealth();
    databaseUp.set(Number(isDatabaseAvailable));
    freeBytes.set(freeDiskBytes ?? 0);
    openSockets.set(app.websocketServer.clients.size);
    if (isDatabaseAvailable) await updateDatabaseGauges();
    return registry.metrics();
  };
}
