import { randomUUID } from 'node:crypto';
import { createCircleArea } from '@dispatch/common/domain/alert-area';
import { HOUR_MS } from '@dispatch/common/domain/durations';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { readSuccessBody } from './http-client';

export function createSquareRing({ lat, lng }, halfSideDeg = 0.01) {
  const [west, east, south, north] = [
    lng - halfSideDeg,
    lng + halfSideDeg,
    lat - halfSideDeg,
    lat + halfSideDeg,
  ];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** Edits the alert `id` when one is given, otherwise creates one. */
export function putAlert(dispatcher, { id = randomUUID(), ...overrides } = {}) {
  return dispatcher.put(`/alerts/${id}`, {
    title: 'Move to higher ground now',
    body: 'The river is rising.',
    severity: 'warning',
    expiresAt: new Date(Date.now() + HOUR_MS),
    ...createCircleArea(DEMO_LOCATIONS.townCenter, 1),
    ...overrides,
  });
}

export function saveAlert(dispatcher, overrides?) {
  return readSuccessBody(putAlert(dispatcher, overrides));
}

export async function listActiveAlerts(user) {
  return (await readSuccessBody(user.get('/alerts'))).items;
}

export async function listManagedAlerts(dispatcher) {
  return (await readSuccessBody(dispatcher.get('/alerts/managed'))).items;
}
