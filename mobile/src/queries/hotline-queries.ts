import type { HotlineDirectory } from '@dispatch/common/api/hotlines';
import { MINUTE_MS } from '@dispatch/common/domain/durations';
import { NATIONAL_EMERGENCY_NUMBER } from '@dispatch/common/domain/phone-number';
import { type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../app-context';
import type { ApiClient } from '../services/api/api-client';
import { getHotlineDirectory } from '../services/api/hotline-endpoints';
import { HOTLINES_KEY } from '../services/query-keys';
import { useInvalidatingMutation } from './use-invalidating-mutation';
import { useStoredQuery } from './use-stored-query';

/** The root layout calls this too, so that the directory is stored before it is needed. */
export function useHotlineDirectory(): UseQueryResult<HotlineDirectory> {
  const { api } = useServices();
  return useStoredQuery({
    queryKey: [HOTLINES_KEY],
    queryFn: () => getHotlineDirectory(api),
    scope: 'public',
    staleTime: MINUTE_MS,
  });
}

/** `dispatchNumber` falls back to the national emergency number. */
export function useOfficeNumbers(): { dispatchNumber: string; smsNumber: string | null } {
  const { data } = useHotlineDirectory();
  return {
    dispatchNumber: data?.dispatchNumber ?? NATIONAL_EMERGENCY_NUMBER,
    smsNumber: data?.smsNumber ?? null,
  };
}

export function useDirectoryMutation<Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<HotlineDirectory>,
): UseMutationResult<HotlineDirectory, Error, Variables> {
  return useInvalidatingMutation([HOTLINES_KEY], sendRequest);
}
