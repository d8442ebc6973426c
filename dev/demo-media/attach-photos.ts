import { randomUUID } from 'node:crypto';
import { ofetch } from 'ofetch';
import type { Account } from '../server/fixtures';
import { INCIDENT_SCENES, type SceneName } from './demo-pictures';
import { renderPhoto } from './render-photo';

/** Uploads one drawn photo for each of `scenes` through the real API. */
export async function attachPhotos(
  serverUrl: string,
  reporter: Account,
  incidentId: string,
  scenes: SceneName[],
): Promise<void> {
  const callApi = ofetch.create({
    baseURL: serverUrl,
    headers: { authorization: `Bearer ${reporter.token}` },
  });
  for (const scene of scenes) {
    const id = randomUUID();
    const photo = await renderPhoto(INCIDENT_SCENES[scene]());
    const reservation = { id, kind: 'photo', sizeBytes: photo.length };
    await callApi(`/incidents/${incidentId}/media`, { method: 'POST', body: reservation });
    await callApi(`/media/${id}`, { method: 'PUT', body: photo });
  }
}
