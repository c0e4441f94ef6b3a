import { useNavigation } from '@react-navigation/native';
import type { Order } from '@rumfa/contract';
import { memo, type ReactElement } from 'react';
import { OrderCard } from '../../elements/order';
import { orderHint } from './orderHint';

export const OrderRow = memo(({ order }: { order: Order }): ReactElement => {
  const navigation = useNavigation();
  return (
    <OrderCard
      order={order}
      name={order.buyerName}
      hint={orderHint(order, Date.now())}
      onPress={() => navigation.navigate('OrderDetail', { ref: order.ref })}
    />
  );
});
