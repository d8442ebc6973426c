import { expect, test } from 'vitest';
import { getEtaMinutes, getStraightLineEtaMinutes } from './eta';

test('rounds a duration up to whole minutes', () => {
  expect(getEtaMinutes(121)).toBe(3);
});

test('returns one minute when the duration is zero', () => {
  expect(getEtaMinutes(0)).toBe(1);
});

test('estimates 10 km in a straight line as 15 minutes', () => {
  expect(getStraightLineEtaMinutes(10_000)).toBe(15);
});
