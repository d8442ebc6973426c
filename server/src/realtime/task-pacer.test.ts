import { performance } from 'node:perf_hooks';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { BUSY_BATCH_SIZE, createTaskPacer, IDLE_BATCH_SIZE } from './task-pacer';

const TASK_INDEXES = [...Array(100).keys()];

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout'] }));
afterEach(() => void vi.useRealTimers().restoreAllMocks());

/** The returned list grows by the index of each task that runs. */
function scheduleTasks(utilization) {
  vi.spyOn(performance, 'eventLoopUtilization').mockReturnValue({ utilization });
  const scheduleTask = createTaskPacer();
  const completedIndexes = [];
  for (const index of TASK_INDEXES) scheduleTask(() => completedIndexes.push(index));
  return completedIndexes;
}

test('runs the first task at once', () => {
  expect(scheduleTasks(1)).toEqual([0]);
});

test.each([
  [IDLE_BATCH_SIZE, 0.1],
  [BUSY_BATCH_SIZE, 0.95],
])('runs a batch of %i at an event loop utilization of %f', (batchSize, utilization) => {
  const completedIndexes = scheduleTasks(utilization);

  vi.advanceTimersToNextTimer();

  expect(completedIndexes).toHaveLength(1 + batchSize);
});

test('runs every task in order although the event loop stays busy', () => {
  const completedIndexes = scheduleTasks(1);

  vi.runAllTimers();

  expect(completedIndexes).toEqual(TASK_INDEXES);
});
