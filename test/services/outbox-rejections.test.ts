import { randomUUID } from 'node:crypto';
import { isUnacknowledgedRejection } from '@dispatch/mobile/src/services/outbox/outbox-state';
import { expect, test } from 'vitest';
import { getIncident, submitSos } from '../support/incident-fixtures';
import { startTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

/** Queues a note on an unknown incident, which the server refuses, and then `laterTexts`. */
async function sendRejectedNote(laterTexts, state?) {
  const citizen = await server.createCitizen();
  const incident = await submitSos(citizen);
  const phone = startTestPhone(server, citizen, state);
  const { outbox } = phone.services;
  outbox.enqueue({ kind: 'note', incidentId: randomUUID(), text: 'Refused' });
  for (const text of laterTexts) outbox.enqueue({ kind: 'note', incidentId: incident.id, text });
  await outbox.waitUntilIdle();
  return { citizen, incident, phone };
}

test('sends the writes that follow a refused one', async () => {
  const { citizen, incident } = await sendRejectedNote(['Blue gate']);

  expect((await getIncident(citizen, incident)).updates.at(-1).text).toBe('Blue gate');
});

test('shows a notification for a write that is refused in the background', async () => {
  const { phone } = await sendRejectedNote([], { isForeground: false });

  expect(phone.getState().shownNotifications).toContainEqual(
    expect.objectContaining({ title: 'Your note was not sent' }),
  );
});

test('keeps an unseen refusal and its text through later writes and a restart', async () => {
  const { phone } = await sendRejectedNote(
    Array.from({ length: 12 }, (_value, index) => `Note ${index}`),
  );

  phone.restart();

  const { outcomes } = phone.services.outbox.store.getState();
  expect(outcomes.filter(isUnacknowledgedRejection)).toMatchObject([
    { errorCode: 'not_found', entry: { text: 'Refused' } },
  ]);
});
