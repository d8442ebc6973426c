import { VALIDATION_OPTIONS } from '@dispatch/common/api/fields';
import { HOUR_MS, MINUTE_MS } from '@dispatch/common/domain/durations';
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import { fastify, type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import type Joi from 'joi';
import type { ServerContext } from '../server-context';
import { ApiError } from './api-error';
import { drainConnectionsOnClose } from './connection-draining';
import { handleError } from './error-handler';
import { enforceRouteAccess, type RouteAccess } from './route-access';

const MAX_BODY_SIZE_BYTES = 256 * 1024;
const MAX_SOCKET_MESSAGE_SIZE_BYTES = 1024;
const MAX_REQUESTS_PER_MINUTE_PER_CITIZEN = 600;
/** Loose, because a carrier puts thousands of phones behind one address. */
const MAX_REQUESTS_PER_MINUTE = 60_000;
const INACTIVITY_TIMEOUT_MS = 2 * MINUTE_MS;
/** A 50 MB video takes 2.3 hours at 50 kbit/s. */
const REQUEST_TIMEOUT_MS = 3 * HOUR_MS;
/** Compressing a body that fits in one TCP segment saves no round trip. */
const MIN_COMPRESSED_SIZE_BYTES = 1400;

/** A route whose response may be stored sets its own `cache-control`. */
const DEFAULT_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

/** A Fastify instance with validation, errors, access control and limits, but no routes. */
export async function createHttpServer(
  context: ServerContext,
): Promise<{ app: FastifyInstance; routes: RouteAccess[] }> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = fastify({
    loggerInstance,
    // Fastify's request log holds the query string, which can hold coordinates.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.settings.TRUSTED_PROXIES,
    bodyLimit: MAX_BODY_SIZE_BYTES,
    connectionTimeout: INACTIVITY_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // An SOS that arrives on an open connection during a shutdown is still stored.
    return503OnClosing: false,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler<Joi.Schema>(({ schema }) => {
    const configuredSchema = schema.prefs(VALIDATION_OPTIONS);
    return (data) => configuredSchema.validate(data);
  });
  // Phones correct their clocks by this header, so it comes from the clock that dates records.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('date', context.clock.now().toUTCString());
    done();
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No ${request.method} route matches this path`);
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(DEFAULT_HEADERS);
    done();
  });

  await app.register(compress, {
    encodings: ['gzip'],
    threshold: MIN_COMPRESSED_SIZE_BYTES,
    globalDecompression: false,
  });
  await app.register(websocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_SIZE_BYTES },
    // The default handler also logs an error, so any client could fill the log with bad frames.
    errorHandler: (_error, socket) => socket.terminate(),
  });
  drainConnectionsOnClose(app);
  const routes = enforceRouteAccess(app, context);
  await app.register(rateLimit, {
    timeWindow: MINUTE_MS,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    keyGenerator: (request) => request.caller?.id ?? request.ip,
    max: (request) =>
      request.caller?.role === 'citizen'
        ? MAX_REQUESTS_PER_MINUTE_PER_CITIZEN
        : MAX_REQUESTS_PER_MINUTE,
  });
  return { app, routes };
}
