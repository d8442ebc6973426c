import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { Unsubscribe } from '../services/device';

/** Android rejects both calls while the app has no activity. */
function logFailure(error: Error): void {
  console.warn('Changing the keep-awake lock failed', error);
}

export function keepScreenAwake(): Unsubscribe {
  const tag = randomUUID();
  activateKeepAwakeAsync(tag).catch(logFailure);
  return () => void deactivateKeepAwake(tag).catch(logFailure);
}
