import type { Coordinates } from '@dispatch/common/domain/coordinates';
import type { Feature } from 'geojson';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../ui/use-theme';
import { createAlertOverlay } from '../alerts/alert-appearance';
import { createIncidentMarker } from '../incident/incident-appearance';
import { createMarkerOverlay, type MapMarker } from '../map/map-overlays';
import { MAP_PANEL_OVERLAP } from '../map/map-panel';
import type { MapCamera, MapViewport } from '../map/map-view-props';
import { createOwnPositionMarker } from '../map/own-position-marker';
import { ProvinceMap } from '../map/province-map';
import { createClusterOverlays } from './cluster-overlays';
import { clusterIncidents } from './incident-clusters';
import type { MapContent } from './map-content';
import { createSelectionOverlay } from './selection-overlay';

interface PublicMapProps {
  content: MapContent;
  position: Coordinates | null;
  camera: MapCamera | undefined;
  selectedIds: string[];
  /** `ids` is empty after a tap on the base map. */
  onSelect: (ids: string[]) => void;
  onUserMove: () => void;
}

export function PublicMap({
  content,
  position,
  camera,
  selectedIds,
  onSelect,
  onUserMove,
}: PublicMapProps): ReactNode {
  const theme = useTheme();
  const { width } = useWindowDimensions();
  const [viewport, setViewport] = useState<MapViewport>();
  const [west = 0, , east = 0] = (viewport ?? camera)?.bounds ?? [];
  const clusters = clusterIncidents(content.incidents, (east - west) / width);
  const singleIncidents = clusters.flatMap(({ incidents }) =>
    incidents.length === 1 ? incidents : [],
  );
  const hospitalMarkers = content.hospitals.map(({ id, lat, lng }): MapMarker => ({
    id,
    lat,
    lng,
    tone: 'success',
    icon: 'hospital',
    isSmall: !selectedIds.includes(id),
  }));
  const selectedPoints = [...clusters, ...content.ownIncidents, ...content.hospitals].filter(
    ({ id }) => selectedIds.includes(id),
  );

  function listFeatureIds({ properties }: Feature): string[] {
    const id = properties?.markerId ?? properties?.alertId;
    const cluster = clusters.find((candidate) => candidate.id === id);
    return cluster ? cluster.incidents.map((incident) => incident.id) : [id];
  }

  return (
    <ProvinceMap
      camera={camera}
      bottomInset={MAP_PANEL_OVERLAP}
      overlays={[
        createAlertOverlay(content.alerts, theme),
        createMarkerOverlay('hospitals', hospitalMarkers, theme),
        // Not pressable, so that it takes no tap from the alert or hospital under it.
        {
          ...createMarkerOverlay(
            'own-position',
            position ? [createOwnPositionMarker(position)] : [],
            theme,
          ),
          isPressable: false,
        },
        ...createClusterOverlays(
          clusters.filter(({ incidents }) => incidents.length > 1),
          theme,
        ),
        createSelectionOverlay(selectedPoints, theme),
      ]}
      markers={[
        // The halo marks a position as approximate.
        ...singleIncidents.map((incident) => ({
          ...createIncidentMarker(incident),
          hasHalo: true,
        })),
        ...content.ownIncidents.map(createIncidentMarker),
      ]}
      onPress={(_coordinates, features) => onSelect(features.flatMap(listFeatureIds))}
      onUserMove={onUserMove}
      onMoveEnd={setViewport}
    />
  );
}
