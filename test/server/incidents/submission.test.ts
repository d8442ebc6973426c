import { MINUTE_MS } from '@dispatch/common/domain/durations';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { expect, test } from 'vitest';
import {
  createSosBody,
  createSubmittedIncident,
  getIncident,
  postStatus,
  submitSos,
} from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const listIncidentRows = () => server.database.selectFrom('incidents').selectAll().execute();

test("lists an SOS in the dispatcher's queue with its coordinates", async () => {
  const { dispatcher } = await createSubmittedIncident(server);

  const { body } = await dispatcher.get('/incidents');

  expect(body.items).toMatchObject([
    { status: 'submitted', type: 'unspecified', ...DEMO_LOCATIONS.townCenter },
  ]);
});

test.each(['unverified', 'pending', 'rejected'])(
  'returns 403 when verification is %s',
  async (verification) => {
    const citizen = await server.createCitizen({ verification });

    const response = await citizen.post('/incidents', createSosBody());

    expect(response).toMatchObject({ status: 403, body: { code: 'not_verified' } });
  },
);

test('creates one incident from 50 concurrent requests of one user', async () => {
  const citizen = await server.createCitizen();

  await Promise.all(Array.from({ length: 50 }, () => submitSos(citizen)));

  expect(await listIncidentRows()).toHaveLength(1);
});

test('adds nothing to the timeline when a requestId is replayed', async () => {
  const { citizen, incident } = await createSubmittedIncident(server, { requestId: 'first' });

  await submitSos(citizen, { requestId: 'first' });

  expect((await getIncident(citizen, incident)).updates).toHaveLength(1);
});

test('returns the cancelled incident when its requestId is replayed', async () => {
  const { citizen, incident } = await createSubmittedIncident(server, { requestId: 'first' });
  await postStatus(citizen, incident, 'cancelled');

  const replay = await submitSos(citizen, { requestId: 'first' });

  expect(replay).toMatchObject({ id: incident.id, status: 'cancelled' });
});

test('creates no incident when a joined request is replayed after closure', async () => {
  const { citizen, incident } = await createSubmittedIncident(server);
  await submitSos(citizen, { requestId: 'second' });
  await postStatus(citizen, incident, 'cancelled');

  await submitSos(citizen, { requestId: 'second' });

  expect(await listIncidentRows()).toHaveLength(1);
});

test('keeps the same requestId of two users apart', async () => {
  await createSubmittedIncident(server, { requestId: 'same' });
  await createSubmittedIncident(server, { requestId: 'same' });

  expect(await listIncidentRows()).toHaveLength(2);
});

test('highlights the open incident after a second SOS', async () => {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(server);

  await submitSos(citizen);

  expect((await getIncident(dispatcher, incident)).triage.attentionReason).toBe('repeated_sos');
});

test('adds the position of a second SOS to the timeline', async () => {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(server);

  await submitSos(citizen, DEMO_LOCATIONS.hospital);

  expect(await getIncident(dispatcher, incident)).toMatchObject({
    updates: [{ status: 'submitted' }, { kind: 'repeated_sos', location: DEMO_LOCATIONS.hospital }],
  });
});

test('fills an unspecified type from a report during the open incident', async () => {
  const { citizen, incident } = await createSubmittedIncident(server);

  const joined = await submitSos(citizen, { type: 'fire', description: 'Kitchen fire' });

  expect(joined).toMatchObject({ id: incident.id, type: 'fire', description: 'Kitchen fire' });
});

test('creates a new incident for an SOS after closure', async () => {
  const { citizen, incident } = await createSubmittedIncident(server);
  await postStatus(citizen, incident, 'cancelled');

  expect((await submitSos(citizen)).number).toBe(incident.number + 1);
});

test.each([
  { lat: undefined, lng: undefined },
  { lat: 91, lng: 125 },
  { lat: 'north', lng: {} },
  { lat: 0, lng: 0 },
])('locates an SOS with coordinates %j at the village centroid', async (coordinates) => {
  const [{ lat, lng }] = server.context.province.villages;

  const { incident } = await createSubmittedIncident(server, coordinates);

  expect(incident).toMatchObject({ lat, lng, locationSource: 'village_centroid', accuracyM: null });
});

test.each([
  { accuracyM: -1 },
  { peopleAffected: 'many' },
  { requestedAt: 'yesterday' },
  { description: ['text'] },
  { type: 'unknown' },
  { type: undefined },
  { requestId: undefined },
  { unknownField: true },
])('accepts an SOS with the invalid field %o', async (field) => {
  const { incident } = await createSubmittedIncident(server, field);

  expect(incident).toMatchObject({ type: 'unspecified', ...DEMO_LOCATIONS.townCenter });
});

test('returns 400 naming description for a report over 1,000 characters', async () => {
  const citizen = await server.createCitizen();

  const response = await citizen.post(
    '/incidents',
    createSosBody({ type: 'fire', description: 'a'.repeat(1001) }),
  );

  expect(response).toMatchObject({ status: 400, body: { details: { field: 'description' } } });
});

test('returns 400 naming lat for a report for someone else without a pin', async () => {
  const citizen = await server.createCitizen();
  const body = createSosBody({ type: 'fire', isReporterAtScene: false, lat: null, lng: null });

  const response = await citizen.post('/incidents', body);

  expect(response).toMatchObject({ status: 400, body: { details: { field: 'lat' } } });
});

test('flags accuracy worse than 100 m', async () => {
  const { incident } = await createSubmittedIncident(server, { accuracyM: 101 });

  expect(incident.isLowAccuracy).toBe(true);
});

test.each([
  ['isOutsideProvince', DEMO_LOCATIONS.outsideProvince],
  ['isMockedLocation', { isMockedLocation: true }],
  ['isDelayed', { requestedAt: new Date(Date.now() - 3 * MINUTE_MS) }],
])('accepts an SOS and sets %s', async (flag, fields) => {
  const { dispatcher, incident } = await createSubmittedIncident(server, fields);

  expect((await getIncident(dispatcher, incident)).triage[flag]).toBe(true);
});
