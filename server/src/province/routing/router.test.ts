import { feature, length } from '@turf/turf';
import { expect, test } from 'vitest';
import {
  createGridProvince,
  findGridRoute,
  parseGridPoint,
} from '../../../../test/support/grid-province';

const RING = '0,0 1000,0 1000,500 0,500 0,0';

function closeRoadAt(province, point) {
  province.setClosedPoints([province.findRoadSection(parseGridPoint(point))]);
}

test('rounds the duration at the speed of the road class up to minutes', () => {
  const province = createGridProvince({ roads: [{ points: '0,0 6000,0', highway: 'primary' }] });

  expect(findGridRoute(province, '0,0', '6000,0')).toMatchObject({
    distanceM: 6000,
    etaMinutes: 8,
    etaSource: 'road',
  });
});

test('prefers a longer road that is faster', () => {
  const province = createGridProvince({
    roads: [{ points: '0,0 1000,0' }, { points: '0,0 0,300 1000,300 1000,0', highway: 'trunk' }],
  });

  expect(findGridRoute(province, '0,0', '1000,0').distanceM).toBe(1600);
});

test('drives directly between two points of one edge', () => {
  const province = createGridProvince({ roads: [{ points: RING }] });

  expect(findGridRoute(province, '700,0', '300,0').distanceM).toBe(400);
});

test('drives around the block to a point behind on a one-way road', () => {
  const province = createGridProvince({ roads: [{ points: RING, oneway: 'yes' }] });

  expect(findGridRoute(province, '700,0', '300,0').distanceM).toBe(2600);
});

test.each([
  ['700,0', '1000,300'],
  ['1000,300', '700,0'],
  ['300,0', '300,500'],
  ['-300,0', '1500,500'],
  ['0,0', '1000,500'],
  ['300,0', '300,0'],
])('draws a line as long as the route from %s to %s', (origin, destination) => {
  const province = createGridProvince({
    roads: [{ points: RING }, { points: '-500,0 0,0' }, { points: '2000,500 1000,500' }],
  });

  const { geometry, distanceM } = findGridRoute(province, origin, destination);

  expect(length(feature(geometry), { units: 'meters' })).toBeCloseTo(distanceM, 0);
});

test('estimates several origins in their order, with the fallback for one off the network', () => {
  const province = createGridProvince({ roads: [{ points: RING }] });
  const origins = ['1000,500', '0,8000', '200,0'].map(parseGridPoint);

  const travels = province.estimateTravel(origins, parseGridPoint('0,0'));

  expect(travels.map(({ estimate }) => [estimate.distanceM, estimate.etaSource])).toEqual([
    [1500, 'road'],
    [8000, 'straight_line'],
    [200, 'road'],
  ]);
});

test('drives around a closed point', () => {
  const province = createGridProvince({ roads: [{ points: RING }] });

  closeRoadAt(province, '500,0');

  expect(findGridRoute(province, '300,0', '700,0').distanceM).toBe(2600);
});

test('reaches a house on a closed section from its own side', () => {
  const province = createGridProvince({});

  closeRoadAt(province, '500,0');

  expect(findGridRoute(province, '0,0', '400,0')).toMatchObject({
    hasRoadRoute: true,
    distanceM: 400,
  });
});

test('finds no road route beyond a closure of the only road', () => {
  const province = createGridProvince({});

  closeRoadAt(province, '500,0');

  expect(findGridRoute(province, '0,0', '900,0').hasRoadRoute).toBe(false);
});

test('keeps the main road open when a side road is closed at the junction', () => {
  const province = createGridProvince({
    roads: [{ points: '0,0 500,0 1000,0' }, { points: '500,0 500,400' }],
  });

  closeRoadAt(province, '500,0.01');

  expect(findGridRoute(province, '0,0', '1000,0').hasRoadRoute).toBe(true);
});

test.each([
  [['0,0'], false],
  [['600,0'], true],
  [['0,0', '1000,0'], true],
  [[], false],
])('reports road access beyond a closure from %j as %s', (origins, expected) => {
  const province = createGridProvince({});
  closeRoadAt(province, '500,0');

  const hasRoadAccess = province.createRoadAccessTest(origins.map(parseGridPoint));

  expect(hasRoadAccess(parseGridPoint('900,0'))).toBe(expected);
});
