import { accessSync, constants, mkdirSync } from 'node:fs';
import { readAllSettings, type Settings } from './settings';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Links to ID photos start with PUBLIC_URL, and a release build of the app refuses plain HTTP. */
function assertEncryptedPublicUrl(publicUrl: string): void {
  const { protocol, hostname } = new URL(publicUrl);
  if (protocol !== 'https:' && !LOOPBACK_HOSTNAMES.includes(hostname)) {
    throw new Error('Invalid settings: PUBLIC_URL must be an https:// URL');
  }
}

function prepareMediaDirectory(mediaDirectory: string): void {
  try {
    mkdirSync(mediaDirectory, { recursive: true, mode: 0o700 });
    accessSync(mediaDirectory, constants.W_OK);
  } catch (error) {
    throw new Error(`Invalid settings: MEDIA_DIRECTORY is not writable (${error})`, {
      cause: error,
    });
  }
}

/** `readAllSettings`, with the checks that a development server does not need. */
export function readProductionSettings(environment: NodeJS.ProcessEnv): Settings {
  const settings = readAllSettings(environment);
  assertEncryptedPublicUrl(settings.PUBLIC_URL);
  prepareMediaDirectory(settings.MEDIA_DIRECTORY);
  return settings;
}
