import { randomUUID } from 'node:crypto';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { expect, test } from 'vitest';
import { createDispatchedIncident, createSubmittedIncident } from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const { townCenter, ruralVillage } = DEMO_LOCATIONS;

const postLocation = (user, incident, locationSource) =>
  user.post(`/incidents/${incident.id}/location`, {
    requestId: randomUUID(),
    ...ruralVillage,
    locationSource,
  });

test('replaces the village centroid with a later GPS fix', async () => {
  const { citizen, incident } = await createSubmittedIncident(server, { lat: null, lng: null });

  const { body } = await postLocation(citizen, incident, 'gps');

  expect(body).toMatchObject({ ...ruralVillage, locationSource: 'gps' });
});

test('keeps a manual pin when a GPS fix arrives', async () => {
  const { citizen, incident } = await createSubmittedIncident(server, { locationSource: 'manual' });

  expect((await postLocation(citizen, incident, 'gps')).body).toMatchObject(townCenter);
});

test('clears the low-accuracy flag when the pin is set manually', async () => {
  const { citizen, incident } = await createSubmittedIncident(server, { accuracyM: 900 });

  expect((await postLocation(citizen, incident, 'manual')).body.isLowAccuracy).toBe(false);
});

test('recomputes the ETA when the pin moves after dispatch', async () => {
  const { citizen, incident, assignment } = await createDispatchedIncident(server);

  const { body } = await postLocation(citizen, incident, 'manual');

  expect(body.etaMinutes).toBeGreaterThan(assignment.estimate.etaMinutes);
});

test('notifies the crew when the pin moves after dispatch', async () => {
  const { citizen, incident, unit } = await createDispatchedIncident(server);

  await postLocation(citizen, incident, 'manual');

  expect((await unit.crew.get('/me/notifications')).body.items[0].kind).toBe('pin_moved');
});
