import { type AuditQuery, auditQuerySchema } from '@dispatch/common/api/audit';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context';
import { readAuditLog } from './audit-reader';

export function registerAuditRoutes(app: FastifyInstance, context: ServerContext): void {
  app.get<{ Querystring: AuditQuery }>(
    '/audit-entries',
    { config: { roles: ['dispatcher'] }, schema: { querystring: auditQuerySchema } },
    ({ query }) => readAuditLog(context.database, query),
  );
}
