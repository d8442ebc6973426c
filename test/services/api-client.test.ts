import {
  MAX_CONCURRENT_READS,
  REQUEST_TIMEOUT_MS,
} from '@dispatch/mobile/src/services/api/api-client';
import { getHotlineDirectory } from '@dispatch/mobile/src/services/api/hotline-endpoints';
import { sendSos } from '@dispatch/mobile/src/services/sos-request';
import { expect, test } from 'vitest';
import { stallRequest } from '../support/network-faults';
import { listOwnIncidents } from '../support/outbox-fixtures';
import { advanceTime, startTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

async function startStalledReads() {
  const citizen = await server.createCitizen();
  const phone = startTestPhone(server, citizen, { isSocketBlocked: true, areTimersPaused: true });
  const stalledPaths = [];
  phone.interceptRequest = ({ path, forwardRequest }) => {
    if (path !== '/hotlines') return forwardRequest();
    stalledPaths.push(path);
    return stallRequest();
  };
  const reads = Array.from({ length: 10 }, () => getHotlineDirectory(phone.services.api));
  return { citizen, phone, stalledPaths, results: Promise.allSettled(reads) };
}

test('starts at most MAX_CONCURRENT_READS reads', async () => {
  const { stalledPaths } = await startStalledReads();

  await expect.poll(() => stalledPaths).toHaveLength(MAX_CONCURRENT_READS);
});

test('delivers an SOS while reads are stalled', async () => {
  const { citizen, phone } = await startStalledReads();

  sendSos(phone.services);

  await expect.poll(() => listOwnIncidents(citizen)).toHaveLength(1);
});

test('rejects a waiting read at its deadline', async () => {
  const { phone, results } = await startStalledReads();

  advanceTime(REQUEST_TIMEOUT_MS);
  await phone.services.runDueWork();

  expect((await results).at(-1)).toMatchObject({ reason: { code: 'unreachable' } });
});

test('runs a new read after stalled ones have passed their deadline', async () => {
  const { citizen, phone } = await startStalledReads();

  advanceTime(REQUEST_TIMEOUT_MS);
  await phone.services.runDueWork();

  expect(await phone.services.api.request('GET', '/me')).toMatchObject({ id: citizen.id });
});
