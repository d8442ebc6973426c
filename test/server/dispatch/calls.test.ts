import { expect, test } from 'vitest';
import { createCallBody, logCall } from '../../support/dispatch-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

test('creates an acknowledged incident without a reporter, handled by the dispatcher', async () => {
  const dispatcher = await server.createDispatcher();

  expect(await logCall(dispatcher)).toMatchObject({
    reporterId: null,
    status: 'acknowledged',
    triage: {
      channel: 'hotline',
      callerName: 'Demo Caller',
      callerPhone: '+639170000123',
      handlerId: dispatcher.id,
      unacknowledgedSince: null,
    },
  });
});

test('creates one incident for concurrent requests with one requestId', async () => {
  const dispatcher = await server.createDispatcher();
  const body = createCallBody();

  await Promise.all(Array.from({ length: 8 }, () => dispatcher.post('/calls', body)));

  expect((await dispatcher.get('/incidents')).body.items).toHaveLength(1);
});

test('accepts a radio call without a name or number', async () => {
  const dispatcher = await server.createDispatcher();

  const incident = await logCall(dispatcher, {
    channel: 'radio',
    contactName: '',
    contactPhone: '',
  });

  expect(incident.triage).toMatchObject({ callerName: null, callerPhone: null });
});

test.each([
  ['lat', { lat: undefined }],
  ['lat', { lat: 0, lng: 0 }],
  ['contactPhone', { contactPhone: '0917' }],
  ['channel', { channel: 'app' }],
])('returns 400 naming %s for %j', async (field, overrides) => {
  const dispatcher = await server.createDispatcher();

  const response = await dispatcher.post('/calls', createCallBody(overrides));

  expect(response).toMatchObject({ status: 400, body: { details: { field } } });
});
