import { randomUUID } from 'node:crypto';
import { PHOTO_KINDS } from '@dispatch/common/api/verification';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { uploadVerificationPhoto } from '@dispatch/dev/server/verification-fixtures';
import { saveAlert } from '../alert-fixtures';
import { logCall, postLinks } from '../dispatch-fixtures';
import { createPhoto } from '../generated-media';
import { readSuccessBody } from '../http-client';
import { postAssignment, postCrewStatus, submitSos } from '../incident-fixtures';
import { reserveMedia, storeMedia } from '../media-fixtures';
import { closeRoad } from '../road-closure-fixtures';

export const PHOTO = await createPhoto();
export const HOTLINE = { category: 'fire', label: 'Demo Fire Station', number: '160' };
export const STATION = { name: 'North Station', ...DEMO_LOCATIONS.townCenter };
export const REPORT = {
  type: 'medical',
  description: 'Chest pain',
  lat: 11.500123,
  lng: 127.500123,
};

/** `reporter`, `crew` and `dispatcher` work on one incident. The others have no part in it. */
export async function createRouteUsers(server) {
  const unit = await server.createUnit();
  const idleUnit = await server.createUnit({ name: 'Ambulance 3', plate: 'DEMO 103' });
  return {
    unit,
    idleUnit,
    crew: unit.crew,
    unassignedCrew: idleUnit.crew,
    dispatcher: await server.createDispatcher(),
    reporter: await server.createCitizen({
      fullName: 'Demo Reporter',
      birthdate: '1961-02-03',
      emergencyContactPhone: '+639170000077',
    }),
    linkedReporter: await server.createCitizen(),
    otherCitizen: await server.createCitizen(),
  };
}

/** Uploads PHOTO, which is much quicker to process than the drawn demo photos. */
async function createApplicant(server) {
  const applicant = await server.createCitizen({ verification: 'unverified' });
  for (const kind of PHOTO_KINDS) await uploadVerificationPhoto(server.url, applicant, kind, PHOTO);
  await readSuccessBody(applicant.post('/me/verification'));
  return applicant;
}

/** One record of each kind that a route can name, with the users. */
export async function createRouteRecords(server, existingUsers?) {
  const users = existingUsers ?? (await createRouteUsers(server));
  const { dispatcher, reporter } = users;
  const incident = await submitSos(reporter, { ...REPORT, requestId: 'first-request' });
  const assignment = await readSuccessBody(postAssignment(dispatcher, incident, users.unit));
  await readSuccessBody(postCrewStatus(users.crew, assignment, 'en_route'));
  const linkedReport = await submitSos(users.linkedReporter);
  await readSuccessBody(postLinks(dispatcher, incident, [linkedReport]));
  const hotline = { id: randomUUID() };
  await readSuccessBody(dispatcher.put(`/hotlines/${hotline.id}`, HOTLINE));
  const applicant = await createApplicant(server);
  const photoLinkPath = `/users/${applicant.id}/verification-photos/selfie/link`;
  return {
    ...users,
    incident,
    assignment,
    linkedReport,
    hotline,
    applicant,
    photoUrl: new URL((await readSuccessBody(dispatcher.get(photoLinkPath))).url),
    call: await logCall(dispatcher),
    media: await storeMedia(server, reporter, incident, PHOTO),
    reservation: await reserveMedia(reporter, incident, { sizeBytes: PHOTO.length }),
    alert: await saveAlert(dispatcher),
    closure: await closeRoad(dispatcher, DEMO_LOCATIONS.ruralVillage),
    station: await readSuccessBody(dispatcher.post('/stations', STATION)),
  };
}
