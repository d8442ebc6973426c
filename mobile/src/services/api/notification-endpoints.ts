import type { Inbox } from '@dispatch/common/api/notifications';
import type { ApiClient } from './api-client';

export function getInbox(api: ApiClient, afterId: string): Promise<Inbox> {
  return api.request('GET', '/me/notifications', { query: { afterId } });
}

export function saveReadMark(api: ApiClient, lastReadId: string): Promise<unknown> {
  return api.request('PUT', '/me/notifications/read-mark', { body: { lastReadId } });
}

export function savePushToken(api: ApiClient, pushToken: string): Promise<unknown> {
  return api.request('PUT', '/me/push-token', { body: { pushToken } });
}
