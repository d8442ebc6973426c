import type { LocationRequest } from '@dispatch/common/api/incident-requests';
import type { Incident } from '@dispatch/common/api/incidents';
import { MINUTE_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import type { Services } from './create-services';
import type { Unsubscribe } from './device';
import { getFixSource, isMoreAccurate } from './location/best-fix';
import type { Fix } from './location/location-provider';

export const REFINEMENT_DURATION_MS = 10 * SECOND_MS;
/** From the incident's creation. Without assistance data a GPS receiver needs minutes for a fix. */
export const FIRST_FIX_TIMEOUT_MS = 10 * MINUTE_MS;

interface Refinement {
  requestId: string;
  tappedAtMs: number;
  /** The best current fix of this SOS. Null while it has only a last known fix, or none. */
  fix: Fix | null;
}

/** Improves the location of the latest SOS. Its state is stored, so it resumes after a restart. */
export interface SosRefiner {
  startRefinement(refinement: Refinement): void;
}

export function toGpsLocation(fix: Fix): Omit<LocationRequest, 'requestId'> {
  return {
    lat: fix.lat,
    lng: fix.lng,
    accuracyM: fix.accuracyM,
    locatedAt: fix.recordedAt,
    locationSource: 'gps',
    isMockedLocation: fix.isMocked,
  };
}

/** A repeated SOS joins an older incident, whose pin stays unless it is only a village centroid. */
function shouldMovePin(incident: Incident, fix: Fix, tappedAtMs: number): boolean {
  if (incident.locationSource === 'village_centroid') return true;
  const isRepeatedSos = Date.parse(incident.createdAt) < tappedAtMs - REFINEMENT_DURATION_MS;
  const hasSameFix =
    incident.lat === fix.lat && incident.lng === fix.lng && incident.accuracyM === fix.accuracyM;
  return !isRepeatedSos && !hasSameFix;
}

export function createSosRefiner({
  session,
  outbox,
  positionWatcher,
  clock,
}: Pick<Services, 'session' | 'outbox' | 'positionWatcher' | 'clock'>): SosRefiner {
  const store = session.createAccountStore<Refinement | null>('sos-refinement', null);
  let stopWatching: Unsubscribe | undefined;
  let lastSentFix: Fix | undefined;

  /** The first current fix is accepted at any time, a more accurate one until the deadline. */
  function selectFix({ fix, tappedAtMs }: Refinement, nowMs: number): Fix | null {
    const candidate = positionWatcher.store.getState().fix;
    if (!candidate || getFixSource(candidate, nowMs) !== 'gps') return fix;
    const isBeforeDeadline = nowMs <= tappedAtMs + REFINEMENT_DURATION_MS;
    return !fix || (isBeforeDeadline && isMoreAccurate(candidate, fix)) ? candidate : fix;
  }

  function refineLocation(): void {
    const refinement = store.getState();
    if (!refinement) return;
    const { requestId, tappedAtMs } = refinement;
    const nowMs = clock.getTimeMs();
    const { entries, outcomes } = outbox.store.getState();
    const incident = outcomes.find(({ entry }) => entry.requestId === requestId)?.incident;
    const hasEnded = incident
      ? nowMs > Date.parse(incident.updatedAt) + FIRST_FIX_TIMEOUT_MS && !refinement.fix
      : !entries.some((entry) => entry.requestId === requestId);
    if (hasEnded) return store.setState(null, true);

    const fix = selectFix(refinement, nowMs);
    if (!fix) return;
    if (fix !== refinement.fix) {
      store.setState({ fix });
      outbox.amendIncidentRequest(requestId, toGpsLocation(fix));
    }
    if (!incident) return;
    if (nowMs > tappedAtMs + REFINEMENT_DURATION_MS) store.setState(null, true);
    // The server ignores the body of a replay, so an amended request may still need this write.
    if (fix !== lastSentFix && shouldMovePin(incident, fix, tappedAtMs)) {
      lastSentFix = fix;
      outbox.enqueue({ kind: 'location', incidentId: incident.id, body: toGpsLocation(fix) });
    }
  }

  function updateWatch(): void {
    if (store.getState()) {
      stopWatching ??= positionWatcher.startWatching();
    } else {
      stopWatching?.();
      stopWatching = undefined;
    }
  }

  store.subscribe(updateWatch);
  updateWatch();
  outbox.store.subscribe(refineLocation);
  positionWatcher.store.subscribe(refineLocation);

  return { startRefinement: (refinement) => store.setState(refinement, true) };
}
