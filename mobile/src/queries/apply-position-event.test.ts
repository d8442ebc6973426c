import { environmentManager, QueryClient, QueryObserver } from '@tanstack/query-core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { CREW_STATE_KEY, UNIT_LIST_KEY } from '../services/query-keys';
import { applyUnitPosition } from './apply-position-event';
import { getRefetchDelayMs, STAFF_REFETCH_INTERVAL_MS } from './refetch-intervals';

const olderPosition = { unitId: 'unit', recordedAt: '2027-01-08T05:00:00.000Z' };
const newerPosition = { unitId: 'unit', recordedAt: '2027-01-08T05:00:05.000Z' };

function createUnitList(position) {
  return [{ id: 'unit', position }];
}

test('ignores an event that is older than the held position', () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(UNIT_LIST_KEY, createUnitList(newerPosition));

  applyUnitPosition(queryClient, { position: olderPosition });

  expect(queryClient.getQueryData(UNIT_LIST_KEY)).toEqual(createUnitList(newerPosition));
});

test("keeps an event's position when an older response arrives after it", async () => {
  const queryClient = new QueryClient();
  const response = queryClient.fetchQuery({
    queryKey: UNIT_LIST_KEY,
    queryFn: async () => createUnitList(olderPosition),
  });

  applyUnitPosition(queryClient, { position: newerPosition });
  await response;

  expect(queryClient.getQueryData(UNIT_LIST_KEY)).toEqual(createUnitList(newerPosition));
});

test('refetches every 10 s although a position event arrives every 3 s', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  // Without a window, query-core assumes a server and starts no interval.
  environmentManager.setIsServer(() => false);
  const queryClient = new QueryClient();
  const queryFn = vi.fn(async () => ({ unit: { id: 'unit' } }));
  new QueryObserver(queryClient, {
    queryKey: [CREW_STATE_KEY],
    queryFn,
    refetchInterval: ({ state }) => getRefetchDelayMs(state, STAFF_REFETCH_INTERVAL_MS),
  }).subscribe(() => undefined);
  setInterval(() => {
    const position = { unitId: 'unit', recordedAt: new Date().toISOString() };
    applyUnitPosition(queryClient, { position });
  }, 3000);

  await vi.advanceTimersByTimeAsync(31_000);

  expect(queryFn).toHaveBeenCalledTimes(4);
});
