import type { Coordinates } from '@dispatch/common/domain/coordinates';

/** Fixed points that the demo province is generated around, so that tests can rely on them. */
export const DEMO_LOCATIONS = {
  townCenter: { lat: 11.5, lng: 127.5 },
  hospital: { lat: 11.484, lng: 127.492 },
  ruralVillage: { lat: 11.41, lng: 127.47 },
  islandWithRoads: { lat: 11.54, lng: 127.62 },
  islandWithoutRoads: { lat: 11.55, lng: 127.53 },
  outsideProvince: { lat: 14.6, lng: 120.98 },
} satisfies Record<string, Coordinates>;
