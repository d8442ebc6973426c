import { type AlertSeverity, compareSeverities } from '@dispatch/common/api/alerts';
import { type AlertArea, getAreaRings } from '@dispatch/common/domain/alert-area';
import { type Bounds, toCoordinates } from '@dispatch/common/domain/coordinates';
import type { Feature } from 'geojson';
import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type Theme, type Tone, WARNING_AREA_COLOR } from '../../ui/tokens';
import { getBounds } from '../map/map-bounds';
import type { MapOverlay } from '../map/map-view-props';

export const SEVERITY_APPEARANCES: Record<AlertSeverity, { icon: LucideIcon; tone: Tone }> = {
  info: { icon: Info, tone: 'progress' },
  warning: { icon: TriangleAlert, tone: 'warning' },
  critical: { icon: OctagonAlert, tone: 'danger' },
};

export interface DrawnAlert extends AlertArea {
  id?: string;
  severity: AlertSeverity;
}

export function getAreaBounds(areas: AlertArea[]): Bounds | undefined {
  return getBounds(areas.flatMap(getAreaRings).flat().map(toCoordinates));
}

export function createAlertOverlay(alerts: DrawnAlert[], { colors }: Theme): MapOverlay {
  function createFeatures(alert: DrawnAlert): Feature[] {
    const lineColor = colors[SEVERITY_APPEARANCES[alert.severity].tone];
    const fillColor = alert.severity === 'warning' ? WARNING_AREA_COLOR : lineColor;
    return getAreaRings(alert).map((ring) => ({
      type: 'Feature',
      geometry: { type: 'Polygon', coordinates: [ring] },
      properties: { alertId: alert.id, lineColor, fillColor },
    }));
  }

  const sortedAlerts = [...alerts].sort((first, second) =>
    compareSeverities(first.severity, second.severity),
  );
  return {
    id: 'alerts',
    isPressable: true,
    data: { type: 'FeatureCollection', features: sortedAlerts.flatMap(createFeatures) },
    layers: [
      {
        id: 'alerts-fill',
        source: 'alerts',
        type: 'fill',
        paint: { 'fill-color': ['get', 'fillColor'], 'fill-opacity': 0.16 },
      },
      {
        id: 'alerts-line',
        source: 'alerts',
        type: 'line',
        layout: { 'line-join': 'round' },
        paint: { 'line-color': ['get', 'lineColor'], 'line-width': 2 },
      },
    ],
  };
}
