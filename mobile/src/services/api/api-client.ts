import { SECOND_MS } from '@dispatch/common/domain/durations';
import { createFetch } from 'ofetch';
import type { Network } from '../device';
import type { Scheduler } from '../scheduler';
import type { ServerClock } from '../server-clock';
import type { SessionManager } from '../session-manager';
import { createResponseError, RequestError } from './request-error';

export const REQUEST_TIMEOUT_MS = 12 * SECOND_MS;

interface RequestOptions {
  body?: object;
  query?: object;
  timeoutMs?: number;
  signal?: AbortSignal;
  /** Defaults to the current session's. */
  token?: string;
}

interface ApiClientDependencies {
  network: Network;
  session: SessionManager;
  clock: ServerClock;
  scheduler: Scheduler;
}

export interface ApiClient {
  baseUrl: string;
  /** Makes one attempt. Rejects with a RequestError. */
  request<Result>(
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    path: string,
    options?: RequestOptions,
  ): Promise<Result>;
}

/** Ends an attempt at its deadline even if the native request never reports its cancellation. */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

export function createApiClient(
  baseUrl: string,
  { network, session, clock, scheduler }: ApiClientDependencies,
): ApiClient {
  const fetchJson = createFetch({
    fetch: network.fetch,
    defaults: { baseURL: baseUrl, retry: false, ignoreResponseError: true },
  });

  return {
    baseUrl,
    async request(method, path, options = {}) {
      const { body, query, signal, timeoutMs = REQUEST_TIMEOUT_MS } = options;
      const token = options.token ?? session.store.getState()?.token;
      const headers = token ? { Authorization: `Bearer ${token}` } : undefined;
      // The timeout option of ofetch does not cover reading the body.
      const controller = new AbortController();
      const cancelDeadline = scheduler.startTimer(() => controller.abort(), timeoutMs);
      signal?.addEventListener('abort', () => controller.abort());
      const startedAtMs = Date.now();
      const pendingResponse = fetchJson.raw(path, {
        method,
        body,
        query,
        headers,
        signal: controller.signal,
        // JSON.parse rejects a captive portal's HTML, which arrives with status 200.
        parseResponse: JSON.parse,
      });
      const response = await Promise.race([pendingResponse, rejectOnAbort(controller.signal)])
        .catch((error: Error) => {
          throw new RequestError('unreachable', error.message);
        })
        .finally(cancelDeadline);

      if (response.ok && response._data) {
        clock.synchronize(response.headers, Date.now() - startedAtMs);
        return response._data;
      }
      const error = createResponseError(response.status, response._data);
      if (error.code === 'unauthenticated' && token && token === session.store.getState()?.token) {
        await session.expireSession();
      }
      throw error;
    },
  };
}
