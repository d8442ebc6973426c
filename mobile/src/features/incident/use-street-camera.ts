import type { Bounds, Coordinates } from '@dispatch/common/domain/coordinates';
import { useMemo } from 'react';
import { centerBounds } from '../map/map-bounds';
import type { MapCamera } from '../map/map-view-props';

/** About 330 m, at which a map of 120 dp names its streets. */
const STREET_EXTENT: Bounds = [0, 0, 0.003, 0.003];
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

/** For a small map of one pin, most of whose height the default padding would take. */
export function useStreetCamera({ lat, lng }: Coordinates): MapCamera {
  return useMemo(
    () => ({
      bounds: centerBounds(STREET_EXTENT, { lat, lng }),
      padding: NO_PADDING,
      durationMs: 0,
    }),
    [lat, lng],
  );
}
