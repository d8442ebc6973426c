import { execFile } from 'node:child_process';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { submitVerificationPhotos } from '@dispatch/dev/server/verification-fixtures';
import { expect, test } from 'vitest';
import { createPhoto } from '../support/generated-media';
import { createHttpClient, readSuccessBody } from '../support/http-client';
import { submitSos } from '../support/incident-fixtures';
import { storeMedia } from '../support/media-fixtures';
import { createInstallation } from './support/installation';
import { POSTGRES_PATH } from './support/postgres-cluster';

/** Runs the first shell block under `heading` in the operations guide. */
async function runGuideCommands(heading, { directory }) {
  const guide = await readFile('docs/operations.md', 'utf8');
  const [, commands] = guide.split(`\n## ${heading}\n`)[1].match(/```sh\n(.*?)```/s);
  await promisify(execFile)('sh', ['-c', commands], {
    cwd: directory,
    env: { PATH: POSTGRES_PATH, BACKUP_DIRECTORY: join(directory, 'backup') },
  });
}

async function deleteAllData({ directory, cluster }) {
  await cluster.recreateDatabase();
  for (const name of ['.env', 'media', 'province']) {
    await rm(join(directory, name), { recursive: true });
  }
}

async function createRecords({ createUser }, server) {
  const citizen = await createUser(server, 'citizen');
  const incident = await submitSos(citizen, { description: 'Baha sa Santo Niño 🌊' });
  const media = await storeMedia(server, citizen, incident, await createPhoto());
  const applicant = await createUser(server, 'citizen', { verification: 'unverified' });
  await submitVerificationPhotos(server.url, applicant);
  return { incident, media, applicant, dispatcher: await createUser(server, 'dispatcher') };
}

async function readContent(server, { dispatcher, incident, media, applicant }) {
  const readPath = (path) =>
    readSuccessBody(createHttpClient(server.url, dispatcher.token).get(path));
  const link = await readPath(`/users/${applicant.id}/verification-photos/id_photo/link`);
  return {
    queue: await readPath('/incidents'),
    incident: await readPath(`/incidents/${incident.id}`),
    photo: await readPath(`/media/${media.id}`),
    idPhoto: await readPath(link.url.replace(server.url, '')),
  };
}

test('serves the same incidents, photos and ID photos from a restored backup', async () => {
  const installation = await createInstallation();
  const server = await installation.startProcess();
  const records = await createRecords(installation, server);
  const expectedContent = await readContent(server, records);
  await runGuideCommands('Backup', installation);
  await server.sendSignal('SIGKILL');
  await deleteAllData(installation);

  await runGuideCommands('Restore', installation);

  expect(await readContent(await installation.startProcess(), records)).toEqual(expectedContent);
});
