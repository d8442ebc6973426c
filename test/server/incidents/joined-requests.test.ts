import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { expect, test } from 'vitest';
import {
  createDispatchedIncident,
  createSubmittedIncident,
  getIncident,
  postCrewStatus,
  submitSos,
} from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const REPORT_FOR_SOMEONE_ELSE = {
  type: 'fire',
  description: 'Smoke from the roof',
  isReporterAtScene: false,
  locationSource: 'manual',
  ...DEMO_LOCATIONS.hospital,
};

/** Sends `status` as a dispatcher whose screen shows `seenIncident`. */
function postClosure(dispatcher, seenIncident, status) {
  return dispatcher.post(`/incidents/${seenIncident.id}/status`, {
    status,
    lastSeenUpdateId: seenIncident.updates.at(-1).id,
  });
}

test("keeps the type, description and pin of the reporter's own SOS after a report for someone else", async () => {
  const { citizen } = await createSubmittedIncident(server);

  const incident = await submitSos(citizen, REPORT_FOR_SOMEONE_ELSE);

  expect(incident).toMatchObject({
    type: 'unspecified',
    description: null,
    ...DEMO_LOCATIONS.townCenter,
  });
});

test('shows dispatchers the type, text and location of a joined report', async () => {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(server);

  await submitSos(citizen, REPORT_FOR_SOMEONE_ELSE);

  expect((await getIncident(dispatcher, incident)).updates.at(-1)).toMatchObject({
    reportType: 'fire',
    text: 'Smoke from the roof',
    location: DEMO_LOCATIONS.hospital,
  });
});

test('keeps the incident open when its unit completes before a second SOS is acknowledged', async () => {
  const { citizen, dispatcher, incident, unit, assignment } =
    await createDispatchedIncident(server);
  await postCrewStatus(unit.crew, assignment, 'transporting');
  await submitSos(citizen);

  await postCrewStatus(unit.crew, assignment, 'completed');

  expect(await getIncident(dispatcher, incident)).toMatchObject({
    progress: 'finding_unit',
    triage: { attentionReason: 'repeated_sos' },
  });
});

test('resolves the incident when its unit completes after a second SOS is acknowledged', async () => {
  const { citizen, dispatcher, incident, unit, assignment } =
    await createDispatchedIncident(server);
  await submitSos(citizen);
  await dispatcher.patch(`/incidents/${incident.id}`, { clearedAttentionReason: 'repeated_sos' });

  await postCrewStatus(unit.crew, assignment, 'completed');

  expect((await getIncident(dispatcher, incident)).status).toBe('resolved');
});

test.each([
  ['resolved', 'repeated_sos', {}],
  ['false_alarm', 'report_added', REPORT_FOR_SOMEONE_ELSE],
])('returns 409 for %s when a %s entry is unseen', async (status, attentionReason, request) => {
  const { citizen, dispatcher, incident } = await createDispatchedIncident(server);
  const seenIncident = await getIncident(dispatcher, incident);
  await submitSos(citizen, request);

  const response = await postClosure(dispatcher, seenIncident, status);

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'unseen_request', details: { status: 'dispatched', attentionReason } },
  });
});

test('closes the incident when the dispatcher has seen its second SOS', async () => {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(server);
  await submitSos(citizen);
  const seenIncident = await getIncident(dispatcher, incident);

  const response = await postClosure(dispatcher, seenIncident, 'resolved');

  expect(response.body.status).toBe('resolved');
});

test('closes the incident when the unseen timeline entries hold no request', async () => {
  const { dispatcher, incident, unit, assignment } = await createDispatchedIncident(server);
  const seenIncident = await getIncident(dispatcher, incident);
  await postCrewStatus(unit.crew, assignment, 'en_route');

  const response = await postClosure(dispatcher, seenIncident, 'resolved');

  expect(response.body.status).toBe('resolved');
});
