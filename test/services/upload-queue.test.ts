import { pickAllowedMedia } from '@dispatch/mobile/src/services/media/pick-media';
import { UPLOAD_BACKOFF_MS } from '@dispatch/mobile/src/services/media/upload-queue';
import { sendReport } from '@dispatch/mobile/src/services/report/report-request';
import { sendSos } from '@dispatch/mobile/src/services/sos-request';
import { beforeEach, expect, test } from 'vitest';
import { submitSos } from '../support/incident-fixtures';
import { reserveSlots } from '../support/media-fixtures';
import { answerAsCaptivePortal, dropRequest, dropResponse } from '../support/network-faults';
import { advanceTime, createSession, listMediaFiles, startTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
let citizen, phone;

beforeEach(async () => {
  citizen = await server.createCitizen();
  phone = startTestPhone(server, citizen);
});

const getUploads = () => phone.services.uploadQueue.store.getState().uploads;

async function listServerStates() {
  const rows = await server.database.selectFrom('media').select('uploadState').execute();
  return rows.map((row) => row.uploadState);
}

async function takePhoto() {
  const request = { source: 'camera', kind: 'photo' };
  return (await pickAllowedMedia(phone.device, citizen.id, request)).files[0];
}

async function queueReportOffline() {
  phone.setState({ isAirplaneMode: true });
  phone.services.reportDraft.updateDraft({ files: [await takePhoto(), await takePhoto()] });
  return sendReport(phone.services, 'fire', { isReporterAtScene: true, pin: null });
}

async function addPhoto() {
  const incident = await submitSos(citizen);
  phone.services.uploadQueue.enqueue({ incidentId: incident.id }, [await takePhoto()]);
}

async function addStalledPhoto() {
  phone.setState({ isUploadStalled: true });
  await addPhoto();
  await expect.poll(() => phone.services.uploadQueue.progressStore.getState()?.percent).toBe(60);
}

/** Returns the list of intercepted requests, which grows. */
function interceptUploads(handleUpload) {
  const requests = [];
  phone.interceptRequest = (request) => {
    if (!(request.body instanceof Blob)) return request.forwardRequest();
    requests.push(request);
    return handleUpload(request);
  };
  return requests;
}

/** Like `expect.poll`, but each poll first ends the current backoff. */
function pollAfterBackoff(getValue) {
  return expect.poll(() => {
    advanceTime(UPLOAD_BACKOFF_MS / 10);
    phone.services.scheduler.runDueTimers();
    return getValue();
  });
}

test('delivers an offline report and both of its photos after a restart', async () => {
  await queueReportOffline();
  phone.restart();

  phone.setState({ isAirplaneMode: false });

  await expect.poll(listServerStates).toEqual(['done', 'done']);
});

test('deletes its file once the server has stored it', async () => {
  await addPhoto();

  await expect.poll(() => listMediaFiles(phone)).toEqual([]);
  expect(await listServerStates()).toEqual(['done']);
});

test('resumes an upload that a termination interrupted', async () => {
  await addStalledPhoto();

  phone.restart();
  phone.setState({ isUploadStalled: false });

  await expect.poll(listServerStates).toEqual(['done']);
});

test('uploads in the background while timers are paused', async () => {
  await queueReportOffline();

  phone.setState({ isForeground: false, areTimersPaused: true, isAirplaneMode: false });

  await expect.poll(listServerStates).toEqual(['done', 'done']);
});

test('sends an SOS while an upload is stalled', async () => {
  await addStalledPhoto();

  sendSos(phone.services);

  await expect
    .poll(() => phone.services.outbox.store.getState().outcomes[0]?.incident)
    .toBeDefined();
});

test('uses no attempt for uploads that a loss of signal interrupts', async () => {
  const requests = interceptUploads(() => {
    phone.setState({ isAirplaneMode: true });
    return dropRequest();
  });
  await addPhoto();

  await expect
    .poll(() => {
      phone.setState({ isAirplaneMode: false });
      return requests.length;
    })
    .toBeGreaterThan(3);

  expect(getUploads()).toMatchObject([{ failureCount: 0, errorCode: null }]);
});

test('marks an upload as failed after one retry', async () => {
  const requests = interceptUploads(dropRequest);

  await addPhoto();

  await pollAfterBackoff(getUploads).toMatchObject([{ errorCode: 'unreachable' }]);
  expect(requests).toHaveLength(2);
});

test('sends a failed upload again on Retry', async () => {
  interceptUploads(dropRequest);
  await addPhoto();
  await pollAfterBackoff(getUploads).toMatchObject([{ errorCode: 'unreachable' }]);
  phone.interceptRequest = undefined;

  phone.services.uploadQueue.retryUpload(getUploads()[0].id);

  await expect.poll(listServerStates).toEqual(['done']);
});

test('does not send a file again when only its response was lost', async () => {
  const requests = interceptUploads(dropResponse);

  await addPhoto();

  await expect.poll(getUploads).toEqual([]);
  expect(requests).toHaveLength(1);
});

test('keeps the file when a captive portal answers the upload', async () => {
  interceptUploads(answerAsCaptivePortal);

  await addPhoto();

  await expect.poll(getUploads).toMatchObject([{ failureCount: 1 }]);
  expect(listMediaFiles(phone)).toHaveLength(1);
});

test("fails at once with the server's reason for a refusal", async () => {
  await reserveSlots(citizen, await submitSos(citizen), 5);

  await addPhoto();

  await expect.poll(getUploads).toMatchObject([{ errorCode: 'media_limit_reached' }]);
});

test('frees the slot of an upload that is removed while it is sent', async () => {
  await addStalledPhoto();

  phone.services.uploadQueue.removeUpload(getUploads()[0].id);

  await expect.poll(listServerStates).toEqual([]);
});

test('deletes the files of a cancelled report', async () => {
  phone.services.outbox.cancelIncidentRequest(await queueReportOffline());

  await expect.poll(() => listMediaFiles(phone)).toEqual([]);
});

test('deletes its files at sign-out', async () => {
  await queueReportOffline();

  await phone.services.session.endSession();

  expect(listMediaFiles(phone)).toEqual([]);
});

test('keeps its uploads for the next sign-in when the session expires', async () => {
  await queueReportOffline();
  await phone.services.session.expireSession();

  phone.services.session.startSession(createSession(citizen));
  phone.setState({ isAirplaneMode: false });

  await expect.poll(listServerStates).toEqual(['done', 'done']);
});
