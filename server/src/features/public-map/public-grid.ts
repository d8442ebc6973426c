import type { Coordinates } from '@dispatch/common/domain/coordinates';
import { degreesToRadians, lengthToDegrees, round } from '@turf/turf';

const CELL_SIZE_M = 500;
const CELL_HEIGHT_DEG = lengthToDegrees(CELL_SIZE_M, 'meters');

function getIntervalCenter(value: number, intervalSize: number): number {
  return round((Math.floor(value / intervalSize) + 0.5) * intervalSize, 5);
}

/** The grid is fixed: random noise could be averaged away by repeating the request. */
export function getCellCenter(coordinates: Coordinates): Coordinates {
  const lat = getIntervalCenter(coordinates.lat, CELL_HEIGHT_DEG);
  // The width depends on the row's latitude. With the exact latitude, `lng` would reveal it.
  const cellWidthDeg = CELL_HEIGHT_DEG / Math.cos(degreesToRadians(lat));
  return { lat, lng: getIntervalCenter(coordinates.lng, cellWidthDeg) };
}
