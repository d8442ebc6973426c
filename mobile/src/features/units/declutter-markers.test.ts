import { expect, test } from 'vitest';
import { declutterMarkers } from './declutter-markers';

/** About 111 m apart. */
const MARKERS = [
  { id: 'unit', lat: 9.001, lng: 125, icon: 'truck' },
  { id: 'incident', lat: 9, lng: 125, icon: 'flame' },
];

test('keeps icons that are further apart than minDistanceM', () => {
  expect(declutterMarkers(MARKERS, 100)).toEqual(MARKERS);
});

test('turns the earlier of two overlapping icons into a dot', () => {
  expect(declutterMarkers(MARKERS, 200)).toEqual([{ ...MARKERS[0], icon: undefined }, MARKERS[1]]);
});
