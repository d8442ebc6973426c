import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { expect, test } from 'vitest';
import { createLinkedIncident, postLinks, submitReports } from '../../support/dispatch-fixtures';
import {
  createDispatchedIncident,
  createSubmittedIncident,
  getIncident,
  postAssignment,
  postStatus,
  submitSos,
} from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

async function listLinkedIds(user, primary) {
  return (await getIncident(user, primary)).linkedReports.map((report) => report.id);
}

test('acknowledges the primary incident and each linked report', async () => {
  const { dispatcher } = await createLinkedIncident(server, 2);

  const { items } = (await dispatcher.get('/incidents')).body;

  expect(items.map((incident) => incident.status)).toEqual(Array(3).fill('acknowledged'));
});

test.each([
  ['clears', 'its own', DEMO_LOCATIONS.townCenter, null],
  ['keeps', 'another', DEMO_LOCATIONS.ruralVillage, 'repeated_sos'],
])(
  '%s the highlight when it links a report with a second SOS from %s scene',
  async (_effect, _scene, location, expectedReason) => {
    const { dispatcher, incident: primary } = await createSubmittedIncident(server);
    const [report] = await submitReports(server, 1);
    await submitSos(report.reporter, location);

    await postLinks(dispatcher, primary, [report]);

    expect((await getIncident(dispatcher, report)).triage.attentionReason).toBe(expectedReason);
  },
);

test('changes nothing when a link request is replayed', async () => {
  const { dispatcher, primary, report } = await createLinkedIncident(server);
  const { updates } = await getIncident(dispatcher, report);

  expect((await postLinks(dispatcher, primary, [report])).status).toBe(200);

  expect((await getIncident(dispatcher, report)).updates).toEqual(updates);
});

test('unlinks only the named report', async () => {
  const { dispatcher, primary, reports } = await createLinkedIncident(server, 2);

  await postLinks(dispatcher, primary, [reports[0]], 'links/removal');

  expect(await listLinkedIds(dispatcher, primary)).toEqual([reports[1].id]);
});

test('unlinks a report that gets its own unit', async () => {
  const { dispatcher, report } = await createLinkedIncident(server);

  await postAssignment(dispatcher, report, await server.createUnit());

  expect(await getIncident(report.reporter, report)).toMatchObject({
    isLinked: false,
    progress: 'dispatched',
  });
});

test('moves linked reports along when their primary incident is linked', async () => {
  const { dispatcher, primary, report } = await createLinkedIncident(server);
  const [newPrimary] = await submitReports(server, 1);

  await postLinks(dispatcher, newPrimary, [primary]);

  expect(await listLinkedIds(dispatcher, newPrimary)).toEqual([primary.id, report.id]);
});

test('marks the primary incident urgent when a linked report is urgent', async () => {
  const dispatcher = await server.createDispatcher();
  const [primary, report] = await submitReports(server, 2);
  await dispatcher.patch(`/incidents/${report.id}`, { isUrgent: true });

  const { body } = await postLinks(dispatcher, primary, [report]);

  expect(body.triage.isUrgent).toBe(true);
});

test('returns 409 naming the unit when a report has one', async () => {
  const { dispatcher, incident } = await createDispatchedIncident(server);
  const [primary] = await submitReports(server, 1);

  const { body } = await postLinks(dispatcher, primary, [incident]);

  expect(body).toMatchObject({
    code: 'incident_already_assigned',
    details: { unitName: 'Ambulance 2', incidentNumber: incident.number },
  });
});

test('returns 400 for linking an incident to itself', async () => {
  const [primary] = await submitReports(server, 1);

  expect((await postLinks(await server.createDispatcher(), primary, [primary])).status).toBe(400);
});

test('lets one of two dispatchers win when they link the same reports in opposite orders', async () => {
  const dispatchers = [await server.createDispatcher(), await server.createDispatcher()];
  const reports = await submitReports(server, 10);

  const responses = await Promise.all(
    [reports, reports.toReversed()].map(([primary, ...others], index) =>
      postLinks(dispatchers[index], primary, others),
    ),
  );

  expect(responses.map(({ body }) => body.code).sort()).toEqual([
    'incident_already_linked',
    undefined,
  ]);
});

test('skips a report that its reporter has cancelled', async () => {
  const dispatcher = await server.createDispatcher();
  const [primary, cancelledReport, report] = await submitReports(server, 3);
  await postStatus(cancelledReport.reporter, cancelledReport, 'cancelled');

  await postLinks(dispatcher, primary, [cancelledReport, report]);

  expect(await listLinkedIds(dispatcher, primary)).toEqual([report.id]);
});

test('shows every linked pin to the assigned crew', async () => {
  const { dispatcher, primary, report } = await createLinkedIncident(server);
  const unit = await server.createUnit();

  await postAssignment(dispatcher, primary, unit);

  expect((await getIncident(unit.crew, primary)).linkedReports).toMatchObject([
    { lat: report.lat, lng: report.lng, callerPhone: report.reporter.phone },
  ]);
});

test("hides linked reports from the primary incident's reporter", async () => {
  const { citizen, primary } = await createLinkedIncident(server);

  expect(await getIncident(citizen, primary)).not.toHaveProperty('linkedReports');
});
