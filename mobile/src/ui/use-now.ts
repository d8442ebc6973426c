import { SECOND_MS } from '@dispatch/common/domain/durations';
import { useEffect, useReducer } from 'react';
import { useServices } from '../app-context';
import { useIsVisible } from './use-is-visible';

/** The server-corrected time. A visible component renders on each tick, so keep it small. */
export function useNowMs(intervalMs: number = SECOND_MS): number {
  const { clock } = useServices();
  const [, forceRender] = useReducer((tickCount: number) => tickCount + 1, 0);
  const isVisible = useIsVisible();
  useEffect(() => {
    if (!isVisible) return;
    const timer = setInterval(forceRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isVisible]);
  return clock.getTimeMs();
}

export function useAgeMs(timestamp: string): number {
  return Math.max(0, useNowMs() - Date.parse(timestamp));
}
