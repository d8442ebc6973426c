import { QueryClient, QueryObserver } from '@tanstack/query-core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { HOTLINES_KEY, INCIDENT_KEY, PROVINCE_KEY } from '../services/query-keys';
import { pollCitizenQueries, refetchLiveQueries, SLOW_POLLING_INTERVAL_MS } from './live-queries';

/** An observed query whose data is `ageMs` old. */
function observeQuery(key, ageMs = 0) {
  const queryClient = new QueryClient();
  const queryFn = vi.fn(async () => 'fetched');
  const observer = new QueryObserver(queryClient, {
    queryKey: [key],
    queryFn,
    initialData: 'stored',
    initialDataUpdatedAt: Date.now() - ageMs,
    refetchOnMount: false,
    retry: false,
  });
  onTestFinished(observer.subscribe(() => undefined));
  return { queryClient, queryFn, observer };
}

test("a citizen's poll fetches a recent incident", () => {
  const { queryClient, queryFn } = observeQuery(INCIDENT_KEY);

  pollCitizenQueries(queryClient);

  expect(queryFn).toHaveBeenCalledOnce();
});

test("a citizen's poll skips recent hotlines", () => {
  const { queryClient, queryFn } = observeQuery(HOTLINES_KEY);

  pollCitizenQueries(queryClient);

  expect(queryFn).not.toHaveBeenCalled();
});

test("a citizen's poll fetches hotlines after SLOW_POLLING_INTERVAL_MS", () => {
  const { queryClient, queryFn } = observeQuery(HOTLINES_KEY, SLOW_POLLING_INTERVAL_MS);

  pollCitizenQueries(queryClient);

  expect(queryFn).toHaveBeenCalledOnce();
});

test("a citizen's poll repeats a fetch that failed", async () => {
  const { queryClient, queryFn, observer } = observeQuery(HOTLINES_KEY);
  queryFn.mockRejectedValueOnce(new Error('The server is unreachable'));
  await observer.refetch();

  pollCitizenQueries(queryClient);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('a refetch skips province data', () => {
  const { queryClient, queryFn } = observeQuery(PROVINCE_KEY, SLOW_POLLING_INTERVAL_MS);

  refetchLiveQueries(queryClient);

  expect(queryFn).not.toHaveBeenCalled();
});
