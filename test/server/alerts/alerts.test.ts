import { randomUUID } from 'node:crypto';
import { createCircleArea, createPolygonArea } from '@dispatch/common/domain/alert-area';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dispatch/common/domain/durations';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createSquareRing,
  listActiveAlerts,
  listManagedAlerts,
  putAlert,
  saveAlert,
} from '../../support/alert-fixtures';
import { connectSocket } from '../../support/event-socket';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const { province } = server.context;
const ring = createSquareRing(DEMO_LOCATIONS.townCenter);
let dispatcher;
let citizen;
beforeEach(async () => {
  [dispatcher, citizen] = await Promise.all([server.createDispatcher(), server.createCitizen()]);
});

describe('active alerts', () => {
  test('are listed newest first', async () => {
    await saveAlert(dispatcher, { title: 'First' });
    server.clock.advance(MINUTE_MS);
    await saveAlert(dispatcher, { title: 'Second' });

    expect(await listActiveAlerts(citizen)).toMatchObject([
      { title: 'Second' },
      { title: 'First' },
    ]);
  });

  test('keep their polygons', async () => {
    await saveAlert(dispatcher, createPolygonArea([ring]));

    expect(await listActiveAlerts(citizen)).toMatchObject([{ polygons: [ring], radiusKm: null }]);
  });

  test('show an edit', async () => {
    const alert = await saveAlert(dispatcher);

    await saveAlert(dispatcher, { ...alert, body: 'The bridge is closed.' });

    expect(await listActiveAlerts(citizen)).toMatchObject([
      { id: alert.id, body: 'The bridge is closed.' },
    ]);
  });

  test('exclude an alert after its expiry', async () => {
    await saveAlert(dispatcher);

    server.clock.advance(HOUR_MS + MINUTE_MS);

    expect(await listActiveAlerts(citizen)).toEqual([]);
  });

  test('exclude a draft', async () => {
    await saveAlert(dispatcher, { isDraft: true });

    expect(await listActiveAlerts(citizen)).toEqual([]);
  });

  test('exclude a withdrawn alert', async () => {
    const alert = await saveAlert(dispatcher);

    await dispatcher.post(`/alerts/${alert.id}/withdrawal`);

    expect(await listActiveAlerts(citizen)).toEqual([]);
  });
});

test('lists drafts, active and past alerts for a dispatcher', async () => {
  const alert = await saveAlert(dispatcher);
  await dispatcher.post(`/alerts/${alert.id}/withdrawal`);
  await saveAlert(dispatcher, { isDraft: true });
  await saveAlert(dispatcher);

  const alerts = await listManagedAlerts(dispatcher);

  expect(alerts.map(({ status }) => status)).toEqual(['draft', 'published', 'withdrawn']);
});

test('sends alerts_changed to a citizen when an alert is withdrawn', async () => {
  const { getEvents } = await connectSocket(server, citizen);
  const alert = await saveAlert(dispatcher);

  await dispatcher.post(`/alerts/${alert.id}/withdrawal`);

  await expect.poll(() => getEvents('alerts_changed')).toHaveLength(2);
});

test('records who published an alert', async () => {
  const alert = await saveAlert(dispatcher);

  const entries = await server.database
    .selectFrom('auditEntries')
    .selectAll()
    .where('action', '=', 'alert.published')
    .execute();

  expect(entries).toMatchObject([{ actorId: dispatcher.id, subjectId: alert.id }]);
});

test('returns 409 when a withdrawn alert is saved', async () => {
  const alert = await saveAlert(dispatcher);
  await dispatcher.post(`/alerts/${alert.id}/withdrawal`);

  expect(await putAlert(dispatcher, alert)).toMatchObject({
    status: 409,
    body: { code: 'alert_ended' },
  });
});

test('returns 400 when a published alert is saved as a draft', async () => {
  const alert = await saveAlert(dispatcher);

  expect((await putAlert(dispatcher, { ...alert, isDraft: true })).status).toBe(400);
});

test('returns 404 when an unknown alert is withdrawn', async () => {
  expect((await dispatcher.post(`/alerts/${randomUUID()}/withdrawal`)).status).toBe(404);
});

test('returns 403 when a citizen saves an alert', async () => {
  expect((await putAlert(citizen)).status).toBe(403);
});

test.each([
  ['a blank title', 'title', { title: ' ' }],
  ['a past expiry', 'expiresAt', { expiresAt: new Date(Date.now() - MINUTE_MS) }],
  ['an expiry in 31 days', 'expiresAt', { expiresAt: new Date(Date.now() + 31 * DAY_MS) }],
  ['a circle without a radius', 'radiusKm', { radiusKm: null }],
  ['both a circle and polygons', 'centerLat', { polygons: [ring] }],
  ['no polygon', 'polygons', createPolygonArea([])],
  ['an open ring', 'polygons', createPolygonArea([ring.slice(0, -1)])],
  [
    'latitude before longitude',
    'polygons',
    createPolygonArea([ring.map(([lng, lat]) => [lat, lng])]),
  ],
  ['21 polygons', 'polygons', createPolygonArea(Array(21).fill(ring))],
])('returns 400 for %s, naming %s', async (_description, field, overrides) => {
  const response = await putAlert(dispatcher, overrides);

  expect(response).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(field) },
  });
});

describe('reach', () => {
  async function countVillages(area) {
    return (await dispatcher.post('/alerts/reach', area)).body.villageCount;
  }

  test('is every village for the area of the whole province', async () => {
    const { body: area } = await dispatcher.get('/alerts/province-area');

    expect(await countVillages(area)).toBe(province.villages.length);
  });

  test('is one village for an area that lies wholly inside it', async () => {
    const area = createPolygonArea([createSquareRing(DEMO_LOCATIONS.ruralVillage, 0.0001)]);

    expect(await countVillages(area)).toBe(1);
  });

  test('includes a village that a strip crosses without a vertex in it', async () => {
    const { lat, lng } = DEMO_LOCATIONS.islandWithoutRoads;
    const strip = [
      [lng - 3, lat],
      [lng + 3, lat],
      [lng + 3, lat + 1e-7],
      [lng - 3, lat],
    ];

    expect(province.listTouchedVillages([strip])).toContain(province.findVillage({ lat, lng }));
  });

  test('is no village for an area outside the province', async () => {
    expect(await countVillages(createCircleArea(DEMO_LOCATIONS.outsideProvince, 50))).toBe(0);
  });
});
