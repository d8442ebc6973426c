import { rename } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import {
  createDispatchedIncident,
  createSubmittedIncident,
  getIncident,
} from '../../support/incident-fixtures';
import { METRICS_TOKEN } from '../../support/routes/office-routes';
import { createHttpClient, readSuccessBody } from '../../support/http-client';
import { startSecondServer } from '../../support/second-server';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer({ environment: { METRICS_TOKEN, MIN_FREE_DISK_BYTES: '0' } });
const { settings, province } = server.context;

async function readMetrics() {
  return String(await readSuccessBody(createHttpClient(server.url, METRICS_TOKEN).get('/metrics')));
}

test('reports health as ok when the database and the disk are', async () => {
  const { body } = await server.anonymous.get('/health');

  expect(body).toEqual({ status: 'ok', database: 'ok', disk: 'ok' });
});

test('reports a full media volume with status 200', async () => {
  settings.MIN_FREE_DISK_BYTES = Infinity;
  onTestFinished(() => void (settings.MIN_FREE_DISK_BYTES = 0));

  const response = await server.anonymous.get('/health');

  expect(response).toMatchObject({ status: 200, body: { status: 'degraded', disk: 'low' } });
});

test('reports a missing media volume with status 200', async () => {
  const directory = settings.MEDIA_DIRECTORY;
  await rename(directory, `${directory}-moved`);
  onTestFinished(() => rename(`${directory}-moved`, directory));

  const response = await server.anonymous.get('/health');

  expect(response).toMatchObject({ status: 200, body: { disk: 'unavailable' } });
});

test('has no metrics route without METRICS_TOKEN', async () => {
  const { url } = await startSecondServer(server, province);

  expect((await fetch(`${url}/metrics`)).status).toBe(404);
});

test('refuses metrics to a caller without a token', async () => {
  expect((await server.anonymous.get('/metrics')).status).toBe(401);
});

test("refuses metrics to a dispatcher's token", async () => {
  const dispatcher = await server.createDispatcher();

  expect((await dispatcher.get('/metrics')).status).toBe(401);
});

test('reports the age of the oldest unacknowledged incident', async () => {
  const { incident } = await createSubmittedIncident(server);

  server.clock.setTime(new Date(Date.parse(incident.createdAt) + 90_000));

  expect(await readMetrics()).toMatch(/^dispatch_oldest_unacknowledged_seconds 9\d\b/m);
});

test('counts an incident that has lost its unit as unacknowledged', async () => {
  const { dispatcher, assignment } = await createDispatchedIncident(server);
  await dispatcher.post(`/assignments/${assignment.id}/release`);

  server.clock.advance(90_000);

  expect(await readMetrics()).toMatch(/^dispatch_oldest_unacknowledged_seconds 9\d\b/m);
});

test('labels request durations with the route pattern', async () => {
  const { citizen, incident } = await createSubmittedIncident(server);

  await getIncident(citizen, incident);

  expect(await readMetrics()).toContain(
    '_count{method="GET",route="/incidents/:id",status="200"} 1',
  );
});
