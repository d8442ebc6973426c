import { randomUUID } from 'node:crypto';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { readSuccessBody } from './http-client';

export function createSosBody(overrides = {}) {
  return {
    requestId: randomUUID(),
    type: 'unspecified',
    ...DEMO_LOCATIONS.townCenter,
    accuracyM: 8,
    ...overrides,
  };
}

export function submitSos(citizen, overrides?) {
  return readSuccessBody(citizen.post('/incidents', createSosBody(overrides)));
}

export function getIncident(user, incident) {
  return readSuccessBody(user.get(`/incidents/${incident.id}`));
}

export function postStatus(user, incident, status, outcome?) {
  return user.post(`/incidents/${incident.id}/status`, { status, outcome });
}

export function postAssignment(dispatcher, incident, unit) {
  return dispatcher.post(`/incidents/${incident.id}/assignments`, { unitId: unit.id });
}

export function postCrewStatus(user, assignment, status) {
  return user.post(`/assignments/${assignment.id}/status`, { status });
}

export function postPosition(unit, location, recordedAt = new Date(), crew = unit.crew) {
  return crew.post(`/units/${unit.id}/positions`, { positions: [{ ...location, recordedAt }] });
}

export function listTimelineStatuses(incidentDetail) {
  return incidentDetail.updates
    .filter((update) => update.kind === 'status')
    .map((update) => update.status);
}

export async function createSubmittedIncident(server, overrides?) {
  const [citizen, dispatcher] = await Promise.all([
    server.createCitizen(),
    server.createDispatcher(),
  ]);
  return { citizen, dispatcher, incident: await submitSos(citizen, overrides) };
}

export async function createDispatchedIncident(server, overrides?) {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(server, overrides);
  const unit = await server.createUnit();
  const assignment = await readSuccessBody(postAssignment(dispatcher, incident, unit));
  return { citizen, dispatcher, incident, unit, assignment };
}
