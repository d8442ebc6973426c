import type { AuditEntry, AuditQuery } from '@dispatch/common/api/audit';
import type { List } from '@dispatch/common/api/fields';
import type { ApiClient } from './api-client';

export function listAuditEntries(api: ApiClient, query: AuditQuery): Promise<List<AuditEntry>> {
  return api.request('GET', '/audit-entries', { query });
}
