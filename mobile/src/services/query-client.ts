import { focusManager, QueryClient } from '@tanstack/query-core';
import { isPermanentError } from './api/request-error';
import type { SessionManager } from './session-manager';

export function createQueryClient(session: SessionManager): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The system's connectivity flag is unreliable on weak signal, so every request is tried.
      queries: {
        networkMode: 'always',
        // In the background a retry would wait for the foreground, and block every refetch until then.
        retry: (failureCount, error) =>
          failureCount < 1 && !isPermanentError(error) && focusManager.isFocused(),
        // The realtime client requests this refetch.
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
  session.onTokenChange(() => queryClient.clear());
  return queryClient;
}
