import type { Device, Unsubscribe } from '@dispatch/mobile/src/services/device';
import { type PhoneStore, subscribeToField } from './phone-state';

/** As on Android, a timer that comes due while timers are paused fires when they resume. */
export function createFakeTimers(phone: PhoneStore): Device['startTimer'] {
  return (callback, delayMs) => {
    let unsubscribe: Unsubscribe | undefined;
    function fireTimer(): void {
      unsubscribe?.();
      if (!phone.getState().areTimersPaused) return callback();
      unsubscribe = subscribeToField(phone, 'areTimersPaused', fireTimer);
    }
    const timer = setTimeout(fireTimer, delayMs);
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
    };
  };
}
