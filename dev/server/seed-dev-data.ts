import type { Inbox } from '@dispatch/common/api/notifications';
import { MAX_NOTIFICATION_DELAY_MS } from '@dispatch/common/domain/notification-rules';
import type { FakeClock } from '../fakes/fake-clock';
import { DEMO_PHONES } from './demo-accounts';
import type { DemoData } from './demo-data';
import type { Account } from './fixtures';
import type { LocalServer } from './local-server';
import { seedPastMonth } from './past-incidents';
import { seedAlertsAndHotlines } from './seed-alerts-and-hotlines';
import { seedOrdinaryDay } from './seed-ordinary-day';
import { seedTyphoonNight } from './typhoon-night';
import { submitVerificationPhotos } from './verification-fixtures';

export const SCENARIO_NAMES = ['ordinary-day', 'typhoon-night'] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

async function markInboxRead({ callApi }: DemoData, account: Account): Promise<void> {
  const [newest] = (await callApi<Inbox>(account, 'GET', '/me/notifications')).items;
  if (newest)
    await callApi(account, 'PUT', '/me/notifications/read-mark', { lastReadId: newest.id });
}

export async function seedDevData(
  server: LocalServer,
  data: DemoData,
  clock: FakeClock,
  scenario: ScenarioName,
): Promise<void> {
  const { province } = server.context;
  const villageCode = province.findVillage(data.locations.townCenter)?.code;
  const citizen = await data.createAccount('citizen', { phone: DEMO_PHONES.citizen, villageCode });
  const dispatcher = await data.createAccount('dispatcher', { phone: DEMO_PHONES.dispatcher });
  await data.createUnit({}, { phone: DEMO_PHONES.responder });
  const applicant = await data.createAccount('citizen', { verification: 'unverified' });
  await submitVerificationPhotos(server.url, applicant);
  await seedPastMonth(server.context);
  if (scenario === 'typhoon-night') await seedTyphoonNight(server.context, data, dispatcher);
  else await seedOrdinaryDay({ ...data, province, clock, citizen, dispatcher });
  await markInboxRead(data, citizen);
  // A recent alert would cover the citizen's first screen with a toast.
  clock.advance(-MAX_NOTIFICATION_DELAY_MS);
  await seedAlertsAndHotlines(data, dispatcher);
  clock.advance(MAX_NOTIFICATION_DELAY_MS);
}
