import { formatCoordinates } from '@dispatch/common/domain/coordinates';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';
import { signIn } from '../support/sign-in';

const { server, openPhone } = await setUpAcceptanceTest();
const COUNTDOWN_MS = 3000;
const DELIVERY_TIMEOUT_MS = 5000;

test('shows Live Tracking as submitted after an SOS on a fresh install', async () => {
  const citizen = await openPhone({});
  await signIn(citizen, server, (await server.createCitizen()).phone);

  await citizen.tapButton('Send SOS');

  await expectText(citizen, 'Sent. Waiting for a dispatcher.');
});

test("shows an SOS in the dispatcher's queue with the citizen's coordinates", async () => {
  const citizen = await openPhone({ account: await server.createCitizen() });
  const dispatcher = await openPhone({ account: await server.createDispatcher() });
  await dispatcher.waitForText('No open requests');

  await citizen.tapButton('Send SOS');

  await expectText(dispatcher, 'Not seen yet', COUNTDOWN_MS + DELIVERY_TIMEOUT_MS);
  await dispatcher.tapButton(/Not seen yet/);
  await expectText(dispatcher, formatCoordinates(DEMO_LOCATIONS.townCenter));
});
