import { useEffect, useState } from 'react';

/** Covers the gap between two taps. */
const RELEASE_DELAY_MS = 700;
/** A touch whose end is never reported must not freeze the queue. */
const MAX_HOLD_DURATION_MS = 8000;

interface TouchHold<Value> {
  value: Value;
  startHold(): void;
  endHold(): void;
}

/** Keeps returning the `value` from before a touch, so that rows do not move under a finger. */
export function useTouchHold<Value>(value: Value): TouchHold<Value> {
  const [hold, setHold] = useState<{ value: Value; durationMs: number } | null>(null);
  useEffect(() => {
    if (!hold) return;
    const timer = setTimeout(() => setHold(null), hold.durationMs);
    return () => clearTimeout(timer);
  }, [hold]);
  const heldValue = hold ? hold.value : value;
  return {
    value: heldValue,
    startHold: () => setHold({ value: heldValue, durationMs: MAX_HOLD_DURATION_MS }),
    endHold: () => setHold({ value: heldValue, durationMs: RELEASE_DELAY_MS }),
  };
}
