import { randomUUID } from 'node:crypto';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { createCallBody } from '../dispatch-fixtures';
import { createSosBody } from '../incident-fixtures';
import { ALL_ROLES, CITIZEN, DISPATCHER, RESPONDER, STAFF } from './expected-roles';
import { PHOTO } from './route-records';

const { townCenter, hospital } = DEMO_LOCATIONS;
const NOW = new Date().toISOString();
const requestId = 'sample-request';
const DETAILS = {
  description: 'Trapped',
  peopleAffected: 2,
  contactName: 'Demo Contact',
  contactPhone: '0917 000 0123',
};
const FIX = { ...townCenter, locationSource: 'gps', accuracyM: 5, locatedAt: NOW };

export const INCIDENT_ROUTES = {
  'POST /incidents': {
    roles: CITIZEN,
    createSample: ({ otherCitizen }) => ({
      caller: otherCitizen,
      body: createSosBody({ ...DETAILS, ...FIX, requestedAt: NOW, supersededRequestIds: ['old'] }),
    }),
  },
  // A requestId is looked up among the caller's own requests.
  'POST /incident-requests/:requestId/cancellation': {
    roles: CITIZEN,
    createSample: () => ({ params: { requestId: 'first-request' } }),
  },
  'GET /incidents': {
    roles: ALL_ROLES,
    createSample: () => ({ query: { state: 'all', cursor: 0 } }),
  },
  'GET /incidents/:id': { roles: ALL_ROLES, isPerRecord: true },
  'POST /incidents/:id/notes': {
    roles: ALL_ROLES,
    isPerRecord: true,
    createSample: () => ({
      body: { requestId: randomUUID(), text: 'Blue gate', visibility: 'everyone' },
    }),
  },
  'POST /incidents/:id/location': {
    roles: [...CITIZEN, ...DISPATCHER],
    isPerRecord: true,
    createSample: () => ({ body: { requestId: randomUUID(), ...FIX, locationSource: 'manual' } }),
  },
  'POST /incidents/:id/withdrawal': {
    roles: CITIZEN,
    isPerRecord: true,
    createSample: () => ({ body: { requestId } }),
  },
  'GET /me/location-sharing': { roles: CITIZEN },
  'PUT /me/position': {
    roles: CITIZEN,
    createSample: () => ({ body: { ...townCenter, accuracyM: 5, recordedAt: NOW } }),
  },
  'GET /map/incidents': { roles: ALL_ROLES },

  'POST /incidents/:id/media': {
    roles: CITIZEN,
    isPerRecord: true,
    createSample: () => ({ body: { id: randomUUID(), kind: 'photo', sizeBytes: 100 } }),
  },
  'PUT /media/:id': {
    roles: CITIZEN,
    isPerRecord: true,
    createSample: ({ reservation }) => ({ params: { id: reservation.id }, body: PHOTO }),
  },
  'GET /media/:id': { roles: ALL_ROLES, isPerRecord: true },
  'GET /media/:id/thumbnail': { roles: ALL_ROLES, isPerRecord: true },
  'DELETE /media/:id': { roles: CITIZEN, isPerRecord: true },

  'POST /calls': { roles: DISPATCHER, createSample: () => ({ body: createCallBody(DETAILS) }) },
  'GET /closed-incidents': {
    roles: DISPATCHER,
    createSample: () => ({
      query: { search: 'Demo', type: 'fire', status: 'resolved', municipality: 'A', cursor: 9 },
    }),
  },
  'PATCH /incidents/:id': {
    roles: DISPATCHER,
    createSample: () => ({ body: { type: 'fire', isUrgent: true, isHandling: true } }),
  },
  'POST /incidents/:id/messages': {
    roles: DISPATCHER,
    createSample: () => ({ body: { requestId: randomUUID(), text: 'Stay there' } }),
  },
  'POST /incidents/:id/links': {
    roles: DISPATCHER,
    createSample: ({ call }) => ({ body: { incidentIds: [call.id] } }),
  },
  'POST /incidents/:id/links/removal': {
    roles: DISPATCHER,
    createSample: ({ linkedReport }) => ({ body: { incidentIds: [linkedReport.id] } }),
  },
  'POST /incidents/:id/links/closure': {
    roles: DISPATCHER,
    createSample: ({ linkedReport }) => ({ body: { incidentIds: [linkedReport.id] } }),
  },
  'GET /incidents/:id/suggested-units': { roles: DISPATCHER },
  'POST /incidents/:id/assignments': {
    roles: DISPATCHER,
    createSample: ({ idleUnit, assignment: { id } }) => ({
      body: { unitId: idleUnit.id, replacedAssignmentId: id, knownAssignmentIds: [id] },
    }),
  },

  'GET /me/crew-state': { roles: RESPONDER },
  'GET /assignments/:id': { roles: RESPONDER, isPerRecord: true },
  'GET /assignments/:id/route': { roles: ALL_ROLES, isPerRecord: true },
  'GET /assignments/:id/hospitals': { roles: STAFF, isPerRecord: true },
  'POST /assignments/:id/receipt': { roles: RESPONDER, isPerRecord: true },
  'PUT /assignments/:id/eta': {
    roles: DISPATCHER,
    createSample: () => ({ body: { etaMinutes: 20 } }),
  },
  'POST /assignments/:id/status': {
    roles: STAFF,
    isPerRecord: true,
    createSample: () => ({
      body: { status: 'transporting', occurredAt: NOW, destination: { name: 'A', ...hospital } },
    }),
  },
  'POST /assignments/:id/decline': {
    roles: RESPONDER,
    isPerRecord: true,
    createSample: () => ({ body: { reason: 'Flat tyre' } }),
  },
  'POST /assignments/:id/release': { roles: DISPATCHER },
  'POST /incidents/:id/status': {
    roles: ALL_ROLES,
    isPerRecord: true,
    createSample: ({ dispatcher }) => ({
      caller: dispatcher,
      body: { status: 'resolved', outcome: 'assisted' },
    }),
  },
};
