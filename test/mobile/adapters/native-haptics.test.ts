import { selectionAsync } from 'expo-haptics';
import { playHaptic } from '../../../mobile/src/adapters/native-haptics';
import { createCodedError, waitForWarning } from '../support/native-errors';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

test('logs a missing haptics engine instead of throwing', async () => {
  const error = createCodedError('ERR_HAPTICS_NOT_SUPPORTED');
  selectionAsync.mockRejectedValueOnce(error);

  playHaptic('selection');

  expect(await waitForWarning()).toContain(error);
});
