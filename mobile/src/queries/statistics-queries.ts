import type { Period, Statistics } from '@dispatch/common/api/statistics';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../app-context';
import { getIncidentCsvUrl, getStatistics } from '../services/api/statistics-endpoints';

/** A tab stays mounted, so `isVisible` stops the query behind other tabs and refetches on return. */
export function useStatistics(period: Period, isVisible: boolean): UseQueryResult<Statistics> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['statistics', period],
    queryFn: () => getStatistics(api, period),
    enabled: isVisible,
  });
}

export function useCsvExport(period: Period): UseMutationResult<void, Error, void> {
  const { api, session, device } = useServices();
  return useMutation({
    mutationFn: () =>
      device.launcher.shareCsv({
        url: getIncidentCsvUrl(api, period),
        headers: { Authorization: `Bearer ${session.store.getState()?.token}` },
        fileName: `incidents-${period.from}-to-${period.to}.csv`,
      }),
  });
}
