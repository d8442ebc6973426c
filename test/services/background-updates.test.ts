import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { sendSos } from '@dispatch/mobile/src/services/sos-request';
import { expect, test } from 'vitest';
import { startTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

test('starts the service again when location is switched on while the app stays open', async () => {
  const state = { isAirplaneMode: true, isLocationEnabled: false };
  const phone = startTestPhone(server, await server.createCitizen(), state);
  sendSos(phone.services);
  await expect.poll(phone.services.positionWatcher.store.getState).toMatchObject({
    isServiceEnabled: false,
  });

  phone.setState({ isLocationEnabled: true, position: DEMO_LOCATIONS.hospital });

  await expect.poll(() => phone.getState().isBackgroundLocationRunning).toBe(true);
});
