import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@dispatch/common/domain/durations';
import { CREW_STATUSES } from '@dispatch/common/domain/incident-status';
import type { LocalServer } from '../../server/local-server';
import { failRequests, type Scenarios, stallRequests } from '../scenario';

const OVERNIGHT_START = new Date('2026-12-14T23:52:00+08:00');
const UPDATE_INTERVAL_MS = 2 * MINUTE_MS;

/** Backdates the incident so that its timeline crosses midnight. */
async function backdateIncident({ context }: LocalServer, incidentId: string): Promise<void> {
  const { database } = context;
  await database
    .updateTable('incidents')
    .set({ requestedAt: OVERNIGHT_START, createdAt: OVERNIGHT_START })
    .where('id', '=', incidentId)
    .execute();
  const updates = await database
    .selectFrom('incidentUpdates')
    .select('id')
    .where('incidentId', '=', incidentId)
    .orderBy('sequence')
    .execute();
  for (const [index, { id }] of updates.entries()) {
    const createdAt = new Date(OVERNIGHT_START.getTime() + index * UPDATE_INTERVAL_MS);
    await database.updateTable('incidentUpdates').set({ createdAt }).where('id', '=', id).execute();
  }
}

export const scenarios: Scenarios = {
  async full(context) {
    const { locations, createAccount, callApi, submitIncident, openPhone, capture } = context;
    const account = await createAccount('citizen');
    const dispatcher = await createAccount('dispatcher');
    const unit = await context.createUnit();
    const medical = await submitIncident(account, { type: 'medical' });
    const assignment = await context.assignUnit(dispatcher, medical, unit);
    const note = { requestId: randomUUID(), text: 'Blue gate beside the chapel.' };
    await callApi(account, 'POST', `/incidents/${medical.id}/notes`, note);
    await context.attachPhotos(account, medical, ['flood', 'landslide']);
    for (const status of CREW_STATUSES) await context.reportStatus(unit, assignment, status);
    await backdateIncident(context.server, medical.id);
    const sos = await submitIncident(account);
    await callApi(account, 'POST', `/incidents/${sos.id}/status`, { status: 'cancelled' });
    const fire = await submitIncident(account, { type: 'fire', ...locations.ruralVillage });
    await callApi(dispatcher, 'POST', `/incidents/${fire.id}/status`, { status: 'false_alarm' });
    await submitIncident(account, { type: 'disaster', ...locations.islandWithRoads });
    // An unread notification would show a toast over the header.
    await context.server.context.database.deleteFrom('notifications').execute();

    const phone = await openPhone({ account, path: '/history' });
    await phone.waitForText('Resolved');
    await capture(phone, 'history-full');
    await phone.tapButton(/Resolved/);
    await phone.waitForText('after you asked');
    await capture(phone, 'history-entry-full');
    await phone.page.locator('img').last().scrollIntoViewIfNeeded();
    await capture(phone, 'history-entry-media');
    await phone.setState({ isAirplaneMode: true });
    await phone.tapButton('Back');
    await phone.waitForText('No connection');
    await capture(phone, 'history-offline');
    await phone.tapButton(/Cancelled/);
    await phone.waitForText('Try again');
    await capture(phone, 'history-entry-offline');
  },

  async withoutItems({ createAccount, openPhone, capture }) {
    const phone = await openPhone({ account: await createAccount('citizen'), path: '/history' });
    await phone.waitForText('No requests yet');
    await capture(phone, 'history-empty');
  },

  async unavailable({ createAccount, openPhone, capture }) {
    const options = { account: await createAccount('citizen'), path: '/history' };
    const loadingPhone = await openPhone({ ...options, preparePage: stallRequests(/\/incidents/) });
    await loadingPhone.page.getByRole('progressbar').waitFor();
    await capture(loadingPhone, 'history-loading');
    const failingPhone = await openPhone({ ...options, preparePage: failRequests(/\/incidents/) });
    await failingPhone.waitForText('Try again');
    await capture(failingPhone, 'history-error');
  },
};
