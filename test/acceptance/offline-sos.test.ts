import { parseSosMessage } from '@dispatch/common/domain/sos-message';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { expect, test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';

const { server, openPhone } = await setUpAcceptanceTest();

test('queues an SOS after an offline start and delivers it when the network returns', async () => {
  const account = await server.createCitizen();
  const citizen = await openPhone({ account, state: { isAirplaneMode: true } });
  await citizen.tapButton('Send SOS');
  await expectText(citizen, 'Your SOS is queued');
  expect((await account.get('/incidents')).body.items).toEqual([]);

  await citizen.setState({ isAirplaneMode: false });

  await expectText(citizen, 'Sent. Waiting for a dispatcher.');
  expect((await account.get('/incidents')).body.items).toMatchObject([{ status: 'submitted' }]);
});

test("prefills an SMS to the office's number for a queued SOS", async () => {
  const smsNumber = '+639170000098';
  await (await server.createDispatcher()).put('/office-numbers', { smsNumber });
  const account = await server.createCitizen();
  const citizen = await openPhone({ account });
  await citizen.waitForText('within 8 m');
  await citizen.page.waitForFunction(() => !window.previewPhone.services.queryClient.isFetching());
  await citizen.setState({ isAirplaneMode: true });

  await citizen.tapButton('Send SOS');
  await citizen.tapButton('Send SOS by text');

  const url = new URL((await citizen.getState()).openedUrls[0]);
  expect(url.pathname).toBe(smsNumber);
  expect(parseSosMessage(url.searchParams.get('body'))).toMatchObject({
    fullName: account.fullName,
    coordinates: DEMO_LOCATIONS.townCenter,
    villageName: expect.any(String),
  });
});
