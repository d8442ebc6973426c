import { expect, test } from 'vitest';
import { hasRequestAtOtherScene } from './other-scene';

const PIN = { lat: 9.78, lng: 125.49 };
const DISTANT_SOS = { kind: 'repeated_sos', location: { lat: 9.8, lng: 125.49 } };
const UNLOCATED_SOS = { kind: 'repeated_sos', location: null };

test.each([
  [true, 'an SOS 2 km from the pin', true, [DISTANT_SOS]],
  [true, 'an unlocated SOS during a report for someone else', false, [UNLOCATED_SOS]],
  [false, 'an unlocated SOS from the scene', true, [UNLOCATED_SOS]],
  [false, 'a pin set after the SOS', true, [DISTANT_SOS, { kind: 'pin_moved', location: PIN }]],
  [false, 'a single report for someone else', false, []],
])('is %s for %s', (expected, _description, isReporterAtScene, updates) => {
  expect(hasRequestAtOtherScene({ ...PIN, isReporterAtScene, updates })).toBe(expected);
});
