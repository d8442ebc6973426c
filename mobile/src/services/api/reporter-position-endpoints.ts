import type { ReporterPosition, SharingResponse } from '@dispatch/common/api/reporter-positions';
import type { ApiClient } from './api-client';

export function getLocationSharing(api: ApiClient): Promise<SharingResponse> {
  return api.request('GET', '/me/location-sharing');
}

export function putReporterPosition(
  api: ApiClient,
  { lat, lng, accuracyM, recordedAt }: ReporterPosition,
): Promise<SharingResponse> {
  return api.request('PUT', '/me/position', { body: { lat, lng, accuracyM, recordedAt } });
}
