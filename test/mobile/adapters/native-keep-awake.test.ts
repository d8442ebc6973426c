import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { keepScreenAwake } from '../../../mobile/src/adapters/native-keep-awake';
import { createCodedError, waitForWarning } from '../support/native-errors';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

test('releases only its own lock when two are held', () => {
  const releaseFirstLock = keepScreenAwake();
  keepScreenAwake();

  releaseFirstLock();

  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(firstTag).not.toBe(secondTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});

test('logs a rejected activation instead of throwing', async () => {
  const error = createCodedError('ERR_ACTIVATE_KEEP_AWAKE');
  activateKeepAwakeAsync.mockRejectedValueOnce(error);
  const warning = waitForWarning();

  keepScreenAwake();

  expect(await warning).toContain(error);
});
