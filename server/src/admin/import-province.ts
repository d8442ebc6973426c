import { createTextSchema, MAX_NAME_LENGTH } from '@dispatch/common/api/fields';
import { length, multiLineString } from '@turf/turf';
import Joi from 'joi';
import { buildProvinceData } from '../province/import/build-province-data';
import { readProvinceSources, type SourceOptions } from '../province/import/read-province-sources';
import { createProvince } from '../province/province';
import type { ProvinceData } from '../province/province-data';
import { writeProvinceFile } from '../province/province-file';

export interface ImportOptions extends SourceOptions {
  outputDirectory: string;
}

/** Loads `data` as the server will, so that data which cannot be served is never written. */
function summarizeProvince(data: ProvinceData): Record<string, number> {
  const { villages, facilities, createRoadAccessTest, getTileSet } = createProvince(data);
  getTileSet();
  const hospitals = facilities.filter((facility) => facility.kind === 'hospital');
  return {
    Municipalities: new Set(villages.map((village) => village.municipality)).size,
    Villages: villages.length,
    'Villages near a road': villages.filter(createRoadAccessTest(villages)).length,
    'Villages with a road from a hospital': villages.filter(createRoadAccessTest(hospitals)).length,
    'Roads (km)': Math.round(length(multiLineString(data.roads.map((road) => road.coordinates)))),
    Hospitals: hospitals.length,
    'Named places': data.places.length,
  };
}

export async function importProvince(options: ImportOptions): Promise<void> {
  const name = Joi.attempt(
    options.name,
    createTextSchema(MAX_NAME_LENGTH).required().label('--name'),
  );
  const sources = await readProvinceSources({ ...options, name }, (path) =>
    console.log(`Reading ${path}`),
  );
  console.log('Building the road graph and the map');
  const data = buildProvinceData(sources);
  const summary = summarizeProvince(data);
  console.log(`Writing ${options.outputDirectory}`);
  await writeProvinceFile(options.outputDirectory, data);

  console.log(`\nImported ${name}`);
  for (const [label, count] of Object.entries(summary)) {
    console.log(`  ${label.padEnd(38)}${count.toLocaleString('en').padStart(7)}`);
  }
  console.log(
    `\nSet PROVINCE_DATA_DIRECTORY to ${options.outputDirectory} and restart the server.`,
  );
}
