import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Amount,
  IconTile,
  Text,
  Touchable,
  layout,
  useLargeText,
} from '../../elements';
import { styles } from './HomeStyle';
import { orderTask, type WaitingOrder } from './orderTask';

export function OrderRow({
  order,
  today,
}: {
  order: WaitingOrder;
  today: string;
}): ReactElement {
  const navigation = useNavigation();
  const { icon, tone, words } = orderTask(order, today);
  return (
    <Touchable
      onPress={() => navigation.navigate('OrderDetail', { ref: order.ref })}
      style={[layout.row, styles.order]}
    >
      <IconTile name={icon} tone={tone} />
      <View style={layout.fill}>
        <View style={styles.orderLine}>
          <Text
            weight="Medium"
            typed
            numberOfLines={1}
            style={[layout.fill, useLargeText() && layout.wholeLine]}
          >
            {order.buyerName}
          </Text>
          <Amount kobo={order.totalKobo} />
        </View>
        <Text variant="caption" color={tone === 'bad' ? 'red' : 'grey'}>
          {words}
        </Text>
      </View>
    </Touchable>
  );
}
