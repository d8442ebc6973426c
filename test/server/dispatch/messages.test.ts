import { expect, test } from 'vitest';
import { createLinkedIncident, listInbox, logCall } from '../../support/dispatch-fixtures';
import { createSubmittedIncident, getIncident } from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const TEXT = 'Move to higher ground.';

function postMessage(dispatcher, incident, overrides?) {
  return dispatcher.post(`/incidents/${incident.id}/messages`, {
    requestId: 'message-1',
    text: TEXT,
    ...overrides,
  });
}

async function listMessages(reporter, incident) {
  const { updates } = await getIncident(reporter, incident);
  return updates.filter(({ kind }) => kind === 'dispatcher_message').map(({ text }) => text);
}

test('shows a replayed message to the reporter once', async () => {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(server);

  await Promise.all([postMessage(dispatcher, incident), postMessage(dispatcher, incident)]);

  expect(await listMessages(citizen, incident)).toEqual([TEXT]);
});

test('notifies the reporter of a message', async () => {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(server);

  await postMessage(dispatcher, incident);

  expect((await listInbox(citizen))[0].kind).toBe('dispatcher_message');
});

test('texts a message to a logged caller', async () => {
  const dispatcher = await server.createDispatcher();

  await postMessage(dispatcher, await logCall(dispatcher));

  await expect
    .poll(() => server.smsGateway.messages)
    .toEqual([{ phone: '+639170000123', text: TEXT }]);
});

test.each([
  [true, [TEXT]],
  [false, []],
])(
  'with includesLinkedReports %s, a linked reporter reads %j',
  async (includesLinkedReports, expected) => {
    const { dispatcher, primary, report } = await createLinkedIncident(server);

    await postMessage(dispatcher, primary, { includesLinkedReports });

    expect(await listMessages(report.reporter, report)).toEqual(expected);
  },
);
