import { expect, test } from 'vitest';
import {
  createSosBody,
  createSubmittedIncident,
  getIncident,
  postStatus,
  submitSos,
} from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const postCancellation = (citizen, requestId) =>
  citizen.post(`/incident-requests/${requestId}/cancellation`);

test('cancels a submitted incident by its requestId', async () => {
  const { citizen, incident } = await createSubmittedIncident(server, { requestId: 'first' });

  await postCancellation(citizen, 'first');

  expect((await getIncident(citizen, incident)).status).toBe('cancelled');
});

test('rejects an SOS whose cancellation arrived first', async () => {
  const citizen = await server.createCitizen();
  await postCancellation(citizen, 'first');

  const response = await citizen.post('/incidents', createSosBody({ requestId: 'first' }));

  expect(response).toMatchObject({ status: 409, body: { code: 'request_cancelled' } });
});

test('adds one highlighted entry for a repeated cancellation after acknowledgement', async () => {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(server, {
    requestId: 'first',
  });
  await postStatus(dispatcher, incident, 'acknowledged');

  await postCancellation(citizen, 'first');
  await postCancellation(citizen, 'first');

  expect(await getIncident(dispatcher, incident)).toMatchObject({
    status: 'acknowledged',
    triage: { attentionReason: 'no_longer_needed' },
    updates: [{ status: 'submitted' }, { status: 'acknowledged' }, { kind: 'no_longer_needed' }],
  });
});

test.each(['first', 'second'])(
  'does not withdraw the incident when only the %s of two requests is cancelled',
  async (requestId) => {
    const { citizen, dispatcher, incident } = await createSubmittedIncident(server, {
      requestId: 'first',
      type: 'fire',
    });
    await submitSos(citizen, { requestId: 'second' });

    await postCancellation(citizen, requestId);

    expect(await getIncident(dispatcher, incident)).toMatchObject({
      status: 'submitted',
      triage: { attentionReason: 'repeated_sos' },
      updates: [{ kind: 'status' }, { kind: 'repeated_sos' }, { kind: 'request_cancelled' }],
    });
  },
);

test('cancels the incident when both of its requests are cancelled', async () => {
  const { citizen, incident } = await createSubmittedIncident(server, { requestId: 'first' });
  await submitSos(citizen, { requestId: 'second' });

  await postCancellation(citizen, 'first');
  await postCancellation(citizen, 'second');

  expect((await getIncident(citizen, incident)).status).toBe('cancelled');
});

test('does not report dispatcher_told for a withdrawal that a later SOS has superseded', async () => {
  const { citizen, incident } = await createSubmittedIncident(server);
  await submitSos(citizen, { supersededRequestIds: ['withdrawal', incident.id] });

  const { body } = await citizen.post(`/incidents/${incident.id}/withdrawal`, {
    requestId: 'withdrawal',
  });

  expect(body).toEqual({ result: 'cancelled', incidentId: null });
});

test('returns 409 when the citizen sets cancelled after acknowledgement', async () => {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(server);
  await postStatus(dispatcher, incident, 'acknowledged');

  const response = await postStatus(citizen, incident, 'cancelled');

  expect(response).toMatchObject({ status: 409, body: { details: { status: 'acknowledged' } } });
});

test('reports dispatcher_told for a withdrawal after acknowledgement', async () => {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(server);
  await postStatus(dispatcher, incident, 'acknowledged');

  const { body } = await citizen.post(`/incidents/${incident.id}/withdrawal`, {
    requestId: 'withdrawal',
  });

  expect(body.result).toBe('dispatcher_told');
});
