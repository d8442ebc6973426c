import { randomUUID } from 'node:crypto';
import type { CreateIncidentRequest } from '@dispatch/common/api/incident-requests';
import type { Incident } from '@dispatch/common/api/incidents';
import { type Coordinates, getDistanceM } from '@dispatch/common/domain/coordinates';
import type { IncidentType, UnitKind } from '@dispatch/common/domain/incident-type';
import type { Database } from '@dispatch/server/database/database';
import { refreshRoadAccessTask } from '@dispatch/server/features/dispatch/road-access';
import type { ServerContext } from '@dispatch/server/server-context';
import { sql } from 'kysely';
import type { CrewedUnit, DemoData } from './demo-data';
import { type Account, createFictionalPhone } from './fixtures';

const OPEN_REQUEST_COUNT = 200;
const LANDSLIDE_REPORT_COUNT = 40;
const BACKLOG_COUNT = OPEN_REQUEST_COUNT - LANDSLIDE_REPORT_COUNT - 1;
const BATCH_SIZE = 8;
const METERS_PER_DEGREE = 111_000;
const GOLDEN_ANGLE_RADIANS = 2.4;
/** No backlog request is this close to the landslide or the new SOS. */
const CLEARANCE_M = 1500;

const FLEET: { name: string; kind: UnitKind; count: number }[] = [
  { name: 'Medic', kind: 'ambulance', count: 4 },
  { name: 'Rescue', kind: 'rescue', count: 4 },
  { name: 'Engine', kind: 'fire', count: 2 },
  { name: 'Boat', kind: 'boat', count: 2 },
];

const BACKLOG_REPORTS: { type: IncidentType; description?: string }[] = [
  { type: 'rescue', description: 'The water is at chest height. We are on the roof.' },
  { type: 'medical', description: 'Deep cut from a roofing sheet. The bleeding has slowed.' },
  { type: 'disaster', description: 'The wind took our roof. We are sheltering in the chapel.' },
  { type: 'unspecified' },
  { type: 'rescue', description: 'A coconut tree fell on the house and blocks the door.' },
  { type: 'medical', description: 'My mother needs oxygen and the power is out.' },
  { type: 'fire', description: 'A fallen power line is burning beside the store.' },
];

const LANDSLIDE_DESCRIPTIONS = [
  'Landslide behind the elementary school. Houses are buried.',
  'A landslide covers the road. We can hear people calling.',
  'The landslide reached our kitchen. Our neighbours are missing.',
];

export interface TyphoonNight {
  units: CrewedUnit[];
  /** Unacknowledged, in the town center. */
  newSos: Incident;
  /** Unacknowledged, all within 400 m of one point. */
  landslideReports: Incident[];
}

function pickItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}

/** Consecutive indexes are a golden angle apart, so the points spread evenly. */
function offsetLocation({ lat, lng }: Coordinates, index: number, distanceM: number): Coordinates {
  const distanceDeg = distanceM / METERS_PER_DEGREE;
  return {
    lat: lat + distanceDeg * Math.sin(index * GOLDEN_ANGLE_RADIANS),
    lng: lng + distanceDeg * Math.cos(index * GOLDEN_ANGLE_RADIANS),
  };
}

async function createInBatches<Item>(
  count: number,
  createItem: (index: number) => Promise<Item>,
): Promise<Item[]> {
  const items: Item[] = [];
  for (let startIndex = 0; startIndex < count; startIndex += BATCH_SIZE) {
    const length = Math.min(BATCH_SIZE, count - startIndex);
    const batch = Array.from({ length }, (_, index) => createItem(startIndex + index));
    items.push(...(await Promise.all(batch)));
  }
  return items;
}

async function backdateIncident(database: Database, id: string, ageSeconds: number): Promise<void> {
  const age = sql`make_interval(secs => ${ageSeconds})`;
  await sql`
    with backdated_updates as (
      update incident_updates set created_at = created_at - ${age} where incident_id = ${id}
    )
    update incidents set
      requested_at = requested_at - ${age}, located_at = located_at - ${age},
      created_at = created_at - ${age}, acknowledged_at = acknowledged_at - ${age}
    where id = ${id}
  `.execute(database);
}

/** Loads a fleet and 200 open requests through the API. It suits any province. */
export async function seedTyphoonNight(
  context: ServerContext,
  data: DemoData,
  dispatcher: Account,
): Promise<TyphoonNight> {
  const { database, province } = context;
  const { townCenter, ruralVillage: landslide, hospital } = data.locations;
  const villages = province.villages
    .filter((village) =>
      [townCenter, landslide].every((point) => getDistanceM(village, point) > CLEARANCE_M),
    )
    .sort((first, second) => getDistanceM(first, hospital) - getDistanceM(second, hospital));
  const otherDispatcher = await data.createAccount('dispatcher', { fullName: 'Demo Dispatcher 2' });
  let citizenCount = 1;

  function locateNear(center: Coordinates, index: number, distanceM: number): Coordinates {
    const location = offsetLocation(center, index, distanceM);
    return province.findVillage(location) ? location : offsetLocation(center, index, 10);
  }

  async function submitReport(request: Partial<CreateIncidentRequest>): Promise<Incident> {
    const citizen = await data.createAccount('citizen', {
      fullName: `Demo Citizen ${++citizenCount}`,
    });
    return data.submitIncident(citizen, request);
  }

  async function createBacklogRequest(index: number): Promise<Incident> {
    const handler = pickItem([dispatcher, otherDispatcher], index);
    const report = pickItem(BACKLOG_REPORTS, index);
    const request = {
      ...report,
      ...locateNear(pickItem(villages, index), index, 40 + (index % 5) * 50),
      peopleAffected: report.description ? 1 + (index % 6) : undefined,
      accuracyM: index % 11 === 10 ? 640 : 6 + (index % 20),
    };
    const isCall = index % 9 === 8;
    const call = {
      requestId: randomUUID(),
      channel: 'hotline',
      locationSource: 'manual',
      contactName: `Demo Caller ${index}`,
      contactPhone: createFictionalPhone(),
    };
    const incident = isCall
      ? await data.callApi<Incident>(handler, 'POST', '/calls', { ...request, ...call })
      : await submitReport(request);
    const path = `/incidents/${incident.id}`;
    if (!isCall) await data.callApi(handler, 'POST', `${path}/status`, { status: 'acknowledged' });
    if (index % 50 === 21) await data.callApi(handler, 'PATCH', path, { isUrgent: true });
    await backdateIncident(database, incident.id, 120 + (BACKLOG_COUNT - index) * 19);
    return incident;
  }

  const fixtures = FLEET.flatMap(({ name, kind, count }, kindIndex) =>
    Array.from({ length: count }, (_, index) => {
      const { lat, lng, name: villageName } = pickItem(villages, index * 4 + kindIndex);
      const station = { name: `${villageName} Station`, lat, lng };
      return {
        name: `${name} ${index + 1}`,
        kind,
        plate: `DEMO ${kindIndex + 5}0${index + 1}`,
        station,
      };
    }),
  );
  const units = await Promise.all(
    fixtures.map((fixture) =>
      data.createUnit(fixture, { fullName: `Demo Crew of ${fixture.name}` }),
    ),
  );

  const backlog = await createInBatches(BACKLOG_COUNT, createBacklogRequest);
  for (const [index, name] of ['Rescue 3', 'Medic 3', 'Rescue 4', 'Medic 4'].entries()) {
    const unitIndex = fixtures.findIndex((fixture) => fixture.name === name);
    const unit = pickItem(units, unitIndex);
    await data.reportStatus(
      unit,
      await data.assignUnit(dispatcher, pickItem(backlog, index), unit),
      'en_route',
    );
    await data.reportPosition(unit, pickItem(fixtures, unitIndex).station);
  }

  const newSos = await submitReport(townCenter);
  await backdateIncident(database, newSos.id, 20);
  const landslideReports = await createInBatches(LANDSLIDE_REPORT_COUNT, (index) =>
    submitReport({
      type: index % 5 === 4 ? 'rescue' : 'disaster',
      description: pickItem(LANDSLIDE_DESCRIPTIONS, index),
      peopleAffected: 2 + (index % 11),
      ...locateNear(landslide, index, 60 * Math.sqrt(index)),
    }),
  );
  await refreshRoadAccessTask.run(context);
  return { units, newSos, landslideReports };
}
