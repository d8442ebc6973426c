import { randomUUID } from 'node:crypto';
import type { AlertRequest, ManagedAlert } from '@dispatch/common/api/alerts';
import type { HotlineRequest, OfficeNumbers } from '@dispatch/common/api/hotlines';
import {
  type AlertArea,
  closeRing,
  createCircleArea,
  createPolygonArea,
} from '@dispatch/common/domain/alert-area';
import { HOUR_MS } from '@dispatch/common/domain/durations';
import type { DemoData } from './demo-data';
import type { Account } from './fixtures';

const OFFICE_NUMBERS: OfficeNumbers = {
  dispatchNumber: '(086) 000 0001',
  smsNumber: '0917 000 0000',
};

const HOTLINES: HotlineRequest[] = [
  { category: 'rescue', label: 'Coast Guard', number: '(086) 000 0002' },
  { category: 'rescue', label: 'City disaster office', number: '(086) 000 0003' },
  { category: 'medical', label: 'Provincial hospital', number: '(086) 000 0004' },
  { category: 'fire', label: 'City fire station', number: '(086) 000 0005' },
  { category: 'police', label: 'Provincial police', number: '(086) 000 0006' },
  { category: 'utilities', label: 'Electric cooperative', number: '(086) 000 0007' },
];

export async function seedHotlines({ callApi }: DemoData, dispatcher: Account): Promise<void> {
  await callApi(dispatcher, 'PUT', '/office-numbers', OFFICE_NUMBERS);
  for (const hotline of HOTLINES)
    await callApi(dispatcher, 'PUT', `/hotlines/${randomUUID()}`, hotline);
}

function createExpiry(durationHours: number): string {
  return new Date((Math.ceil(Date.now() / HOUR_MS) + durationHours) * HOUR_MS).toISOString();
}

export function seedAlert(
  { callApi, locations }: DemoData,
  dispatcher: Account,
  overrides: Partial<AlertRequest> = {},
): Promise<ManagedAlert> {
  const { lat, lng } = locations.townCenter;
  return callApi(dispatcher, 'PUT', `/alerts/${randomUUID()}`, {
    title: 'Move to higher ground now',
    body: 'The river is rising. Do not cross flooded roads or bridges. The central school is open as an evacuation center.',
    severity: 'warning',
    expiresAt: createExpiry(6),
    ...createCircleArea({ lat: lat - 0.008, lng: lng - 0.004 }, 2),
    ...overrides,
  });
}

export async function seedAlertsAndHotlines(data: DemoData, dispatcher: Account): Promise<void> {
  await seedHotlines(data, dispatcher);
  await seedAlert(data, dispatcher, {
    title: 'Ferry trips are suspended',
    body: 'Waves are too high for small boats. Stay ashore until the Coast Guard reopens the port.',
    severity: 'info',
    expiresAt: createExpiry(72),
    ...createCircleArea(data.locations.islandWithoutRoads, 3),
  });
  const { lat, lng } = data.locations.ruralVillage;
  const slope = closeRing([
    [lng - 0.02, lat],
    [lng - 0.006, lat - 0.018],
    [lng + 0.016, lat - 0.01],
    [lng + 0.012, lat + 0.014],
    [lng - 0.008, lat + 0.018],
  ]);
  await seedAlert(data, dispatcher, {
    title: 'Landslide: leave the slope',
    body: 'The ground above the highway is still moving. Go to the barangay hall.',
    severity: 'critical',
    expiresAt: createExpiry(24),
    ...createPolygonArea([slope]),
  });
  await seedAlert(data, dispatcher);
  await seedAlert(data, dispatcher, {
    title: 'Prepare for a typhoon',
    body: 'Charge your phone, and store drinking water and food for three days.',
    isDraft: true,
    expiresAt: createExpiry(48),
    ...(await data.callApi<AlertArea>(dispatcher, 'GET', '/alerts/province-area')),
  });
}
