import type { PublicIncident } from '@dispatch/common/api/public-map';
import type { Coordinates } from '@dispatch/common/domain/coordinates';

const MIN_MARKER_SPACING_DP = 36;

/** Stands at its first incident, whose id it has. */
export interface IncidentCluster extends Coordinates {
  id: string;
  incidents: PublicIncident[];
}

/** MapLibre's own clusters are not used: they never separate or list incidents of one grid cell. */
export function clusterIncidents(
  incidents: PublicIncident[],
  degreesPerDp: number,
): IncidentCluster[] {
  // Rounded up to a power of two, so that panning does not regroup the markers.
  const spacingDeg = 2 ** Math.ceil(Math.log2(degreesPerDp * MIN_MARKER_SPACING_DP));
  const clusters: IncidentCluster[] = [];
  for (const incident of incidents) {
    const { id, lat, lng } = incident;
    const cluster = clusters.find(
      (other) => Math.hypot(other.lat - lat, other.lng - lng) <= spacingDeg,
    );
    if (cluster) cluster.incidents.push(incident);
    else clusters.push({ id, lat, lng, incidents: [incident] });
  }
  return clusters;
}
