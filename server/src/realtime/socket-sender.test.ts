import { PassThrough } from 'node:stream';
import { expect, test } from 'vitest';
import { createSocketSender, FAN_OUT_CHUNK_SIZE } from './socket-sender';

function createRecipient() {
  const payloads = [];
  const socket = { bufferedAmount: 0, send: (payload) => payloads.push(String(payload)) };
  return { socket, stream: new PassThrough(), payloads };
}

function createLargeAudience() {
  return Array.from({ length: 2 * FAN_OUT_CHUNK_SIZE + 1 }, createRecipient);
}

test('sends a payload once to each recipient of a large audience', async () => {
  const recipients = createLargeAudience();

  createSocketSender().sendPayload(new Set(recipients), 'alert');

  await expect
    .poll(() => recipients.map(({ payloads }) => payloads))
    .toEqual(recipients.map(() => ['alert']));
});

test('sends to a small audience ahead of a fan-out in progress', () => {
  const sender = createSocketSender();
  const [dispatcher, citizens] = [createRecipient(), createLargeAudience()];
  sender.sendPayload(new Set(citizens), 'alert');

  sender.sendPayload(new Set([dispatcher]), 'sos');

  expect([dispatcher.payloads, citizens.at(-1).payloads]).toEqual([['sos'], []]);
});

test('keeps the order of payloads for a recipient in both audiences', () => {
  const sender = createSocketSender();
  const recipients = createLargeAudience();
  sender.sendPayload(new Set(recipients), 'alert');

  sender.sendPayload(new Set([recipients.at(-1)]), 'status');

  expect(recipients.at(-1).payloads).toEqual(['alert', 'status']);
});
