import { HOUR_MS, MINUTE_MS } from '@dispatch/common/domain/durations';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createServerClock } from './server-clock';

const NOW_MS = Date.parse('2027-01-08T05:00:00.000Z');
const emptyStorage = { getString: () => undefined, set: () => undefined };

beforeEach(() => void vi.setSystemTime(NOW_MS));
afterEach(() => void vi.useRealTimers());

function createHeaders(dateMs, cacheControl = 'no-store') {
  return new Headers({ date: new Date(dateMs).toUTCString(), 'cache-control': cacheControl });
}

test("corrects a phone's clock that is an hour fast", () => {
  const clock = createServerClock(emptyStorage);

  clock.synchronize(createHeaders(NOW_MS - HOUR_MS), 600);

  expect(clock.getTimeMs()).toBe(NOW_MS - HOUR_MS);
});

test('ignores a response that the HTTP cache may have replayed', () => {
  const clock = createServerClock(emptyStorage);

  clock.synchronize(createHeaders(NOW_MS - HOUR_MS, 'public, max-age=3600'), 5);

  expect(clock.getTimeMs()).toBe(NOW_MS);
});

test('ignores the age of a response that a suspended app reads late', () => {
  const clock = createServerClock(emptyStorage);

  clock.synchronize(createHeaders(NOW_MS - MINUTE_MS), MINUTE_MS);

  expect(clock.getTimeMs()).toBe(NOW_MS);
});
