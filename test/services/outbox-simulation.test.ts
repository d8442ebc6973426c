import { setImmediate } from 'node:timers/promises';
import { MINUTE_MS } from '@dispatch/common/domain/durations';
import { RETRY_INTERVAL_MS } from '@dispatch/mobile/src/services/outbox/outbox-sender';
import { sendSos } from '@dispatch/mobile/src/services/sos-request';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dropRequest, injectFault, stallRequest } from '../support/network-faults';
import { getOutboxRequest, listOwnIncidents } from '../support/outbox-fixtures';
import { advanceTime, startTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const SOS_COUNT = Number(process.env.SIMULATED_SOS_COUNT ?? 40);
const SEED = 20_270_108;

/** What the network does to one request. `deliverRequest` passes it to the server. */
const FAULTS = {
  none: ({ deliverRequest }) => deliverRequest(),
  dropRequest,
  dropResponse: ({ deliverRequest }) => deliverRequest().then(dropRequest),
  stallResponse: ({ deliverRequest }) => deliverRequest().then(stallRequest),
  delayRequest({ deliverRequest, delayedDeliveries }) {
    delayedDeliveries.push(deliverRequest);
    return stallRequest();
  },
  duplicateNow: async ({ deliverRequest }) =>
    (await Promise.all([deliverRequest(), deliverRequest()]))[0],
  duplicateLater({ deliverRequest, delayedDeliveries }) {
    delayedDeliveries.push(deliverRequest);
    return deliverRequest();
  },
};

/** What happens after the first SOS. `run.requestIds` are those since the last cancellation. */
const ACTIONS = {
  tapSos(run) {
    if (run.requestIds.length === 0) run.emergencyCount++;
    run.requestIds.push(sendSos(run.phone.services));
  },
  cancel({ phone, requestIds }) {
    const { outbox } = phone.services;
    for (const requestId of requestIds.splice(0).reverse()) {
      const { status, incidentId } = getOutboxRequest(phone, requestId);
      if (status === 'queued') outbox.cancelIncidentRequest(requestId);
      if (status === 'sent') outbox.enqueue({ kind: 'withdrawal', incidentId });
    }
  },
  restartApp: ({ phone }) => phone.restart(),
  advanceToNextRetry({ phone }) {
    advanceTime(RETRY_INTERVAL_MS);
    void phone.services.runDueWork();
  },
  deliverDelayedRequest: ({ delayedDeliveries }) => delayedDeliveries.pop()?.(),
};

/** The phone's writes meet `faultNames` in order, and then a working network. */
async function startRun(faultNames) {
  const citizen = await server.createCitizen();
  const phone = startTestPhone(server, citizen, {
    areTimersPaused: true,
    isSocketBlocked: true,
    position: null,
  });
  const run = {
    citizen,
    phone,
    requestIds: [],
    emergencyCount: 0,
    delayedDeliveries: [],
    deliveries: [],
  };
  const remainingFaultNames = [...faultNames];
  injectFault(phone, /incident/, ({ forwardRequest }) => {
    function deliverRequest() {
      const delivery = forwardRequest().then(
        async (response) => new Response(await response.text(), response),
      );
      run.deliveries.push(delivery);
      return delivery;
    }
    return FAULTS[remainingFaultNames.shift() ?? 'none']({ ...run, deliverRequest });
  });
  return run;
}

/** Waits until the server has answered all it has received, which makes a run repeatable. */
async function applyAction(run, actionName) {
  await ACTIONS[actionName](run);
  do {
    await Promise.all(run.deliveries.splice(0));
    await setImmediate();
  } while (run.deliveries.length > 0);
}

async function drainOutbox(run) {
  while (run.phone.services.outbox.store.getState().entries.length > 0) {
    await applyAction(run, 'advanceToNextRetry');
  }
}

/** An uncancelled SOS has exactly one open incident, which is the one that the phone shows. */
async function expectConsistentIncidents({ citizen, phone, requestIds, emergencyCount }) {
  const incidents = await listOwnIncidents(citizen);
  const openIds = incidents.filter(({ status }) => status === 'submitted').map(({ id }) => id);
  const expectedIds = requestIds.map((requestId) => getOutboxRequest(phone, requestId).incidentId);
  expect(openIds).toEqual([...new Set(expectedIds)]);
  expect(incidents.length).toBeLessThanOrEqual(emergencyCount);
}

async function simulateSos(faultNames, actionNames, isCancelledAtEnd) {
  const run = await startRun(faultNames);
  for (const actionName of ['tapSos', ...actionNames]) await applyAction(run, actionName);
  await drainOutbox(run);
  await expectConsistentIncidents(run);

  if (isCancelledAtEnd) await applyAction(run, 'cancel');
  await drainOutbox(run);
  for (const deliverRequest of run.delayedDeliveries) await deliverRequest();
  await expectConsistentIncidents(run);
  run.phone.terminateApp();
}

function generateNames(table, minLength) {
  return fc.array(fc.constantFrom(...Object.keys(table)), { minLength, maxLength: 8 });
}

test(
  `loses, duplicates and reopens none of ${SOS_COUNT} SOS requests under faults`,
  { timeout: 15 * MINUTE_MS },
  () =>
    fc.assert(
      fc.asyncProperty(
        generateNames(FAULTS, 2),
        generateNames(ACTIONS, 1),
        fc.boolean(),
        simulateSos,
      ),
      { seed: SEED, numRuns: SOS_COUNT },
    ),
);
