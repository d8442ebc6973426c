import { HOUR_MS, MINUTE_MS } from '@dispatch/common/domain/durations';
import { expect, test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';
import { saveAlert } from '../support/alert-fixtures';

const { server, openPhone } = await setUpAcceptanceTest();

test("draws an alert that a dispatcher posts on a citizen's open map", async () => {
  const citizen = await openPhone({ account: await server.createCitizen(), path: '/map' });
  const dispatcher = await openPhone({
    account: await server.createDispatcher(),
    path: '/alert-desk',
  });
  await dispatcher.tapButton('New alert');
  await dispatcher.page.getByLabel('Title').fill('Stay indoors');
  await dispatcher.page.getByLabel('Message').fill('The typhoon makes landfall tonight.');
  await dispatcher.tapButton('Whole province');
  await dispatcher.waitForText(`Reaches ${server.context.province.villages.length} barangays`);
  await dispatcher.tapButton('1 h');

  await dispatcher.tapButton('Publish');
  await dispatcher.tapButton('Publish now');

  await expectText(citizen, 'You are inside this area');
  expect(await citizen.getMapFeatures('alerts')).toMatchObject([{ geometry: { type: 'Polygon' } }]);
});

test("removes the area at its expiry on an offline phone whose clock is behind the server's", async () => {
  const clockOffsetMs = -5 * HOUR_MS;
  const expiresAtMs = Date.now() + HOUR_MS;
  await saveAlert(await server.createDispatcher(), { expiresAt: new Date(expiresAtMs) });
  const citizen = await openPhone({
    account: await server.createCitizen(),
    path: '/map',
    preparePage: (page) => page.clock.setSystemTime(Date.now() + clockOffsetMs),
  });
  await citizen.waitForText('You are inside this area');
  await citizen.setState({ isAirplaneMode: true });

  await citizen.page.clock.setSystemTime(expiresAtMs + MINUTE_MS + clockOffsetMs);

  await expect.poll(() => citizen.getMapFeatures('alerts')).toEqual([]);
});
