import { sendSos } from '@dispatch/mobile/src/services/sos-request';
import { beforeEach, describe, expect, test } from 'vitest';
import { signInPhone } from '../support/account-fixtures';
import { readSuccessBody } from '../support/http-client';
import { listOwnIncidents, waitForEmptyOutbox } from '../support/outbox-fixtures';
import { listMediaFiles, startTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
let citizen, phone;

beforeEach(async () => {
  citizen = await server.createCitizen();
  phone = startTestPhone(server, citizen);
});

const readDisk = () => JSON.stringify(phone.records);
const listIncidents = () => server.database.selectFrom('incidents').selectAll().execute();

function queueSosOffline() {
  phone.setState({ isAirplaneMode: true });
  sendSos(phone.services);
}

async function sendAndCancelSos() {
  const requestId = sendSos(phone.services);
  await waitForEmptyOutbox(phone);
  phone.services.outbox.cancelIncidentRequest(requestId);
  await waitForEmptyOutbox(phone);
  return (await listOwnIncidents(citizen))[0];
}

async function takeIdPhoto() {
  const request = { source: 'camera', kind: 'photo' };
  const { files } = await phone.device.mediaPicker.pickMedia(request, citizen.id);
  phone.services.account.verificationDraft.setPhoto('selfie', files[0]);
}

async function waitForExpiry() {
  phone.setState({ isAirplaneMode: false });
  await expect(phone.services.api.request('GET', '/me')).rejects.toThrow();
}

async function revokeToken() {
  await server.database.deleteFrom('sessions').execute();
  await waitForExpiry();
}

async function deleteAccountElsewhere() {
  await readSuccessBody(citizen.delete('/me'));
  await waitForExpiry();
}

describe('when the token is revoked', () => {
  test('reports the unsent SOS after a restart', async () => {
    queueSosOffline();
    await revokeToken();

    phone.restart();

    expect(phone.services.account.getExpiredSession()).toMatchObject({
      phone: citizen.phone,
      hasUnsentRequest: true,
    });
  });

  test('sends the unsent SOS when its number signs in again', async () => {
    queueSosOffline();
    await revokeToken();

    await signInPhone(server, phone, citizen.phone);

    await expect.poll(listIncidents).toMatchObject([{ reporterId: citizen.id }]);
  });

  test('keeps the report draft for the next sign-in', async () => {
    const { reportDraft } = phone.services;
    reportDraft.updateDraft({ type: 'fire', values: { description: 'Smoke' } });
    await revokeToken();

    await signInPhone(server, phone, citizen.phone);

    expect(reportDraft.store.getState().values.description).toBe('Smoke');
  });
});

describe('when the account is deleted on another phone', () => {
  test('keeps neither its id nor its number', async () => {
    await sendAndCancelSos();

    await deleteAccountElsewhere();

    expect([citizen.id, citizen.phone].filter((value) => readDisk().includes(value))).toEqual([]);
  });

  test('keeps no earlier incident beside an unsent SOS', async () => {
    const incident = await sendAndCancelSos();
    queueSosOffline();

    await deleteAccountElsewhere();

    expect(readDisk()).not.toContain(incident.village.name);
  });

  test('keeps no ID photo beside an unsent SOS', async () => {
    queueSosOffline();
    await takeIdPhoto();

    await deleteAccountElsewhere();

    expect(listMediaFiles(phone)).toEqual([]);
  });

  test("tells the number's new, unverified account that the unsent SOS is refused", async () => {
    queueSosOffline();
    await deleteAccountElsewhere();

    await signInPhone(server, phone, citizen.phone);

    await expect
      .poll(() => phone.services.outbox.store.getState().outcomes)
      .toMatchObject([{ entry: { kind: 'incident' }, errorCode: 'not_verified' }]);
  });

  test('deletes what it kept when the number signs up again', async () => {
    queueSosOffline();
    await deleteAccountElsewhere();

    await signInPhone(server, phone, citizen.phone);

    expect(readDisk()).not.toContain(citizen.id);
  });
});

describe('when a deletion that the phone knows of takes effect', () => {
  async function completeScheduledDeletion() {
    const { session } = phone.services;
    const deletionRequestedAt = new Date().toISOString();
    session.updateUser({ ...session.store.getState().user, deletionRequestedAt });
    await deleteAccountElsewhere();
  }

  test('deletes the report draft too', async () => {
    phone.services.reportDraft.updateDraft({ type: 'fire', values: { description: 'Smoke' } });

    await completeScheduledDeletion();

    expect(readDisk()).not.toContain('Smoke');
  });

  test('reports an unsent SOS', async () => {
    queueSosOffline();

    await completeScheduledDeletion();

    expect(phone.services.account.getExpiredSession()).toMatchObject({ hasUnsentRequest: true });
  });
});
