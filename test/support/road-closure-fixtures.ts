import { toCoordinates } from '@dispatch/common/domain/coordinates';
import { HOUR_MS } from '@dispatch/common/domain/durations';
import { readSuccessBody } from './http-client';

export function postClosure(user, location, overrides = {}) {
  const closedUntil = new Date(Date.now() + HOUR_MS);
  return user.post('/road-closures', { ...location, reason: 'flood', closedUntil, ...overrides });
}

export function closeRoad(dispatcher, location, overrides?) {
  return readSuccessBody(postClosure(dispatcher, location, overrides));
}

export function getRoute(user, origin, destination) {
  const query = new URLSearchParams({
    originLat: origin.lat,
    originLng: origin.lng,
    destinationLat: destination.lat,
    destinationLng: destination.lng,
  });
  return readSuccessBody(user.get(`/route?${query}`));
}

export function getMiddleVertex({ geometry: { coordinates } }) {
  return toCoordinates(coordinates[Math.floor(coordinates.length / 2)]);
}
