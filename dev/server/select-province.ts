import type { Village } from '@dispatch/common/api/province';
import { type Coordinates, getDistanceM } from '@dispatch/common/domain/coordinates';
import { loadProvince } from '@dispatch/server/province/load-province';
import type { Province } from '@dispatch/server/province/province';
import { loadEnvironmentFile } from '@dispatch/server/settings';
import { createDemoProvince } from '../demo-province/create-demo-province';
import { DEMO_LOCATIONS } from '../demo-province/demo-locations';
import type { Locations } from './demo-data';

const TOWN_RADIUS_M = 2000;

/** Selects the villages of `province` that correspond to DEMO_LOCATIONS. */
function findLocations(province: Province): Locations {
  const { villages } = province;
  const countFacilities = (village: Village): number =>
    province.facilities.filter((facility) => getDistanceM(village, facility) < TOWN_RADIUS_M)
      .length;
  const center = villages.reduce((best, village) =>
    countFacilities(village) > countFacilities(best) ? village : best,
  );
  const travels = province.estimateTravel(villages, center);

  function findByDistance(distanceM: number, hasRoadRoute: boolean): Coordinates {
    const [closest] = travels
      .filter(({ estimate }) => estimate.hasRoadRoute === hasRoadRoute)
      .sort(
        (first, second) =>
          Math.abs(first.estimate.distanceM - distanceM) -
          Math.abs(second.estimate.distanceM - distanceM),
      );
    const { lat, lng } = closest?.origin ?? center;
    return { lat, lng };
  }

  return {
    ...DEMO_LOCATIONS,
    townCenter: findByDistance(0, true),
    hospital: findByDistance(2500, true),
    ruralVillage: findByDistance(12_000, true),
    islandWithRoads: findByDistance(60_000, false),
    islandWithoutRoads: findByDistance(10_000, false),
  };
}

/** The province at PROVINCE_DATA_DIRECTORY, otherwise the demo province. */
export async function selectProvince(): Promise<{ province: Province; locations: Locations }> {
  loadEnvironmentFile();
  const directory = process.env.PROVINCE_DATA_DIRECTORY;
  if (!directory) return { province: createDemoProvince(), locations: DEMO_LOCATIONS };
  const province = await loadProvince(directory);
  return { province, locations: findLocations(province) };
}
