import type {
  HotlineDirectory,
  HotlineRequest,
  OfficeNumbers,
} from '@dispatch/common/api/hotlines';
import type { ApiClient } from './api-client';

export function getHotlineDirectory(api: ApiClient): Promise<HotlineDirectory> {
  return api.request('GET', '/hotlines');
}

export function saveHotline(
  api: ApiClient,
  { id, ...body }: HotlineRequest & { id: string },
): Promise<HotlineDirectory> {
  return api.request('PUT', `/hotlines/${id}`, { body });
}

export function deleteHotline(api: ApiClient, id: string): Promise<HotlineDirectory> {
  return api.request('DELETE', `/hotlines/${id}`);
}

export function reorderHotlines(api: ApiClient, ids: string[]): Promise<HotlineDirectory> {
  return api.request('PUT', '/hotlines/order', { body: { ids } });
}

export function saveOfficeNumbers(api: ApiClient, body: OfficeNumbers): Promise<HotlineDirectory> {
  return api.request('PUT', '/office-numbers', { body });
}
