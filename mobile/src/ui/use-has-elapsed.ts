import { useEffect, useReducer } from 'react';
import { useServices } from '../app-context';

/** Whether `durationMs` has passed since `timestamp`. The component renders once when it does. */
export function useHasElapsed(timestamp: string | null | undefined, durationMs: number): boolean {
  const { clock } = useServices();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const remainingMs = timestamp ? Date.parse(timestamp) + durationMs - clock.getTimeMs() : null;
  useEffect(() => {
    if (remainingMs === null || remainingMs <= 0) return;
    const timer = setTimeout(forceRender, remainingMs);
    return () => clearTimeout(timer);
  });
  return remainingMs !== null && remainingMs <= 0;
}
