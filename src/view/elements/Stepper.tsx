import { colors, radii } from '@rumfa/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** What is counted. The buttons are spoken as "Fewer …" and "More …". */
  label: string;
  value: number;
  min?: number;
  max: number;
  onChange(value: number): void;
  /** Replaces the count, such as a box to type it in. */
  children?: ReactNode;
}

export function Stepper({
  label,
  value,
  min = 0,
  max,
  onChange,
  children,
}: StepperProps): ReactElement {
  return (
    <View style={styles.pill}>
      <IconButton
        kind="filled"
        icon="minus"
        label={`Fewer ${label}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      {children ?? (
        <Text
          variant="cardTitle"
          typed
          centered
          accessibilityLiveRegion="polite"
          style={styles.count}
        >
          {value}
        </Text>
      )}
      <IconButton
        kind="filled"
        icon="plus"
        label={`More ${label}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  count: { minWidth: 28 },
});
