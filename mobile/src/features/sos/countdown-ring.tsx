import { SECOND_MS } from '@dispatch/common/domain/durations';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsShortScreen } from '../../ui/use-is-short-screen';
import { COUNTDOWN_SECONDS } from './use-countdown';

const SIZE = 232;
const SHORT_SCREEN_SIZE = 184;
const STROKE_WIDTH = 12;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const ARC_LENGTH_PER_SECOND = CIRCUMFERENCE / COUNTDOWN_SECONDS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  stroke: 'white',
  strokeWidth: STROKE_WIDTH,
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Drains continuously, or once a second with reduced motion. */
export function CountdownRing({ remainingSeconds }: { remainingSeconds: number }): ReactNode {
  const size = useIsShortScreen() ? SHORT_SCREEN_SIZE : SIZE;
  const isMotionReduced = useReducedMotion();
  const dashOffset = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  useEffect(() => {
    const elapsedLength = (COUNTDOWN_SECONDS - remainingSeconds) * ARC_LENGTH_PER_SECOND;
    const timing = { duration: SECOND_MS, easing: Easing.linear };
    dashOffset.set(
      isMotionReduced ? elapsedLength : withTiming(elapsedLength + ARC_LENGTH_PER_SECOND, timing),
    );
  }, [dashOffset, isMotionReduced, remainingSeconds]);

  return (
    <Column align="center" justify="center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`} style={styles.ring}>
        <Circle {...CIRCLE_PROPS} strokeOpacity={0.22} />
        <AnimatedCircle
          {...CIRCLE_PROPS}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={animatedProps}
        />
      </Svg>
      <Text
        variant="display"
        color="white"
        allowFontScaling={false}
        style={{ fontSize: size * 0.52, lineHeight: size * 0.6 }}
      >
        {remainingSeconds}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
