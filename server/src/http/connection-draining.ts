import { SECOND_MS } from '@dispatch/common/domain/durations';
import type { FastifyInstance } from 'fastify';

const DRAIN_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Gives requests in progress DRAIN_TIMEOUT_MS to finish after `app.close()`. */
export function drainConnectionsOnClose(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    // Node closes only the connections that are idle at the moment the server closes.
    const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const drainTimer = setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
    app.server.once('close', () => {
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
    });
    // ws would wait 30 s for the closing handshake of a phone without signal.
    for (const socket of app.websocketServer.clients) socket.terminate();
  });
}
