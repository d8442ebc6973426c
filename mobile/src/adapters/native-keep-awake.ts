import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { Unsubscribe } from '../services/device';

const TAG = 'app';

let lockCount = 0;

async function applyLockCount(): Promise<void> {
  try {
    // Android keeps the tag of a destroyed activity, and ignores an activation while it has a tag.
    await deactivateKeepAwake(TAG);
    if (lockCount > 0) await activateKeepAwakeAsync(TAG);
  } catch (error) {
    // Android rejects both calls while the app has no activity.
    console.warn('Changing the keep-awake lock failed', error);
  }
}

export function keepScreenAwake(): Unsubscribe {
  if (++lockCount === 1) void applyLockCount();
  return () => {
    if (--lockCount === 0) void applyLockCount();
  };
}
