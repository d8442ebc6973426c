import { HOUR_MS, MINUTE_MS } from '@dispatch/common/domain/durations';
import type { BrowserPhone } from '../../browser/browser-phone';
import { failRequests, type Scenarios, stallRequests } from '../scenario';

const CREW_STATE = /crew-state/;

/** Each step's button is disabled at first, against a double tap. */
function waitUntilEnabled({ page }: BrowserPhone, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click({ trial: true });
}

function backdateSharing(
  phone: BrowserPhone,
  field: 'startedAtMs' | 'lastFixAtMs',
  ageMs: number,
): Promise<void> {
  return phone.page.evaluate(
    (changes) => window.previewPhone.services.locationReporter.crew.store.setState(changes),
    { [field]: Date.now() - ageMs },
  );
}

export const scenarios: Scenarios = {
  async withoutUnit({ createAccount, openPhone, capture }) {
    const account = await createAccount('responder');
    const phone = await openPhone({ account, preparePage: stallRequests(CREW_STATE) });
    await phone.waitForText('Your unit');
    await capture(phone, 'duty-loading');
    await failRequests(CREW_STATE)(phone.page);
    await phone.page.reload();
    await phone.waitForText('This did not load');
    await capture(phone, 'duty-error');
    await phone.page.unroute(CREW_STATE);
    await phone.page.reload();
    await phone.waitForText('You are not in a crew yet');
    await capture(phone, 'duty-no-unit');
  },

  async goingOnDuty({ createUnit, openPhone, capture, locations }) {
    const unit = await createUnit({ isOnDuty: false });
    const phone = await openPhone({
      account: unit.crew,
      state: {
        position: locations.hospital,
        locationPermission: 'undetermined',
        notificationPermission: 'undetermined',
      },
    });
    await phone.waitForText('Off duty');
    await capture(phone, 'duty-off');
    await phone.tapButton('Go on duty');
    await phone.waitForText('Allow location');
    await capture(phone, 'duty-check-denied');
    await phone.tapButton('Allow location');
    await phone.tapButton('Allow notifications');
    await waitUntilEnabled(phone, 'Start duty');
    await capture(phone, 'duty-check-ready');
    await phone.tapButton('Start duty');
    await phone.waitForText('Dispatch sees your position');
    await capture(phone, 'duty-idle');
    await phone.setState({ isLocationEnabled: false, isAirplaneMode: true });
    await phone.waitForText('Location is turned off');
    await phone.waitForText('Listen to the radio');
    await capture(phone, 'duty-offline');
  },

  async assignmentSteps(context) {
    const { createAccount, createUnit, openPhone, capture, locations } = context;
    const unit = await createUnit();
    const citizen = await createAccount('citizen');
    const incident = await context.submitIncident(citizen, {
      type: 'medical',
      peopleAffected: 1,
      description: 'Chest pain, awake and breathing. Blue gate beside the chapel.',
    });
    await context.assignUnit(await createAccount('dispatcher'), incident, unit);
    const phone = await openPhone({ account: unit.crew, state: { position: locations.hospital } });
    await waitUntilEnabled(phone, 'En route');
    await capture(phone, 'assignment-new');

    await phone.tapButton('En route');
    const position = {
      lat: incident.lat + 0.0015,
      lng: incident.lng - 0.002,
      recordedAt: new Date(),
    };
    await context.callApi(citizen, 'PUT', '/me/position', position);
    await waitUntilEnabled(phone, 'On scene');
    await capture(phone, 'assignment-en-route');

    await phone.setState({ isAirplaneMode: true, position: locations.townCenter });
    await phone.tapButton('On scene');
    await waitUntilEnabled(phone, 'Transporting');
    await capture(phone, 'assignment-on-scene');
    await phone.tapButton('Transporting');
    await waitUntilEnabled(phone, 'Transport here');
    await capture(phone, 'assignment-hospitals');
    await phone.tapButton('Transport here');
    await waitUntilEnabled(phone, 'Completed');
    await capture(phone, 'assignment-offline');
    await phone.tapButton('Completed');
    await phone.page.getByRole('radio', { name: 'We gave help' }).click();
    await capture(phone, 'assignment-outcome');
  },

  async assignmentProblems(context) {
    const { createAccount, createUnit, callApi, openPhone, capture, locations } = context;
    const unit = await createUnit({ name: 'Rescue 1', kind: 'rescue' });
    const dispatcher = await createAccount('dispatcher');
    const { lat, lng } = locations.ruralVillage;
    const incident = await context.submitIncident(await createAccount('citizen'), {
      lat,
      lng,
      type: 'disaster',
      peopleAffected: 12,
      description: 'A landslide has buried three houses behind the school. '.repeat(4),
      isReporterAtScene: false,
      locationSource: 'manual',
      contactName: 'Demo Contact',
      contactPhone: '09170000042',
    });
    const duplicate = await context.submitIncident(
      await createAccount('citizen', { fullName: 'Demo Citizen 2' }),
      {
        lat,
        lng: lng + 0.002,
        type: 'disaster',
      },
    );
    const path = `/incidents/${incident.id}`;
    const assignment = await context.assignUnit(dispatcher, incident, unit);
    await callApi(dispatcher, 'POST', `${path}/links`, { incidentIds: [duplicate.id] });
    await callApi(dispatcher, 'POST', `${path}/notes`, {
      requestId: 'note',
      text: 'Use the upper road.',
    });
    await callApi(dispatcher, 'POST', `${path}/location`, {
      requestId: 'pin',
      lat: lat + 0.001,
      lng,
      locationSource: 'manual',
    });
    const phone = await openPhone({ account: unit.crew, state: { position: null } });
    await waitUntilEnabled(phone, 'En route');
    await capture(phone, 'assignment-long-text');
    await phone.tapButton('We cannot respond');
    await phone.page.getByRole('radio', { name: 'Another reason' }).click();
    await capture(phone, 'assignment-decline');
    await phone.tapButton('Close');

    await phone.tapButton('En route');
    await backdateSharing(phone, 'lastFixAtMs', 3 * MINUTE_MS);
    await waitUntilEnabled(phone, 'On scene');
    await capture(phone, 'assignment-no-fix');
    await backdateSharing(phone, 'startedAtMs', 2.8 * HOUR_MS);
    await capture(phone, 'assignment-sharing-expiring');
    await phone.tapButton(/share for 3 more hours/);
    await phone.tapButton('Show details');
    await capture(phone, 'assignment-details');
    await phone.page.getByRole('button', { name: 'Settings' }).scrollIntoViewIfNeeded();
    await capture(phone, 'assignment-linked-pins');
    await callApi(dispatcher, 'POST', `/assignments/${assignment.id}/release`, {});
    await phone.waitForText('Dispatch released your unit');
    await capture(phone, 'assignment-released');
  },
};
