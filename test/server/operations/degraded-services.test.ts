import { once } from 'node:events';
import { createServer } from 'node:net';
import { createFictionalPhone } from '@dispatch/dev/server/fixtures';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { connectSocket } from '../../support/event-socket';
import {
  createDispatchedIncident,
  createSubmittedIncident,
  submitSos,
} from '../../support/incident-fixtures';
import { listStoredKeys, openUpload, reserveSlots } from '../../support/media-fixtures';
import { setUpMockPushService } from '../../support/mock-push-service';
import { setUpTestServer } from '../../support/test-server';

/** Each exceeds the size of both database pools together. */
const UPLOAD_COUNT = 20;
const CODE_REQUEST_COUNT = 20;
const UPLOADS_PER_INCIDENT = 5;

const smtpSockets = [];
const silentSmtpServer = createServer((socket) => smtpSockets.push(socket));
await once(silentSmtpServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => silentSmtpServer.close());
const pushService = await setUpMockPushService();
const server = await setUpTestServer({
  environment: { SMTP_URL: `smtp://127.0.0.1:${silentSmtpServer.address().port}` },
  dependencies: { pushGateway: pushService.gateway },
});

async function startStalledUploads() {
  for (let count = 0; count < UPLOAD_COUNT; count += UPLOADS_PER_INCIDENT) {
    const { citizen, incident } = await createSubmittedIncident(server);
    for (const media of await reserveSlots(citizen, incident, UPLOADS_PER_INCIDENT)) {
      openUpload(server, citizen, media).stream.write('partial');
    }
  }
  await expect.poll(() => listStoredKeys(server)).toHaveLength(UPLOAD_COUNT);
}

async function startFailingPushes() {
  let requestCount = 0;
  pushService.interceptRequest = () => {
    requestCount++;
    return { status: 500, body: {} };
  };
  const { citizen, dispatcher, incident } = await createDispatchedIncident(server);
  await citizen.put('/me/push-token', { pushToken: 'ExpoPushToken[citizen]' });
  await dispatcher.post(`/incidents/${incident.id}/messages`, { requestId: '1', text: 'Stay' });
  await expect.poll(() => requestCount).toBeGreaterThan(0);
}

async function startStalledCodeRequests() {
  const responses = Array.from({ length: CODE_REQUEST_COUNT }, () =>
    server.anonymous.post('/auth/otp', { phone: createFictionalPhone() }),
  );
  onTestFinished(async () => {
    smtpSockets.forEach((socket) => socket.destroy());
    await Promise.all(responses);
  });
  await expect.poll(() => smtpSockets.length).toBe(CODE_REQUEST_COUNT);
}

test('delivers an SOS with SMTP and push down, the media volume full, a stalled socket and 20 uploads', async () => {
  const citizen = await server.createCitizen();
  const stalledConnection = await connectSocket(server, await server.createDispatcher());
  stalledConnection.socket.pause();
  const { events } = await connectSocket(server, await server.createDispatcher());
  await startStalledUploads();
  await startFailingPushes();
  await startStalledCodeRequests();
  server.context.settings.MIN_FREE_DISK_BYTES = Infinity;

  const incident = await submitSos(citizen);

  await expect
    .poll(() => events)
    .toContainEqual({ type: 'incident_changed', incidentId: incident.id });
});
