import type { Alert, AlertReach, AlertRequest, ManagedAlert } from '@dispatch/common/api/alerts';
import type { List } from '@dispatch/common/api/fields';
import type { AlertArea } from '@dispatch/common/domain/alert-area';
import type { ApiClient } from './api-client';

export function listAlerts(api: ApiClient): Promise<List<Alert>> {
  return api.request('GET', '/alerts');
}

export function listManagedAlerts(api: ApiClient): Promise<List<ManagedAlert>> {
  return api.request('GET', '/alerts/managed');
}

export function getProvinceArea(api: ApiClient): Promise<AlertArea> {
  return api.request('GET', '/alerts/province-area');
}

export function getAlertReach(api: ApiClient, body: AlertArea): Promise<AlertReach> {
  return api.request('POST', '/alerts/reach', { body });
}

export function saveAlert(api: ApiClient, id: string, body: AlertRequest): Promise<ManagedAlert> {
  return api.request('PUT', `/alerts/${id}`, { body });
}

export function withdrawAlert(api: ApiClient, id: string): Promise<ManagedAlert> {
  return api.request('POST', `/alerts/${id}/withdrawal`);
}
