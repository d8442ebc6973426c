import { addMilliseconds, DAY_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import { INCIDENT_OUTCOMES } from '@dispatch/common/domain/incident-status';
import { INCIDENT_TYPES } from '@dispatch/common/domain/incident-type';
import type { Tables } from '@dispatch/server/database/database';
import type { ServerContext } from '@dispatch/server/server-context';
import type { Insertable } from 'kysely';
import seedrandom from 'seedrandom';
import { DEMO_LOCATIONS } from '../demo-province/demo-locations';

type IncidentValues = Insertable<Tables['incidents']>;

/** A resolved incident without a reporter. `stepSeconds` are the times to acknowledge, dispatch and arrive. */
export function createPastIncident(
  createdAt: Date,
  stepSeconds: number[],
  overrides: Partial<IncidentValues> = {},
): IncidentValues {
  const [acknowledgedAt, dispatchedAt, arrivedAt] = stepSeconds.map((seconds) =>
    addMilliseconds(createdAt, seconds * SECOND_MS),
  );
  return {
    ...DEMO_LOCATIONS.townCenter,
    type: 'medical',
    status: 'resolved',
    outcome: 'assisted',
    locationSource: 'manual',
    isReporterAtScene: true,
    isMockedLocation: false,
    locatedAt: createdAt,
    requestedAt: createdAt,
    updatedAt: createdAt,
    createdAt,
    acknowledgedAt,
    dispatchedAt,
    arrivedAt,
    closedAt: arrivedAt ?? createdAt,
    ...overrides,
  };
}

/** Fills the 30 days before yesterday, for the statistics. */
export async function seedPastMonth({ database, province, clock }: ServerContext): Promise<void> {
  const random = seedrandom('past-month');
  const pickSkewed = <Item>(items: readonly Item[], exponent: number): Item | undefined =>
    items[Math.floor(random() ** exponent * items.length)];
  const incidents = Array.from({ length: 180 }, (_, index) => {
    const village = pickSkewed(province.villages, 2);
    const acknowledgeSeconds = 8 + 50 * random() ** 2;
    const dispatchSeconds = acknowledgeSeconds + 10 + 70 * random() ** 2;
    return createPastIncident(
      addMilliseconds(clock.now(), (index / 6 - 31 + Math.sin(index / 7) - 1) * DAY_MS),
      [acknowledgeSeconds, dispatchSeconds, dispatchSeconds + 240 + 1200 * random() ** 2],
      {
        ...(village && { villageCode: village.code, lat: village.lat, lng: village.lng }),
        type: pickSkewed(INCIDENT_TYPES, 1.6),
        outcome: pickSkewed(INCIDENT_OUTCOMES, 8),
      },
    );
  });
  await database.insertInto('incidents').values(incidents).execute();
}
