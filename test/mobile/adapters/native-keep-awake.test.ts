import { setImmediate } from 'node:timers/promises';
import { keepScreenAwake } from '@dispatch/mobile/src/adapters/native-keep-awake';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createCodedError, waitForWarning } from '../support/native-errors';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

let activity, pendingReleases;

// As in Android's ExpoKeepAwakeManager, the tags outlive the activity that holds the flag.
beforeEach(() => {
  const tags = new Set();
  activity = { isScreenKeptOn: false };
  pendingReleases = [];
  activateKeepAwakeAsync.mockImplementation(async (tag) => {
    if (tags.size === 0) activity.isScreenKeptOn = true;
    tags.add(tag);
  });
  deactivateKeepAwake.mockImplementation(async (tag) => {
    if (!activity) throw createCodedError('ERR_MISSING_ACTIVITY');
    if (tags.delete(tag) && tags.size === 0) activity.isScreenKeptOn = false;
  });
});

afterEach(() => pendingReleases.forEach((releaseLock) => releaseLock()));

async function acquireLock() {
  pendingReleases.push(keepScreenAwake());
  await setImmediate();
}

async function releaseOldestLock() {
  pendingReleases.shift()();
  await setImmediate();
}

test('keeps the screen on while one of two locks is held', async () => {
  await acquireLock();
  await acquireLock();

  await releaseOldestLock();

  expect(activity.isScreenKeptOn).toBe(true);
});

test('lets the screen turn off after the last lock is released', async () => {
  await acquireLock();

  await releaseOldestLock();

  expect(activity.isScreenKeptOn).toBe(false);
});

test('keeps the screen on again after the activity was destroyed with a lock held', async () => {
  await acquireLock();
  activity = null;
  await Promise.all([waitForWarning(), releaseOldestLock()]);
  activity = { isScreenKeptOn: false };

  await acquireLock();

  expect(activity.isScreenKeptOn).toBe(true);
});
