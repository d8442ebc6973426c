import { createProvince, type Province } from './province';
import { readProvinceFile } from './province-file';

export async function loadProvince(directory: string): Promise<Province> {
  const data = await readProvinceFile(directory).catch((error: Error) => {
    const remedy = 'PROVINCE_DATA_DIRECTORY must be the --output-directory of import-province';
    throw new Error(`${error.message}. ${remedy}.`, { cause: error });
  });
  const province = createProvince(data);
  // Indexing the tiles blocks the event loop, so it happens before the server listens.
  province.getTileSet();
  return province;
}
