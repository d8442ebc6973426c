import type { Assignment } from '@dispatch/common/api/assignments';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import type { TFunction } from 'i18next';
import type { TrackedProgress } from '../tracking/tracking-text';

export const PRACTICE_STEPS = [
  'submitted',
  'acknowledged',
  'dispatched',
  'en_route',
  'on_scene',
] as const;
export type PracticeStep = (typeof PRACTICE_STEPS)[number];

/** The clock stands still in practice, so no request becomes overdue and no position stale. */
export const PRACTICE_TIME_MS = 0;

const PRACTICE_ID = 'practice';
const PRACTICE_TIMESTAMP = new Date(PRACTICE_TIME_MS).toISOString();

/** `offsetDeg` is how far south of the pin the unit is drawn. */
const UNIT_STATES = {
  dispatched: { offsetDeg: 0.012, distanceM: 1800, etaMinutes: 6 },
  en_route: { offsetDeg: 0.006, distanceM: 900, etaMinutes: 3 },
  on_scene: { offsetDeg: 0.0007, distanceM: 0, etaMinutes: 0 },
};

function createPracticeAssignment(
  t: TFunction,
  status: keyof typeof UNIT_STATES,
  pin: Coordinates,
): Assignment {
  const { offsetDeg, ...travel } = UNIT_STATES[status];
  return {
    id: PRACTICE_ID,
    incidentId: PRACTICE_ID,
    unitId: PRACTICE_ID,
    unitName: t('practice.unitName'),
    unitKind: 'ambulance',
    plate: t('practice.plate'),
    status,
    endReason: null,
    destination: null,
    estimate: status === 'on_scene' ? null : { ...travel, etaSource: 'road', hasRoadRoute: true },
    position: {
      unitId: PRACTICE_ID,
      lat: pin.lat - offsetDeg,
      lng: pin.lng,
      headingDeg: null,
      speedKph: null,
      recordedAt: PRACTICE_TIMESTAMP,
    },
    createdAt: PRACTICE_TIMESTAMP,
  };
}

export function createPracticeIncident(
  t: TFunction,
  step: PracticeStep,
  pin: Coordinates,
): TrackedProgress {
  const hasUnit = step !== 'submitted' && step !== 'acknowledged';
  return {
    progress: step,
    assignments: hasUnit ? [createPracticeAssignment(t, step, pin)] : [],
    outcome: null,
    isLinked: false,
    createdAt: PRACTICE_TIMESTAMP,
  };
}
