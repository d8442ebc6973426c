import type { List } from '@dispatch/common/api/fields';
import type { Assignment, CrewState } from '@dispatch/common/api/assignments';
import type { CrewStatusRequest, HospitalOption } from '@dispatch/common/api/crew';
import type { Route } from '@dispatch/common/api/routes';
import type { ApiClient } from './api-client';

export function changeAssignmentStatus(
  api: ApiClient,
  id: string,
  body: CrewStatusRequest,
): Promise<Assignment> {
  return api.request('POST', `/assignments/${id}/status`, { body });
}

export function getAssignmentRoute(api: ApiClient, id: string): Promise<Route> {
  return api.request('GET', `/assignments/${id}/route`);
}

export function getCrewState(api: ApiClient): Promise<CrewState> {
  return api.request('GET', '/me/crew-state');
}

export function getAssignment(api: ApiClient, id: string): Promise<Assignment> {
  return api.request('GET', `/assignments/${id}`);
}

export function confirmReceipt(api: ApiClient, id: string): Promise<Assignment> {
  return api.request('POST', `/assignments/${id}/receipt`, { body: {} });
}

export function declineAssignment(api: ApiClient, id: string, reason: string): Promise<Assignment> {
  return api.request('POST', `/assignments/${id}/decline`, { body: { reason } });
}

export function listHospitalOptions(api: ApiClient, id: string): Promise<List<HospitalOption>> {
  return api.request('GET', `/assignments/${id}/hospitals`);
}
