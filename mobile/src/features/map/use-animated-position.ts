import type { Coordinates } from '@dispatch/common/domain/coordinates';
import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useIsVisible } from '../../ui/use-is-visible';

const FRAME_COUNT = 20;
const FRAME_INTERVAL_MS = 50;

/** Interpolates from the displayed position to each new `target`, and never beyond it. */
export function useAnimatedPosition(
  target: Coordinates | null | undefined,
): Coordinates | undefined {
  const { lat, lng } = target ?? {};
  const isMotionReduced = useReducedMotion();
  const isVisible = useIsVisible();
  const [position, setPosition] = useState<Coordinates>();
  const getDisplayedPosition = useEffectEvent(() => position);

  useEffect(() => {
    if (lat === undefined || lng === undefined) return setPosition(undefined);
    const start = getDisplayedPosition();
    if (!start || isMotionReduced || !isVisible) return setPosition({ lat, lng });
    let frameIndex = 0;
    const timer = setInterval(() => {
      const fraction = ++frameIndex / FRAME_COUNT;
      setPosition({
        lat: start.lat + (lat - start.lat) * fraction,
        lng: start.lng + (lng - start.lng) * fraction,
      });
      if (frameIndex === FRAME_COUNT) clearInterval(timer);
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [lat, lng, isMotionReduced, isVisible]);

  return position;
}
