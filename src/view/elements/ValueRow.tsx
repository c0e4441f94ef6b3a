import { space } from '@rumfa/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useLargeText } from './largeText';
import { Text } from './Text';

const LARGEST_AMOUNT_WIDTH = 120;

/** A label facing its value: text, or an element such as an amount or a pill. Large text goes under it. */
export function ValueRow({
  label,
  typedLabel,
  value,
}: {
  label: string;
  typedLabel?: boolean;
  value: ReactNode;
}): ReactElement {
  const isText = typeof value !== 'object';
  const minWidth = LARGEST_AMOUNT_WIDTH * useWindowDimensions().fontScale;
  const beside = useLargeText() ? undefined : styles;
  return (
    <View style={[beside?.row, isText && beside?.fromFirstLine]}>
      <Text variant="support" typed={typedLabel} style={beside?.label}>
        {label}
      </Text>
      <View style={beside && [beside.value, { minWidth }]}>
        {isText ? (
          <Text typed weight="Medium" style={beside?.text}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  fromFirstLine: { alignItems: 'flex-start' },
  label: { maxWidth: '55%', flexShrink: 1, minWidth: 0 },
  value: {
    flex: 1,

    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
  text: { flexShrink: 1, minWidth: 0, textAlign: 'right' },
});
