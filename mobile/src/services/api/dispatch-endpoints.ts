import type { Assignment, AssignUnitRequest } from '@dispatch/common/api/assignments';
import type {
  ClosedIncidentQuery,
  EtaRequest,
  LogCallRequest,
  MessageRequest,
  TriageRequest,
} from '@dispatch/common/api/dispatch';
import type { List } from '@dispatch/common/api/fields';
import type { Incident } from '@dispatch/common/api/incidents';
import type { Place } from '@dispatch/common/api/places';
import type { Route, RouteQuery } from '@dispatch/common/api/routes';
import type { ApiClient } from './api-client';

export function logCall(api: ApiClient, body: LogCallRequest): Promise<Incident> {
  return api.request('POST', '/calls', { body });
}

export function searchClosedIncidents(
  api: ApiClient,
  query: ClosedIncidentQuery,
): Promise<List<Incident>> {
  return api.request('GET', '/closed-incidents', { query });
}

export function searchPlaces(api: ApiClient, query: string): Promise<List<Place>> {
  return api.request('GET', '/places', { query: { query } });
}

export function getRoute(api: ApiClient, query: RouteQuery): Promise<Route> {
  return api.request('GET', '/route', { query });
}

export function changeTriage(api: ApiClient, id: string, body: TriageRequest): Promise<Incident> {
  return api.request('PATCH', `/incidents/${id}`, { body });
}

export function sendMessage(api: ApiClient, id: string, body: MessageRequest): Promise<Incident> {
  return api.request('POST', `/incidents/${id}/messages`, { body });
}

export function linkReports(
  api: ApiClient,
  primaryId: string,
  incidentIds: string[],
): Promise<Incident> {
  return api.request('POST', `/incidents/${primaryId}/links`, { body: { incidentIds } });
}

export function unlinkReports(
  api: ApiClient,
  primaryId: string,
  incidentIds: string[],
): Promise<Incident> {
  return api.request('POST', `/incidents/${primaryId}/links/removal`, { body: { incidentIds } });
}

export function closeLinkedReports(
  api: ApiClient,
  primaryId: string,
  incidentIds: string[],
): Promise<Incident> {
  return api.request('POST', `/incidents/${primaryId}/links/closure`, { body: { incidentIds } });
}

export function assignUnit(
  api: ApiClient,
  incidentId: string,
  body: AssignUnitRequest,
): Promise<Assignment> {
  return api.request('POST', `/incidents/${incidentId}/assignments`, { body });
}

export function releaseUnit(api: ApiClient, assignmentId: string): Promise<Assignment> {
  return api.request('POST', `/assignments/${assignmentId}/release`, { body: {} });
}

export function setEta(
  api: ApiClient,
  assignmentId: string,
  body: EtaRequest,
): Promise<Assignment> {
  return api.request('PUT', `/assignments/${assignmentId}/eta`, { body });
}
