import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const HALF_PERIOD_MS = 800;

export function Pulse({ style, ...props }: ViewProps): ReactNode {
  const opacity = useSharedValue(1);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (!isMotionReduced)
      opacity.set(withRepeat(withTiming(0.55, { duration: HALF_PERIOD_MS }), -1, true));
  }, [isMotionReduced, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View {...props} style={[style, animatedStyle]} />;
}
