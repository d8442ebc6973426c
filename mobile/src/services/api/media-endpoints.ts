import type { Media, MediaReservationRequest } from '@dispatch/common/api/media';
import type { ApiClient } from './api-client';

export function getMediaPath(id: string): string {
  return `/media/${id}`;
}

export function reserveMedia(
  api: ApiClient,
  incidentId: string,
  body: MediaReservationRequest,
): Promise<Media> {
  return api.request('POST', `/incidents/${incidentId}/media`, { body });
}

export async function removeMedia(api: ApiClient, id: string): Promise<void> {
  await api.request('DELETE', getMediaPath(id));
}
