import type { List } from '@dispatch/common/api/fields';
import type {
  CancellationResponse,
  CreateIncidentRequest,
  IncidentListQuery,
  LocationRequest,
  NoteRequest,
  StatusRequest,
} from '@dispatch/common/api/incident-requests';
import type { Incident, IncidentDetail } from '@dispatch/common/api/incidents';
import type { ApiClient } from './api-client';

export function createIncident(api: ApiClient, body: CreateIncidentRequest): Promise<Incident> {
  return api.request('POST', '/incidents', { body });
}

export function cancelIncidentRequest(
  api: ApiClient,
  requestId: string,
): Promise<CancellationResponse> {
  return api.request('POST', `/incident-requests/${requestId}/cancellation`, { body: {} });
}

export function withdrawIncident(
  api: ApiClient,
  id: string,
  requestId: string,
): Promise<CancellationResponse> {
  return api.request('POST', `/incidents/${id}/withdrawal`, { body: { requestId } });
}

export function listIncidents(api: ApiClient, query: IncidentListQuery): Promise<List<Incident>> {
  return api.request('GET', '/incidents', { query });
}

export function getIncident(api: ApiClient, id: string): Promise<IncidentDetail> {
  return api.request('GET', `/incidents/${id}`);
}

export function changeIncidentStatus(
  api: ApiClient,
  id: string,
  body: StatusRequest,
): Promise<Incident> {
  return api.request('POST', `/incidents/${id}/status`, { body });
}

export function addNote(api: ApiClient, id: string, body: NoteRequest): Promise<Incident> {
  return api.request('POST', `/incidents/${id}/notes`, { body });
}

export function movePin(api: ApiClient, id: string, body: LocationRequest): Promise<Incident> {
  return api.request('POST', `/incidents/${id}/location`, { body });
}
