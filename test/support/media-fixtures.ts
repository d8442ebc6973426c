import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join, relative } from 'node:path';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { readSuccessBody } from './http-client';

export function postReservation(user, incident, overrides = {}) {
  const body = { id: randomUUID(), kind: 'photo', sizeBytes: 100, ...overrides };
  return user.post(`/incidents/${incident.id}/media`, body);
}

export function reserveMedia(user, incident, overrides?) {
  return readSuccessBody(postReservation(user, incident, overrides));
}

export function reserveSlots(user, incident, slotCount) {
  return Promise.all(Array.from({ length: slotCount }, () => reserveMedia(user, incident)));
}

function createUpload(server, user, media) {
  const stream = request(`${server.url}/media/${media.id}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${user.token}`, 'content-type': 'image/jpeg' },
  });
  const response = new Promise((resolve) => {
    stream.on('response', async (message) =>
      resolve({ status: message.statusCode, body: await json(message) }),
    );
    stream.on('error', (error) => resolve({ error }));
  });
  return { stream, response };
}

/** A PUT whose body the test writes. `response` resolves to `{ error }` if the socket closes. */
export function openUpload(server, user, media) {
  const upload = createUpload(server, user, media);
  onTestFinished(() => upload.stream.destroy());
  return upload;
}

export function putContent(server, user, media, content) {
  const { stream, response } = createUpload(server, user, media);
  stream.end(content);
  return response.finally(() => stream.destroy());
}

/** Reserves an item for `content`, and resolves to the response to its upload. */
export async function uploadMedia(server, user, incident, content, kind = 'photo') {
  const media = await reserveMedia(user, incident, { kind, sizeBytes: content.length });
  return putContent(server, user, media, content);
}

export function storeMedia(server, user, incident, content, kind?) {
  return readSuccessBody(uploadMedia(server, user, incident, content, kind));
}

/** The key of every file in the media directory, temporary files included. */
export async function listStoredKeys(server) {
  const directory = server.context.settings.MEDIA_DIRECTORY;
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(directory, join(entry.parentPath, entry.name)));
}
