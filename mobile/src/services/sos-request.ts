import type { CreateIncidentRequest } from '@dispatch/common/api/incident-requests';
import type { Services } from './create-services';
import { getFixSource } from './location/best-fix';
import type { Fix } from './location/location-provider';
import { toGpsLocation } from './sos-refiner';

/** Without a usable fix the result is empty, and the server uses the village centroid. */
export function getLocationFields(fix: Fix | null, nowMs: number): Partial<CreateIncidentRequest> {
  const locationSource = fix && getFixSource(fix, nowMs);
  return locationSource ? { ...toGpsLocation(fix), locationSource } : {};
}

/** Stores an SOS with the best fix already held, without waiting. Returns its `requestId`. */
export function sendSos(services: Services, tappedAtMs = services.clock.getTimeMs()): string {
  const { outbox, positionWatcher, sosRefiner, clock } = services;
  const { fix } = positionWatcher.store.getState();
  const locationFields = getLocationFields(fix, clock.getTimeMs());
  const requestId = outbox.enqueue({
    kind: 'incident',
    body: { ...locationFields, type: 'unspecified', requestedAt: clock.getTimestamp() },
  });
  sosRefiner.startRefinement({
    requestId,
    tappedAtMs,
    fix: locationFields.locationSource === 'gps' ? fix : null,
  });
  return requestId;
}
