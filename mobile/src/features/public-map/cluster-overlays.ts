import { MAP_FONT_STACK } from '@dispatch/common/api/province';
import { toLngLat } from '@dispatch/common/domain/coordinates';
import type { FeatureCollection } from 'geojson';
import type { Theme } from '../../ui/tokens';
import type { MapOverlay } from '../map/map-view-props';
import type { IncidentCluster } from './incident-clusters';

/** The counts have their own source, so that the circles do not wait for glyphs to download. */
export function createClusterOverlays(
  clusters: IncidentCluster[],
  { colors }: Theme,
): MapOverlay[] {
  const data: FeatureCollection = {
    type: 'FeatureCollection',
    features: clusters.map((cluster) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toLngLat(cluster) },
      properties: { markerId: cluster.id, label: String(cluster.incidents.length) },
    })),
  };
  return [
    {
      id: 'clusters',
      data,
      isPressable: true,
      layers: [
        {
          id: 'clusters-circle',
          source: 'clusters',
          type: 'circle',
          paint: {
            'circle-radius': 18,
            'circle-color': colors.text,
            'circle-stroke-width': 3,
            'circle-stroke-color': colors.onFill,
          },
        },
      ],
    },
    {
      id: 'cluster-counts',
      data,
      layers: [
        {
          id: 'cluster-counts-text',
          source: 'cluster-counts',
          type: 'symbol',
          layout: {
            'text-field': ['get', 'label'],
            'text-font': [MAP_FONT_STACK],
            'text-size': 15,
            'text-allow-overlap': true,
            'text-padding': 12,
          },
          paint: { 'text-color': colors.onFill },
        },
      ],
    },
  ];
}
