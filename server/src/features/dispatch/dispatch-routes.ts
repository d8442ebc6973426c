import {
  type ClosedIncidentQuery,
  closedIncidentQuerySchema,
  type EtaRequest,
  etaSchema,
  type LinkRequest,
  linkSchema,
  type LogCallRequest,
  logCallSchema,
  type MessageRequest,
  messageSchema,
  type TriageRequest,
  triageSchema,
} from '@dispatch/common/api/dispatch';
import { type IdParams, idParamsSchema } from '@dispatch/common/api/fields';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context';
import { serializeAssignment } from '../assignments/assignment-serializer';
import { readIncident } from '../incidents/incident-reader';
import { logCall } from './call-service';
import { searchClosedIncidents } from './closed-incident-search';
import { setDispatcherEta } from './eta-service';
import { closeLinkedReports, linkReports, unlinkReports } from './link-service';
import { sendMessage } from './message-service';
import { changeTriage } from './triage-service';

const LINK_OPERATIONS = {
  links: linkReports,
  'links/removal': unlinkReports,
  'links/closure': closeLinkedReports,
};

export function registerDispatchRoutes(app: FastifyInstance, context: ServerContext): void {
  const { database } = context;
  const config = { roles: ['dispatcher'] } as const;

  app.post<{ Body: LogCallRequest }>(
    '/calls',
    { config, schema: { body: logCallSchema } },
    async ({ caller, body }) =>
      readIncident(database, caller, await logCall(context, caller, body)),
  );

  app.get<{ Querystring: ClosedIncidentQuery }>(
    '/closed-incidents',
    { config, schema: { querystring: closedIncidentQuerySchema } },
    ({ query }) => searchClosedIncidents(database, query),
  );

  app.patch<{ Params: IdParams; Body: TriageRequest }>(
    '/incidents/:id',
    { config, schema: { params: idParamsSchema, body: triageSchema } },
    async ({ caller, params, body }) => {
      await changeTriage(context, caller, params.id, body);
      return readIncident(database, caller, params.id);
    },
  );

  app.post<{ Params: IdParams; Body: MessageRequest }>(
    '/incidents/:id/messages',
    { config, schema: { params: idParamsSchema, body: messageSchema } },
    async ({ caller, params, body }) => {
      await sendMessage(context, caller, params.id, body);
      return readIncident(database, caller, params.id);
    },
  );

  for (const [path, changeLinks] of Object.entries(LINK_OPERATIONS)) {
    app.post<{ Params: IdParams; Body: LinkRequest }>(
      `/incidents/:id/${path}`,
      { config, schema: { params: idParamsSchema, body: linkSchema } },
      async ({ caller, params, body }) => {
        await changeLinks(context, caller, params.id, body.incidentIds);
        return readIncident(database, caller, params.id);
      },
    );
  }

  app.put<{ Params: IdParams; Body: EtaRequest }>(
    '/assignments/:id/eta',
    { config, schema: { params: idParamsSchema, body: etaSchema } },
    async ({ caller, params, body }) =>
      serializeAssignment(
        await setDispatcherEta(context, caller, params.id, body.etaMinutes),
        caller.role,
      ),
  );
}
