import type { List } from '@dispatch/common/api/fields';
import type {
  CloseRoadRequest,
  RoadClosure,
  RoadSectionLookup,
} from '@dispatch/common/api/road-closures';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import type { ApiClient } from './api-client';

export function listRoadClosures(api: ApiClient): Promise<List<RoadClosure>> {
  return api.request('GET', '/road-closures');
}

export function lookUpRoadSection(api: ApiClient, query: Coordinates): Promise<RoadSectionLookup> {
  return api.request('GET', '/roads/lookup', { query });
}

export function closeRoad(api: ApiClient, body: CloseRoadRequest): Promise<RoadClosure> {
  return api.request('POST', '/road-closures', { body });
}

export function reopenRoad(api: ApiClient, closureId: string): Promise<void> {
  return api.request('DELETE', `/road-closures/${closureId}`);
}
