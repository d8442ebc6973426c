import {
  authenticateMessageSchema,
  CLOSE_CODE_UNAUTHENTICATED,
  HEARTBEAT_INTERVAL_MS,
} from '@dispatch/common/api/events';
import { VALIDATION_OPTIONS } from '@dispatch/common/api/fields';
import { ROLES } from '@dispatch/common/api/users';
import { MINUTE_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import type { FastifyInstance } from 'fastify';
import type { RawData } from 'ws';
import type { Database } from '../database/database';
import { listCallers } from '../features/auth/session-repository';
import { createTokenAuthenticator } from '../features/auth/token-authenticator';
import type { ServerContext } from '../server-context';
import { createSocketRegistry, type SocketRegistry } from './socket-registry';
import type { Recipient } from './socket-sender';

export const SOCKET_CHECK_INTERVAL_MS = MINUTE_MS;
const AUTHENTICATION_TIMEOUT_MS = 15 * SECOND_MS;
/** When all phones reconnect, dozens then share one query. */
const TOKEN_BATCH_DELAY_MS = 25;
const CLOSE_CODE_TRY_AGAIN_LATER = 1013;

const firstMessageSchema = authenticateMessageSchema.prefs(VALIDATION_OPTIONS);

/** Returns null when `data` is not an authenticate message. */
function parseToken(data: RawData): string | null {
  try {
    const { value, error } = firstMessageSchema.validate(JSON.parse(String(data)));
    return error ? null : value.token;
  } catch {
    return null;
  }
}

/** Covers a `close_sockets` message that was lost, or that arrived during authentication. */
async function closeRevokedSockets(database: Database, registry: SocketRegistry): Promise<void> {
  const connectedCallers = registry.listCallers();
  const sessionIds = connectedCallers.map(({ sessionId }) => sessionId);
  const currentCallers = await listCallers(database, sessionIds);
  const currentRoles = new Map(currentCallers.map(({ sessionId, role }) => [sessionId, role]));
  for (const { id, sessionId, role } of connectedCallers) {
    if (currentRoles.get(sessionId) !== role) registry.closeSockets({ userId: id, sessionId });
  }
}

export function registerEventRoutes(app: FastifyInstance, context: ServerContext): void {
  const registry = createSocketRegistry();
  const authenticateToken = createTokenAuthenticator(
    context.database,
    context.clock,
    TOKEN_BATCH_DELAY_MS,
  );

  context.eventBus.subscribe({
    onMessage(message) {
      if (message.type === 'event') registry.sendEvent(message.audience, message.event);
      else registry.closeSockets(message.selector);
    },
    onReconnect: registry.repeatReady,
  });

  const heartbeatTimer = setInterval(
    () => registry.sendEvent({ roles: ROLES }, { type: 'heartbeat' }),
    HEARTBEAT_INTERVAL_MS,
  );
  const socketCheckTimer = setInterval(() => {
    registry.pingSockets();
    closeRevokedSockets(context.database, registry).catch((error: Error) =>
      context.logger.warn(error, 'Socket revalidation failed'),
    );
  }, SOCKET_CHECK_INTERVAL_MS);
  app.addHook('onClose', async () => [heartbeatTimer, socketCheckTimer].forEach(clearInterval));

  async function acceptSocket({ socket, stream }: Recipient, token: string | null): Promise<void> {
    const caller = token && (await authenticateToken(token));
    if (!caller) return socket.close(CLOSE_CODE_UNAUTHENTICATED);
    if (socket.readyState !== socket.OPEN) return;
    registry.addSocket({ socket, stream }, caller);
  }

  app.get('/events', { websocket: true, config: { roles: 'public' } }, (socket, request) => {
    const timer = setTimeout(
      () => socket.close(CLOSE_CODE_UNAUTHENTICATED),
      AUTHENTICATION_TIMEOUT_MS,
    ).unref();
    socket.once('message', (data) => {
      clearTimeout(timer);
      acceptSocket({ socket, stream: request.socket }, parseToken(data)).catch((error: Error) => {
        context.logger.warn(error, 'Socket authentication failed');
        socket.close(CLOSE_CODE_TRY_AGAIN_LATER);
      });
    });
  });
}
