import { addMilliseconds, MINUTE_MS } from '@dispatch/common/domain/durations';
import { formatSosMessage } from '@dispatch/common/domain/sos-message';
import { failRequests, type Scenarios, stallRequests } from '../scenario';

const DETAIL_PATTERN = /\/incidents\/[\w-]+$/;

export const scenarios: Scenarios = {
  async dispatch(context) {
    const { createAccount, createUnit, submitIncident, callApi, openPhone, capture, locations } =
      context;
    const account = await createAccount('dispatcher');
    const citizen = await createAccount('citizen');
    const engine = await createUnit({ name: 'Engine 1', kind: 'fire', plate: 'DEMO 201' });
    await createUnit({
      name: 'Engine 3',
      kind: 'fire',
      plate: 'DEMO 203',
      station: { name: 'South Station', ...locations.ruralVillage },
    });
    await createUnit();
    await context.reportPosition(
      engine,
      locations.hospital,
      addMilliseconds(new Date(), -4 * MINUTE_MS),
    );
    const incident = await submitIncident(citizen, {
      type: 'fire',
      peopleAffected: 4,
      description: 'Kitchen fire, spreading to the next house. Blue gate beside the chapel.',
    });

    const phone = await openPhone({
      account,
      path: `/incidents/${incident.id}`,
      preparePage: stallRequests(DETAIL_PATTERN),
    });
    await phone.page.getByRole('progressbar').first().waitFor();
    await capture(phone, 'incident-loading');
    await failRequests(DETAIL_PATTERN)(phone.page);
    await phone.page.reload();
    await phone.waitForText('This did not load');
    await capture(phone, 'incident-error');
    await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
    await phone.page.reload();
    await phone.waitForText('Engine 1');
    await capture(phone, 'incident-new');
    await phone.tapButton('More');
    await capture(phone, 'incident-more');
    await phone.tapButton('Message caller');
    await phone.tapButton('Units are busy');
    await capture(phone, 'incident-message');
    await phone.tapButton('Send message');

    await phone.tapButton('Assign Engine 1');
    await phone.tapButton('Status of Engine 1');
    await capture(phone, 'incident-relay-status');
    await phone.tapButton('Change to “En route”');
    await phone.tapButton('ETA of Engine 1');
    await phone.page.getByRole('textbox').fill('25');
    await capture(phone, 'incident-eta');
    await phone.tapButton('Save');
    await callApi(account, 'POST', `/incidents/${incident.id}/notes`, {
      requestId: 'note',
      text: 'The hydrant on Luna Street is dry.',
    });
    await callApi(citizen, 'POST', `/incidents/${incident.id}/withdrawal`, {
      requestId: 'withdrawal',
    });
    await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
    await phone.waitForText('Acknowledge');
    await capture(phone, 'incident-assigned');
    await phone.page.getByText('Timeline').evaluate((heading) => heading.scrollIntoView());
    await capture(phone, 'incident-timeline');
    await phone.tapButton('Open the full map');
    await capture(phone, 'incident-map-full');
  },

  async unconfirmedCrew(context) {
    const { server, createAccount, openPhone, capture } = context;
    const incident = await context.submitIncident(await createAccount('citizen'));
    const handler = await createAccount('dispatcher', { fullName: 'Demo Dispatcher 2' });
    await context.assignUnit(handler, incident, await context.createUnit());
    await server.context.database
      .updateTable('assignments')
      .set({ isReceiptOverdue: true })
      .execute();

    const phone = await openPhone({ account: await createAccount('dispatcher') });
    await phone.waitForText('Waiting for the crew');
    await capture(phone, 'queue-unconfirmed-crew');
    await phone.tapButton(/Crew has not confirmed/);
    await phone.waitForText('Crew of Ambulance 2');
    await capture(phone, 'incident-unconfirmed-crew');
  },

  async flags({ createAccount, submitIncident, callApi, openPhone, capture, locations }) {
    const account = await createAccount('dispatcher');
    const citizen = await createAccount('citizen', {
      fullName: 'Demo Citizen With A Very Long Family Name Junior',
    });
    for (let count = 0; count < 2; count++) {
      const { id } = await submitIncident(citizen);
      await callApi(account, 'POST', `/incidents/${id}/status`, { status: 'false_alarm' });
    }
    await submitIncident(citizen, {
      ...locations.outsideProvince,
      type: 'disaster',
      peopleAffected: 1200,
      description: 'The river has broken its bank and the whole purok is under water. '.repeat(4),
      accuracyM: 2400,
      isMockedLocation: true,
      isReporterAtScene: false,
      contactName: 'Demo Contact',
      contactPhone: '+639170000555',
      requestedAt: addMilliseconds(new Date(), -40 * MINUTE_MS).toISOString(),
    });
    await submitIncident(citizen);

    const phone = await openPhone({ account });
    await phone.tapButton(/Not seen yet/);
    await phone.waitForText('No unit is free');
    await capture(phone, 'incident-long-text');
    await phone.tapButton('More');
    await phone.tapButton('False alarm');
    await capture(phone, 'incident-third-false-alarm');
    await phone.tapButton('Go back');
    await phone.setState({ isAirplaneMode: true });
    await phone.tapButton('Acknowledge');
    await phone.waitForText('No connection');
    await phone.page.getByText('Timeline').scrollIntoViewIfNeeded();
    await capture(phone, 'incident-offline');
    await phone.tapButton('Back');
    await capture(phone, 'queue-offline');
  },

  async logCall({ createAccount, openPhone, capture, locations }) {
    const phone = await openPhone({ account: await createAccount('dispatcher') });
    const locationField = phone.page.getByLabel('Where is it?');
    await phone.tapButton('Log a call');
    await capture(phone, 'log-call-empty');
    await phone.page.getByLabel("Caller's number").fill('0917');
    await phone.tapButton('Log and find a unit');
    await capture(phone, 'log-call-invalid');
    await locationField.fill('san');
    await phone.waitForText('Barangay in');
    await capture(phone, 'log-call-search');
    const message = formatSosMessage(
      {
        type: 'rescue',
        fullName: 'Demo Citizen 7',
        coordinates: locations.townCenter,
        villageName: null,
      },
      'ceb',
    );
    await locationField.fill(`0917 000 0107 ${message}`);
    await capture(phone, 'log-call-pasted');
    await phone.tapButton('Log and find a unit');
    await phone.waitForText('Sent an SMS');
    await capture(phone, 'incident-logged-call');
  },
};
