import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DEMO_PHONES } from '@dispatch/dev/server/demo-accounts';
import { bboxPolygon, featureCollection } from '@turf/turf';
import { expect, test } from 'vitest';
import { postDecision, signInByCode } from '../support/account-fixtures';
import { runAdminCommand } from '../support/admin-command';
import { readSuccessBody } from '../support/http-client';
import { getIncident, postAssignment, submitSos } from '../support/incident-fixtures';
import { encodeRoadExtract } from '../support/osm-pbf';
import { createEmptyInstallation } from './support/installation';

const VILLAGE = { code: '101', name: 'Demo Village', municipality: 'Demo Town' };
const WEST_END = { lat: 9.05, lng: 125.01 };
const EAST_END = { lat: 9.05, lng: 125.09 };

async function importProvince({ directory, settings }) {
  const osmFile = join(directory, 'extract.osm.pbf');
  const villagesFile = join(directory, 'villages.geojson');
  const village = bboxPolygon([125, 9, 125.1, 9.1], { properties: VILLAGE });
  await writeFile(
    osmFile,
    encodeRoadExtract([WEST_END, EAST_END].map(({ lat, lng }) => [lng, lat])),
  );
  await writeFile(villagesFile, JSON.stringify(featureCollection([village])));
  await runAdminCommand(
    [
      'import-province',
      '--name=Demo',
      `--osm-file=${osmFile}`,
      `--villages-file=${villagesFile}`,
      `--output-directory=${settings.PROVINCE_DATA_DIRECTORY}`,
    ],
    settings,
  );
}

async function createOnDutyUnit(server, dispatcher) {
  const member = { phone: DEMO_PHONES.responder, fullName: 'Demo Responder', role: 'responder' };
  await readSuccessBody(dispatcher.post('/staff', member));
  const crew = await signInByCode(server, DEMO_PHONES.responder);
  const station = await readSuccessBody(
    dispatcher.post('/stations', { name: 'West', ...WEST_END }),
  );
  const unit = await readSuccessBody(
    dispatcher.post('/units', {
      name: 'Ambulance 1',
      kind: 'ambulance',
      plate: 'DEMO 101',
      stationId: station.id,
      crewUserIds: [crew.id],
    }),
  );
  return readSuccessBody(crew.put(`/units/${unit.id}/duty`, { isOnDuty: true }));
}

async function createVerifiedCitizen(server, dispatcher) {
  const citizen = await signInByCode(server, DEMO_PHONES.citizen);
  await readSuccessBody(
    citizen.put('/me/profile', {
      fullName: 'Demo Citizen',
      birthdate: '1985-06-15',
      villageCode: VILLAGE.code,
      emergencyContactPhone: '+639170000099',
    }),
  );
  await readSuccessBody(postDecision(dispatcher, citizen));
  return citizen;
}

test('reaches the first dispatch from an empty database with the admin command and the API', async () => {
  const installation = await createEmptyInstallation();
  await importProvince(installation);
  await runAdminCommand(
    ['create-dispatcher', '--phone', DEMO_PHONES.dispatcher, '--name', 'Demo Dispatcher'],
    installation.settings,
  );
  const server = await installation.startProcess();
  const dispatcher = await signInByCode(server, DEMO_PHONES.dispatcher);
  const unit = await createOnDutyUnit(server, dispatcher);
  const citizen = await createVerifiedCitizen(server, dispatcher);

  const incident = await submitSos(citizen, EAST_END);
  await postAssignment(dispatcher, incident, unit);

  expect(await getIncident(citizen, incident)).toMatchObject({
    status: 'dispatched',
    assignments: [{ unitName: 'Ambulance 1', estimate: { etaSource: 'road' } }],
  });
});
