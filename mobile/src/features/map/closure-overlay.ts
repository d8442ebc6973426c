import type { RoadClosure } from '@dispatch/common/api/road-closures';
import { toLngLat } from '@dispatch/common/domain/coordinates';
import type { Feature } from 'geojson';
import type { Theme } from '../../ui/tokens';
import { MAP_ICON_SIZE_PX } from './map-icon-names';
import type { MapOverlay } from './map-view-props';

const OVERLAY_ID = 'road-closures';
const SIGN_RADIUS = 10;

/** Each closed section is a striped line, with a no-entry sign at the point that routes avoid. */
export function createClosureOverlay(
  closures: RoadClosure[],
  { colors, scheme }: Theme,
): MapOverlay {
  const source = OVERLAY_ID;
  return {
    id: OVERLAY_ID,
    isPressable: true,
    data: {
      type: 'FeatureCollection',
      features: closures.flatMap((closure): Feature[] => [
        { type: 'Feature', properties: {}, geometry: closure.geometry },
        {
          type: 'Feature',
          properties: { closureId: closure.id },
          geometry: { type: 'Point', coordinates: toLngLat(closure) },
        },
      ]),
    },
    layers: [
      {
        id: `${OVERLAY_ID}-line`,
        source,
        type: 'line',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': colors.danger, 'line-width': 6.5 },
      },
      {
        id: `${OVERLAY_ID}-stripes`,
        source,
        type: 'line',
        paint: { 'line-color': colors.onFill, 'line-width': 3, 'line-dasharray': [1.5, 1.5] },
      },
      {
        id: `${OVERLAY_ID}-sign`,
        source,
        type: 'circle',
        filter: ['has', 'closureId'],
        paint: {
          'circle-radius': SIGN_RADIUS,
          'circle-color': colors.danger,
          'circle-stroke-width': 2,
          'circle-stroke-color': colors.onFill,
        },
      },
      {
        id: `${OVERLAY_ID}-icon`,
        source,
        type: 'symbol',
        filter: ['has', 'closureId'],
        layout: {
          'icon-image': `minus-${scheme}`,
          'icon-size': (2 * SIGN_RADIUS) / MAP_ICON_SIZE_PX,
          'icon-allow-overlap': true,
        },
      },
    ],
  };
}
