import type { List } from '@dispatch/common/api/fields';
import type { StationRequest, UnitRequest, UnitTrail } from '@dispatch/common/api/fleet';
import type {
  PositionReport,
  PositionsResponse,
  Station,
  SuggestedUnit,
  Unit,
} from '@dispatch/common/api/units';
import type { ApiClient } from './api-client';

export function listUnits(api: ApiClient): Promise<List<Unit>> {
  return api.request('GET', '/units');
}

export function getUnitTrail(api: ApiClient, id: string): Promise<UnitTrail> {
  return api.request('GET', `/units/${id}/trail`);
}

export function createUnit(api: ApiClient, body: UnitRequest): Promise<Unit> {
  return api.request('POST', '/units', { body });
}

export function updateUnit(api: ApiClient, id: string, body: UnitRequest): Promise<Unit> {
  return api.request('PUT', `/units/${id}`, { body });
}

export function retireUnit(api: ApiClient, id: string): Promise<unknown> {
  return api.request('DELETE', `/units/${id}`);
}

export function changeDuty(api: ApiClient, id: string, isOnDuty: boolean): Promise<Unit> {
  return api.request('PUT', `/units/${id}/duty`, { body: { isOnDuty } });
}

export function listStations(api: ApiClient): Promise<List<Station>> {
  return api.request('GET', '/stations');
}

export function createStation(api: ApiClient, body: StationRequest): Promise<Station> {
  return api.request('POST', '/stations', { body });
}

export function updateStation(api: ApiClient, id: string, body: StationRequest): Promise<Station> {
  return api.request('PUT', `/stations/${id}`, { body });
}

export function deleteStation(api: ApiClient, id: string): Promise<unknown> {
  return api.request('DELETE', `/stations/${id}`);
}

export function listSuggestedUnits(
  api: ApiClient,
  incidentId: string,
): Promise<List<SuggestedUnit>> {
  return api.request('GET', `/incidents/${incidentId}/suggested-units`);
}

export function postPositions(
  api: ApiClient,
  unitId: string,
  positions: PositionReport[],
): Promise<PositionsResponse> {
  return api.request('POST', `/units/${unitId}/positions`, { body: { positions } });
}
