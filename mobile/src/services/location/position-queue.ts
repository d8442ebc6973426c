import { MAX_POSITIONS_PER_REQUEST, type PositionReport } from '@dispatch/common/api/units';
import { postPositions } from '../api/fleet-endpoints';
import { isPermanentError } from '../api/request-error';
import { sampleFixes } from './fix-sampling';
import type { Fix } from './location-provider';
import type { LocationDependencies } from './sharing-dependencies';

interface QueueState {
  unitId: string | null;
  /** The newest fix that was sampled, whether or not it has been sent. */
  lastFix: PositionReport | null;
  /** Oldest first. */
  unsentFixes: PositionReport[];
}

const EMPTY_STATE: QueueState = { unitId: null, lastFix: null, unsentFixes: [] };

/** A unit's fixes, stored until the server has them. */
interface PositionQueue {
  addFixes(unitId: string, fixes: Fix[]): void;
  /** Overlapping calls share one run. Fixes that fail to send stay for the next call. */
  flush(): Promise<void>;
}

export function toPositionReport({
  lat,
  lng,
  headingDeg,
  speedKph,
  recordedAt,
}: Fix): PositionReport {
  return {
    lat: Number(lat.toFixed(6)),
    lng: Number(lng.toFixed(6)),
    headingDeg: headingDeg && Math.round(headingDeg),
    speedKph: speedKph && Math.round(speedKph),
    recordedAt,
  };
}

/** Halves a trail that no longer fits one request. It keeps its length and its newest fix. */
function downsampleTrail(fixes: PositionReport[]): PositionReport[] {
  if (fixes.length <= MAX_POSITIONS_PER_REQUEST) return fixes;
  return downsampleTrail(fixes.filter((_fix, index) => (fixes.length - index) % 2 === 1));
}

/** `onResponse` gets the unit's active assignment, and the time at which the request started. */
export function createPositionQueue(
  { api, clock, outbox, session }: LocationDependencies,
  onResponse: (activeAssignmentId: string | null, requestedAtMs: number) => void,
): PositionQueue {
  const store = session.createAccountStore('unit-positions', EMPTY_STATE);
  let activeFlush: Promise<void> | undefined;

  /** The newest fix travels alone, so that a long trail does not delay the marker. */
  async function sendNextBatch(): Promise<void> {
    const { unitId, lastFix, unsentFixes } = store.getState();
    if (!unitId || unsentFixes.length === 0) return;
    const newestFix = unsentFixes.find((fix) => fix.recordedAt === lastFix?.recordedAt);
    const batch = newestFix ? [newestFix] : unsentFixes;
    const requestedAtMs = clock.getTimeMs();
    try {
      onResponse((await postPositions(api, unitId, batch)).activeAssignmentId, requestedAtMs);
    } catch (error) {
      if (!isPermanentError(error)) return;
      if (error.code !== 'invalid_request') onResponse(null, requestedAtMs);
    }
    store.setState((state) => ({
      unsentFixes: state.unsentFixes.filter((fix) => !batch.includes(fix)),
    }));
    await sendNextBatch();
  }

  return {
    addFixes(unitId, fixes) {
      const state = store.getState().unitId === unitId ? store.getState() : EMPTY_STATE;
      const newFixes = sampleFixes(state.lastFix, fixes, clock.getTimeMs()).map(toPositionReport);
      const lastFix = newFixes.at(-1);
      if (!lastFix) return;
      const unsentFixes = downsampleTrail([...state.unsentFixes, ...newFixes]);
      store.setState({ unitId, lastFix, unsentFixes });
    },
    async flush() {
      if (store.getState().unsentFixes.length === 0) return;
      // Status changes go before positions.
      activeFlush ??= outbox
        .flushEntries()
        .then(sendNextBatch)
        .finally(() => (activeFlush = undefined));
      await activeFlush;
    },
  };
}
