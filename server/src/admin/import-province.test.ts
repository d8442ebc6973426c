import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bboxPolygon, featureCollection, point } from '@turf/turf';
import { beforeEach, expect, test, vi } from 'vitest';
import { encodeRoadExtract } from '../../../test/support/osm-pbf';
import { DEFAULT_PROPERTY_NAMES } from '../province/import/read-villages-file';
import { loadProvince } from '../province/load-province';
import { importProvince } from './import-province';

const PROPERTIES = { code: '101', name: 'Santo Niño', municipality: 'Dapa' };
const WEST_END = { lat: 9.05, lng: 125.01 };
const EAST_END = { lat: 9.05, lng: 125.09 };
const EXTRACT = encodeRoadExtract([
  [125.01, 9.05],
  [125.09, 9.05],
]);

let directory;
let outputDirectory;
let outputFile;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'dispatch-import-'));
  outputDirectory = join(directory, 'output');
  outputFile = join(outputDirectory, 'province.json');
  vi.spyOn(console, 'log').mockClear().mockReturnValue();
  return () => rm(directory, { recursive: true });
});

function createVillage(properties = PROPERTIES, bounds = [125, 9, 125.1, 9.1]) {
  return bboxPolygon(bounds, { properties });
}

function encodeVillages(...features) {
  return JSON.stringify(featureCollection(features));
}

async function runImport({
  extract = EXTRACT,
  villages = encodeVillages(createVillage()),
  ...options
} = {}) {
  const osmFile = join(directory, 'roads.osm.pbf');
  const villagesFile = join(directory, 'villages.geojson');
  await writeFile(osmFile, extract);
  await writeFile(villagesFile, villages);
  const defaults = { ...DEFAULT_PROPERTY_NAMES, name: 'First', osmFile, villagesFile };
  await importProvince({ ...defaults, outputDirectory, ...options });
  return loadProvince(outputDirectory);
}

test('writes a directory that the server routes on', async () => {
  const province = await runImport();

  expect(province.findRoute(WEST_END, EAST_END)).toMatchObject({
    etaSource: 'road',
    distanceM: 8785,
  });
});

test('prints a summary', async () => {
  await runImport();

  expect(console.log.mock.calls.join('\n')).toMatch(/Villages +1\n.*Roads \(km\) +9\n/s);
});

test('reads the properties that the options name', async () => {
  const province = await runImport({
    villages: encodeVillages(createVillage({ PSGC: 101, BRGY: ' Santo Niño ', MUN: 'Dapa' })),
    codeProperty: 'PSGC',
    nameProperty: 'BRGY',
    municipalityProperty: 'MUN',
  });

  expect(province.villages).toMatchObject([PROPERTIES]);
});

test('reads a villages file with a byte-order mark', async () => {
  const province = await runImport({ villages: `\uFEFF${encodeVillages(createVillage())}` });

  expect(province.villages).toMatchObject([PROPERTIES]);
});

test('does not join a road across nodes that the extract omits', async () => {
  const points = [125.01, 125.02, null, 125.08, 125.09].map((lng) => lng && [lng, 9.05]);

  const province = await runImport({ extract: encodeRoadExtract(points) });

  expect(province.findRoute(WEST_END, EAST_END).hasRoadRoute).toBe(false);
});

test.each([
  ['truncated', EXTRACT.subarray(0, -9), /roads.osm.pbf: the file is damaged, truncated/],
  ['damaged', Buffer.from(EXTRACT).fill(0, 80, 90), /roads.osm.pbf: the file is damaged/],
  ['empty', '', /roads.osm.pbf: the file is damaged/],
  ['XML', '<?xml version="1.0"?><osm/>', /roads.osm.pbf: .* not an OpenStreetMap PBF/],
  [
    'of another area',
    encodeRoadExtract([
      [7, 43],
      [7.1, 43],
    ]),
    /roads.osm.pbf: no road lies inside/,
  ],
])(
  'names the file and the cause when the extract is %s',
  async (_description, extract, expected) => {
    await expect(runImport({ extract })).rejects.toThrow(expected);
  },
);

test.each([
  ['a missing property', [createVillage({ code: '1', name: 'A' })], 'no property "municipality"'],
  ['a null name', [createVillage({ ...PROPERTIES, name: null })], 'property "name" .* is null'],
  ['a duplicate code', [createVillage(), createVillage()], 'duplicate code "101"'],
  ['projected coordinates', [createVillage(PROPERTIES, [7e5, 1e6, 8e5, 2e6])], 'EPSG:4326'],
  ['a polygon without area', [createVillage(PROPERTIES, [125, 9, 125, 9])], 'without area'],
  ['a point', [point([125, 9], PROPERTIES)], 'geometry.type" must be one of'],
  ['no features', [], '"features" must contain at least 1'],
])(
  'names the file and the cause when the villages have %s',
  async (_description, features, cause) => {
    await expect(runImport({ villages: encodeVillages(...features) })).rejects.toThrow(
      new RegExp(`villages.geojson: .*${cause}`),
    );
  },
);

test.each([
  ['truncated', encodeVillages(createVillage()).slice(0, -9)],
  ['in Latin-1', Buffer.from(encodeVillages(createVillage()), 'latin1')],
])('refuses a villages file that is %s', async (_description, villages) => {
  await expect(runImport({ villages })).rejects.toThrow(/villages.geojson: .* JSON in UTF-8/);
});

test('names a file that does not exist', async () => {
  const landFile = join(directory, 'land.geojson');

  await expect(runImport({ landFile })).rejects.toThrow('land.geojson: the file does not exist');
});

test('leaves existing data untouched when an import fails', async () => {
  await runImport();
  const expectedContent = await readFile(outputFile, 'utf8');

  await expect(runImport({ name: 'Second', extract: EXTRACT.subarray(0, -9) })).rejects.toThrow();

  expect(await readFile(outputFile, 'utf8')).toBe(expectedContent);
});

test('replaces existing data', async () => {
  await runImport();

  const province = await runImport({ name: 'Second' });

  expect(province.name).toBe('Second');
});

test('keeps the other files of the output directory', async () => {
  await mkdir(outputDirectory);
  await writeFile(join(outputDirectory, 'notes.txt'), 'notes');

  await runImport();

  expect(await readdir(outputDirectory)).toEqual(['notes.txt', 'province.json']);
});

test('refuses to replace a province.json of another program', async () => {
  await mkdir(outputDirectory);
  await writeFile(outputFile, '{"type":"FeatureCollection"}');

  await expect(runImport()).rejects.toThrow('so it is not replaced');
});

test('refuses to load data of a later format version', async () => {
  await runImport();
  const file = JSON.parse(await readFile(outputFile, 'utf8'));
  await writeFile(outputFile, JSON.stringify({ ...file, formatVersion: 99 }));

  await expect(loadProvince(outputDirectory)).rejects.toThrow('formatVersion is 99');
});

test('names the setting when the directory holds no data', async () => {
  await expect(loadProvince(directory)).rejects.toThrow('PROVINCE_DATA_DIRECTORY');
});
