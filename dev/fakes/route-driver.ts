import type { Route } from '@dispatch/common/api/routes';
import { type Coordinates, toLngLat } from '@dispatch/common/domain/coordinates';
import { HOUR_MS } from '@dispatch/common/domain/durations';
import { along } from '@turf/along';

const SPEED_KPH = 60;

export type RouteDriver = () => { position: Coordinates; hasArrived: boolean };

/** The result tells where a vehicle that leaves now has got to. Without a road it goes straight. */
export function createRouteDriver(
  route: Route,
  origin: Coordinates,
  destination: Coordinates,
): RouteDriver {
  const coordinates = route.geometry?.coordinates ?? [toLngLat(origin), toLngLat(destination)];
  const startTimeMs = Date.now();
  return () => {
    const distanceKm = ((Date.now() - startTimeMs) / HOUR_MS) * SPEED_KPH;
    const point = along({ type: 'LineString', coordinates }, distanceKm);
    const [lng = destination.lng, lat = destination.lat] = point.geometry.coordinates;
    return { position: { lat, lng }, hasArrived: distanceKm * 1000 >= route.distanceM };
  };
}
