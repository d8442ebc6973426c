import { MAP_FONT_STACK } from '@dispatch/common/api/province';
import { createCircleArea } from '@dispatch/common/domain/alert-area';
import { DAY_MS } from '@dispatch/common/domain/durations';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { createSquareRing } from '../alert-fixtures';
import { ALL_ROLES, DISPATCHER, PUBLIC, RESPONDER, STAFF } from './expected-roles';
import { HOTLINE, STATION } from './route-records';

export const METRICS_TOKEN = '0123456789abcdef0123456789abcdef';

const { townCenter } = DEMO_LOCATIONS;
const { lat, lng } = townCenter;
const TOMORROW = new Date(Date.now() + DAY_MS).toISOString();
const ALERT = { title: 'Flood', body: 'Move uphill.', severity: 'warning', expiresAt: TOMORROW };
const PERIOD = { from: '2026-03-01', to: '2026-03-31' };
const POSITION = { lat, lng, headingDeg: 90, speedKph: 40, recordedAt: TOMORROW };

function createUnitSample({ station, crew }) {
  const unit = { name: 'Engine 1', kind: 'fire', plate: 'DEMO 201' };
  return { body: { ...unit, stationId: station.id, crewUserIds: [crew.id] } };
}

export const OFFICE_ROUTES = {
  'GET /health': { roles: PUBLIC },
  // METRICS_TOKEN is the credential.
  'GET /metrics': { roles: PUBLIC, createSample: () => ({ caller: { token: METRICS_TOKEN } }) },
  // The socket's first message is the credential. A request without an upgrade has no handler.
  'GET /events': { roles: PUBLIC, sampleStatus: 404 },

  'GET /audit-entries': {
    roles: DISPATCHER,
    createSample: () => ({ query: { scope: 'all', cursor: '1000' } }),
  },
  'GET /statistics': { roles: DISPATCHER, createSample: () => ({ query: PERIOD }) },
  'GET /statistics/incidents.csv': { roles: DISPATCHER, createSample: () => ({ query: PERIOD }) },

  'GET /province': { roles: PUBLIC },
  'GET /villages': { roles: PUBLIC },
  'GET /villages/lookup': { roles: ALL_ROLES, createSample: () => ({ query: townCenter }) },
  'GET /facilities': { roles: ALL_ROLES },
  'GET /places': { roles: STAFF, createSample: () => ({ query: { query: 'San' } }) },
  'GET /route': {
    roles: STAFF,
    createSample: () => ({
      query: { originLat: lat, originLng: lng, destinationLat: 11.41, destinationLng: 127.47 },
    }),
  },
  'GET /map/styles/light.json': { roles: PUBLIC },
  'GET /map/styles/dark.json': { roles: PUBLIC },
  'GET /map/tiles/:version/:zoom/:x/:y.pbf': {
    roles: PUBLIC,
    createSample: () => ({ params: { version: 'ab', zoom: 8, x: 218, y: 119 } }),
  },
  'GET /map/glyphs/:fontStack/:range.pbf': {
    roles: PUBLIC,
    createSample: () => ({ params: { fontStack: MAP_FONT_STACK, range: '0-255' } }),
  },

  'GET /roads/lookup': { roles: DISPATCHER, createSample: () => ({ query: townCenter }) },
  'GET /road-closures': { roles: ALL_ROLES },
  'POST /road-closures': {
    roles: DISPATCHER,
    createSample: () => ({ body: { lat, lng, reason: 'flood', closedUntil: TOMORROW } }),
  },
  'DELETE /road-closures/:id': { roles: DISPATCHER },

  'GET /alerts': { roles: ALL_ROLES },
  'GET /alerts/managed': { roles: DISPATCHER },
  'GET /alerts/province-area': { roles: DISPATCHER },
  'POST /alerts/reach': {
    roles: DISPATCHER,
    createSample: () => ({ body: { polygons: [createSquareRing(townCenter)] } }),
  },
  'PUT /alerts/:id': {
    roles: DISPATCHER,
    createSample: () => ({ body: { ...ALERT, ...createCircleArea(townCenter, 2) } }),
  },
  'POST /alerts/:id/withdrawal': { roles: DISPATCHER },

  'GET /hotlines': { roles: PUBLIC },
  'PUT /hotlines/:id': { roles: DISPATCHER, createSample: () => ({ body: HOTLINE }) },
  'PUT /hotlines/order': {
    roles: DISPATCHER,
    createSample: ({ hotline }) => ({ body: { ids: [hotline.id] } }),
  },
  'DELETE /hotlines/:id': { roles: DISPATCHER },
  'PUT /office-numbers': {
    roles: DISPATCHER,
    createSample: () => ({ body: { dispatchNumber: '911', smsNumber: '0917 000 0911' } }),
  },

  'GET /stations': { roles: DISPATCHER },
  'POST /stations': { roles: DISPATCHER, createSample: () => ({ body: STATION }) },
  'PUT /stations/:id': { roles: DISPATCHER, createSample: () => ({ body: STATION }) },
  'DELETE /stations/:id': { roles: DISPATCHER },

  'GET /units': { roles: DISPATCHER },
  'POST /units': {
    roles: DISPATCHER,
    createSample: ({ station, unassignedCrew }) =>
      createUnitSample({ station, crew: unassignedCrew }),
  },
  'PUT /units/:id': { roles: DISPATCHER, createSample: createUnitSample },
  'DELETE /units/:id': {
    roles: DISPATCHER,
    createSample: ({ idleUnit }) => ({ params: { id: idleUnit.id } }),
  },
  'PUT /units/:id/duty': {
    roles: STAFF,
    isPerRecord: true,
    createSample: () => ({ body: { isOnDuty: true } }),
  },
  'POST /units/:id/positions': {
    roles: RESPONDER,
    isPerRecord: true,
    createSample: () => ({ body: { positions: [POSITION] } }),
  },
  'GET /units/:id/trail': { roles: DISPATCHER },
};
