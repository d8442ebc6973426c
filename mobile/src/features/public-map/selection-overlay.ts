import { type Coordinates, toLngLat } from '@dispatch/common/domain/coordinates';
import type { Theme } from '../../ui/tokens';
import type { MapOverlay } from '../map/map-view-props';

/** A ring around each marker that the summary describes. */
export function createSelectionOverlay(points: Coordinates[], { colors }: Theme): MapOverlay {
  return {
    id: 'selection',
    data: {
      type: 'FeatureCollection',
      features: points.map((point) => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: toLngLat(point) },
        properties: {},
      })),
    },
    layers: [
      {
        id: 'selection-ring',
        source: 'selection',
        type: 'circle',
        paint: {
          'circle-radius': 23,
          'circle-opacity': 0,
          'circle-stroke-width': 2.5,
          'circle-stroke-color': colors.text,
        },
      },
    ],
  };
}
