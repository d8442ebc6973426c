import { expect, test } from 'vitest';
import { createVideo } from '../support/generated-media';
import { submitSos } from '../support/incident-fixtures';
import { uploadMedia } from '../support/media-fixtures';
import { createInstallation } from './support/installation';

test('stores a video with the remux program of the production build', async () => {
  const installation = await createInstallation();
  const server = await installation.startProcess();
  const citizen = await installation.createUser(server, 'citizen');
  const incident = await submitSos(citizen);

  const { body } = await uploadMedia(server, citizen, incident, await createVideo(), 'video');

  expect(body).toMatchObject({ uploadState: 'done', durationMs: 2000 });
});
