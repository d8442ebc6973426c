import { expect, test, vi } from 'vitest';
import { drainJobs } from '../../support/notification-fixtures';
import { setUpTestServer } from '../../support/test-server';

const mailer = { sendMail: vi.fn(async () => undefined) };
const server = await setUpTestServer({ dependencies: { mailer } });

test('retries only the SMS of a batch that failed', async () => {
  const { id: userId, phone } = await server.createDispatcher();
  mailer.sendMail.mockRejectedValueOnce(new Error('Simulated SMTP failure'));

  await server.context.jobQueue.enqueueJobs(
    'send_sms',
    ['First', 'Second', 'Third'].map((text) => ({ userId, phone, text })),
  );

  await drainJobs(server, 'send_sms');
  const texts = mailer.sendMail.mock.calls.map(([mail]) => mail.text);
  expect(texts.slice(3)).toEqual([texts[0]]);
});
