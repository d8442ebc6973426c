import '../support/native-device-mocks';
import { createNativeDevice } from '../../../mobile/src/adapters/native-device';
import { createServices } from '../../../mobile/src/services/create-services';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('runs the background task on the native adapters with no component mounted', async () => {
  const { locationReporter } = createServices('https://api.invalid', createNativeDevice());

  await expect(locationReporter.handleFixes([])).resolves.toBeUndefined();
});

test('does not call the callback of a cancelled timer', () => {
  const callback = jest.fn();
  const cancelTimer = createNativeDevice().startTimer(callback, 1000);

  cancelTimer();
  jest.runOnlyPendingTimers();

  expect(callback).not.toHaveBeenCalled();
});
