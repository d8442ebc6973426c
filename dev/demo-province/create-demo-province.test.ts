import { expect, test } from 'vitest';
import { createDemoProvince, createDemoProvinceData } from './create-demo-province';
import { DEMO_LOCATIONS } from './demo-locations';

const province = createDemoProvince();
const { hospital, townCenter, islandWithRoads, islandWithoutRoads } = DEMO_LOCATIONS;

test('generates the same data on every call', () => {
  expect(JSON.stringify(createDemoProvinceData())).toBe(JSON.stringify(createDemoProvinceData()));
});

test.each([
  ['townCenter', 'Poblacion'],
  ['hospital', 'San Roque'],
  ['ruralVillage', 'Mabuhay'],
  ['islandWithRoads', 'Baybay'],
  ['islandWithoutRoads', 'Gamay'],
  ['outsideProvince', undefined],
])('locates %s in village %s', (key, expectedName) => {
  expect(province.findVillage(DEMO_LOCATIONS[key])?.name).toBe(expectedName);
});

test('has a drive of 2 to 3 km from the hospital to the town centre', () => {
  const { distanceM } = province.findRoute(hospital, townCenter);

  expect(Math.floor(distanceM / 1000)).toBe(2);
});

test('connects the hospital by road to exactly the mainland villages', () => {
  const expected = province.villages.filter(({ municipality }) => !municipality.startsWith('Isla'));

  expect(province.villages.filter(province.createRoadAccessTest([hospital]))).toEqual(expected);
});

test('connects all villages of the island with roads', () => {
  const expected = province.villages.filter(({ municipality }) => municipality === 'Isla Dako');

  expect(province.villages.filter(province.createRoadAccessTest([islandWithRoads]))).toEqual(
    expected,
  );
});

test('has no road on the island without roads', () => {
  expect(province.createRoadAccessTest(province.villages)(islandWithoutRoads)).toBe(false);
});
