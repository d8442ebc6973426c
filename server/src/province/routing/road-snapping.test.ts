import { toCoordinates } from '@dispatch/common/domain/coordinates';
import { expect, test } from 'vitest';
import { createGridProvince, findGridRoute } from '../../../../test/support/grid-province';

/** The shore is 20 m north of the road, and the islets are across 100 m and 15 m of water. */
const coast = createGridProvince({
  roads: [{ points: '0,0 2000,0' }],
  villages: {
    Mainland: '-500,-9000 2500,-9000 2500,20 -500,20',
    Islet: '800,120 1200,120 1200,400 800,400',
    NearIslet: '200,35 400,35 400,200 200,200',
  },
});

test.each([
  ['on a roadless islet near the road', '1000,150'],
  ['across a narrow channel', '300,100'],
  ['far out at sea', '1800,900'],
  ['more than 3 km inland', '1000,-3100'],
])('finds no road route to a point %s', (_description, destination) => {
  expect(findGridRoute(coast, '0,0', destination)).toMatchObject({
    hasRoadRoute: false,
    etaSource: 'straight_line',
    geometry: null,
  });
});

test('finds a road route to a stilt house just off the shore', () => {
  expect(findGridRoute(coast, '0,0', '1800,90').hasRoadRoute).toBe(true);
});

test('adds the walk to a point far from the road', () => {
  const route = findGridRoute(coast, '0,0', '900,-2100');

  // 900 m at 20 km/h, then 2,000 m beyond the roadside at 4 km/h.
  expect(route).toMatchObject({ distanceM: 2900, etaMinutes: 33 });
});

test('ignores an isolated fragment beside the network', () => {
  const province = createGridProvince({
    roads: [{ points: '0,0 2000,0' }, { points: '0,80 100,80' }],
  });

  expect(findGridRoute(province, '50,80', '2000,0')).toMatchObject({
    hasRoadRoute: true,
    distanceM: 1950,
  });
});

test('routes on the short road of an island', () => {
  const province = createGridProvince({
    roads: [{ points: '0,0 2000,0' }, { points: '900,200 1100,200' }],
    villages: {
      Mainland: '-500,-500 2500,-500 2500,20 -500,20',
      Islet: '800,120 1200,120 1200,400 800,400',
    },
  });

  const { geometry } = findGridRoute(province, '900,200', '1100,200');

  expect(province.findVillage(toCoordinates(geometry.coordinates[0])).name).toBe('Islet');
});

test('starts on a one-way road that cannot be entered', () => {
  const province = createGridProvince({
    roads: [{ points: '0,0 2000,0' }, { points: '500,50 0,50 0,0', oneway: 'yes' }],
  });

  expect(findGridRoute(province, '500,50', '1000,0').distanceM).toBe(1550);
});

test('does not end in a tunnel below the destination', () => {
  const province = createGridProvince({
    roads: [{ points: '0,0 0,60 2000,60' }, { points: '0,0 2000,0', tunnel: 'yes' }],
  });

  expect(findGridRoute(province, '0,0', '1000,0').distanceM).toBe(1060);
});
