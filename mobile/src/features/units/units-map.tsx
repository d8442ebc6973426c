import type { Incident } from '@dispatch/common/api/incidents';
import type { Unit } from '@dispatch/common/api/units';
import { type LngLat, toCoordinates } from '@dispatch/common/domain/coordinates';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnitTrail } from '../../queries/unit-queries';
import type { Theme } from '../../ui/tokens';
import { useIsTablet } from '../../ui/use-is-tablet';
import { useTheme } from '../../ui/use-theme';
import { createIncidentMarker } from '../incident/incident-appearance';
import { getBounds } from '../map/map-bounds';
import type { MapOverlay } from '../map/map-view-props';
import { DeclutteredMap } from './decluttered-map';
import { createFleetMarker } from './unit-markers';

function createTrailOverlay(lines: LngLat[][], { colors }: Theme): MapOverlay {
  return {
    id: 'trail',
    data: {
      type: 'FeatureCollection',
      features: lines.map((coordinates) => ({
        type: 'Feature',
        properties: {},
        geometry: { type: 'LineString', coordinates },
      })),
    },
    layers: [
      {
        id: 'trail-line',
        source: 'trail',
        type: 'line',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': colors.progress, 'line-width': 4, 'line-dasharray': [0.1, 1.8] },
      },
    ],
  };
}

interface UnitsMapProps {
  units: Unit[];
  selectedUnit: Unit | undefined;
  /** The selected unit's incident. */
  incident: Incident | undefined;
  onSelect: (unitId: string) => void;
}

export function UnitsMap({ units, selectedUnit, incident, onSelect }: UnitsMapProps): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  // On a tablet the map extends under the status bar.
  const topInset = useIsTablet() ? insets.top : 0;
  const lines = useUnitTrail(selectedUnit?.id).data?.lines ?? [];
  // Off-duty units are first, so that they never cover a unit on duty.
  const otherMarkers = units
    .filter((unit) => unit !== selectedUnit)
    .sort(
      (first, second) =>
        Number(second.availability === 'offline') - Number(first.availability === 'offline'),
    )
    .map(createFleetMarker);
  const selectedMarkers = [
    ...(incident ? [createIncidentMarker(incident)] : []),
    ...(selectedUnit ? [{ ...createFleetMarker(selectedUnit), hasHalo: true }] : []),
  ];
  return (
    <DeclutteredMap
      bounds={getBounds(
        selectedUnit ? [...selectedMarkers, ...lines.flat().map(toCoordinates)] : otherMarkers,
      )}
      topInset={topInset}
      overlays={[createTrailOverlay(lines, theme)]}
      markers={[...otherMarkers, ...selectedMarkers]}
      onPress={(_coordinates, features) => {
        const markerIds = features.map((feature) => feature.properties?.markerId);
        const marker = otherMarkers.findLast(({ id }) => markerIds.includes(id));
        if (marker) onSelect(marker.id);
      }}
    />
  );
}
