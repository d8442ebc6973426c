import { type IdParams, idParamsSchema } from '@dispatch/common/api/fields';
import {
  type CreateIncidentRequest,
  createIncidentSchema,
  type IncidentListQuery,
  incidentListQuerySchema,
  type LocationRequest,
  locationSchema,
  type NoteRequest,
  noteSchema,
  type RequestIdParams,
  requestIdParamsSchema,
  type StatusRequest,
  statusSchema,
} from '@dispatch/common/api/incident-requests';
import { ROLES } from '@dispatch/common/api/users';
import type { FastifyInstance } from 'fastify';
import { readSnapshot } from '../../database/database';
import type { ServerContext } from '../../server-context';
import { cancelRequest, withdrawIncident } from './cancellation-service';
import { readIncident, readIncidentDetail, readIncidentList } from './incident-reader';
import { addNote } from './note-service';
import { movePin } from './pin-service';
import { changeStatus } from './status-service';
import { submitIncident } from './submission-service';

export function registerIncidentRoutes(app: FastifyInstance, context: ServerContext): void {
  const { database } = context;
  const sosContext = { ...context, database: context.sosDatabase };

  app.post<{ Body: CreateIncidentRequest }>(
    '/incidents',
    // The route's own rateLimit gives it a separate per-user counter from other requests.
    {
      config: { roles: ['citizen'], usesSosDatabase: true, rateLimit: {} },
      schema: { body: createIncidentSchema },
    },
    ({ caller, body }) => submitIncident(sosContext, caller, body),
  );

  app.post<{ Params: RequestIdParams }>(
    '/incident-requests/:requestId/cancellation',
    { config: { roles: ['citizen'] }, schema: { params: requestIdParamsSchema } },
    ({ caller, params }) => cancelRequest(context, caller, params.requestId),
  );

  app.post<{ Params: IdParams; Body: RequestIdParams }>(
    '/incidents/:id/withdrawal',
    {
      config: { roles: ['citizen'] },
      schema: { params: idParamsSchema, body: requestIdParamsSchema },
    },
    ({ caller, params, body }) => withdrawIncident(context, caller, params.id, body.requestId),
  );

  app.get<{ Querystring: IncidentListQuery }>(
    '/incidents',
    { config: { roles: ROLES }, schema: { querystring: incidentListQuerySchema } },
    ({ caller, query }) => readIncidentList(database, caller, query),
  );

  app.get<{ Params: IdParams }>(
    '/incidents/:id',
    { config: { roles: ROLES }, schema: { params: idParamsSchema } },
    // An open incident beside assignments that its closure has ended would read as `finding_unit`.
    ({ caller, params }) =>
      readSnapshot(database, (snapshot) =>
        readIncidentDetail({ ...context, database: snapshot }, caller, params.id),
      ),
  );

  app.post<{ Params: IdParams; Body: StatusRequest }>(
    '/incidents/:id/status',
    { config: { roles: ROLES }, schema: { params: idParamsSchema, body: statusSchema } },
    async ({ caller, params, body }) => {
      await changeStatus(context, caller, params.id, body);
      return readIncident(database, caller, params.id);
    },
  );

  app.post<{ Params: IdParams; Body: NoteRequest }>(
    '/incidents/:id/notes',
    { config: { roles: ROLES }, schema: { params: idParamsSchema, body: noteSchema } },
    async ({ caller, params, body }) => {
      await addNote(context, caller, params.id, body);
      return readIncident(database, caller, params.id);
    },
  );

  app.post<{ Params: IdParams; Body: LocationRequest }>(
    '/incidents/:id/location',
    {
      config: { roles: ['citizen', 'dispatcher'] },
      schema: { params: idParamsSchema, body: locationSchema },
    },
    async ({ caller, params, body }) => {
      await movePin(context, caller, params.id, body);
      return readIncident(database, caller, params.id);
    },
  );
}
