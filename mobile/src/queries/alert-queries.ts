import type { Alert, AlertReach, AlertRequest, ManagedAlert } from '@dispatch/common/api/alerts';
import type { AlertArea } from '@dispatch/common/domain/alert-area';
import { MINUTE_MS } from '@dispatch/common/domain/durations';
import {
  skipToken,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../app-context';
import {
  getAlertReach,
  listAlerts,
  listManagedAlerts,
  saveAlert,
  withdrawAlert,
} from '../services/api/alert-endpoints';
import { ALERTS_KEY, PROVINCE_KEY } from '../services/query-keys';
import { useInvalidatingMutation } from './use-invalidating-mutation';
import { useStoredQuery } from './use-stored-query';

/** An event can be lost between a commit and its NOTIFY. */
const REFETCH_INTERVAL_MS = 5 * MINUTE_MS;

/** A stored result can hold alerts that have expired since: screens use `useActiveAlerts`. */
export function useAlerts(): UseQueryResult<Alert[]> {
  const { api } = useServices();
  return useStoredQuery({
    queryKey: [ALERTS_KEY, 'active'],
    queryFn: async () => (await listAlerts(api)).items,
    scope: 'account',
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useManagedAlerts(): UseQueryResult<ManagedAlert[]> {
  const { api } = useServices();
  return useStoredQuery({
    queryKey: [ALERTS_KEY, 'managed'],
    queryFn: async () => (await listManagedAlerts(api)).items,
    scope: 'account',
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useAlertReach(area: AlertArea | null): UseQueryResult<AlertReach> {
  const { api } = useServices();
  return useQuery({
    queryKey: [PROVINCE_KEY, 'alert-reach', area],
    queryFn: area ? () => getAlertReach(api, area) : skipToken,
    staleTime: Infinity,
  });
}

export function useSaveAlert(id: string): UseMutationResult<ManagedAlert, Error, AlertRequest> {
  return useInvalidatingMutation([ALERTS_KEY], (api, request) => saveAlert(api, id, request));
}

export function useWithdrawAlert(id: string): UseMutationResult<ManagedAlert, Error, void> {
  return useInvalidatingMutation([ALERTS_KEY], (api) => withdrawAlert(api, id));
}
