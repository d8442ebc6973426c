import type { CreateIncidentRequest } from '@dispatch/common/api/incident-requests';
import type { Incident } from '@dispatch/common/api/incidents';
import type { Village } from '@dispatch/common/api/province';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import type { CrewStatus } from '@dispatch/common/domain/incident-status';
import type { UnitKind } from '@dispatch/common/domain/incident-type';
import type { Province } from '@dispatch/server/province/province';
import type { FakeClock } from '../fakes/fake-clock';
import type { CrewedUnit, DemoData } from './demo-data';
import type { Account } from './fixtures';

interface SeedContext extends DemoData {
  province: Province;
  clock: FakeClock;
  citizen: Account;
  dispatcher: Account;
}

const STEP_DURATIONS_MINUTES: Record<CrewStatus, number> = {
  en_route: 1,
  on_scene: 8,
  transporting: 11,
  completed: 16,
};

/** Villages on the town's road network, nearest first. */
function listMainlandVillages({ province, locations }: SeedContext): Village[] {
  return province
    .estimateTravel(province.villages, locations.townCenter)
    .filter(({ estimate }) => estimate.hasRoadRoute)
    .sort((first, second) => first.estimate.distanceM - second.estimate.distanceM)
    .map(({ origin }) => origin);
}

/** Replays a day through the API by moving the server's clock, which it then restores. */
export async function seedOrdinaryDay(seed: SeedContext): Promise<void> {
  const { clock, dispatcher, locations } = seed;
  const startedAt = clock.now();
  const villages = listMainlandVillages(seed);
  let citizenCount = 1;

  function getLocation(index: number): Coordinates {
    const { lat, lng } = villages[index % villages.length] ?? locations.townCenter;
    return { lat, lng };
  }

  function createUnit(
    name: string,
    kind: UnitKind,
    plate: string,
    location: Coordinates,
  ): Promise<CrewedUnit> {
    const station = { name: `${seed.province.findVillage(location)?.name} Station`, ...location };
    return seed.createUnit({ name, kind, plate, station }, { fullName: `Demo Crew of ${name}` });
  }

  async function submitIncident(
    ageMinutes: number,
    request: Partial<CreateIncidentRequest>,
    reporter?: Account,
  ): Promise<Incident> {
    clock.setTime(addMilliseconds(startedAt, -ageMinutes * MINUTE_MS));
    const citizen =
      reporter ??
      (await seed.createAccount('citizen', { fullName: `Demo Citizen ${++citizenCount}` }));
    const incident = await seed.submitIncident(citizen, request);
    if (request.type === 'fire') await seed.attachPhotos(citizen, incident, ['fire', 'smoke']);
    clock.advance((15 + (ageMinutes % 37)) * SECOND_MS);
    await changeStatus(incident, { status: 'acknowledged' });
    clock.advance(20 * SECOND_MS);
    return incident;
  }

  function changeStatus(incident: Incident, body: object): Promise<unknown> {
    return seed.callApi(dispatcher, 'POST', `/incidents/${incident.id}/status`, body);
  }

  async function dispatchUnit(
    unit: CrewedUnit,
    incident: Incident,
    statuses: CrewStatus[],
  ): Promise<void> {
    const assignment = await seed.assignUnit(dispatcher, incident, unit);
    for (const status of statuses) {
      clock.advance(STEP_DURATIONS_MINUTES[status] * MINUTE_MS);
      await seed.reportStatus(unit, assignment, status);
    }
  }

  const ambulance = await createUnit('Ambulance 1', 'ambulance', 'DEMO 101', getLocation(4));
  const engine = await createUnit('Engine 1', 'fire', 'DEMO 201', getLocation(2));
  const rescueTruck = await createUnit('Rescue 1', 'rescue', 'DEMO 301', getLocation(6));
  await createUnit('Ambulance 3', 'ambulance', 'DEMO 103', locations.ruralVillage);
  await createUnit('Ambulance 4', 'ambulance', 'DEMO 104', locations.islandWithRoads);
  await createUnit('Boat 1', 'boat', 'DEMO 401', getLocation(1));

  const withTransport: CrewStatus[] = ['en_route', 'on_scene', 'transporting', 'completed'];
  const withoutTransport: CrewStatus[] = ['en_route', 'on_scene', 'completed'];

  const chestPain = await submitIncident(
    610,
    {
      type: 'medical',
      peopleAffected: 1,
      description: 'My father has chest pain. Blue gate beside the chapel.',
    },
    seed.citizen,
  );
  await dispatchUnit(ambulance, chestPain, withTransport);

  const kitchenFire = await submitIncident(480, {
    type: 'fire',
    peopleAffected: 4,
    description: 'Kitchen fire, spreading to the next house.',
    ...getLocation(3),
  });
  await dispatchUnit(engine, kitchenFire, withoutTransport);

  await changeStatus(await submitIncident(395, getLocation(5)), { status: 'false_alarm' });

  const roadAccident = await submitIncident(260, {
    type: 'rescue',
    peopleAffected: 2,
    description: 'A tricycle went into the canal.',
    ...getLocation(8),
  });
  await dispatchUnit(rescueTruck, roadAccident, withoutTransport);

  await dispatchUnit(ambulance, await submitIncident(130, getLocation(7)), withTransport);

  await submitIncident(7, {
    type: 'rescue',
    peopleAffected: 2,
    description: 'Two fishermen are on the reef. Their boat has capsized.',
    ...locations.islandWithoutRoads,
  });

  const childbirth = await submitIncident(4, {
    type: 'medical',
    peopleAffected: 1,
    description: 'A woman is in labour at the barangay hall.',
    ...getLocation(18),
  });
  await dispatchUnit(ambulance, childbirth, ['en_route']);

  clock.setTime(new Date());
}
