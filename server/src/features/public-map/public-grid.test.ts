import { getDistanceM } from '@dispatch/common/domain/coordinates';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getCellCenter } from './public-grid';

const HALF_CELL_DIAGONAL_M = 355;
const coordinatesArbitrary = fc.record({
  lat: fc.double({ min: 4, max: 21, noNaN: true }),
  lng: fc.double({ min: 116, max: 128, noNaN: true }),
});

test('moves a point by at most half the diagonal of a 500 m cell', () => {
  const property = fc.property(coordinatesArbitrary, (point) => {
    expect(getDistanceM(point, getCellCenter(point))).toBeLessThan(HALF_CELL_DIAGONAL_M);
  });

  fc.assert(property, { seed: 1 });
});

test('gives one result for every point up to 240 m east, west, north and south of a center', () => {
  const offsetArbitrary = fc.integer({ min: -216, max: 216 }).map((offset) => offset / 100_000);
  const property = fc.property(
    coordinatesArbitrary,
    offsetArbitrary,
    offsetArbitrary,
    (point, latOffset, lngOffset) => {
      const center = getCellCenter(point);
      expect(getCellCenter({ lat: center.lat + latOffset, lng: center.lng + lngOffset })).toEqual(
        center,
      );
    },
  );

  fc.assert(property, { seed: 1 });
});
