import { createProvince } from '@dispatch/server/province/province';
import { expect, test } from 'vitest';
import { readSuccessBody } from '../support/http-client';
import {
  createSubmittedIncident,
  getIncident,
  postAssignment,
  postCrewStatus,
} from '../support/incident-fixtures';
import { importSurigaoData, SURIGAO_LOCATIONS } from '../support/public-data';
import { closeRoad } from '../support/road-closure-fixtures';
import { setUpTestServer } from '../support/test-server';

const HIGHWAY_SOUTH_OF_CITY = { lat: 9.7281, lng: 125.5009 };

const server = await setUpTestServer({ province: createProvince(await importSurigaoData()) });
const { regionalHospital, provincialHospital } = SURIGAO_LOCATIONS;

async function sendUnitToPlacer() {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(
    server,
    provincialHospital,
  );
  const unit = await server.createUnit({ location: regionalHospital });
  const assignment = await readSuccessBody(postAssignment(dispatcher, incident, unit));
  await postCrewStatus(unit.crew, assignment, 'en_route');
  const getEtaMinutes = async () => (await getIncident(citizen, incident)).etaMinutes;
  return { dispatcher, getEtaMinutes, openEtaMinutes: await getEtaMinutes() };
}

test('lengthens a live ETA when the highway south of Surigao City closes', async () => {
  const { dispatcher, getEtaMinutes, openEtaMinutes } = await sendUnitToPlacer();

  const closure = await closeRoad(dispatcher, HIGHWAY_SOUTH_OF_CITY);

  expect(closure.roadName).toBe('Surigao-Butuan National Highway');
  expect(await getEtaMinutes()).toBeGreaterThan(openEtaMinutes);
});

test('restores the live ETA when the highway reopens', async () => {
  const { dispatcher, getEtaMinutes, openEtaMinutes } = await sendUnitToPlacer();
  const closure = await closeRoad(dispatcher, HIGHWAY_SOUTH_OF_CITY);

  await dispatcher.delete(`/road-closures/${closure.id}`);

  expect(await getEtaMinutes()).toBe(openEtaMinutes);
});
