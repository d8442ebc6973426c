import { randomUUID } from 'node:crypto';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { readSuccessBody } from './http-client';
import { createSubmittedIncident, submitSos } from './incident-fixtures';

export function createCallBody(overrides = {}) {
  return {
    requestId: randomUUID(),
    channel: 'hotline',
    type: 'medical',
    ...DEMO_LOCATIONS.townCenter,
    locationSource: 'manual',
    contactName: 'Demo Caller',
    contactPhone: '0917 000 0123',
    ...overrides,
  };
}

export function logCall(dispatcher, overrides?) {
  return readSuccessBody(dispatcher.post('/calls', createCallBody(overrides)));
}

/** `operation` is `links`, `links/removal` or `links/closure`. */
export function postLinks(dispatcher, primary, reports, operation = 'links') {
  return dispatcher.post(`/incidents/${primary.id}/${operation}`, {
    incidentIds: reports.map((report) => report.id),
  });
}

/** Resolves to `count` new incidents, each with its `reporter`. */
export function submitReports(server, count) {
  return Promise.all(
    Array.from({ length: count }, async () => {
      const reporter = await server.createCitizen();
      return { ...(await submitSos(reporter)), reporter };
    }),
  );
}

export async function createLinkedIncident(server, reportCount = 1) {
  const { dispatcher, incident: primary, citizen } = await createSubmittedIncident(server);
  const reports = await submitReports(server, reportCount);
  await readSuccessBody(postLinks(dispatcher, primary, reports));
  return { dispatcher, primary, citizen, reports, report: reports[0] };
}

export async function listInbox(user) {
  return (await readSuccessBody(user.get('/me/notifications'))).items;
}
