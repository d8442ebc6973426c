import { QueryClient, QueryObserver } from '@tanstack/query-core';
import { expect, onTestFinished, test } from 'vitest';
import { refreshQueries } from './refresh-queries';

const queryKey = ['queue'];

/** An observed query with its first fetch in flight. `resolvers` completes each fetch. */
function observeQuery() {
  const queryClient = new QueryClient();
  const resolvers = [];
  const queryFn = () => new Promise((resolve) => resolvers.push(resolve));
  onTestFinished(new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => undefined));
  return { queryClient, resolvers };
}

function emitBurst(queryClient) {
  for (let index = 0; index < 50; index++) refreshQueries(queryClient, { queryKey });
}

test('shows the result of a fetch that was in flight during a burst of events', async () => {
  const { queryClient, resolvers } = observeQuery();
  queryClient.setQueryData(queryKey, 'stored');

  emitBurst(queryClient);
  resolvers[0]('first');

  await expect.poll(() => queryClient.getQueryData(queryKey)).toBe('first');
});

test('fetches exactly once more after a burst of events', async () => {
  const { queryClient, resolvers } = observeQuery();

  emitBurst(queryClient);
  resolvers[0]('first');
  await expect.poll(() => resolvers).toHaveLength(2);
  resolvers[1]('second');

  await expect.poll(() => queryClient.isFetching()).toBe(0);
  expect(resolvers).toHaveLength(2);
});
