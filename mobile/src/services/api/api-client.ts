import type { ErrorBody } from '@dispatch/common/api/error-codes';
import { SECOND_MS } from '@dispatch/common/domain/durations';
import { createFetch, type FetchResponse } from 'ofetch';
import pLimit from 'p-limit';
import type { Network } from '../device';
import type { Scheduler } from '../scheduler';
import type { ServerClock } from '../server-clock';
import type { SessionManager } from '../session-manager';
import { createResponseError, RequestError } from './request-error';

export const REQUEST_TIMEOUT_MS = 12 * SECOND_MS;
/** Android runs five requests to a host at a time, so stalled reads could make an SOS wait. */
export const MAX_CONCURRENT_READS = 3;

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

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface ApiClient {
  baseUrl: string;
  /** Makes one attempt. Rejects with a RequestError. */
  request<Result>(method: Method, path: string, options?: RequestOptions): Promise<Result>;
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
    // JSON.parse rejects a captive portal's HTML, which arrives with status 200.
    defaults: {
      baseURL: baseUrl,
      retry: false,
      ignoreResponseError: true,
      parseResponse: JSON.parse,
    },
  });
  const limitReads = pLimit(MAX_CONCURRENT_READS);

  return {
    baseUrl,
    async request<Result>(method: Method, path: string, options: RequestOptions = {}) {
      const { body, query, signal, timeoutMs = REQUEST_TIMEOUT_MS } = options;
      const token = options.token ?? session.store.getState()?.token;
      const headers = token ? { Authorization: `Bearer ${token}` } : undefined;
      // The timeout option of ofetch does not cover reading the body.
      const controller = new AbortController();
      const cancelDeadline = scheduler.startTimer(() => controller.abort(), timeoutMs);
      signal?.addEventListener('abort', () => controller.abort());
      const startedAtMs = Date.now();
      const abortRejection = rejectOnAbort(controller.signal);
      function sendRequest(): Promise<FetchResponse<Result & Partial<ErrorBody>>> {
        const init = { method, body, query, headers, signal: controller.signal };
        return Promise.race([fetchJson.raw(path, init), abortRejection]);
      }
      const pendingResponse = method === 'GET' ? limitReads(sendRequest) : sendRequest();
      const response = await Promise.race([pendingResponse, abortRejection])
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
