import { createProvince } from '@dispatch/server/province/province';
import { along, booleanPointInPolygon, bbox, feature, length, polygon } from '@turf/turf';
import { expect, test } from 'vitest';
import { importSurigaoData, SURIGAO_LOCATIONS } from '../support/public-data';

const ISLAND_MUNICIPALITIES = [
  'Burgos',
  'Dapa',
  'Del Carmen',
  'General Luna',
  'Pilar',
  'San Benito',
  'San Isidro',
  'Santa Monica',
  'Socorro',
];
const SAMPLE_INTERVAL_KM = 0.25;

const data = await importSurigaoData();
const province = createProvince(data);
const { regionalHospital, siargaoHospital } = SURIGAO_LOCATIONS;
const landPolygons = data.land.map((rings) => polygon(rings, {}, { bbox: bbox(polygon(rings)) }));

/** Uses Turf, so that it does not depend on the province's own geometry code. */
function getLongestWaterStretchKm(geometry) {
  const lengthKm = length(feature(geometry));
  let stretchKm = 0;
  let longestKm = 0;
  for (let distanceKm = 0; distanceKm < lengthKm; distanceKm += SAMPLE_INTERVAL_KM) {
    const sample = along(geometry, distanceKm);
    const isLand = landPolygons.some((land) => booleanPointInPolygon(sample, land));
    stretchKm = isLand ? 0 : stretchKm + SAMPLE_INTERVAL_KM;
    longestKm = Math.max(longestKm, stretchKm);
  }
  return longestKm;
}

test('imports all 335 barangays', () => {
  expect(new Set(province.villages.map((village) => village.code)).size).toBe(335);
});

test('locates the centroid of each barangay in that barangay', () => {
  expect(province.villages.map(province.findVillage)).toEqual(province.villages);
});

test('routes from Caraga Regional Hospital to the 172 barangays of the mainland network', () => {
  const routes = province.villages.map((village) => province.findRoute(regionalHospital, village));

  expect(routes.filter((route) => route.hasRoadRoute).length).toBeGreaterThanOrEqual(172);
});

test('finds no road from the mainland to a barangay of Siargao or Bucas Grande', () => {
  const municipalities = province.villages
    .filter((village) => province.findRoute(regionalHospital, village).hasRoadRoute)
    .map((village) => village.municipality);

  expect(municipalities.filter((name) => ISLAND_MUNICIPALITIES.includes(name))).toEqual([]);
});

test.each([
  ['Caraga Regional Hospital', regionalHospital],
  ['Siargao Island Medical Center', siargaoHospital],
])('crosses no more water than a bridge does on any route from %s', (_name, origin) => {
  const stretchesKm = province.villages
    .map((village) => province.findRoute(origin, village).geometry)
    .filter(Boolean)
    .map(getLongestWaterStretchKm);

  expect(Math.max(...stretchesKm)).toBeLessThanOrEqual(0.5);
});

test('ranks all barangays in one search with the estimates of their single routes', () => {
  const travels = province.estimateTravel(province.villages, regionalHospital);

  const routes = province.villages.map((village) => province.findRoute(village, regionalHospital));
  expect(routes).toMatchObject(travels.map((travel) => travel.estimate));
});
