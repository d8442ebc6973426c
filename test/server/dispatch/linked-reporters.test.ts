import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createLinkedIncident, listInbox, postLinks } from '../../support/dispatch-fixtures';
import { readSuccessBody } from '../../support/http-client';
import {
  getIncident,
  postAssignment,
  postCrewStatus,
  postStatus,
  submitSos,
} from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

async function dispatchLinkedIncident(crewStatuses, reportCount?) {
  const linked = await createLinkedIncident(server, reportCount);
  const unit = await server.createUnit();
  const assignment = await readSuccessBody(postAssignment(linked.dispatcher, linked.primary, unit));
  for (const status of crewStatuses) await postCrewStatus(unit.crew, assignment, status);
  return { ...linked, assignment };
}

function movePinNorth(reporter, { id, lat, lng }, offsetDeg) {
  const body = { requestId: randomUUID(), lat: lat + offsetDeg, lng, locationSource: 'manual' };
  return readSuccessBody(reporter.post(`/incidents/${id}/location`, body));
}

test('keeps each of 39 linked reporters informed until their report is closed', async () => {
  const { dispatcher, primary, reports } = await dispatchLinkedIncident(
    ['en_route', 'on_scene', 'completed'],
    39,
  );

  await postLinks(dispatcher, primary, reports, 'links/closure');

  const inboxes = await Promise.all(reports.map((report) => listInbox(report.reporter)));
  expect(inboxes.map((inbox) => inbox.map(({ status }) => status).reverse())).toEqual(
    Array(39).fill([
      'submitted',
      'acknowledged',
      'area_en_route',
      'area_on_scene',
      'acknowledged',
      'resolved',
    ]),
  );
});

test('counts no false alarm for a linked reporter when the primary incident is one', async () => {
  const { dispatcher, primary, report } = await createLinkedIncident(server);
  await postStatus(dispatcher, primary, 'false_alarm');

  await postLinks(dispatcher, primary, [report], 'links/closure');

  expect(await getIncident(dispatcher, report)).toMatchObject({
    outcome: 'duplicate',
    reporter: { falseAlarmCount: 0 },
  });
});

test('gives a linked reporter no unit or ETA', async () => {
  const { report } = await dispatchLinkedIncident(['en_route']);

  expect(await getIncident(report.reporter, report)).toMatchObject({
    progress: 'area_en_route',
    assignments: [],
    unitId: null,
    etaMinutes: null,
  });
});

test("returns 404 for the unit's route to a linked reporter", async () => {
  const { report, assignment } = await dispatchLinkedIncident(['en_route']);

  expect((await report.reporter.get(`/assignments/${assignment.id}/route`)).status).toBe(404);
});

test('tells a linked reporter when the only unit is released', async () => {
  const { dispatcher, report, assignment } = await dispatchLinkedIncident(['en_route']);

  await dispatcher.post(`/assignments/${assignment.id}/release`);

  expect((await listInbox(report.reporter))[0].status).toBe('finding_unit');
});

test('keeps a linked report in the queue after its primary incident closes', async () => {
  const { dispatcher, report } = await dispatchLinkedIncident(['completed']);

  expect((await dispatcher.get('/incidents')).body.items).toMatchObject([
    { id: report.id, progress: 'acknowledged', triage: { primaryIncident: { isClosed: true } } },
  ]);
});

test('highlights "no longer needed" on a linked report', async () => {
  const { dispatcher, report } = await createLinkedIncident(server);

  await report.reporter.post(`/incidents/${report.id}/withdrawal`, { requestId: randomUUID() });

  expect((await getIncident(dispatcher, report)).triage.attentionReason).toBe('no_longer_needed');
});

test('leaves a report with a second SOS open and highlighted in a bulk closure', async () => {
  const { dispatcher, primary, reports } = await dispatchLinkedIncident(['completed'], 2);
  await submitSos(reports[0].reporter);

  await postLinks(dispatcher, primary, reports, 'links/closure');

  expect((await dispatcher.get('/incidents')).body.items).toMatchObject([
    { id: reports[0].id, triage: { attentionReason: 'repeated_sos' } },
  ]);
});

test('replaces the area_en_route notification when the primary incident closes before arrival', async () => {
  const { dispatcher, primary, report } = await dispatchLinkedIncident(['en_route']);

  await postStatus(dispatcher, primary, 'false_alarm');

  expect((await listInbox(report.reporter))[0].status).toBe('acknowledged');
});

test.each([
  [0.001, null],
  [0.01, 'linked_pin_moved'],
])(
  'when a linked reporter moves the pin by %f degrees, the highlight is %s',
  async (offsetDeg, expectedReason) => {
    const { dispatcher, report } = await createLinkedIncident(server);

    await movePinNorth(report.reporter, report, offsetDeg);

    expect((await getIncident(dispatcher, report)).triage.attentionReason).toBe(expectedReason);
  },
);

test('highlights a primary incident whose reporter moves the pin away from its linked reports', async () => {
  const { dispatcher, primary, citizen } = await createLinkedIncident(server);

  await movePinNorth(citizen, primary, 0.01);

  expect((await getIncident(dispatcher, primary)).triage.attentionReason).toBe('linked_pin_moved');
});

test("keeps a second SOS's highlight when the linked pin moves afterwards", async () => {
  const { dispatcher, report } = await createLinkedIncident(server);
  await submitSos(report.reporter);

  await movePinNorth(report.reporter, report, 0.01);

  expect((await getIncident(dispatcher, report)).triage.attentionReason).toBe('repeated_sos');
});
