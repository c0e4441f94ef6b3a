import {
  colors,
  formatDateAndTime,
  radii,
  space,
  type IconName,
} from '@rumfa/contract';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Icon } from '../Icon';
import { Text } from '../Text';

const discs = {
  done: { icon: 'check', color: colors.pink },
  noted: { icon: 'info', color: colors.indigo },
  trouble: { icon: 'alert', color: colors.red },
  returned: { icon: 'refund', color: colors.grey },
  stopped: { icon: 'close', color: colors.grey },
} satisfies Record<string, { icon: IconName; color: string }>;

export interface Step {
  mark: keyof typeof discs | 'current' | 'ahead';
  title: string;
  /** Missing until it has happened. */
  at?: string;
  note?: string | null;
}

const MARK = 22;
const SCREEN_SLIDE_MS = 250;
const STAGGER_MS = 80;

/** Runs from 0 to 1 once, after the steps above have begun. */
function useGrowth(position: number): SharedValue<number> {
  const still = useReducedMotion();
  const grown = useSharedValue(still ? 1 : 0);
  useEffect(() => {
    if (!still) {
      grown.set(
        withDelay(
          SCREEN_SLIDE_MS + position * STAGGER_MS,
          withTiming(1, { duration: 260, easing: Easing.out(Easing.cubic) }),
        ),
      );
    }
  }, [grown, position, still]);
  return grown;
}

function Disc({
  mark,
  position,
}: {
  mark: keyof typeof discs;
  position: number;
}): ReactElement {
  const grown = useGrowth(position);
  const motion = useAnimatedStyle(() => ({
    transform: [{ scale: grown.get() }],
  }));
  const { icon, color } = discs[mark];
  return (
    <Animated.View
      style={[styles.mark, styles.disc, { backgroundColor: color }, motion]}
    >
      <Icon name={icon} size={14} color={colors.white} />
    </Animated.View>
  );
}

function RailFill({ position }: { position: number }): ReactElement {
  const grown = useGrowth(position + 0.5);
  const motion = useAnimatedStyle(() => ({
    transform: [{ scaleY: grown.get() }],
  }));
  return <Animated.View style={[styles.fill, motion]} />;
}

interface TimelineStepProps {
  step: Step;
  next: Step | undefined;
  position: number;
}

export function TimelineStep({
  step: { mark, title, at, note },
  next,
  position,
}: TimelineStepProps): ReactElement {
  const current = mark === 'current';
  return (
    <View role="listitem" style={styles.step}>
      <View style={styles.track}>
        <View style={[styles.mark, styles.ring, current && styles.current]}>
          {current && <View style={styles.dot} />}
        </View>
        {!current && mark !== 'ahead' && (
          <Disc mark={mark} position={position} />
        )}
        {next && (
          <View style={styles.rail}>
            {at !== undefined && <RailFill position={position} />}
          </View>
        )}
      </View>
      <View style={[styles.words, next && styles.spaced]}>
        <Text typed weight={at ? 'Bold' : 'Medium'} color={at ? 'ink' : 'grey'}>
          {title}
        </Text>
        <Text variant="caption">{at ? formatDateAndTime(at) : 'Not yet'}</Text>
        {note ? (
          <Text
            typed
            selectable
            variant="support"
            color="ink"
            style={styles.note}
          >
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  track: { width: MARK, alignItems: 'center' },
  mark: {
    width: MARK,
    height: MARK,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  ring: { borderWidth: 2, borderColor: colors.disabled },
  current: { borderColor: colors.pink },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.pink,
  },
  disc: { position: 'absolute' },
  rail: { flex: 1, width: 2, backgroundColor: colors.line },
  fill: { flex: 1, transformOrigin: 'top', backgroundColor: colors.pink },
  words: { flex: 1 },
  spaced: { paddingBottom: space.xl },
  note: { marginTop: space.xs },
});
