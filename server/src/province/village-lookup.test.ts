import { expect, test } from 'vitest';
import { createGridProvince, parseGridPoint } from '../../../test/support/grid-province';

/** The sea is to the north, and another province to the south. */
const province = createGridProvince({
  villages: { West: '0,0 1000,0 1000,1000 0,1000', East: '1020,0 2000,0 2000,1000 1020,1000' },
  land: ['0,-5000 2000,-5000 2000,1000 0,1000'],
});

test.each([
  ['inside a boundary', '1500,500', 'East'],
  ['in a gap between boundaries', '1005,500', 'West'],
  ['on a boat near the coast', '1500,2500', 'East'],
  ['far out at sea', '1500,3500', undefined],
  ['on the land of the next province', '1500,-300', undefined],
])('resolves a point %s (%s) to village %s', (_description, point, expectedName) => {
  expect(province.findVillage(parseGridPoint(point))?.name).toBe(expectedName);
});
