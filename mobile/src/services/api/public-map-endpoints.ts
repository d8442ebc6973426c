import type { List } from '@dispatch/common/api/fields';
import type { Facility } from '@dispatch/common/api/places';
import type { PublicIncident } from '@dispatch/common/api/public-map';
import type { ApiClient } from './api-client';

export function listPublicIncidents(api: ApiClient): Promise<List<PublicIncident>> {
  return api.request('GET', '/map/incidents');
}

export function listFacilities(api: ApiClient): Promise<List<Facility>> {
  return api.request('GET', '/facilities');
}
