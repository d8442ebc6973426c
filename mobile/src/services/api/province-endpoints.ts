import type { List } from '@dispatch/common/api/fields';
import type { ProvinceSummary, Village, VillageLookup } from '@dispatch/common/api/province';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import type { ApiClient } from './api-client';

export function getProvince(api: ApiClient): Promise<ProvinceSummary> {
  return api.request('GET', '/province');
}

export function listVillages(api: ApiClient): Promise<List<Village>> {
  return api.request('GET', '/villages');
}

export function lookUpVillage(api: ApiClient, query: Coordinates): Promise<VillageLookup> {
  return api.request('GET', '/villages/lookup', { query });
}
