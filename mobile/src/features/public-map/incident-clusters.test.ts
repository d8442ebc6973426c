import { expect, test } from 'vitest';
import { clusterIncidents } from './incident-clusters';

const STREET_DEGREES_PER_DP = 0.00001;
const PROVINCE_DEGREES_PER_DP = 0.002;
const INCIDENTS = [
  { id: 'first', lat: 11.5, lng: 127.5 },
  { id: 'sameCell', lat: 11.5, lng: 127.5 },
  { id: 'nextCell', lat: 11.5045, lng: 127.5 },
  { id: 'distant', lat: 12, lng: 127.5 },
];

function listClusteredIds(degreesPerDp) {
  return clusterIncidents(INCIDENTS, degreesPerDp).map(({ incidents }) =>
    incidents.map(({ id }) => id),
  );
}

test('groups only the incidents of one cell at street scale', () => {
  expect(listClusteredIds(STREET_DEGREES_PER_DP)).toEqual([
    ['first', 'sameCell'],
    ['nextCell'],
    ['distant'],
  ]);
});

test('groups adjacent cells at province scale', () => {
  expect(listClusteredIds(PROVINCE_DEGREES_PER_DP)).toEqual([
    ['first', 'sameCell', 'nextCell'],
    ['distant'],
  ]);
});
