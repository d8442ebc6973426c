import { MINUTE_MS } from '@dispatch/common/domain/durations';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import {
  FIRST_FIX_TIMEOUT_MS,
  REFINEMENT_DURATION_MS,
} from '@dispatch/mobile/src/services/sos-refiner';
import { sendSos } from '@dispatch/mobile/src/services/sos-request';
import { describe, expect, test } from 'vitest';
import { submitSos } from '../support/incident-fixtures';
import { dropResponse } from '../support/network-faults';
import { advanceTime, startTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const { townCenter, ruralVillage } = DEMO_LOCATIONS;
const nearTownCenter = { ...townCenter, lat: townCenter.lat + 0.0005 };

/** Starts the position watch, as Home does. */
async function watchPosition({ services }) {
  const stopWatching = services.positionWatcher.startWatching();
  await expect.poll(() => services.positionWatcher.store.getState().permission).toBe('granted');
  return stopWatching;
}

/** `prepare` runs before the SOS, while Home's watch is running. */
async function sendSosFromHome(state, prepare?) {
  const citizen = await server.createCitizen();
  const phone = startTestPhone(server, citizen, state);
  const stopWatching = await watchPosition(phone);
  await prepare?.(phone, citizen);
  sendSos(phone.services);
  stopWatching();
  await phone.services.outbox.waitUntilIdle();

  async function getDeliveredIncident() {
    await phone.services.outbox.flushEntries();
    return (await citizen.get('/incidents')).body.items[0];
  }
  return { phone, getDeliveredIncident };
}

function loseFixFor(durationMs) {
  return (phone) => {
    phone.setState({ position: null });
    advanceTime(durationMs);
  };
}

describe('at the end of the countdown', () => {
  test('sends the most accurate recent fix instead of the latest', async () => {
    const { getDeliveredIncident } = await sendSosFromHome({ accuracyM: 8 }, (phone) =>
      phone.setState({ position: nearTownCenter, accuracyM: 900 }),
    );

    expect(await getDeliveredIncident()).toMatchObject({ ...townCenter, accuracyM: 8 });
  });

  test('sends a 9-minute-old fix as last_known', async () => {
    const { getDeliveredIncident } = await sendSosFromHome({}, loseFixFor(9 * MINUTE_MS));

    expect(await getDeliveredIncident()).toMatchObject({
      ...townCenter,
      locationSource: 'last_known',
    });
  });

  test('does not send an 11-minute-old fix', async () => {
    const { phone } = await sendSosFromHome({}, loseFixFor(11 * MINUTE_MS));

    const [{ incident }] = phone.services.outbox.store.getState().outcomes;

    expect(incident.locationSource).toBe('village_centroid');
  });

  test('sends no location write when the SOS already carried the best fix', async () => {
    const { phone } = await sendSosFromHome({});

    const { outcomes } = phone.services.outbox.store.getState();

    expect(outcomes.map(({ entry }) => entry.kind)).toEqual(['incident']);
  });
});

describe('after the SOS has arrived', () => {
  test('sends a more accurate fix within 10 s of the tap', async () => {
    const { phone, getDeliveredIncident } = await sendSosFromHome({ accuracyM: 300 });

    phone.setState({ position: nearTownCenter, accuracyM: 12 });

    expect(await getDeliveredIncident()).toMatchObject({ ...nearTownCenter, accuracyM: 12 });
  });

  test('ignores a more accurate fix later than 10 s after the tap', async () => {
    const { phone, getDeliveredIncident } = await sendSosFromHome({ accuracyM: 300 });

    advanceTime(REFINEMENT_DURATION_MS + 1);
    phone.setState({ position: nearTownCenter, accuracyM: 12 });

    expect(await getDeliveredIncident()).toMatchObject({ ...townCenter, accuracyM: 300 });
  });

  test('replaces the village centroid with a first fix 2 minutes later', async () => {
    const { phone, getDeliveredIncident } = await sendSosFromHome({ position: null });

    advanceTime(2 * MINUTE_MS);
    phone.setState({ position: ruralVillage });

    expect(await getDeliveredIncident()).toMatchObject({ ...ruralVillage, locationSource: 'gps' });
  });

  test('ignores a first fix after FIRST_FIX_TIMEOUT_MS', async () => {
    const { phone, getDeliveredIncident } = await sendSosFromHome({ position: null });

    advanceTime(FIRST_FIX_TIMEOUT_MS + MINUTE_MS);
    phone.setState({ position: ruralVillage });

    expect((await getDeliveredIncident()).locationSource).toBe('village_centroid');
  });

  test('keeps the pin of the open incident that a second SOS joins', async () => {
    const { getDeliveredIncident } = await sendSosFromHome({}, async (phone, citizen) => {
      await submitSos(citizen, ruralVillage);
      advanceTime(MINUTE_MS);
      phone.setState({ position: nearTownCenter });
    });

    expect(await getDeliveredIncident()).toMatchObject(ruralVillage);
  });
});

describe('while the SOS is queued', () => {
  test('puts a first fix into the SOS itself', async () => {
    const { phone } = await sendSosFromHome({ position: null, isAirplaneMode: true });

    phone.setState({ position: ruralVillage });

    expect(phone.services.outbox.store.getState().entries).toMatchObject([{ body: ruralVillage }]);
  });

  test('uses a first fix that arrives after a restart', async () => {
    const { phone } = await sendSosFromHome({ position: null, isAirplaneMode: true });

    phone.restart();
    phone.setState({ position: ruralVillage });

    await expect
      .poll(() => phone.services.outbox.store.getState().entries)
      .toMatchObject([{ body: ruralVillage }]);
  });

  test('delivers a first fix when the SOS had arrived and only its response was lost', async () => {
    const { phone, getDeliveredIncident } = await sendSosFromHome({ position: null }, (phone) => {
      phone.interceptRequest = dropResponse;
    });

    phone.setState({ position: ruralVillage });
    phone.interceptRequest = undefined;

    expect(await getDeliveredIncident()).toMatchObject(ruralVillage);
  });
});
