import { spawnSync } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { CLOSE_CODE_UNAUTHENTICATED } from '@dispatch/common/api/events';
import { SERVER_BUNDLE_PATH } from '@dispatch/dev/server/api-process';
import { expect, test } from 'vitest';
import { runAdminCommand } from '../support/admin-command';
import { connectSocket } from '../support/event-socket';
import { createPhoto } from '../support/generated-media';
import { submitSos } from '../support/incident-fixtures';
import { openUpload, reserveMedia } from '../support/media-fixtures';
import { createInstallation } from './support/installation';

test('exits with the name of each missing setting', () => {
  const { status, stderr } = spawnSync(process.execPath, [SERVER_BUNDLE_PATH], {
    cwd: dirname(SERVER_BUNDLE_PATH),
    env: {},
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr).toMatch(/DATABASE_URL is required.*SERVER_SECRET is required/);
});

test('shares events among four processes that start together on an empty database', async () => {
  const { startProcess, createUser } = await createInstallation();
  const servers = await Promise.all(Array.from({ length: 4 }, () => startProcess()));
  const dispatcher = await createUser(servers[0], 'dispatcher');
  const connections = await Promise.all(servers.map((server) => connectSocket(server, dispatcher)));

  const { id } = await submitSos(await createUser(servers[0], 'citizen'));

  for (const { getEvents } of connections) {
    await expect.poll(() => getEvents('incident_changed')[0]?.incidentId).toBe(id);
  }
});

test('closes the sockets on every process when revoke-tokens runs', async () => {
  const { startProcess, createUser, settings } = await createInstallation();
  const servers = await Promise.all([startProcess(), startProcess()]);
  const responder = await createUser(servers[0], 'responder');
  const connections = await Promise.all(servers.map((server) => connectSocket(server, responder)));

  await runAdminCommand(['revoke-tokens', '--phone', responder.phone], settings);

  for (const { closed } of connections) {
    await expect.poll(() => closed).toBe(CLOSE_CODE_UNAUTHENTICATED);
  }
});

async function startPartialUpload() {
  const { startProcess, createUser, settings } = await createInstallation();
  const server = await startProcess();
  const citizen = await createUser(server, 'citizen');
  const photo = await createPhoto();
  const media = await reserveMedia(citizen, await submitSos(citizen));
  const upload = openUpload(server, citizen, media);
  upload.stream.write(photo.subarray(0, 10));
  await expect.poll(() => readdir(settings.MEDIA_DIRECTORY)).toHaveLength(1);
  const connection = await connectSocket(server, citizen);
  return { server, connection, upload, remainingBytes: photo.subarray(10) };
}

test('completes a request in progress after SIGTERM', async () => {
  const { server, connection, upload, remainingBytes } = await startPartialUpload();

  const exitCode = server.sendSignal('SIGTERM');
  await connection.closed;
  upload.stream.end(remainingBytes);

  expect(await upload.response).toMatchObject({ status: 200 });
  expect(await exitCode).toBe(0);
});

test('exits with code 0 after SIGTERM although an upload and a socket have stalled', async () => {
  const { server, connection } = await startPartialUpload();
  connection.socket.pause();

  expect(await server.sendSignal('SIGTERM')).toBe(0);
});
