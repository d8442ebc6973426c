import { sendSMSAsync } from 'expo-sms';
import { Linking, Platform } from 'react-native';
import { nativeLauncher } from '../../../mobile/src/adapters/native-launcher';
import { createCodedError } from '../support/native-errors';

jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn() }));

// Expo derives a code from the exception's class name, and splits acronyms.
const { results, errorCodes } = {
  android: { results: ['unknown'], errorCodes: ['ERR_MISSING_SM_SAPP'] },
  ios: {
    results: ['sent', 'cancelled'],
    errorCodes: ['ERR_S_MS_UNAVAILABLE', 'ERR_S_MS_PENDING', 'ERR_S_MS_SENDING'],
  },
}[Platform.OS];

test.each(results)('claims no delivery when the SMS composer ends with %s', async (result) => {
  sendSMSAsync.mockResolvedValueOnce({ result });

  expect(await nativeLauncher.composeSms('+639170000000', 'SOS')).toBeUndefined();
  expect(sendSMSAsync).toHaveBeenCalledWith('+639170000000', 'SOS');
});

test.each(errorCodes)('passes on %s, so that the screen shows the number', async (code) => {
  sendSMSAsync.mockRejectedValueOnce(createCodedError(code));

  await expect(nativeLauncher.composeSms('+639170000000', 'SOS')).rejects.toMatchObject({ code });
});

test('opens the dialer although canOpenURL is false', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  await nativeLauncher.openUrl('tel:911');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:911');
});
