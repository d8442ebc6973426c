import type { Role } from '@dispatch/common/api/users';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Caller } from '../features/auth/session-repository';
import { createTokenAuthenticator } from '../features/auth/token-authenticator';
import type { ServerContext } from '../server-context';
import { ApiError } from './api-error';

type AllowedRoles = readonly Role[] | 'public';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Required on every route. */
    roles?: AllowedRoles;
    usesSosDatabase?: boolean;
  }
  interface FastifyRequest {
    /** Unset on a public route. */
    caller: Caller;
  }
}

export interface RouteAccess {
  method: string;
  url: string;
  roles: AllowedRoles;
}

/** Empty when the request has none. */
export function readBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '';
}

/** Enforces `config.roles`. The returned array grows as routes are registered. */
export function enforceRouteAccess(app: FastifyInstance, context: ServerContext): RouteAccess[] {
  const routes: RouteAccess[] = [];
  const authenticateToken = createTokenAuthenticator(context.database, context.clock);
  const authenticateSosToken = createTokenAuthenticator(context.sosDatabase, context.clock);
  app.decorateRequest('caller');

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.roles) throw new Error(`Route ${method} ${url} must declare config.roles`);
    routes.push({ method: String(method), url, roles: config.roles });
  });

  app.addHook('onRequest', async (request) => {
    const { roles, usesSosDatabase } = request.routeOptions.config;
    if (request.is404 || roles === 'public') return;
    const authenticate = usesSosDatabase ? authenticateSosToken : authenticateToken;
    const caller = await authenticate(readBearerToken(request));
    if (!caller) throw new ApiError('unauthenticated', 'The bearer token is missing or invalid');
    if (!roles?.includes(caller.role)) {
      throw new ApiError('forbidden', `Role ${caller.role} may not use this route`);
    }
    request.caller = caller;
  });

  return routes;
}
