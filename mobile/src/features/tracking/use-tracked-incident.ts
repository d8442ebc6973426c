import type { IncidentDetail } from '@dispatch/common/api/incidents';
import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import { useIncident } from '../../queries/incident-queries';

type TrackedIncidentQuery = Pick<
  UseQueryResult<IncidentDetail>,
  'data' | 'dataUpdatedAt' | 'error' | 'isFetching' | 'refetch'
>;

/**
 * Until the detail has loaded, uses the server's response to the request, so that the citizen reads
 * "Sent" even when the signal fails right after it.
 */
export function useTrackedIncident(id: string): TrackedIncidentQuery {
  const { clock, outbox } = useServices();
  const query = useIncident(id);
  const response = useStore(
    outbox.store,
    ({ outcomes }) => outcomes.findLast(({ incident }) => incident?.id === id)?.incident,
  );
  if (query.data || !response) return query;
  return {
    data: {
      ...response,
      locatedAt: response.createdAt,
      isReporterAtScene: false,
      contactName: null,
      contactPhone: null,
      updates: [],
      media: [],
    },
    dataUpdatedAt: clock.toPhoneTimeMs(response.updatedAt),
    error: query.error,
    isFetching: query.isFetching,
    refetch: query.refetch,
  };
}
