import { expect, test } from 'vitest';
import { connectSocket } from '../../support/event-socket';
import { readSuccessBody } from '../../support/http-client';
import { postPosition } from '../../support/incident-fixtures';
import { createRouteRecords, createRouteUsers, REPORT } from '../../support/routes/route-records';
import { ROUTE_TABLE, sendSamplesAs } from '../../support/routes/route-table';
import { setUpTestServer } from '../../support/test-server';

const STAFF_NOTE = { requestId: 'note', text: 'Caller is agitated', visibility: 'staff' };
const UNIT_POSITION = { lat: 11.490456, lng: 127.495456 };
const REPORTER_POSITION = { lat: 11.500789, lng: 127.500789 };

const REPORTER_FIELDS = ['reporterName', 'reporterPhone', 'emergencyContact'];
const INCIDENT_FIELDS = [
  'incidentId',
  'reporterId',
  'location',
  'description',
  'mediaId',
  'plate',
  'unitPosition',
];
const STAFF_FIELDS = ['staffNote', 'reporterPosition', 'crewId', 'crewPhone', 'linkedPhone'];
const DISPATCHER_FIELDS = [
  'dispatcherId',
  'dispatcherName',
  'dispatcherPhone',
  'triage',
  'falseAlarmCount',
  'idPhotoLink',
  'otherIncidentId',
];

const server = await setUpTestServer();

/** Each value is unique to its field, so it is found under any key and in any response. */
function getPrivateValues(records) {
  const { reporter, dispatcher, crew } = records;
  return {
    incidentId: records.incident.id,
    reporterId: reporter.id,
    location: `"lat":${REPORT.lat}`,
    description: REPORT.description,
    mediaId: records.media.id,
    plate: records.unit.plate,
    unitPosition: `"lat":${UNIT_POSITION.lat}`,
    reporterName: reporter.fullName,
    reporterPhone: reporter.phone,
    emergencyContact: reporter.emergencyContactPhone,
    birthdate: reporter.birthdate,
    staffNote: STAFF_NOTE.text,
    reporterPosition: `"lat":${REPORTER_POSITION.lat}`,
    crewId: crew.id,
    crewPhone: crew.phone,
    linkedPhone: records.linkedReporter.phone,
    dispatcherId: dispatcher.id,
    dispatcherName: dispatcher.fullName,
    dispatcherPhone: dispatcher.phone,
    triage: '"triage"',
    falseAlarmCount: '"falseAlarmCount"',
    idPhotoLink: '/verification-photos/',
    otherIncidentId: records.call.id,
    storageKey: 'Key"',
    hash: 'Hash"',
    pushToken: 'PushToken[',
  };
}

function listVisibleFields(text, records) {
  return Object.entries(getPrivateValues(records))
    .filter(([, value]) => text.includes(value))
    .map(([name]) => name)
    .sort();
}

async function createTrackedIncident(users?) {
  const records = await createRouteRecords(server, users);
  const { dispatcher, reporter, incident, unit } = records;
  await readSuccessBody(dispatcher.post(`/incidents/${incident.id}/notes`, STAFF_NOTE));
  await readSuccessBody(postPosition(unit, UNIT_POSITION));
  await readSuccessBody(
    reporter.put('/me/position', { ...REPORTER_POSITION, recordedAt: new Date() }),
  );
  return records;
}

test.each([
  [
    'dispatcher',
    [...INCIDENT_FIELDS, ...REPORTER_FIELDS, ...STAFF_FIELDS, ...DISPATCHER_FIELDS, 'birthdate'],
  ],
  ['crew', [...INCIDENT_FIELDS, ...REPORTER_FIELDS, ...STAFF_FIELDS]],
  ['reporter', [...INCIDENT_FIELDS, ...REPORTER_FIELDS, 'birthdate']],
  ['linkedReporter', ['linkedPhone']],
  ['otherCitizen', []],
  ['unassignedCrew', []],
])('responds to the %s with only the fields of that role', async (viewerName, expectedFields) => {
  const records = await createTrackedIncident();
  // Reads go first, because writes close the incident. A DELETE would end the session.
  const routes = [
    ...ROUTE_TABLE.filter(({ method, roles }) => method === 'GET' && roles !== 'public'),
    ...ROUTE_TABLE.filter(({ method }) => method !== 'GET' && method !== 'DELETE'),
  ];

  const responses = await sendSamplesAs(server, routes, records, records[viewerName]);

  // An error repeats the id that the caller sent.
  const texts = responses.filter(({ status }) => status !== 404).map(({ text }) => text);
  expect(listVisibleFields(texts.join(), records)).toEqual(expectedFields.toSorted());
});

test('responds to a signed-out caller with no private field', async () => {
  const records = await createTrackedIncident();

  const responses = await sendSamplesAs(server, ROUTE_TABLE, records, undefined);

  expect(listVisibleFields(responses.map(({ text }) => text).join(), records)).toEqual([]);
});

test.each([
  ['dispatcher', ['incidentId', 'otherIncidentId', 'reporterPosition', 'unitPosition']],
  ['crew', ['incidentId', 'reporterPosition', 'unitPosition']],
  ['reporter', ['incidentId', 'unitPosition']],
  ['linkedReporter', []],
  ['otherCitizen', []],
  ['unassignedCrew', []],
])('sends the %s events with only the fields of that role', async (viewerName, expectedFields) => {
  const users = await createRouteUsers(server);
  const { events, getEvents } = await connectSocket(server, users[viewerName]);

  const records = await createTrackedIncident(users);

  // Events arrive in order, and every role receives this last one.
  await users.dispatcher.delete(`/hotlines/${records.hotline.id}`);
  await expect.poll(() => getEvents('hotlines_changed')).toHaveLength(2);
  expect(listVisibleFields(JSON.stringify(events), records)).toEqual(expectedFields);
});
