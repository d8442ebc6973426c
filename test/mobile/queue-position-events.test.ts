import { INCIDENT_LIST_KEY } from '@dispatch/mobile/src/services/query-keys';
import { QueryClient } from '@tanstack/query-core';
import { applyServerEvent } from '../../mobile/src/queries/apply-server-event';

test("leaves the queue's query unchanged for a position event, so that no row renders", () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const queryKey = [INCIDENT_LIST_KEY, 'open'];
  queryClient.setQueryData(queryKey, [{ id: 'incident', assignments: [{ unitId: 'unit' }] }]);
  const expectedState = queryClient.getQueryState(queryKey);
  const position = { unitId: 'unit', lat: 9, lng: 125, recordedAt: '2027-01-08T10:00:00Z' };

  applyServerEvent(queryClient, { type: 'unit_position', incidentId: 'incident', position });

  expect(queryClient.getQueryState(queryKey)).toBe(expectedState);
});
