import { getAccountKey } from '@dispatch/mobile/src/services/session-manager';
import { sendSos } from '@dispatch/mobile/src/services/sos-request';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { listOwnIncidents } from '../support/outbox-fixtures';
import { startTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
let citizen, phone;

beforeEach(async () => {
  citizen = await server.createCitizen();
  phone = startTestPhone(server, citizen);
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  return () => warn.mockRestore();
});

test('sends an SOS that a full disk cannot store', async () => {
  phone.setState({ isDiskFull: true });

  sendSos(phone.services);
  await phone.services.outbox.waitUntilIdle();

  expect(await listOwnIncidents(citizen)).toHaveLength(1);
});

describe.each([
  ['has another format version', '{"version":2,"value":{"writes":[]}}'],
  ['is damaged', '{"version":1,"val'],
])('when the stored outbox %s', (_condition, json) => {
  const getOutboxKey = () => getAccountKey(citizen.id, 'outbox');

  beforeEach(() => {
    phone.device.privateStorage.set(getOutboxKey(), json);
    phone.restart();
  });

  test('a new SOS is sent', async () => {
    sendSos(phone.services);

    await expect.poll(() => listOwnIncidents(citizen)).toHaveLength(1);
  });

  test('a launch leaves it unchanged', async () => {
    await phone.services.outbox.flushEntries();

    expect(phone.device.privateStorage.getString(getOutboxKey())).toBe(json);
  });
});
