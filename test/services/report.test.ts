import { VALIDATION_OPTIONS } from '@dispatch/common/api/fields';
import { MAX_MEDIA_SIZE_BYTES } from '@dispatch/common/domain/media-limits';
import { pickAllowedMedia } from '@dispatch/mobile/src/services/media/pick-media';
import { MAX_DRAFT_AGE_MS } from '@dispatch/mobile/src/services/report/report-draft';
import {
  reportDetailsSchema,
  sendReport,
} from '@dispatch/mobile/src/services/report/report-request';
import { beforeEach, expect, test } from 'vitest';
import { advanceTime, listMediaFiles, startTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const AT_SCENE = { isReporterAtScene: true, pin: null, peopleAffected: null };
let citizen, phone;

beforeEach(async () => {
  citizen = await server.createCitizen();
  phone = startTestPhone(server, citizen);
});

function pickFromLibrary(librarySelection, maxCount = 5) {
  phone.setState({ librarySelection });
  return pickAllowedMedia(phone.device, citizen.id, { source: 'library', kind: 'any', maxCount });
}

test.each([
  ['photo_too_large', { kind: 'photo', sizeBytes: MAX_MEDIA_SIZE_BYTES.photo + 1 }, 5],
  ['video_too_large', { kind: 'video', sizeBytes: MAX_MEDIA_SIZE_BYTES.video + 1 }, 5],
  ['video_too_long', { kind: 'video', durationMs: 61_000 }, 5],
  ['media_limit_reached', { kind: 'photo' }, 1],
])('keeps only the allowed part of a selection with %s', async (problem, item, maxCount) => {
  const selection = await pickFromLibrary([{ kind: 'photo' }, item], maxCount);

  expect(selection).toMatchObject({ problem, files: [{ kind: 'photo' }] });
  expect(listMediaFiles(phone)).toHaveLength(1);
});

test('deletes an expired draft and its files at the next launch', async () => {
  const { files } = await pickFromLibrary([{ kind: 'photo' }]);
  phone.services.reportDraft.updateDraft({ type: 'fire', files });

  advanceTime(MAX_DRAFT_AGE_MS + 1);
  phone.restart();

  expect(phone.services.reportDraft.store.getState().type).toBeNull();
  expect(listMediaFiles(phone)).toEqual([]);
});

test('starts location sharing with a report from the scene', async () => {
  sendReport(phone.services, 'fire', AT_SCENE);

  await expect.poll(() => phone.getState().isBackgroundLocationRunning).toBe(true);
});

test('ignores the hidden contact fields of a reporter at the scene', () => {
  const values = { ...AT_SCENE, contactName: 'Demo Contact', contactPhone: '091' };

  expect(reportDetailsSchema.validate(values, VALIDATION_OPTIONS)).toEqual({ value: AT_SCENE });
});

test('requires a pin from a reporter who is elsewhere', () => {
  const values = { ...AT_SCENE, isReporterAtScene: false };

  const { error } = reportDetailsSchema.validate(values, VALIDATION_OPTIONS);

  expect(error.details[0].path).toEqual(['pin']);
});
