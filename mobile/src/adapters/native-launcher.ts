import { MINUTE_MS } from '@dispatch/common/domain/durations';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sendSMSAsync } from 'expo-sms';
import { Linking } from 'react-native';
import type { AppLauncher } from '../services/device';

const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export const nativeLauncher: AppLauncher = {
  // canOpenURL is false for a scheme that the manifest does not declare, so it is not consulted.
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  async composeSms(phone, text) {
    await sendSMSAsync(phone, text);
  },
  async shareCsv({ url, headers, fileName }) {
    // The receiving app may read the file after shareAsync resolves, so the next export deletes it.
    const directory = new Directory(Paths.cache, 'exports');
    if (directory.exists) directory.delete();
    directory.create();
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
    const file = await File.downloadFileAsync(url, new File(directory, fileName), {
      headers,
      signal: controller.signal,
    }).finally(() => clearTimeout(timer));
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
