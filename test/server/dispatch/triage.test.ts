import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { refreshRoadAccessTask } from '@dispatch/server/features/dispatch/road-access';
import { expect, test } from 'vitest';
import {
  createSubmittedIncident,
  getIncident,
  postStatus,
  submitSos,
} from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

const patchTriage = (dispatcher, incident, body) =>
  dispatcher.patch(`/incidents/${incident.id}`, body);

test('changes only the fields in the request', async () => {
  const { dispatcher, incident } = await createSubmittedIncident(server);
  await patchTriage(dispatcher, incident, { type: 'fire', isHidden: true });

  const { body } = await patchTriage(dispatcher, incident, { isUrgent: true });

  expect(body).toMatchObject({
    type: 'fire',
    status: 'submitted',
    triage: { isUrgent: true, isHidden: true },
  });
});

test('makes the acknowledging dispatcher the handler', async () => {
  const { dispatcher, incident } = await createSubmittedIncident(server);

  const { body } = await postStatus(dispatcher, incident, 'acknowledged');

  expect(body.triage).toMatchObject({ handlerId: dispatcher.id, handlerName: 'Demo Dispatcher' });
});

test('keeps the dispatcher who took over when the earlier handler stops handling', async () => {
  const { dispatcher, incident } = await createSubmittedIncident(server);
  const otherDispatcher = await server.createDispatcher();
  await postStatus(dispatcher, incident, 'acknowledged');
  await patchTriage(otherDispatcher, incident, { isHandling: true });

  const { body } = await patchTriage(dispatcher, incident, { isHandling: false });

  expect(body.triage.handlerId).toBe(otherDispatcher.id);
});

test.each([
  ['repeated_sos', null],
  ['no_longer_needed', 'repeated_sos'],
])(
  'after a second SOS, clearing %s leaves the highlight %s',
  async (clearedAttentionReason, expected) => {
    const { citizen, dispatcher, incident } = await createSubmittedIncident(server);
    await postStatus(dispatcher, incident, 'acknowledged');
    await submitSos(citizen);

    const { body } = await patchTriage(dispatcher, incident, { clearedAttentionReason });

    expect(body.triage.attentionReason).toBe(expected);
  },
);

test('returns 409 for a closed incident', async () => {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(server);
  await postStatus(citizen, incident, 'cancelled');

  const response = await patchTriage(dispatcher, incident, { isUrgent: true });

  expect(response).toMatchObject({ status: 409, body: { code: 'incident_closed' } });
});

test.each([
  ['townCenter', true],
  ['islandWithRoads', false],
  ['islandWithoutRoads', false],
])(
  'sets hasRoadAccess at %s to %s when the only station is on the mainland',
  async (name, expected) => {
    await server.createUnit();
    const { dispatcher, incident } = await createSubmittedIncident(server, DEMO_LOCATIONS[name]);

    await refreshRoadAccessTask.run(server.context);

    expect((await getIncident(dispatcher, incident)).triage.hasRoadAccess).toBe(expected);
  },
);
