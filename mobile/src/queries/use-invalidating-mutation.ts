import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../app-context';
import type { ApiClient } from '../services/api/api-client';

/** A write that is never queued. It is pending until the queries under `resourceKeys` show it. */
export function useInvalidatingMutation<Variables = void, Result = unknown>(
  resourceKeys: string[],
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: () =>
      Promise.all(resourceKeys.map((key) => queryClient.invalidateQueries({ queryKey: [key] }))),
  });
}
