import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const RISE = 20;
const STAGGER_MS = 80;
const FIRST_SCREENFUL = 6;

/** Fades its content upward, after `order` others have begun. */
export function FadeUp({
  order = 0,
  style,
  ...rest
}: ViewProps & { order?: number }): ReactElement {
  const still = useReducedMotion() || order >= FIRST_SCREENFUL;
  const shown = useSharedValue(still ? 1 : 0);
  useEffect(() => {
    if (!still) {
      shown.set(
        withDelay(
          order * STAGGER_MS,
          withTiming(1, { duration: 370, easing: Easing.out(Easing.cubic) }),
        ),
      );
    }
  }, [order, shown, still]);
  const motion = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * RISE }],
  }));
  return <Animated.View {...rest} style={[style, motion]} />;
}

export function Pulse({ style, ...rest }: ViewProps): ReactElement {
  const still = useReducedMotion();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (!still) {
      opacity.set(withRepeat(withTiming(0.5, { duration: 700 }), -1, true));
    }
  }, [opacity, still]);
  const motion = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View {...rest} style={[style, motion]} />;
}
