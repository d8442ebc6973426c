import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { expect } from 'vitest';
import { readSuccessBody } from './http-client';

/** A fix dated now by the phone's clock. */
export function createFix(location = DEMO_LOCATIONS.hospital) {
  return {
    ...location,
    accuracyM: 8,
    headingDeg: null,
    speedKph: null,
    isMocked: false,
    recordedAt: new Date().toISOString(),
  };
}

/** Runs the background task as the system does. */
export function deliverFix(phone, location?) {
  return phone.services.locationReporter.handleFixes([createFix(location)]);
}

/** Returns the list to which the phone's later writes are appended. */
export function recordWrites(phone) {
  const writes = [];
  phone.interceptRequest = ({ method, path, body, forwardRequest }) => {
    if (method !== 'GET') writes.push({ path, body });
    return forwardRequest();
  };
  return writes;
}

export function getCrewState(unit) {
  return readSuccessBody(unit.crew.get('/me/crew-state'));
}

export async function getUnitPosition(unit) {
  return (await getCrewState(unit)).unit.position;
}

export async function addCrewMember(server, unit, overrides?) {
  const responder = await server.createUser('responder', overrides);
  await server.database
    .insertInto('crewMembers')
    .values({ unitId: unit.id, userId: responder.id })
    .execute();
  return responder;
}

export function waitForLocationService(phone, isRunning) {
  return expect.poll(() => phone.getState().isBackgroundLocationRunning).toBe(isRunning);
}
