import type { Village } from '@dispatch/common/api/province';
import { type Coordinates, getDistanceM } from '@dispatch/common/domain/coordinates';
import type { Database } from '../../database/database';
import type { Province } from '../../province/province';
import { listDroppedVillages, setSuccessor, upsertVillages } from './village-repository';

function getNearestVillage(villages: Village[], point: Coordinates): Village {
  return villages.reduce((nearest, village) =>
    getDistanceM(village, point) < getDistanceM(nearest, point) ? village : nearest,
  );
}

/** Stores the province's villages, and a successor for each village that a re-import dropped. */
export async function syncVillages(database: Database, province: Province): Promise<void> {
  await upsertVillages(database, province.villages);
  for (const village of await listDroppedVillages(database, province.villages)) {
    const successor =
      province.findVillage(village) ?? getNearestVillage(province.villages, village);
    await setSuccessor(database, village.code, successor.code);
  }
}
