import { getDistanceM } from '@dispatch/common/domain/coordinates';
import type { MapMarker } from '../map/map-overlays';

/**
 * Turns each icon within `minDistanceM` of a later icon into a dot. The dots come first in the
 * result, so that they are drawn under the icons.
 */
export function declutterMarkers(markers: MapMarker[], minDistanceM: number): MapMarker[] {
  const dots: MapMarker[] = [];
  const icons: MapMarker[] = [];
  for (const marker of [...markers].reverse()) {
    if (marker.icon && icons.every((icon) => getDistanceM(icon, marker) > minDistanceM))
      icons.unshift(marker);
    else dots.unshift({ ...marker, icon: undefined, hasHalo: undefined });
  }
  return [...dots, ...icons];
}
