import { SECOND_MS } from '@dispatch/common/domain/durations';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../app-context';

export const COUNTDOWN_SECONDS = 3;

/** Finishes at zero, or at once if the app leaves the foreground, where timers pause. */
export function useCountdown(
  onFinish: () => void,
  onCancel: () => void,
): { remainingSeconds: number; cancelCountdown: () => void } {
  const { device } = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState(COUNTDOWN_SECONDS);
  const hasEndedRef = useRef(false);

  function endCountdown(listener: () => void): void {
    if (hasEndedRef.current) return;
    hasEndedRef.current = true;
    listener();
  }
  const finishCountdown = useEffectEvent(() => endCountdown(onFinish));

  // One interval, so that slow renders do not lengthen the countdown.
  useEffect(() => {
    let seconds = COUNTDOWN_SECONDS;
    const timer = setInterval(() => {
      if (--seconds > 0) setRemainingSeconds(seconds);
      else finishCountdown();
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  useEffect(() => device.playHaptic('impact'), [device, remainingSeconds]);

  useEffect(() => {
    if (!device.lifecycle.isForeground()) finishCountdown();
    return device.lifecycle.onForegroundChange((isForeground) => isForeground || finishCountdown());
  }, [device]);

  // Only the Cancel button cancels: an accidental Back must not lose an SOS.
  useFocusEffect(useCallback(() => device.lifecycle.interceptBackPress(), [device]));

  return { remainingSeconds, cancelCountdown: () => endCountdown(onCancel) };
}
