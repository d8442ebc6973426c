import { expect, test } from 'vitest';
import { getRemainingRoute, isRerouteDue } from './remaining-route';

const geometry = {
  type: 'LineString',
  coordinates: [
    [125, 9],
    [125.01, 9],
    [125.01, 9.01],
  ],
};

test('drops the vertices behind the position', () => {
  expect(getRemainingRoute(geometry, { lng: 125.01, lat: 9.005 })).toEqual({
    coordinates: [
      [125.01, 9.005],
      [125.01, 9.01],
    ],
    isOffRoute: false,
  });
});

test('is off route 200 m from the line', () => {
  expect(getRemainingRoute(geometry, { lng: 125.005, lat: 9.002 }).isOffRoute).toBe(true);
});

const firstPosition = { lat: 9, lng: 125, recordedAt: '2027-01-08T00:00:00Z' };

test('reroutes at the first position off the route', () => {
  expect(isRerouteDue([], firstPosition)).toBe(true);
});

test.each([
  ['1 km in 5 s', { lat: 9.01, recordedAt: '2027-01-08T00:00:05Z' }, false],
  ['10 m in 10 min', { lat: 9.0001, recordedAt: '2027-01-08T00:10:00Z' }, false],
  ['1 km in 2 min', { lat: 9.01, recordedAt: '2027-01-08T00:02:00Z' }, true],
])('isRerouteDue after a movement of %s', (_movement, changes, expected) => {
  expect(isRerouteDue([firstPosition], { ...firstPosition, ...changes })).toBe(expected);
});

test('waits 4 min after the third reroute', () => {
  const position = { lat: 9.01, lng: 125, recordedAt: '2027-01-08T00:03:59Z' };

  expect(isRerouteDue(Array(3).fill(firstPosition), position)).toBe(false);
});
