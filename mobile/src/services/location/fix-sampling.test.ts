import { expect, test } from 'vitest';
import { sampleFixes, shouldSendFix } from './fix-sampling';

const METERS_PER_DEGREE = 111_195;

function createFix(seconds, distanceM, accuracyM = 5) {
  return {
    lat: distanceM / METERS_PER_DEGREE,
    lng: 0,
    accuracyM,
    recordedAt: new Date(seconds * 1000).toISOString(),
  };
}

test.each([
  ['moving, after 3 s', createFix(3, 50), false],
  ['moving, after 4.9 s', createFix(4.9, 50), true],
  ['stationary, after 25 s', createFix(25, 3), false],
  ['stationary, after 30 s', createFix(30, 3), true],
  ['displaced by less than its accuracy, after 5 s', createFix(5, 50, 80), false],
  ['older than the previous fix', createFix(-60, 500), false],
])('decides on a fix that is %s', (_condition, fix, expected) => {
  expect(shouldSendFix(createFix(0, 0), fix)).toBe(expected);
});

test('orders shuffled fixes and drops repeated ones', () => {
  const [first, second, third] = [createFix(0, 0), createFix(5, 50), createFix(10, 100)];

  expect(sampleFixes(null, [third, first, second, first], 10_000)).toEqual([first, second, third]);
});

test('accepts a fix after the clock has been set back', () => {
  const fix = createFix(0, 0);

  expect(sampleFixes(createFix(3600, 0), [fix], 0)).toEqual([fix]);
});
