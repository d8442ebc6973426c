import type { FastifyInstance } from 'fastify';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import { createHealthChecker } from './health-checker';

type DiskState = 'ok' | 'low' | 'unavailable';

function getDiskState(freeDiskBytes: number | null, minFreeDiskBytes: number): DiskState {
  if (freeDiskBytes === null) return 'unavailable';
  return freeDiskBytes < minFreeDiskBytes ? 'low' : 'ok';
}

export function registerHealthRoutes(app: FastifyInstance, context: ServerContext): void {
  const checkHealth = createHealthChecker(context);

  app.get('/health', { config: { roles: 'public', rateLimit: false } }, async () => {
    const { isDatabaseAvailable, freeDiskBytes } = await checkHealth();
    if (!isDatabaseAvailable) {
      throw new ApiError('service_unavailable', 'The database is unavailable');
    }
    // A disk problem keeps status 200: a proxy that removed this process would stop every SOS.
    const disk = getDiskState(freeDiskBytes, context.settings.MIN_FREE_DISK_BYTES);
    return { status: disk === 'ok' ? 'ok' : 'degraded', database: 'ok', disk };
  });
}
