import { DAY_MS, HOUR_MS } from '@dispatch/common/domain/durations';
import { expect, test } from 'vitest';
import { correctFixTime } from './fix-time';

const SERVER_TIME_MS = Date.parse('2027-01-08T05:00:00Z');
const PHONE_TIME_MS = SERVER_TIME_MS - 8 * HOUR_MS;

test.each([
  ["by the phone's wrong clock", PHONE_TIME_MS - 3000, 3000],
  ['by the satellites', SERVER_TIME_MS - 3000, 3000],
  ['next year', SERVER_TIME_MS + 365 * DAY_MS, 0],
])('corrects a fix that is dated %s', (_source, recordedAtMs, expectedAgeMs) => {
  const fix = { recordedAt: new Date(recordedAtMs).toISOString() };

  const { recordedAt } = correctFixTime(fix, PHONE_TIME_MS, SERVER_TIME_MS);

  expect(SERVER_TIME_MS - Date.parse(recordedAt)).toBe(expectedAgeMs);
});
