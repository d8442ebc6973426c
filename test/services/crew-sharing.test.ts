import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import {
  reportCannotRespond,
  reportCrewStatus,
} from '@dispatch/mobile/src/services/crew/crew-updates';
import { describe, expect, test } from 'vitest';
import { createDispatchedIncident } from '../support/incident-fixtures';
import {
  deliverFix,
  getUnitPosition,
  recordWrites,
  waitForLocationService,
} from '../support/location-fixtures';
import { dropRequest, stallRequest } from '../support/network-faults';
import { advanceTime, startTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const { hospital, townCenter } = DEMO_LOCATIONS;

/** The crew has tapped En route and locked the phone, which pauses its timers. */
async function startDriving() {
  const fixture = await createDispatchedIncident(server);
  const phone = startTestPhone(server, fixture.unit.crew);
  await phone.services.api.request('GET', '/me/crew-state');
  reportCrewStatus(phone.services, fixture.assignment, { status: 'en_route' });
  await phone.services.outbox.waitUntilIdle();
  phone.setState({ isForeground: false, areTimersPaused: true });
  return { ...fixture, phone };
}

/** A dead zone, where the system reports no change of connection. Returns the last location. */
async function driveWithoutSignal(phone, fixCount) {
  phone.interceptRequest = dropRequest;
  let location;
  for (let index = 0; index < fixCount; index++) {
    location = { lat: Number((hospital.lat - index * 0.0002).toFixed(6)), lng: hospital.lng };
    advanceTime(5 * SECOND_MS);
    await deliverFix(phone, location);
  }
  return location;
}

describe('delivery', () => {
  test('sends positions from location callbacks alone while timers are paused', async () => {
    const { phone, unit } = await startDriving();
    await deliverFix(phone, hospital);
    advanceTime(5 * SECOND_MS);

    await deliverFix(phone, townCenter);

    expect(await getUnitPosition(unit)).toMatchObject(townCenter);
  });

  test('sends a stationary position every 30 s', async () => {
    const { phone } = await startDriving();
    await deliverFix(phone);
    const writes = recordWrites(phone);

    for (let index = 0; index < 12; index++) {
      advanceTime(5 * SECOND_MS);
      await deliverFix(phone);
    }

    expect(writes).toHaveLength(2);
  });

  test('continues after a launch in the background', async () => {
    const { phone, unit } = await startDriving();
    phone.restart();

    await deliverFix(phone, townCenter);

    expect(await getUnitPosition(unit)).toMatchObject(townCenter);
  });

  test('sends each fix once when task executions overlap', async () => {
    const { phone } = await startDriving();
    const writes = recordWrites(phone);

    const firstExecution = deliverFix(phone, hospital);
    advanceTime(5 * SECOND_MS);
    await Promise.all([firstExecution, deliverFix(phone, townCenter)]);

    expect(writes.flatMap(({ body }) => body.positions)).toMatchObject([townCenter, hospital]);
  });

  test('recovers from a request that never answers while timers are paused', async () => {
    const { phone, unit } = await startDriving();
    await new Promise((resolve) => {
      phone.interceptRequest = ({ path, forwardRequest }) => {
        if (!path.endsWith('/positions')) return forwardRequest();
        resolve();
        return stallRequest();
      };
      void deliverFix(phone, hospital);
    });
    phone.interceptRequest = undefined;

    advanceTime(15 * SECOND_MS);
    await deliverFix(phone, townCenter);
    advanceTime(5 * SECOND_MS);
    await deliverFix(phone, townCenter);

    expect(await getUnitPosition(unit)).toMatchObject(townCenter);
  });

  test.each([DAY_MS, -DAY_MS])(
    "dates fixes by the server's clock when it differs by %i ms",
    async (offsetMs) => {
      server.clock.advance(offsetMs);
      const { phone, unit } = await startDriving();

      await deliverFix(phone);

      const ageMs = server.clock.now() - new Date((await getUnitPosition(unit)).recordedAt);
      expect(Math.abs(ageMs)).toBeLessThan(10 * SECOND_MS);
    },
  );
});

describe('after a dead zone', () => {
  test('sends the status, then the newest fix, then 360 stored fixes in one batch', async () => {
    const { phone, assignment } = await startDriving();
    await driveWithoutSignal(phone, 360);
    reportCrewStatus(phone.services, assignment, { status: 'on_scene' });
    await phone.services.outbox.waitUntilIdle();
    const writes = recordWrites(phone);
    advanceTime(5 * SECOND_MS);

    await deliverFix(phone, townCenter);

    expect(writes.map(({ body }) => body.status ?? body.positions.length)).toEqual([
      'on_scene',
      1,
      360,
    ]);
    expect(writes[1].body.positions).toMatchObject([townCenter]);
  });

  test('downsamples a trail that exceeds one request', async () => {
    const { phone } = await startDriving();
    await driveWithoutSignal(phone, 500);
    const writes = recordWrites(phone);
    advanceTime(5 * SECOND_MS);

    await deliverFix(phone, townCenter);

    expect(writes.map(({ body }) => body.positions.length)).toEqual([1, 250]);
  });

  test('sends the fixes that were stored before a restart', async () => {
    const { phone, unit } = await startDriving();
    const lastLocation = await driveWithoutSignal(phone, 3);
    phone.restart();
    phone.interceptRequest = undefined;

    await phone.services.locationReporter.handleFixes([]);

    expect(await getUnitPosition(unit)).toMatchObject(lastLocation);
  });
});

describe('the location service', () => {
  test('starts at the En route tap', async () => {
    const { phone } = await startDriving();

    await waitForLocationService(phone, true);
  });

  test('stops at completion, also without signal', async () => {
    const { phone, assignment } = await startDriving();
    phone.setState({ isAirplaneMode: true });

    reportCrewStatus(phone.services, assignment, { status: 'completed' });

    await waitForLocationService(phone, false);
  });

  test('stops when the crew cannot respond', async () => {
    const { phone, assignment } = await startDriving();

    reportCannotRespond(phone.services, assignment, 'Flat tire');
    await phone.services.outbox.waitUntilIdle();

    await waitForLocationService(phone, false);
  });

  test('stops at the first fix after the unit is released', async () => {
    const { phone, dispatcher, assignment } = await startDriving();
    await dispatcher.post(`/assignments/${assignment.id}/release`);

    await deliverFix(phone);

    await waitForLocationService(phone, false);
  });

  test('stops at sign-out', async () => {
    const { phone } = await startDriving();

    await phone.services.session.endSession();

    await waitForLocationService(phone, false);
  });

  test('restarts on foregrounding after the system has ended it', async () => {
    const { phone } = await startDriving();
    phone.setState({ isBackgroundLocationRunning: false });

    phone.setState({ isForeground: true });

    await waitForLocationService(phone, true);
  });

  test('reports a start that the system refuses', async () => {
    const { phone } = await startDriving();
    const { store } = phone.services.locationReporter.backgroundUpdates;

    phone.setState({ locationPermission: 'denied', isForeground: true });

    await expect.poll(() => store.getState().hasStartFailed).toBe(true);
  });
});

describe('the 3 h limit', () => {
  test('warns once 15 min before it', async () => {
    const { phone } = await startDriving();
    advanceTime(3 * HOUR_MS - 15 * MINUTE_MS);

    await deliverFix(phone);
    await deliverFix(phone);

    expect(
      phone.getState().shownNotifications.filter(({ tag }) => tag === 'sharing-expiry'),
    ).toMatchObject([{ title: 'Location sharing stops in 15 min' }]);
  });

  test('stops the service and sends no further fix', async () => {
    const { phone, unit } = await startDriving();
    advanceTime(3 * HOUR_MS);

    await deliverFix(phone);

    await waitForLocationService(phone, false);
    expect(await getUnitPosition(unit)).toBeNull();
  });

  test('counts again from a renewal', async () => {
    const { phone, unit } = await startDriving();
    advanceTime(2 * HOUR_MS);
    phone.services.locationReporter.crew.renewSharing();
    advanceTime(2 * HOUR_MS);

    await deliverFix(phone);

    expect(await getUnitPosition(unit)).toMatchObject(hospital);
  });
});

test('reports an idle unit while the app is open, without the background service', async () => {
  const unit = await server.createUnit();
  const phone = startTestPhone(server, unit.crew, { position: townCenter });

  const stopSharing = phone.services.locationReporter.crew.shareInForeground(unit.id);

  await expect.poll(() => getUnitPosition(unit)).toMatchObject(townCenter);
  expect(phone.getState().isBackgroundLocationRunning).toBe(false);
  stopSharing();
});
