import { Readable } from 'node:stream';
import { type Period, periodSchema } from '@dispatch/common/api/statistics';
import type { FastifyInstance } from 'fastify';
import { runWrite } from '../../database/write';
import type { ServerContext } from '../../server-context';
import { recordAudit } from '../audit/audit-repository';
import { generateIncidentCsv } from './incident-csv';
import { toLocalPeriod } from './local-period';
import { readStatistics } from './statistics-repository';

export function registerStatisticsRoutes(app: FastifyInstance, context: ServerContext): void {
  const { database, settings } = context;

  app.get<{ Querystring: Period }>(
    '/statistics',
    { config: { roles: ['dispatcher'] }, schema: { querystring: periodSchema } },
    ({ query }) => readStatistics(database, toLocalPeriod(query, settings.TIME_ZONE)),
  );

  app.get<{ Querystring: Period }>(
    '/statistics/incidents.csv',
    { config: { roles: ['dispatcher'] }, schema: { querystring: periodSchema } },
    async ({ caller, query }, reply) => {
      const { from, to } = query;
      await runWrite(context, (write) =>
        recordAudit(write, caller.id, 'statistics.exported', null, { from, to }),
      );
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="incidents-${from}-to-${to}.csv"`)
        .send(
          Readable.from(generateIncidentCsv(database, toLocalPeriod(query, settings.TIME_ZONE))),
        );
    },
  );
}
