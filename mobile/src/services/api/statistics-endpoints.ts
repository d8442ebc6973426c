import type { Period, Statistics } from '@dispatch/common/api/statistics';
import type { ApiClient } from './api-client';

export function getStatistics(api: ApiClient, query: Period): Promise<Statistics> {
  return api.request('GET', '/statistics', { query });
}

export function getIncidentCsvUrl(api: ApiClient, { from, to }: Period): string {
  return `${api.baseUrl}/statistics/incidents.csv?from=${from}&to=${to}`;
}
