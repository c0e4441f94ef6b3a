import { space } from '@rumfa/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** A label facing its value: text, or an element such as an amount or a pill. */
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
  return (
    <View style={[styles.row, isText && styles.fromFirstLine]}>
      <Text variant="support" typed={typedLabel} style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        {isText ? (
          <Text typed weight="Medium" style={styles.text}>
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
  // Wide enough for the largest amount.
  value: {
    flex: 1,
    minWidth: 120,
    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
  text: { flexShrink: 1, minWidth: 0, textAlign: 'right' },
});
