import { space } from '@rumfa/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** A label facing its value: text, or an element such as an amount or a pill. */
export function ValueRow({
  label,
  value,
}: {
  label: string;
  value: ReactNode;
}): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="support" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        {typeof value === 'object' ? (
          value
        ) : (
          <Text typed weight="Medium" style={styles.text}>
            {value}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  label: { maxWidth: '55%' },
  value: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  text: { flexShrink: 1, textAlign: 'right' },
});
