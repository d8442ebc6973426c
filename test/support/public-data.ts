import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { buildProvinceData } from '@dispatch/server/province/import/build-province-data';
import { readProvinceSources } from '@dispatch/server/province/import/read-province-sources';
import { DEFAULT_PROPERTY_NAMES } from '@dispatch/server/province/import/read-villages-file';

export const SURIGAO_LOCATIONS = {
  regionalHospital: { lat: 9.7843801, lng: 125.4899262 },
  provincialHospital: { lat: 9.6326014, lng: 125.561454 },
  siargaoHospital: { lat: 9.7587446, lng: 126.0573944 },
};

export function getPublicDataPath(relativePath: string) {
  const directory = process.env.PUBLIC_DATA_DIRECTORY;
  if (!directory) {
    throw new Error(
      'PUBLIC_DATA_DIRECTORY is not set. Set it to the directory of the public data files.',
    );
  }
  const path = resolve(directory, relativePath);
  if (!existsSync(path))
    throw new Error(`PUBLIC_DATA_DIRECTORY (${directory}) has no ${relativePath}`);
  return path;
}

/** Builds Surigao del Norte as import-province does. Pass the result to `createProvince`. */
export async function importSurigaoData() {
  const sources = await readProvinceSources({
    ...DEFAULT_PROPERTY_NAMES,
    name: 'Surigao del Norte',
    osmFile: getPublicDataPath('surigao-del-norte/extract.osm.pbf'),
    villagesFile: getPublicDataPath('surigao-del-norte/villages.geojson'),
    landFile: getPublicDataPath('surigao-del-norte/land.geojson'),
  });
  return buildProvinceData(sources);
}
