import { RETRY_INTERVAL_MS } from '@dispatch/mobile/src/services/outbox/outbox-sender';
import { getRequestState } from '@dispatch/mobile/src/services/outbox/outbox-state';
import { expect } from 'vitest';
import { readSuccessBody } from './http-client';
import { advanceTime, startTestPhone } from './test-phone';

export function waitForConnectionState(phone, expectedState) {
  return expect.poll(() => phone.services.realtime.store.getState()).toBe(expectedState);
}

/** A test phone whose socket is up and whose inbox is loaded. */
export async function startConnectedPhone(server, account, state?) {
  const phone = startTestPhone(server, account, state);
  await expect.poll(() => phone.services.inbox.store.getState().fetchedAtMs).toBeGreaterThan(0);
  return phone;
}

export function getOutboxRequest(phone, requestId) {
  return getRequestState(phone.services.outbox.store.getState(), requestId);
}

export function waitForEmptyOutbox(phone) {
  return expect.poll(() => phone.services.outbox.store.getState().entries).toEqual([]);
}

export function runNextRetry(phone) {
  advanceTime(RETRY_INTERVAL_MS);
  return phone.services.runDueWork();
}

/** Newest first. */
export async function listOwnIncidents(citizen) {
  return (await readSuccessBody(citizen.get('/incidents'))).items;
}
