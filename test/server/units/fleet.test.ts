import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { beforeEach, describe, expect, test } from 'vitest';
import { listInbox } from '../../support/dispatch-fixtures';
import {
  createDispatchedIncident,
  createSubmittedIncident,
  getIncident,
  postAssignment,
  postCrewStatus,
} from '../../support/incident-fixtures';
import { getCrewState } from '../../support/location-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const PIER = { name: 'Island Pier', ...DEMO_LOCATIONS.islandWithRoads };
let dispatcher;
let station;

beforeEach(async () => {
  dispatcher = await server.createDispatcher();
  station = (await dispatcher.post('/stations', PIER)).body;
});

function createUnitBody(overrides?) {
  return {
    name: 'Sea Rescue 1',
    kind: 'boat',
    plate: 'DEMO 401',
    stationId: station.id,
    crewUserIds: [],
    ...overrides,
  };
}

describe('units', () => {
  test('creates a unit off duty at its station', async () => {
    await dispatcher.post('/units', createUnitBody());

    expect((await dispatcher.get('/units')).body.items).toMatchObject([
      { name: 'Sea Rescue 1', kind: 'boat', availability: 'offline', station: PIER },
    ]);
  });

  test('returns 409 for a name that differs from another only in case', async () => {
    await server.createUnit({ name: 'SEA RESCUE 1' });

    expect((await dispatcher.post('/units', createUnitBody())).body.code).toBe('unit_name_taken');
  });

  test('replaces the details and crew of a unit', async () => {
    const unit = await server.createUnit({ name: 'Sea Rescue 1' });
    const crewUserIds = [(await server.createUser('responder')).id];

    const { body } = await dispatcher.put(`/units/${unit.id}`, createUnitBody({ crewUserIds }));

    expect(body).toMatchObject({ kind: 'boat', station: PIER, crewUserIds });
  });
});

describe('crews', () => {
  test('moves a responder from another unit', async () => {
    const oldUnit = await server.createUnit();

    await dispatcher.post('/units', createUnitBody({ crewUserIds: [oldUnit.crew.id] }));

    expect((await getCrewState(oldUnit)).unit.name).toBe('Sea Rescue 1');
  });

  test('takes a unit off duty when its last member moves to another', async () => {
    const oldUnit = await server.createUnit();

    await dispatcher.post('/units', createUnitBody({ crewUserIds: [oldUnit.crew.id] }));

    const { items } = (await dispatcher.get('/units')).body;
    expect(items.find(({ id }) => id === oldUnit.id).availability).toBe('offline');
  });

  test('returns 409 when an edit removes the whole crew of an assigned unit', async () => {
    const { unit } = await createDispatchedIncident(server);

    expect((await dispatcher.put(`/units/${unit.id}`, createUnitBody())).body.code).toBe(
      'unit_busy',
    );
  });

  test('notifies a responder who joins an assigned unit', async () => {
    const { unit, incident } = await createDispatchedIncident(server);
    const responder = await server.createUser('responder');
    const crewUserIds = [unit.crew.id, responder.id];

    await dispatcher.put(`/units/${unit.id}`, createUnitBody({ crewUserIds }));

    expect(await listInbox(responder)).toMatchObject([
      { kind: 'assignment_created', incidentId: incident.id },
    ]);
  });

  test('returns 409 for a responder whose unit is on an assignment', async () => {
    const { unit } = await createDispatchedIncident(server);

    const { body } = await dispatcher.post(
      '/units',
      createUnitBody({ crewUserIds: [unit.crew.id] }),
    );

    expect(body.code).toBe('unit_busy');
  });

  test('returns 400 for a citizen', async () => {
    const citizen = await server.createCitizen();

    const response = await dispatcher.post('/units', createUnitBody({ crewUserIds: [citizen.id] }));

    expect(response).toMatchObject({ status: 400, body: { details: { field: 'crewUserIds' } } });
  });
});

describe('retirement', () => {
  test('removes the unit from the list', async () => {
    const unit = await server.createUnit();

    await dispatcher.delete(`/units/${unit.id}`);

    expect((await dispatcher.get('/units')).body.items).toEqual([]);
  });

  test('removes the unit from its crew', async () => {
    const unit = await server.createUnit();

    await dispatcher.delete(`/units/${unit.id}`);

    expect((await getCrewState(unit)).unit).toBeNull();
  });

  test('keeps the name in past timelines', async () => {
    const { citizen, incident, unit, assignment } = await createDispatchedIncident(server);
    await postCrewStatus(unit.crew, assignment, 'completed');

    expect((await dispatcher.delete(`/units/${unit.id}`)).status).toBe(200);

    const { updates } = await getIncident(citizen, incident);
    expect(updates.find(({ status }) => status === 'dispatched').unit.name).toBe('Ambulance 2');
  });

  test('prevents a later assignment', async () => {
    const { incident } = await createSubmittedIncident(server);
    const unit = await server.createUnit();
    await dispatcher.delete(`/units/${unit.id}`);

    expect((await postAssignment(dispatcher, incident, unit)).status).toBe(404);
  });

  test('returns 409 during an assignment', async () => {
    const { unit } = await createDispatchedIncident(server);

    expect((await dispatcher.delete(`/units/${unit.id}`)).body.code).toBe('unit_busy');
  });
});

describe('stations', () => {
  test('moves a station', async () => {
    const movedStation = { name: 'Town Pier', ...DEMO_LOCATIONS.townCenter };

    await dispatcher.put(`/stations/${station.id}`, movedStation);

    expect((await dispatcher.get('/stations')).body.items).toMatchObject([movedStation]);
  });

  test('returns 409 when deleting the station of a unit', async () => {
    await dispatcher.post('/units', createUnitBody());

    expect((await dispatcher.delete(`/stations/${station.id}`)).body.code).toBe('station_in_use');
  });

  test('deletes a station whose only unit is retired', async () => {
    const { body: unit } = await dispatcher.post('/units', createUnitBody());
    await dispatcher.delete(`/units/${unit.id}`);

    await dispatcher.delete(`/stations/${station.id}`);

    expect((await dispatcher.get('/stations')).body.items).toEqual([]);
  });
});
