import { randomUUID } from 'node:crypto';
import { RECEIPT_TIMEOUT_MS } from '@dispatch/common/api/assignments';
import { CLOSE_CODE_UNAUTHENTICATED } from '@dispatch/common/api/events';
import { drawSelfie } from '@dispatch/dev/demo-media/demo-pictures';
import { renderPhoto } from '@dispatch/dev/demo-media/render-photo';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { submitVerificationPhotos } from '@dispatch/dev/server/verification-fixtures';
import { escalateUnconfirmedAssignmentsTask } from '@dispatch/server/features/assignments/receipt-service';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { postDecision, putProfile, signInByCode } from '../../support/account-fixtures';
import { logCall, postLinks } from '../../support/dispatch-fixtures';
import { connectSocket } from '../../support/event-socket';
import { readSuccessBody } from '../../support/http-client';
import {
  createDispatchedIncident,
  createSubmittedIncident,
  getIncident,
  listTimelineStatuses,
  postAssignment,
  postStatus,
  submitSos,
} from '../../support/incident-fixtures';
import { sendWhileIncidentLocked } from '../../support/lock-contention';
import { listStoredKeys, storeMedia } from '../../support/media-fixtures';
import { setUpTestServer } from '../../support/test-server';

/** Values that occur nowhere else in the database. */
const PERSONAL_DATA = {
  name: 'Markername',
  phone: '9171112233',
  emergencyContactPhone: '9174445566',
  contactName: 'Markercontact',
  contactPhone: '9177778899',
  text: 'Markertext',
  lat: `${DEMO_LOCATIONS.townCenter.lat.toFixed(3)}71`,
  lng: `${DEMO_LOCATIONS.townCenter.lng.toFixed(3)}37`,
};
const LOCATION = { lat: Number(PERSONAL_DATA.lat), lng: Number(PERSONAL_DATA.lng) };

const server = await setUpTestServer();

/** Searches every row of every table, those of the job queue included. */
async function findPersonalData() {
  const { rows } = await sql`
    select query_to_xml(format('table %I.%I', schemaname, tablename), false, true, '') as content
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(server.database);
  const dump = rows.map((row) => row.content).join();
  return Object.values(PERSONAL_DATA).filter((value) => dump.includes(value));
}

function postWrite(user, path, body) {
  return readSuccessBody(user.post(path, { requestId: randomUUID(), ...body }));
}

function resolveIncident(dispatcher, incident) {
  return readSuccessBody(postStatus(dispatcher, incident, 'resolved', 'assisted'));
}

/** A citizen who has used every feature that stores something about them. */
async function createCitizenWithHistory() {
  const { name, phone, emergencyContactPhone, contactName, contactPhone, text } = PERSONAL_DATA;
  const dispatcher = await server.createDispatcher();
  const citizen = await signInByCode(server, `+63${phone}`);
  await putProfile(server, citizen, { fullName: name, emergencyContactPhone });
  await submitVerificationPhotos(server.url, citizen);
  await postDecision(dispatcher, citizen);

  const sos = await submitSos(citizen, LOCATION);
  await submitSos(citizen, { ...LOCATION, type: 'fire', description: text });
  await storeMedia(server, citizen, sos, await renderPhoto(drawSelfie()));
  await postWrite(citizen, `/incidents/${sos.id}/notes`, { text });
  await postWrite(dispatcher, `/incidents/${sos.id}/notes`, {
    text: `Called ${name}`,
    visibility: 'staff',
  });
  await readSuccessBody(postAssignment(dispatcher, sos, await server.createUnit()));
  server.clock.advance(RECEIPT_TIMEOUT_MS);
  await escalateUnconfirmedAssignmentsTask.run(server.context);
  await readSuccessBody(
    citizen.put('/me/position', { ...LOCATION, accuracyM: 5, recordedAt: new Date() }),
  );
  await resolveIncident(dispatcher, sos);

  const report = { type: 'medical', isReporterAtScene: false, locationSource: 'manual' };
  const ownReport = { ...report, ...LOCATION, description: text, contactName, contactPhone };
  await resolveIncident(dispatcher, await submitSos(citizen, ownReport));

  const citizenAsContact = { contactName: name, contactPhone: phone };
  await resolveIncident(
    dispatcher,
    await submitSos(await server.createCitizen(), { ...report, ...citizenAsContact }),
  );

  const call = await postWrite(dispatcher, '/calls', {
    ...ownReport,
    ...citizenAsContact,
    channel: 'hotline',
  });
  await postWrite(dispatcher, `/incidents/${call.id}/messages`, { text });
  await resolveIncident(dispatcher, call);
  return citizen;
}

test('leaves no name, number, text or exact location in any table', async () => {
  const citizen = await createCitizenWithHistory();
  expect(await findPersonalData()).toEqual(Object.values(PERSONAL_DATA));

  await citizen.delete('/me');

  expect(await findPersonalData()).toEqual([]);
});

test('leaves no file in the media directory', async () => {
  const citizen = await createCitizenWithHistory();
  expect(await listStoredKeys(server)).toEqual(
    expect.arrayContaining([
      expect.stringContaining('incidents'),
      expect.stringContaining('selfie'),
    ]),
  );

  await citizen.delete('/me');

  expect(await listStoredKeys(server)).toEqual([]);
});

test('removes or detaches every row that references a deleted user', async () => {
  const { rows } = await sql`
    select conname from pg_constraint
    where confrelid = 'users'::regclass and pg_get_constraintdef(oid) !~ 'ON DELETE (CASCADE|SET NULL)'
  `.execute(server.database);

  expect(rows).toEqual([]);
});

test("keeps an incident's type, village, units and status timeline", async () => {
  const { citizen, dispatcher, incident, unit } = await createDispatchedIncident(server, {
    type: 'fire',
  });
  await resolveIncident(dispatcher, incident);

  await citizen.delete('/me');

  const detail = await getIncident(dispatcher, incident);
  expect(detail).toMatchObject({
    reporterId: null,
    type: 'fire',
    village: incident.village,
    createdAt: incident.createdAt,
  });
  expect(JSON.stringify(detail.updates)).toContain(unit.name);
  expect(listTimelineStatuses(detail)).toEqual([
    'submitted',
    'acknowledged',
    'dispatched',
    'resolved',
  ]);
});

test('closes the sockets of a deleted account', async () => {
  const citizen = await server.createCitizen();
  const { closed } = await connectSocket(server, citizen);

  await citizen.delete('/me');

  expect(await closed).toBe(CLOSE_CODE_UNAUTHENTICATED);
});

test('keeps an open incident readable after its dispatcher deletes their account', async () => {
  const { dispatcher, incident } = await createDispatchedIncident(server);
  const otherDispatcher = await server.createDispatcher();

  await readSuccessBody(dispatcher.delete('/me'));

  expect((await getIncident(otherDispatcher, incident)).status).toBe('dispatched');
});

test('deletes a dispatcher while another links the incidents that they handle', async () => {
  const [handler, dispatcher] = [await server.createDispatcher(), await server.createDispatcher()];
  const [primary, report] = [await logCall(handler), await logCall(handler)];

  const responses = await sendWhileIncidentLocked(server, report, [
    () => postLinks(dispatcher, primary, [report]),
    () => handler.delete('/me'),
  ]);

  expect(responses.map((response) => response.status)).toEqual([200, 200]);
});

test("accepts a citizen's deletion while their SOS is being linked to their call", async () => {
  const [citizen, dispatcher] = [await server.createCitizen(), await server.createDispatcher()];
  const sos = await submitSos(citizen);
  const call = await logCall(dispatcher, { contactPhone: citizen.phone });

  const responses = await sendWhileIncidentLocked(server, sos, [
    () => citizen.delete('/me'),
    () => postLinks(dispatcher, call, [sos]),
  ]);

  expect(responses.map((response) => response.status)).toEqual([200, 200]);
});

test('returns a retryable error for a write whose author is deleted during it', async () => {
  const { dispatcher, incident } = await createSubmittedIncident(server);

  const [response] = await sendWhileIncidentLocked(server, incident, [
    () => postStatus(dispatcher, incident, 'acknowledged'),
    () => server.database.deleteFrom('users').where('id', '=', dispatcher.id).execute(),
  ]);

  expect(response.status).toBe(503);
});
