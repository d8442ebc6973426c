import { MAX_MEDIA_SIZE_BYTES } from '@dispatch/common/domain/media-limits';
import {
  expireUploadsTask,
  RESERVATION_TIMEOUT_MS,
} from '@dispatch/server/features/media/removal-service';
import { beforeEach, expect, test } from 'vitest';
import { createPhoto } from '../../support/generated-media';
import { createSubmittedIncident, getIncident, postStatus } from '../../support/incident-fixtures';
import {
  postReservation,
  putContent,
  reserveMedia,
  reserveSlots,
} from '../../support/media-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const photo = await createPhoto();
let citizen, incident;

beforeEach(async () => {
  ({ citizen, incident } = await createSubmittedIncident(server));
});

async function expireReservations() {
  server.clock.advance(RESERVATION_TIMEOUT_MS + 1);
  await expireUploadsTask.run(server.context);
}

test('stores five items for ten parallel reservations', async () => {
  const responses = await Promise.all(
    Array.from({ length: 10 }, () => postReservation(citizen, incident)),
  );

  expect(responses.filter(({ body }) => body.code === 'media_limit_reached')).toHaveLength(5);
  expect((await getIncident(citizen, incident)).media).toHaveLength(5);
});

test('returns the same item for a replay when every slot is taken', async () => {
  const [media] = await reserveSlots(citizen, incident, 5);

  expect(await reserveMedia(citizen, incident, { id: media.id })).toEqual(media);
});

test.each(['photo', 'video'])('refuses a %s one byte over its size limit', async (kind) => {
  const sizeBytes = MAX_MEDIA_SIZE_BYTES[kind] + 1;

  const response = await postReservation(citizen, incident, { kind, sizeBytes });

  expect(response).toMatchObject({ status: 413, body: { code: `${kind}_too_large` } });
});

test("returns 404 for another citizen's incident", async () => {
  expect((await postReservation(await server.createCitizen(), incident)).status).toBe(404);
});

test("refuses the id of another incident's item", async () => {
  const media = await reserveMedia(citizen, incident);
  const other = await createSubmittedIncident(server);

  const response = await postReservation(other.citizen, other.incident, { id: media.id });

  expect(response).toMatchObject({ status: 400, body: { details: { field: 'id' } } });
});

test('refuses a new item for a closed incident', async () => {
  await postStatus(citizen, incident, 'cancelled');

  expect((await postReservation(citizen, incident)).body.code).toBe('incident_closed');
});

test('accepts the content of an item that was reserved before the incident closed', async () => {
  const media = await reserveMedia(citizen, incident);
  await postStatus(citizen, incident, 'cancelled');

  expect((await putContent(server, citizen, media, photo)).body.uploadState).toBe('done');
});

test('frees the slot of a refused upload', async () => {
  const [media] = await reserveSlots(citizen, incident, 5);

  await putContent(server, citizen, media, 'not a photo');

  expect((await postReservation(citizen, incident)).status).toBe(200);
});

test('frees the slots of abandoned reservations', async () => {
  await reserveSlots(citizen, incident, 5);

  await expireReservations();

  expect((await postReservation(citizen, incident)).status).toBe(200);
});

test('accepts the content of an expired reservation while a slot is free', async () => {
  const media = await reserveMedia(citizen, incident);
  await expireReservations();

  expect((await putContent(server, citizen, media, photo)).body.uploadState).toBe('done');
});

test('refuses the content of an expired reservation whose slot was taken', async () => {
  const media = await reserveMedia(citizen, incident);
  await expireReservations();
  await reserveSlots(citizen, incident, 5);

  expect((await putContent(server, citizen, media, photo)).body.code).toBe('media_limit_reached');
});
