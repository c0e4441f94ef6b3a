import {
  colors,
  space,
  statusLabel,
  statusLooks,
  type SharedOrder,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { Text } from '../Text';

export function StatusPill({
  order,
}: {
  order: Pick<SharedOrder, 'status' | 'fulfilment' | 'refundUnderWay'>;
}): ReactElement {
  return (
    <View>
      <Pill
        dot
        label={statusLabel(order)}
        tone={statusLooks[order.status].tone}
      />
    </View>
  );
}

export function ProtectedMark(): ReactElement {
  return (
    <View style={styles.mark}>
      <Icon name="shield" size={14} color={colors.green} />
      <Text variant="caption" weight="Medium" color="green">
        Protected
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
