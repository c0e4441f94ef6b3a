import { colors, radii, space, type IconName } from '@rumfa/contract';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  disabled?: boolean;
}

export interface PickOneProps<Value> {
  /** Spoken as the name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  option: Option<unknown>;
  chosen: boolean;
  onDark?: boolean;
  typed?: boolean;
  onPress(): void;
}

function Chip({
  option,
  chosen,
  onDark,
  typed,
  ...rest
}: ChipProps): ReactElement {
  const idleText = onDark ? 'white' : 'grey';
  return (
    <Touchable
      {...rest}
      {...(onDark
        ? { role: 'tab', 'aria-selected': chosen }
        : { role: 'radio', 'aria-checked': chosen })}
      disabled={option.disabled}
      style={[styles.target, option.disabled && styles.disabled]}
    >
      <View
        style={[
          styles.chip,
          onDark && styles.dark,
          chosen && (onDark ? styles.chosenOnDark : styles.chosen),
        ]}
      >
        <Text
          variant="support"
          weight={chosen ? 'Bold' : 'Medium'}
          color={chosen ? 'deepPink' : idleText}
          typed={typed}
        >
          {option.label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Pick-one chips that wrap, on a light ground. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  typed,
}: PickOneProps<Value> & { typed?: boolean }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.wrapping}>
      {options.map(option => (
        <Chip
          key={option.label}
          option={option}
          typed={typed}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const PEEK = 56;

/** A dark, scrolling band of tabs to go under the header. */
export function ChipBand<Value>({
  label,
  options,
  value,
  onChange,
}: PickOneProps<Value>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const lefts = useRef(new Map<Value, number>());
  const reveal = useCallback(() => {
    const x = Math.max(0, (lefts.current.get(value as Value) ?? 0) - PEEK);
    scroller.current?.scrollTo({ x });
  }, [value]);
  useEffect(reveal, [reveal]);

  return (
    <View style={styles.band}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" aria-label={label} style={styles.tabs}>
          {options.map(option => (
            <Chip
              key={option.label}
              onDark
              option={option}
              chosen={option.value === value}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent }) => {
                lefts.current.set(option.value, nativeEvent.layout.x);
                reveal();
              }}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  band: { backgroundColor: colors.slate, paddingBottom: space.sm },
  tabs: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: space.xs,
  },
  disabled: { opacity: 0.45 },
  chip: {
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: 7,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.disabled,
    backgroundColor: colors.white,
  },
  dark: { borderColor: 'transparent', backgroundColor: colors.glass },
  chosen: { borderColor: colors.pink, backgroundColor: colors.wash },
  chosenOnDark: { backgroundColor: colors.white },
});
