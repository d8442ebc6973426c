import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { createPhoto } from '../../support/generated-media';
import {
  createDispatchedIncident,
  getIncident,
  postCrewStatus,
} from '../../support/incident-fixtures';
import { listStoredKeys, reserveMedia, storeMedia } from '../../support/media-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
let citizen, dispatcher, unit, assignment, incident, path;

beforeEach(async () => {
  ({ citizen, dispatcher, unit, assignment, incident } = await createDispatchedIncident(server));
  path = `/media/${(await storeMedia(server, citizen, incident, await createPhoto())).id}`;
});

function getRange(range) {
  return fetch(server.url + path, { headers: { authorization: `Bearer ${citizen.token}`, range } });
}

test('serves an item to the reporter, a dispatcher and the assigned crew', async () => {
  const responses = await Promise.all(
    [citizen, dispatcher, unit.crew].map((user) => user.get(path)),
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test.each(['', '/thumbnail'])('returns 404 to another citizen for the item%s', async (suffix) => {
  expect((await (await server.createCitizen()).get(path + suffix)).status).toBe(404);
});

test('returns 404 to a crew whose assignment has ended', async () => {
  await postCrewStatus(unit.crew, assignment, 'completed');

  expect((await unit.crew.get(path)).status).toBe(404);
});

test.each(['', '/thumbnail'])('returns 404 when the file of the item%s is gone', async (suffix) => {
  await server.context.mediaStorage.deleteFiles(await listStoredKeys(server));

  expect((await dispatcher.get(path + suffix)).status).toBe(404);
});

test('returns 404 for an item without content', async () => {
  const media = await reserveMedia(citizen, incident);

  expect((await citizen.get(`/media/${media.id}`)).status).toBe(404);
});

test('serves a square thumbnail of a photo', async () => {
  const { body } = await dispatcher.get(`${path}/thumbnail`);

  expect(await sharp(body).metadata()).toMatchObject({ width: 256, height: 256 });
});

test.each([
  ['bytes=0-1', 0, 2],
  ['bytes=100-', 100, undefined],
  ['bytes=-10', -10, undefined],
])('serves the range %s with 206', async (range, start, end) => {
  const { body: content } = await citizen.get(path);

  const response = await getRange(range);

  expect(response.status).toBe(206);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(content.subarray(start, end));
});

test('returns 416 for a range beyond the file', async () => {
  expect((await getRange('bytes=9999999-')).status).toBe(416);
});

test('deletes the files of a removed item', async () => {
  await citizen.delete(path);

  expect(await listStoredKeys(server)).toEqual([]);
});

test('records a removal in the timeline', async () => {
  await citizen.delete(path);

  expect((await getIncident(dispatcher, incident)).updates.at(-1).kind).toBe('media_removed');
});

test('returns 404 when another citizen removes an item', async () => {
  expect((await (await server.createCitizen()).delete(path)).status).toBe(404);
});

test('refuses to remove an item of a closed incident', async () => {
  await postCrewStatus(unit.crew, assignment, 'completed');

  expect((await citizen.delete(path)).body.code).toBe('incident_closed');
});
