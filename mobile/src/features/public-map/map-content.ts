import { type Alert, compareSeverities } from '@dispatch/common/api/alerts';
import type { Incident } from '@dispatch/common/api/incidents';
import type { Facility } from '@dispatch/common/api/places';
import type { PublicIncident } from '@dispatch/common/api/public-map';
import { isInsideArea } from '@dispatch/common/domain/alert-area';
import { type Bounds, type Coordinates, getDistanceM } from '@dispatch/common/domain/coordinates';
import { getBounds } from '../map/map-bounds';

export const MAP_FILTERS = ['all', 'alerts', 'incidents', 'hospitals'] as const;
export type MapFilter = (typeof MAP_FILTERS)[number];

export interface MapContent {
  alerts: Alert[];
  ownIncidents: Incident[];
  incidents: PublicIncident[];
  hospitals: Facility[];
}

export function filterContent(content: MapContent, filter: MapFilter): MapContent {
  const isShown = (name: MapFilter): boolean => filter === 'all' || filter === name;
  return {
    alerts: isShown('alerts') ? content.alerts : [],
    ownIncidents: isShown('incidents') ? content.ownIncidents : [],
    incidents: isShown('incidents') ? content.incidents : [],
    hospitals: isShown('hospitals') ? content.hospitals : [],
  };
}

/** Returns null when none of `ids` is in `content`, as after a selected alert has expired. */
export function selectContent(content: MapContent, ids: string[]): MapContent | null {
  const isSelected = ({ id }: { id: string }): boolean => ids.includes(id);
  const selection = {
    alerts: content.alerts.filter(isSelected),
    ownIncidents: content.ownIncidents.filter(isSelected),
    incidents: content.incidents.filter(isSelected),
    hospitals: content.hospitals.filter(isSelected),
  };
  return isContentEmpty(selection) ? null : selection;
}

export function isContentEmpty(content: MapContent): boolean {
  return Object.values(content).every((items) => items.length === 0);
}

export function getBoundsAround(points: Coordinates[], marginDeg: number): Bounds | undefined {
  const bounds = getBounds(points);
  if (!bounds) return undefined;
  const [west, south, east, north] = bounds;
  return [west - marginDeg, south - marginDeg, east + marginDeg, north + marginDeg];
}

/** Alerts over the reader or their village come first, and among those the most severe. */
export function sortByRelevance(alerts: Alert[], position: Coordinates | null): Alert[] {
  const isRelevant = (alert: Alert): boolean =>
    alert.isHomeAffected || (position !== null && isInsideArea(alert, position));
  const sortedAlerts = [...alerts].sort((first, second) =>
    compareSeverities(second.severity, first.severity),
  );
  return [
    ...sortedAlerts.filter(isRelevant),
    ...sortedAlerts.filter((alert) => !isRelevant(alert)),
  ];
}

export function sortByDistance<Item extends Coordinates>(
  items: Item[],
  position: Coordinates | null,
): Item[] {
  if (!position) return items;
  return items
    .map((item) => ({ item, distanceM: getDistanceM(item, position) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ item }) => item);
}
