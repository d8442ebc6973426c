import { readFile } from 'node:fs/promises';
import { buildSingleVillageProvince } from '@dispatch/dev/routing/single-village-province';
import { readOsmFile } from '@dispatch/server/province/import/read-osm-file';
import { createProvince } from '@dispatch/server/province/province';
import { expect, test } from 'vitest';
import { getPublicDataPath, importSurigaoData } from '../support/public-data';

/**
 * For these two, the fastest route at our speeds stays on a main road and is 12% and 6% longer than
 * the reference, which matches the route through a minor road.
 */
const MAIN_ROAD_ROUTE_NAMES = [
  'Caraga Regional Hospital to Washington, Surigao City',
  'Caraga Regional Hospital to Provincial Hospital, Placer',
];

const surigaoData = await importSurigaoData();
const references = JSON.parse(
  await readFile(getPublicDataPath('routing/expected-routes.json'), 'utf8'),
);
const unconnectedReferences = references.filter(
  (reference) => reference.expectedDistanceM === null,
);
const mainRoadReferences = references.filter(({ name }) => MAIN_ROAD_ROUTE_NAMES.includes(name));
const otherReferences = references.filter(
  (reference) => ![...unconnectedReferences, ...mainRoadReferences].includes(reference),
);

async function readProvinceData(extract) {
  if (extract.startsWith('surigao-del-norte/')) return surigaoData;
  return buildSingleVillageProvince(await readOsmFile(getPublicDataPath(extract)));
}

function expectReferenceDistance(data, { origin, destination, expectedDistanceM }) {
  const route = createProvince(data).findRoute(origin, destination);
  const toleranceM = Math.max(20, 0.05 * expectedDistanceM);
  expect(route.hasRoadRoute).toBe(true);
  expect(Math.abs(route.distanceM - expectedDistanceM)).toBeLessThanOrEqual(toleranceM);
}

test.each(otherReferences)('matches $expectedDistanceM m in $extract', async (reference) => {
  expectReferenceDistance(await readProvinceData(reference.extract), reference);
});

test.each(mainRoadReferences)(
  'matches $expectedDistanceM m when all roads have one speed',
  (reference) => {
    const roads = surigaoData.roads.map((road) => ({ ...road, roadClass: 'residential' }));

    expectReferenceDistance({ ...surigaoData, roads }, reference);
  },
);

test.each(unconnectedReferences)(
  'finds no road for $name',
  async ({ extract, origin, destination }) => {
    const province = createProvince(await readProvinceData(extract));

    expect(province.findRoute(origin, destination).hasRoadRoute).toBe(false);
  },
);
