import { CLOSE_CODE_UNAUTHENTICATED } from '@dispatch/common/api/events';
import { DAY_MS } from '@dispatch/common/domain/durations';
import { runWrite } from '@dispatch/server/database/write';
import { findOrCreateUser } from '@dispatch/server/features/users/user-repository';
import { expect, test } from 'vitest';
import { createPendingCitizen, signInByCode } from '../../support/account-fixtures';
import { connectSocket } from '../../support/event-socket';
import { readSuccessBody } from '../../support/http-client';
import {
  createDispatchedIncident,
  createSubmittedIncident,
  getIncident,
  postAssignment,
} from '../../support/incident-fixtures';
import { addCrewMember } from '../../support/location-fixtures';
import { setUpTestServer } from '../../support/test-server';

const PHONE = '+639171234567';
const server = await setUpTestServer();

const addResponder = (dispatcher, phone) =>
  dispatcher.post('/staff', { phone, fullName: 'Demo Responder 2', role: 'responder' });
const removeFromStaff = (dispatcher, user) =>
  dispatcher.put(`/users/${user.id}/role`, { role: 'citizen' });
const listDispatchers = () =>
  server.database.selectFrom('users').select('id').where('role', '=', 'dispatcher').execute();
const createDispatchers = (length) =>
  Promise.all(Array.from({ length }, () => server.createDispatcher()));

test('signs an added number in with its role', async () => {
  await addResponder(await server.createDispatcher(), '0917 123 4567');

  expect(await signInByCode(server, PHONE)).toMatchObject({
    role: 'responder',
    fullName: 'Demo Responder 2',
  });
});

test('keeps the name of a citizen who is added to the staff', async () => {
  await server.createCitizen({ phone: PHONE });

  const { body } = await addResponder(await server.createDispatcher(), PHONE);

  expect(body).toMatchObject({ role: 'responder', fullName: 'Demo Citizen' });
});

test('removes a pending citizen from the review queue when they join the staff', async () => {
  const dispatcher = await server.createDispatcher();
  await createPendingCitizen(server, { phone: PHONE });

  await addResponder(dispatcher, PHONE);

  expect((await dispatcher.get('/verification-requests')).body.items).toEqual([]);
});

test('refuses to add a citizen who has an open incident', async () => {
  const { citizen, dispatcher } = await createSubmittedIncident(server);

  expect((await addResponder(dispatcher, citizen.phone)).body.code).toBe('user_has_open_incident');
});

test('lists staff with their units, and no citizens', async () => {
  const { dispatcher } = await createDispatchedIncident(server);

  expect((await dispatcher.get('/staff')).body.items).toMatchObject([
    { role: 'dispatcher', unitName: null },
    { role: 'responder', unitName: 'Ambulance 2' },
  ]);
});

test.each([
  ['removal', (dispatcher) => removeFromStaff(dispatcher, dispatcher)],
  ['another role', (dispatcher) => addResponder(dispatcher, dispatcher.phone)],
  ['account deletion', (dispatcher) => dispatcher.delete('/me')],
])('refuses %s for the last dispatcher', async (_action, sendRequest) => {
  const response = await sendRequest(await server.createDispatcher());

  expect(response).toMatchObject({ status: 409, body: { code: 'last_dispatcher' } });
});

test('keeps one dispatcher when two remove each other concurrently', async () => {
  const [first, second] = await createDispatchers(2);

  await Promise.all([removeFromStaff(first, second), removeFromStaff(second, first)]);

  expect(await listDispatchers()).toHaveLength(1);
});

test('keeps one dispatcher when eight delete their accounts concurrently', async () => {
  const dispatchers = await createDispatchers(8);

  await Promise.all(dispatchers.map((dispatcher) => dispatcher.delete('/me')));

  expect(await listDispatchers()).toHaveLength(1);
});

test('closes the socket of a removed dispatcher', async () => {
  const [dispatcher, removedDispatcher] = await createDispatchers(2);
  const { closed } = await connectSocket(server, removedDispatcher);

  await removeFromStaff(dispatcher, removedDispatcher);

  expect(await closed).toBe(CLOSE_CODE_UNAUTHENTICATED);
});

test("leaves a removed dispatcher's open incident without a handler", async () => {
  const { dispatcher: handler, incident } = await createDispatchedIncident(server);
  const dispatcher = await server.createDispatcher();

  await removeFromStaff(dispatcher, handler);

  expect((await getIncident(dispatcher, incident)).triage.handlerId).toBeNull();
});

test('makes a removed dispatcher without a profile an unverified citizen', async () => {
  const removedDispatcher = await server.createDispatcher({ villageCode: null });

  const { body } = await removeFromStaff(await server.createDispatcher(), removedDispatcher);

  expect(body).toMatchObject({ role: 'citizen', verification: 'unverified' });
});

test('does not revive the expired token of a removed dispatcher', async () => {
  const removedDispatcher = await server.createDispatcher();
  server.clock.advance(31 * DAY_MS);

  await removeFromStaff(await server.createDispatcher(), removedDispatcher);

  expect((await removedDispatcher.get('/me')).status).toBe(401);
});

test('takes a unit off duty when its last crew member is removed', async () => {
  const [dispatcher, unit] = [await server.createDispatcher(), await server.createUnit()];

  await removeFromStaff(dispatcher, unit.crew);

  expect((await dispatcher.get('/units')).body.items).toMatchObject([
    { crewUserIds: [], availability: 'offline' },
  ]);
});

test("does not notify a removed responder of their unit's assignment", async () => {
  const { dispatcher, incident } = await createSubmittedIncident(server);
  const unit = await server.createUnit();
  await addCrewMember(server, unit);
  await removeFromStaff(dispatcher, unit.crew);

  await readSuccessBody(postAssignment(dispatcher, incident, unit));

  expect((await unit.crew.get('/me/notifications')).body.items).toEqual([]);
});

test('refuses to remove the only crew member of an assigned unit', async () => {
  const { dispatcher, unit } = await createDispatchedIncident(server);

  expect((await removeFromStaff(dispatcher, unit.crew)).body.code).toBe('last_crew_member');
});

test('lets another transaction notify a user whose row findOrCreateUser has locked', async () => {
  const { id, phone } = await server.createCitizen();

  const notification = runWrite(server.context, async ({ transaction, now }) => {
    await findOrCreateUser(transaction, phone, now);
    await runWrite(server.context, ({ notifier }) =>
      notifier.sendAccountNotification(id, 'verification_approved'),
    );
  });

  await expect(notification).resolves.toBeUndefined();
});
